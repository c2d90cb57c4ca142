import { groupBy } from '@pfra/core/group-by';
import { GROUP, MEMBER, PERSON, type Person, type PersonFields } from '@pfra/core/groups/kinds';
import { entriesOf, personIdOf } from '@pfra/core/groups/learn-people';
import { personOf, refusalOf, termsOn } from '@pfra/core/groups/person';
import { testsByPerson, type TestsByPerson } from '@pfra/core/groups/person-tests';
import { filledFrom } from '@pfra/core/records/changes';
import { isLive } from '@pfra/core/records/envelope';
import type { Patch } from '@pfra/core/records/kind';
import { newId } from '../../platform/ids';
import { perApp } from '../app';
import { restore } from '../storage/restore';
import { createRowCache } from '../storage/row-cache';
import { Refusal } from '../storage/storage-error';
import { NOTES } from '../storage/tables';
import { currentUnit } from '../storage/unit';
import { protect } from '../tests/safe-copy';
import { ROSTER, takeNewcomer } from './newcomers';

/** Nothing here changes what scores a member. */
export const peopleFor = perApp((app) => {
  const { database } = app;
  let tests: Promise<TestsByPerson> | undefined;
  const forgetTests = (): void => void (tests = undefined);
  // Every write changes a note, also while the members are not loaded.
  for (const table of [GROUP.name, MEMBER.name, NOTES])
    database.store.addTableListener(table, forgetTests, true);
  return {
    /** Everyone's tests. Reading them brings the roster up to date, unless nothing can be written. */
    tests: (): Promise<TestsByPerson> =>
      (tests ??= database
        .transact(currentUnit)
        .catch(() => {
          forgetTests();
          return database.read(currentUnit);
        })
        .then(testsByPerson)),
    /** For after a change to a member who is not loaded, which nothing shows until it is written. */
    forgetTests,
    ...createRowCache(database.store, PERSON.name, (id, fields: PersonFields): Person => ({ ...fields, id })),
    edit: (id: string, patch: Patch<PersonFields>): void => database.change(PERSON, id, patch),
    /** Adds the person who has been typed in, and returns their name. */
    async addTyped(): Promise<string> {
      const name = await database.update(async (space) => {
        const typed = await takeNewcomer(space, ROSTER);
        const refusal = refusalOf(termsOn(app.today()), typed);
        if (refusal) throw new Refusal(refusal);
        await space.patch(PERSON, newId(), personOf(typed, app.today()), true);
        return typed.name;
      });
      protect(app);
      return name;
    },
    /** Their results stay in the tests that they took. It returns the function that brings them back. */
    async remove(ids: string[]): Promise<() => Promise<void>> {
      const owner = database.owner();
      const copies = await database.update((space) => Promise.all(ids.map((id) => space.remove(PERSON, id))));
      return () =>
        database.update(async (space) => {
          await Promise.all(copies.map((copy) => copy && restore(space, PERSON, copy)));
        }, owner);
    },
    /** Makes one person of two entries on the roster, with the tests of both and the newer of each detail. */
    join: (id: string, otherId: string): Promise<void> =>
      database.update(async (space) => {
        const entries = groupBy(entriesOf(await currentUnit(space)), ({ record }) => personIdOf(record));
        const [own = [], others = []] = [entries.get(id), entries.get(otherId)];
        const tested = new Set(own.map(({ groupId }) => groupId));
        if (others.some(({ groupId }) => tested.has(groupId)))
          throw new Refusal('Both are in one test. Remove one of them from it first.');
        const [kept, other] = [
          await space.get({ kind: PERSON.name, id }),
          await space.remove(PERSON, otherId),
        ];
        if (!isLive(kept) || !other) throw new Refusal('One of them is no longer on the roster.');
        await Promise.all(others.map(({ record }) => space.patch(MEMBER, record.id, { personId: id })));
        await space.put(filledFrom(kept, { ...other, id }, true, space.nowMs) ?? kept, kept, PERSON.synced);
      }),
  };
});
