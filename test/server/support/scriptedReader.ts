import { parseLabelText, type LabelOutcome } from '@dewprint/server/domain/label/index.ts';
import { LABEL_TEXT, until } from './scans.ts';

/**
 * Stands in for the label reader where a test must choose a reading's result and its moment.
 * Unless told otherwise, it finds LABEL_TEXT at once.
 */
export function createScriptedReader() {
  const script: (() => Promise<LabelOutcome>)[] = [];
  return {
    start: async () => {},
    close: async () => {},
    read: async () => script.shift()?.() ?? parseLabelText(LABEL_TEXT),

    answerNext: (outcome: LabelOutcome) => void script.push(async () => outcome),
    /** Holds the next reading. Resolves once that has begun, to the ways of ending it. */
    holdNext() {
      let held;
      script.push(
        () =>
          new Promise((resolve, crash) => {
            held = { finish: (outcome = parseLabelText(LABEL_TEXT)) => resolve(outcome), crash };
          }),
      );
      return until(() => held);
    },
  };
}
