import type { Suspect } from '@dewprint/core/insights';
import type { EntryKind } from '@dewprint/core/records';
import type { IconName } from '#app/components/base/Icon.tsx';
import type { Tone } from '#app/theme/index.ts';

export const KIND_LOOKS: Record<EntryKind, { icon: IconName; tone: Tone }> = {
  goodDay: { icon: 'happy-outline', tone: 'good' },
  reaction: { icon: 'flame-outline', tone: 'poor' },
  breakout: { icon: 'disc-outline', tone: 'accent' },
  drySpell: { icon: 'water-outline', tone: 'mixed' },
};

export const KINDS_IN_ORDER = Object.keys(KIND_LOOKS) as EntryKind[];

export const LEAD_TONES: Record<Suspect['lead'], Tone> = {
  strong: 'poor',
  fair: 'mixed',
  weak: 'neutral',
};
