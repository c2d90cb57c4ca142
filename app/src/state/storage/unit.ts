import { GROUP, MEMBER, PERSON } from '@pfra/core/groups/kinds';
import { learnPeople, type Unit } from '@pfra/core/groups/learn-people';
import type { Envelope } from '@pfra/core/records/envelope';
import type { Space } from './space';

/**
 * Brings the roster up to date with the tests, and returns both. Call it before reading people, and before
 * deleting a member. What it writes follows from records that are stored, so it does not count as a change.
 */
export async function currentUnit({ tx, all, tableOf }: Space): Promise<Unit> {
  const [groups, members, people] = await Promise.all([all(GROUP.name), all(MEMBER.name), all(PERSON.name)]);
  const learnt = learnPeople({ groups, members, people });
  for (const record of learnt) tx.put(tableOf(record.kind), record.id, record);
  function withLearnt(stored: Envelope[], name: string): Envelope[] {
    const records = [...stored, ...learnt.filter(({ kind }) => kind === name)];
    return [...new Map(records.map((record) => [record.id, record])).values()];
  }
  return { groups, members: withLearnt(members, MEMBER.name), people: withLearnt(people, PERSON.name) };
}
