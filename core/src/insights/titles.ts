import type { BodyArea, EntryKind, LifeFactor, Symptom } from '../records/index.ts';
import { ENTRY_KIND_TITLES } from '../titles/index.ts';
import type { Entry } from './entries.ts';

export const AREA_TITLES: Record<BodyArea, string> = {
  forehead: 'Forehead',
  eyes: 'Eyes',
  nose: 'Nose',
  cheeks: 'Cheeks',
  lips: 'Lips',
  chin: 'Chin and jaw',
  neck: 'Neck',
  scalp: 'Scalp',
  chest: 'Chest',
  back: 'Back',
  arms: 'Arms',
  hands: 'Hands',
  legs: 'Legs',
};

export const SYMPTOM_TITLES: Record<Symptom, string> = {
  redness: 'Redness',
  itching: 'Itching',
  stinging: 'Stinging',
  peeling: 'Peeling',
  tightness: 'Tightness',
  bumps: 'Bumps',
  spots: 'Spots',
  hives: 'Hives',
  blisters: 'Blisters',
  swelling: 'Swelling',
  troubleBreathing: 'Trouble breathing',
};

export const FACTOR_TITLES: Record<LifeFactor, string> = {
  period: 'Period',
  stress: 'Stress',
  sleep: 'Poor sleep',
  weather: 'Weather',
};

export const SEVERITY_TITLES = ['Very mild', 'Mild', 'Moderate', 'Severe', 'Very severe'];

/** "Moderate, 3 of 5". */
export const describeSeverity = (severity: number): string =>
  `${SEVERITY_TITLES[severity - 1]}, ${severity} of ${SEVERITY_TITLES.length}`;

/** "dry spell". */
export const kindNoun = (kind: EntryKind): string => ENTRY_KIND_TITLES[kind].toLowerCase();

/** What was ticked on an entry, by heading. */
export const tagsOf = ({ symptoms, areas, factors }: Entry) => ({
  Symptoms: symptoms.map((symptom) => SYMPTOM_TITLES[symptom]),
  Areas: areas.map((area) => AREA_TITLES[area]),
  'Other factors': factors.map((factor) => FACTOR_TITLES[factor]),
});
