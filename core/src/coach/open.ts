import type { CoachSuggestion } from '../records/index.ts';

/** Those that wait for an answer, the most pressing first. */
export const openSuggestions = (suggestions: readonly CoachSuggestion[]): CoachSuggestion[] =>
  suggestions.filter(({ status }) => status === 'open').sort((a, b) => a.rank - b.rank);
