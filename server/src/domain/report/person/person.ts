import type { SkinContext } from '@dewprint/core/context';
import type { Goal, Sensitivity, SkinProfile } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import { readRecentSkin, type RecentSkin } from './recentSkin.ts';

/** How much a kind of concern counts for someone (1 is usual), and the fact that makes it so. */
interface Leaning {
  weight: number;
  fact: string | null;
}

export interface Person {
  profile: SkinProfile;
  recent: RecentSkin;
  /** "dry, highly sensitive skin". */
  skin: string;
  reactivity: Leaning;
  acneProneness: Leaning;
}

const REACTIVITY: Record<Sensitivity, number> = { low: 0.7, medium: 1, high: 2.1 };
const SENSITIVE_TYPE_REACTIVITY: Record<Sensitivity, number> = { low: 1.3, medium: 1.7, high: 2.4 };

function describeSkin({ skinType, sensitivity }: SkinProfile): string {
  if (sensitivity !== 'high') return `${skinType} skin`;
  const saysMore = skinType !== 'sensitive' && skinType !== 'normal';
  return saysMore ? `${skinType}, highly sensitive skin` : 'highly sensitive skin';
}

/** "acne and barrier goals". */
export const goalsInWords = (goals: readonly Goal[]): string =>
  `${listOf(goals)} ${goals.length > 1 ? 'goals' : 'goal'}`;

function reactivityOf({ skinType, sensitivity }: SkinProfile): Leaning {
  if (skinType === 'sensitive') {
    const fact = `Your skin is ${sensitivity === 'high' ? 'highly ' : ''}sensitive`;
    return { weight: SENSITIVE_TYPE_REACTIVITY[sensitivity], fact };
  }
  const fact = sensitivity === 'medium' ? null : `Your sensitivity is ${sensitivity}`;
  return { weight: REACTIVITY[sensitivity], fact };
}

function acnePronenessOf({ skinType, goals }: SkinProfile): Leaning {
  if (goals.includes('acne')) {
    return skinType === 'oily'
      ? { weight: 2.6, fact: 'Your skin is oily and clearing acne is one of your goals' }
      : { weight: 2.2, fact: 'Clearing acne is one of your goals' };
  }
  if (skinType === 'oily') return { weight: 1.8, fact: 'Your skin is oily' };
  if (skinType === 'combination') return { weight: 1.4, fact: 'You have combination skin' };
  return { weight: 1, fact: null };
}

export const isRaised = ({ weight }: Leaning): boolean => weight > 1;

export const readPerson = (context: SkinContext): Person => ({
  profile: context.profile,
  recent: readRecentSkin(context),
  skin: describeSkin(context.profile),
  reactivity: reactivityOf(context.profile),
  acneProneness: acnePronenessOf(context.profile),
});
