// `/sync/tests` and `/sync/profile`: the same records in the flat shapes of version 1.
// Its apps refuse a reply with a key that they do not know, so these shapes never grow.
import { ApiError, MAX_BATCH, PATHS } from '@pfra/core/api/contract';
import { batch, pullQuery, pushReply } from '@pfra/core/api/schemas';
import {
  fieldsSchema,
  isLive,
  liveWith,
  type Envelope,
  type Live,
  type Stamped,
} from '@pfra/core/records/envelope';
import { envelopeOf, flatten } from '@pfra/core/records/flat-test';
import { faultIn } from '@pfra/core/records/kind';
import { sameContent } from '@pfra/core/records/merge';
import { PROFILE } from '@pfra/core/records/profile';
import { FORMAT_1_RESULT, TEST, testRecordSchema, testRowSchema } from '@pfra/core/records/schema';
import { nextStamp, type Stamp } from '@pfra/core/records/stamp';
import type { TestRow } from '@pfra/core/records/types';
import { z } from 'zod';
import type { Db } from '../db/database';
import { sendJsonList } from '../http/json-list';
import { SIGNED_IN as security, type Server } from '../http/server';
import type { BackupAccess } from './access';
import { PROFILE_ADDRESS, push, type LockedBackup } from './backup';
import { pageOf, recordsAt, withBackup } from './stored-backups';

const { id, tag, note, updatedAt, deleted } = testRecordSchema.shape;
const flatTest = z.strictObject({ id, ...FORMAT_1_RESULT, tag, note, updatedAt, deleted });
const [, flatTombstone] = testRowSchema.options;
const flatRow = z.discriminatedUnion('deleted', [flatTest, flatTombstone]);

const testsReply = z.discriminatedUnion('unchanged', [
  z.object({ unchanged: z.literal(true) }),
  z.object({ unchanged: z.literal(false), digest: z.string(), tests: z.array(flatRow) }),
]);
const testsBody = z.object({
  tests: z.array(batch.element).max(MAX_BATCH, `Send at most ${MAX_BATCH} tests at a time`),
});
const refusalsReply = pushReply.pick({ refused: true });

const PROFILE_FIELDS = [
  'sex',
  'birthDate',
  'heightIn',
  'chart',
  'defaultAltitudeGroup',
  'strengthEvent',
  'coreEvent',
  'cardioEvent',
  'service',
] satisfies (keyof typeof PROFILE.fields)[];

const { keyType: fieldName, valueType: field } = fieldsSchema.def;
const profileBody = z.record(fieldName, z.strictObject(field.shape)).check((context) => {
  const values = Object.entries(context.value).map(([name, { value }]) => [name, value]);
  const fault = faultIn(PROFILE, Object.fromEntries(values));
  if (fault)
    context.issues.push({
      code: 'custom',
      input: context.value,
      path: [fault, 'value'],
      message: `Not a valid ${fault}`,
    });
});
const profileReply = z.partialRecord(
  z.enum(PROFILE_FIELDS),
  z.object({ value: z.unknown(), updatedAt: z.string() }),
);

const pick = <V>(from: Record<string, V>, keys: string[]): Record<string, V> =>
  Object.fromEntries(keys.flatMap((key) => (from[key] === undefined ? [] : [[key, from[key]]])));

const TEST_KEYS = Object.keys(flatTest.shape);
const RESULT_KEYS = Object.keys(FORMAT_1_RESULT);

const flatRowOf = (record: Envelope): unknown =>
  record.deleted
    ? { id: record.id, updatedAt: record.updatedAt, deleted: true }
    : pick({ ...flatten(record) }, TEST_KEYS);

const flatProfileOf = ([profile]: Envelope[]): Record<string, Stamped> =>
  isLive(profile) ? pick(profile.fields, PROFILE_FIELDS) : {};

/**
 * The labels that were added by themselves, and that a row which changes something else still has blank: its
 * sender has most likely not seen them. Their new stamp makes it take them.
 */
function unseenLabels(sent: Live['fields'], held: Live, sentAt: Stamp): Live['fields'] {
  const changed = Object.keys(sent).filter(
    (name) => !sameContent(sent[name]?.value || null, held.fields[name]?.value || null),
  );
  const addedLater = (label: Stamped): boolean =>
    label.updatedAt > (held.fields.result?.updatedAt ?? '') && label.updatedAt < sentAt;
  const unseen = Object.entries(pick(held.fields, changed)).filter(
    ([name, label]) => !sent[name]?.value && addedLater(label),
  );
  if (unseen.length === changed.length) return {};
  return Object.fromEntries(
    unseen.map(([name, { value }]) => [name, { value, updatedAt: nextStamp(0, sentAt) }]),
  );
}

/** What a flat row really changes in `held`, since it gives all its fields one stamp and sees only part of a result. */
function changeFrom(row: TestRow, held: Envelope | undefined): Envelope {
  const sent = envelopeOf(row);
  if (!isLive(sent) || !isLive(held)) return sent;
  const fields: Live['fields'] = { ...sent.fields };

  // The same result keeps the parts that a flat row cannot carry.
  const result = held.fields.result?.value as Record<string, unknown>;
  if (sameContent(pick(result, RESULT_KEYS), fields.result?.value))
    fields.result = { value: result, updatedAt: row.updatedAt };
  if (row.updatedAt !== held.updatedAt)
    return liveWith(sent, { ...fields, ...unseenLabels(fields, held, row.updatedAt) });

  // With the record's own stamp it echoes a pull, perhaps from before an older change was merged in. It must
  // not undo that change, so it speaks only for the fields that have this stamp.
  const newest = Object.keys(fields).filter((name) => held.fields[name]?.updatedAt === row.updatedAt);
  return { ...sent, fields: { ...held.fields, ...pick(fields, newest) } };
}

async function pushTests(backup: LockedBackup, sent: unknown[]): Promise<z.infer<typeof refusalsReply>> {
  const rows = sent.map((row) => flatRow.safeParse(row).data);
  const held = await backup.get(rows.flatMap((row) => (row ? { kind: TEST.name, id: row.id } : [])));
  const byId = new Map(held.map((record) => [record.id, record]));
  const { refused } = await push(
    backup,
    null,
    rows.map((row) => (row ? changeFrom(row, byId.get(row.id)) : null)),
  );
  return { refused };
}

async function pushProfile(backup: LockedBackup, fields: Live['fields']): Promise<Record<string, Stamped>> {
  const sent = Object.keys(fields).length > 0 ? [liveWith(PROFILE_ADDRESS, fields)] : [];
  const { refused } = await push(backup, null, sent);
  if (refused.length > 0) throw new ApiError('bad_request', 'The profile is too large.');
  return flatProfileOf(await backup.get([PROFILE_ADDRESS]));
}

export function flatRoutes(server: Server, db: Db, access: BackupAccess): void {
  server.get(
    PATHS.tests,
    { schema: { security, querystring: pullQuery, response: { 200: testsReply } } },
    async (request, reply) => {
      const { userId, changeToken } = await access.ownerOf(request);
      if (request.query.since === changeToken) return { unchanged: true as const };
      // The rows were checked when they were written, so the reply's schema only describes them.
      const convert = (json: string): string => JSON.stringify(flatRowOf(JSON.parse(json)));
      const tests = await pageOf(db, { userId, kind: TEST.name, convert });
      return sendJsonList(reply, { unchanged: false, digest: changeToken }, 'tests', tests);
    },
  );

  server.put(
    PATHS.tests,
    { schema: { security, body: testsBody, response: { 200: refusalsReply } } },
    async (request) =>
      withBackup(db, await access.subscriberOf(request), (backup) => pushTests(backup, request.body.tests)),
  );

  server.get(PATHS.profile, { schema: { security, response: { 200: profileReply } } }, async (request) => {
    const { userId } = await access.ownerOf(request);
    return flatProfileOf(await recordsAt(db, userId, [PROFILE_ADDRESS]));
  });

  server.put(
    PATHS.profile,
    { schema: { security, body: profileBody, response: { 200: profileReply } } },
    async (request) =>
      withBackup(db, await access.subscriberOf(request), (backup) => pushProfile(backup, request.body)),
  );
}
