import type { Claim, ClaimVerdict } from '@dewprint/core/report';
import type { Component, Formula } from '../formula/formula.ts';

export interface Judgement extends Omit<Claim, 'text'> {
  /** The evidence. An unclear claim has some only when the list itself casts doubt on it. */
  from: readonly Component[];
}

export type JudgedClaim = Claim & Judgement;

export type Judge = (formula: Formula) => Judgement;

const judgement =
  (verdict: ClaimVerdict) =>
  (reason: string, from: readonly Component[] = []): Judgement => ({ verdict, reason, from });

export const consistent = judgement('consistent');
export const inconsistent = judgement('inconsistent');
export const unclear = judgement('unclear');

export const PARTLY_READ = unclear('Only part of the list was read, so this cannot be checked.');

export const beyondAList =
  (reason: string): Judge =>
  () =>
    unclear(reason);
