import type { Family } from './families.ts';
import type { Kind } from './kinds.ts';

export const LEVELS = ['none', 'low', 'moderate', 'high'] as const;
export type Level = (typeof LEVELS)[number];

/** What an ingredient is, whichever way a label spells it. */
export interface Identity {
  /** The standard name. */
  inci: string;
  kind: Kind;
  /** A few words fit to show: "Humectant", "Essential oil". */
  role: string;
  families: readonly Family[];
  /** How often it is behind a contact allergy: from case reports (low) to a leading cause (high). */
  allergen: Level;
  /** How readily it stings, dries or peels at the strengths that products use. */
  irritant: Level;
  /** The rough share of products that list it, from 0 to 1. */
  commonness: number;
  /** Rated pore-clogging when tested undiluted on rabbit ears, which is weak evidence. */
  comedogenic: boolean;
  /** Recognised by the form of its name, without a catalogue entry. */
  general: boolean;
}

/** The facts that a data file states. The name and the kind imply the rest. */
export interface Traits {
  families: readonly Family[];
  allergen?: Level;
  irritant?: Level;
  comedogenic?: boolean;
}

/** A name that has been placed, before its families are worked out. */
export interface Recognised {
  inci: string;
  kind: Kind;
  commonness: number;
  traits: Traits;
  general: boolean;
}

export interface Entry extends Recognised {
  synonyms: readonly string[];
}

export interface Plant {
  /** "Prunus Amygdalus Dulcis". */
  latin: string;
  /** Older and alternative Latin names of the same plant. */
  otherLatin: readonly string[];
  /** Everyday names, the usual one first. */
  common: readonly string[];
  commonness: number;
  /** The families that its extracts belong to. */
  families: readonly Family[];
  group: PlantGroup;
}

/** `aromatic` plants yield essential oils, except from seeds; `spice` plants from seeds as well. */
export type PlantGroup = 'plain' | 'aromatic' | 'spice' | 'alga' | 'fungus';
