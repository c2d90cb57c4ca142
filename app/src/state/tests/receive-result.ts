import { describeTest } from '@pfra/core/files/import/describe';
import { differences, type Described, type Difference } from '@pfra/core/files/updates';
import { isLive, liveWith, type Live, type Stamped } from '@pfra/core/records/envelope';
import { flatten } from '@pfra/core/records/flat-test';
import { isValid } from '@pfra/core/records/kind';
import { sameContent } from '@pfra/core/records/merge';
import { TEST } from '@pfra/core/records/schema';
import { nextStamp } from '@pfra/core/records/stamp';
import type { App } from '../app';
import { applyImport } from './transfer';

export interface ResultPreview {
  /** "beside" is new, on a day that has another test. "older" differs from a copy here that seems later. */
  standing: 'new' | 'beside' | 'known' | 'corrected' | 'older';
  changes: Difference[];
  /** The test as it will be. */
  record: Live;
}

function described(record: Live): Described {
  const test = flatten(record);
  // The tag and the note are the member's own, and no part of the result.
  return {
    ...describeTest({ ...test, tag: null, note: '' }),
    'Body fat': test.bodyFatPct,
    'Altitude group': test.altitudeGroup,
  };
}

/** A member's own result, from their leader. Two leaders' clocks may differ, so one that seems older is still offered. */
export async function previewResult({ database }: App, test: Live): Promise<ResultPreview> {
  const tests = (await database.read((space) => space.all(TEST.name)))
    .filter(isLive)
    .filter((record) => isValid(TEST, record));
  const { date } = flatten(test);
  const thatDay = tests.filter((record) => flatten(record).date === date);
  // A latecomer who was typed on two phones gets a different id from each.
  const held =
    tests.find(({ id }) => id === test.id) ??
    thatDay.find((record) => sameContent(described(record), described(test)));
  if (!held) return { standing: thatDay.length > 0 ? 'beside' : 'new', changes: [], record: test };
  const [mine, given] = [held.fields.result, test.fields.result] as [Stamped, Stamped];
  const updatedAt = nextStamp(Date.parse(given.updatedAt), mine.updatedAt);
  // The member's own tag and note stay.
  const record = liveWith(held, { ...held.fields, result: { value: given.value, updatedAt } });
  const changes = differences(described(held), described(record));
  if (changes.length === 0) return { standing: 'known', changes, record: held };
  return { standing: given.updatedAt > mine.updatedAt ? 'corrected' : 'older', changes, record };
}

export const acceptResult = (app: App, { record }: ResultPreview): Promise<unknown> =>
  applyImport(app, { own: true, tests: [], others: [record] });
