import type { Claim, ClaimVerdict } from '@dewprint/core/report';
import type { Component, Formula } from '../formula/formula.ts';

export interface Judgement extends Omit<Claim, 'text'> {
  /** The evidence. An unclear claim has some only when the list itself casts doubt on it. */
  from: readonly Component[];
}

/** `text` is the title, followed by the label's own words where they differ. */
export type JudgedClaim = Claim & Judgement & { title: string };

export type Judge = (formula: Formula) => Judgement;

export interface ClaimKind {
  title: string;
  judge: Judge;
}

export interface FoundClaim extends ClaimKind {
  /** As the folded prose has it. */
  wording: string;
}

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
