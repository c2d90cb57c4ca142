import type { CalendarDate } from '../dates';
import { groupBy } from '../group-by';
import { lastComparable } from '../records/compare';
import { factsOf } from '../records/facts';
import { readRecord } from '../records/kind';
import type { TestFacts } from '../records/types';
import { editionByVersion } from '../standards/editions';
import { COMPONENTS } from '../terms';
import { isTested, memberIn, scoreMember, type GroupMember, type ScoredMember } from './group';
import { GROUP, type GroupFields } from './kinds';
import { entriesOf, personIdOf, type Entry, type Unit } from './learn-people';

/** One person's part in one group test. */
export interface PersonTest {
  groupId: string;
  memberId: string;
  date: CalendarDate;
  group: GroupFields;
  member: GroupMember;
  /** Null where this build lacks the group's edition. */
  scored: ScoredMember | null;
}

export interface TestsByPerson {
  groupIds(personId: string): string[];
  /** The newest first. */
  all(personId: string): PersonTest[];
  /** A test that is today or ahead counts from its first result, so setting one up hides no earlier failure. */
  latest(personId: string, today: CalendarDate): PersonTest | undefined;
}

const hasResult = ({ scored }: PersonTest): boolean =>
  COMPONENTS.some((component) => scored && isTested(scored, component));

/** A test is scored only when it is asked for. */
export function testsByPerson(unit: Unit): TestsByPerson {
  const groups = new Map(unit.groups.map((group) => [group.id, readRecord(GROUP, group)]));
  const entries = groupBy(entriesOf(unit).reverse(), ({ record }) => personIdOf(record));
  function testOf({ record, groupId, date }: Entry): PersonTest {
    const [group, member] = [groups.get(groupId) as GroupFields, memberIn(record)];
    const scored = editionByVersion(group.standardsVersion) ? scoreMember(group, member) : null;
    return { groupId, memberId: record.id, date, group, member, scored };
  }
  return {
    groupIds: (personId) => (entries.get(personId) ?? []).map(({ groupId }) => groupId),
    all: (personId) => (entries.get(personId) ?? []).map(testOf),
    latest(personId, today) {
      let awaited: PersonTest | undefined;
      for (const entry of entries.get(personId) ?? []) {
        const test = testOf(entry);
        if (test.date < today || hasResult(test)) return test;
        if (test.date === today) awaited = test;
      }
      return awaited;
    },
  };
}

export interface ComparedTest extends PersonTest {
  facts?: TestFacts;
  /** The last test before it that has a score on the same kind of chart. */
  before?: TestFacts;
}

/** `tests` are one person's, the newest first. */
export function compared(tests: PersonTest[]): ComparedTest[] {
  const all = tests.map(({ scored }) => (scored ? factsOf(scored.input, scored.date) : undefined));
  return tests.map((test, index) => {
    const facts = all[index];
    return {
      ...test,
      facts,
      before:
        facts &&
        lastComparable(
          facts,
          all.slice(index + 1).flatMap((one) => one ?? []),
        ),
    };
  });
}
