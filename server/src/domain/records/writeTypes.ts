import { REFUSALS } from '@dewprint/core/api';
import type { Written } from '@dewprint/core/records';
import type { Change, Write, WriteRefusal } from '@dewprint/core/sync';

export interface CheckedWrite extends Write {
  /** Its place in the request. */
  index: number;
  /** Null for a deletion. */
  written: Written | null;
}

/** The record as it now stands, whether the write won or lost; or why the write was refused. */
export type WriteResult = { change: Change } | { refusal: WriteRefusal };

export const NOT_FOUND: WriteResult = {
  refusal: { code: 'not_found', message: REFUSALS.not_found[1] },
};
