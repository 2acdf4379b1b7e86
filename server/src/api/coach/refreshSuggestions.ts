import type { Day } from '@dewprint/core/calendar';
import { openSuggestions, type Suggestion } from '@dewprint/core/coach';
import type { CoachSuggestion } from '@dewprint/core/records';
import { isDeepStrictEqual } from 'node:util';
import { lockAccount } from '#server/domain/account/users.ts';
import { loadUnsuitedProducts, suggestChanges } from '#server/domain/coach/index.ts';
import { listRecords, loadContext } from '#server/domain/records/index.ts';
import { applyWrites, deleting, saving } from '#server/domain/records/write.ts';
import type { Transaction } from '#server/global/database.ts';

/** Replaces the user's open suggestions with today's. Answered ones stay as they are. */
export async function refreshSuggestions(
  tx: Transaction,
  userId: string,
  today: Day,
  now: Date,
): Promise<CoachSuggestion[]> {
  await lockAccount(tx, userId);
  const stored = await listRecords(tx, userId, 'suggestions');
  const fresh = suggestChanges(await loadContext(tx, userId, today), {
    userId,
    suggestions: stored,
    unsuited: await loadUnsuitedProducts(tx, userId),
  });

  const open = openSuggestions(stored).map(({ updatedAt, ...suggestion }) => suggestion);
  // Writing an unchanged one again would overrule an answer that a phone has yet to send.
  const isNew = (suggestion: Suggestion) => !open.some((it) => isDeepStrictEqual(it, suggestion));
  const isOutdated = ({ id }: Suggestion) => !fresh.some((it) => it.id === id);
  const writes = [
    ...fresh.filter(isNew).map((suggestion) => saving('suggestions', suggestion)),
    ...open.filter(isOutdated).map(({ id }) => deleting('suggestions', id)),
  ];
  await applyWrites(tx, userId, writes, now);
  return openSuggestions(await listRecords(tx, userId, 'suggestions'));
}
