import {
  KEY_SCHEMAS,
  keyFieldsOf,
  keyOf,
  RECORD_KINDS,
  stampSchema,
  WRITABLE_SCHEMAS,
  type RecordKind,
} from '@dewprint/core/records';
import {
  DELETED_ELSEWHERE,
  RECORD_SCHEMAS,
  syncRequestSchema,
  syncResponseSchema,
  type Write,
} from '@dewprint/core/sync';
import { z } from 'zod';
import { readChanges } from '#server/domain/records/changes.ts';
import { readRecord } from '#server/domain/records/index.ts';
import type { Account } from '#server/domain/records/room.ts';
import type { PlainKind } from '#server/domain/records/tables.ts';
import { commitWrites, deleting } from '#server/domain/records/write.ts';
import { onlyRow } from '#server/global/database.ts';
import { route } from '#server/global/http/route.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { sync } from './sync.ts';

const NOUNS: Record<RecordKind, string> = {
  profile: 'the skin profile',
  steps: 'a routine step',
  reminders: "a slot's reminder",
  checks: "a step's tick for a day",
  journal: 'a journal entry',
  scans: "a scan's name, shelf status and note",
  suggestions: 'a coach suggestion',
};

const addressOf = (kind: RecordKind) => ({
  path: [`/${kind}`, ...keyFieldsOf(kind)].join('/:'),
  params: KEY_SCHEMAS[kind],
});

/** The record, free to leave out what the path says. The write path checks it as a whole. */
const bodySchemaOf = (kind: RecordKind) =>
  z.object({
    ...WRITABLE_SCHEMAS[kind].shape,
    ...KEY_SCHEMAS[kind].partial().shape,
    ...(kind === 'journal' && { createdAt: stampSchema.optional() }),
    updatedAt: stampSchema,
  });

async function commitWrite({ db, now }: Services, account: Account, write: Write) {
  const result = onlyRow(await commitWrites(db, account, [write], now));
  if ('refusal' in result) throw new Refusal(result.refusal.code, result.refusal);
  return result.change.record;
}

const putRoute = (kind: RecordKind) =>
  route({
    method: 'put',
    ...addressOf(kind),
    summary: `Write ${NOUNS[kind]}, unless a later write is stored. Answers with what is stored`,
    body: bodySchemaOf(kind),
    response: RECORD_SCHEMAS[kind],
    refusals: ['not_found', 'conflict'],
    async handle({ services, user, params, body: { updatedAt, ...body } }) {
      const record = await commitWrite(services, user, {
        kind,
        key: keyOf(kind, params),
        updatedAt,
        fields: { createdAt: updatedAt, ...params, ...body },
        // Only its stamp tells this write from another.
        origin: { writer: updatedAt, sequence: 0 },
      });
      if (!record) throw new Refusal('conflict', { message: DELETED_ELSEWHERE });
      return record;
    },
  });

const getRoute = (kind: PlainKind) =>
  route({
    method: 'get',
    ...addressOf(kind),
    summary: `Read ${NOUNS[kind]}`,
    response: RECORD_SCHEMAS[kind],
    refusals: ['not_found'],
    async handle({ services, user, params }) {
      const record = await readRecord(services.db, user.id, kind, keyOf(kind, params));
      if (!record) throw new Refusal('not_found');
      return record;
    },
  });

const deleteRoute = (kind: PlainKind) =>
  route({
    method: 'delete',
    ...addressOf(kind),
    summary: `Delete ${NOUNS[kind]}`,
    refusals: ['not_found'],
    handle: ({ services, user, params }) =>
      commitWrite(services, user, deleting(kind, keyOf(kind, params))),
  });

const listRoute = (kind: RecordKind) =>
  route({
    method: 'get',
    path: `/${kind}`,
    summary: `A page of the ${kind}: all of them, or what changed after a cursor`,
    query: z.object({ cursor: z.string().optional() }),
    response: z.object({
      items: z.array(RECORD_SCHEMAS[kind]),
      /** The keys of records deleted after the cursor. */
      deleted: z.array(z.string()),
      cursor: z.string(),
      more: z.boolean(),
    }),
    async handle({ services, user, query }) {
      const since = query.cursor || null;
      const { changes, cursor, more } = await readChanges(services.db, user.id, since, kind);
      const items = changes.flatMap(({ record }) => record ?? []);
      const deleted = since ? changes.filter(({ record }) => !record).map(({ key }) => key) : [];
      return { items, deleted, cursor, more };
    },
  });

/** One scan is read and deleted through the scan routes, and there is only one profile to list. */
function routesOf(kind: RecordKind) {
  if (kind === 'scans') return [listRoute(kind), putRoute(kind)];
  const single = [getRoute(kind), putRoute(kind), deleteRoute(kind)];
  return kind === 'profile' ? single : [listRoute(kind), ...single];
}

export const recordRoutes = [
  route({
    method: 'post',
    path: '/sync',
    summary: 'Send a batch of writes, and get a page of what changed after the cursor',
    body: syncRequestSchema,
    response: syncResponseSchema,
    handle: ({ services, user, body }) => sync(services, user, body),
  }),
  ...RECORD_KINDS.flatMap(routesOf),
];
