import { REFUSALS } from '@dewprint/core/api';
import type { Change, WriteRefusal } from '@dewprint/core/sync';

/** The record as it now stands, whether the write won or lost; or why the write was refused. */
export type WriteResult = { change: Change } | { refusal: WriteRefusal };

export const NOT_FOUND: WriteResult = {
  refusal: { code: 'not_found', message: REFUSALS.not_found[1] },
};
