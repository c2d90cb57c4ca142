import { isLive, keyOf, valuesOf } from '@pfra/core/records/envelope';
import type { Contents, PendingMark, Space } from './space';
import { parseStoredObject } from './transaction';

export async function contentsOf({ tx, all, pendingTable }: Space): Promise<Contents> {
  const live = async (kind: string) => (await all(kind)).filter(isLive);
  const given = async (kind: string) =>
    (await live(kind)).some((record) => Object.keys(valuesOf(record)).length > 0);
  const tests = await live('test');
  const marks = new Map((await tx.getAll(pendingTable)).map(({ key, value }) => [key, value]));
  const unbacked = tests.filter(
    (test) => parseStoredObject<PendingMark>(marks.get(keyOf(test))).inBackup === false,
  ).length;
  return {
    tests: tests.length,
    groups: (await live('group')).length,
    people: (await live('person')).length,
    profile: await given('profile'),
    practice: (await live('practice')).length,
    plan: (await Promise.all(['goal', 'schedule', 'programme', 'session'].map(given))).includes(true),
    unbacked,
    otherChanges: marks.size - unbacked,
  };
}

export const holdsAnything = ({
  tests,
  groups,
  people = 0,
  profile,
  practice = 0,
  plan = false,
}: Contents): boolean => tests + groups + people + practice > 0 || profile || plan;
