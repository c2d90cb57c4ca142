import { formatCount } from '@pfra/core/format';
import { EVERYONE, findMembers } from '@pfra/core/groups/find-members';
import {
  datedAge,
  fieldsOf,
  MAX_MEMBERS,
  memberOf,
  positionOf,
  type GroupMember,
  type MemberChanges,
} from '@pfra/core/groups/group';
import { GROUP, MEMBER, type GroupFields, type MemberFields, type Person } from '@pfra/core/groups/kinds';
import { peopleIn, personIdOf } from '@pfra/core/groups/learn-people';
import { memberFor } from '@pfra/core/groups/person';
import { isLive, type Live } from '@pfra/core/records/envelope';
import type { Patch } from '@pfra/core/records/kind';
import type { AltitudeGroup } from '@pfra/core/terms';
import { createIndexes } from 'tinybase/indexes';
import { newId } from '../../platform/ids';
import type { Entry } from '../../platform/storage-types';
import { perApp } from '../app';
import { createRowCache } from '../storage/row-cache';
import { parseRecord, type Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { currentUnit } from '../storage/unit';
import { protect } from '../tests/safe-copy';
import { forgetPicked, takeNewcomer } from './newcomers';

/** An index with a slice for each group: its members' ids, in roster order. */
export const ROSTERS = 'rosters';

/** People from the roster: these, those of an earlier test, or a flight by its key, where null is every flight. */
export type Who = { personIds: string[] } | { groupId: string } | { flight: string | null };

/** Searching the text first spares the checking of every other group's records. */
const ofGroup = (entries: Entry[], groupId: string): Live[] =>
  entries
    .filter(({ value }) => value.includes(groupId))
    .map(({ value }) => parseRecord(value))
    .filter(isLive)
    .filter(({ fields }) => fields.groupId?.value === groupId);

/** In roster order. */
export async function storedMembers({ tx, tableOf }: Space, groupId: string): Promise<Live[]> {
  return ofGroup(await tx.getAll(tableOf(MEMBER.name)), groupId).sort(
    (a, b) => positionOf(a) - positionOf(b),
  );
}

/** A member without a `personId` joins the roster as a new person. */
export async function append(space: Space, groupId: string, added: GroupMember[]): Promise<void> {
  if (!isLive(await space.get({ kind: GROUP.name, id: groupId })))
    throw new Refusal('This group has been deleted.');
  const positions = (await storedMembers(space, groupId)).map(positionOf);
  if (positions.length + added.length > MAX_MEMBERS)
    throw new Refusal(`A group holds at most ${formatCount(MAX_MEMBERS)} members.`);
  const first = Math.max(-1, ...positions) + 1;
  await Promise.all(
    added.map(({ personId = newId(), ...member }, index) =>
      space.patch(MEMBER, newId(), { ...fieldsOf(member), personId, groupId, position: first + index }, true),
    ),
  );
  if (added.some(({ personId }) => personId === undefined)) await currentUnit(space);
}

const personIdsIn = async (space: Space, groupId: string): Promise<string[]> =>
  (await storedMembers(space, groupId)).flatMap((record) => personIdOf(record) ?? []);

/** Without those who have left the roster. */
async function chosenPeople(space: Space, who: Who): Promise<Person[]> {
  const people = peopleIn((await currentUnit(space)).people);
  if ('flight' in who) return findMembers(people, { ...EVERYONE, ...who, order: 'name' }).found;
  const byId = new Map(people.map((person) => [person.id, person]));
  const ids = 'personIds' in who ? who.personIds : await personIdsIn(space, who.groupId);
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}

/** Nobody is added twice. It returns how many were added. */
async function appendPeople(space: Space, groupId: string, who: Who): Promise<number> {
  const chosen = await chosenPeople(space, who);
  const present = new Set(await personIdsIn(space, groupId));
  const added = chosen.filter(({ id }) => !present.has(id)).map(memberFor);
  await append(space, groupId, added);
  return added.length;
}

export const groupsFor = perApp((app) => {
  const { database } = app;
  const members = createRowCache(database.store, MEMBER.name, (_id, fields: MemberFields) =>
    memberOf(fields),
  );
  const indexes = createIndexes(database.store).setIndexDefinition(
    ROSTERS,
    MEMBER.name,
    'groupId',
    'position',
  );
  return {
    indexes,
    member: members.get,
    edit: (id: string, changes: MemberChanges): void => database.change(MEMBER, id, fieldsOf(changes)),
    /** Null has the member follow the group. */
    setAltitude: (id: string, altitudeGroup: AltitudeGroup | null): void =>
      database.change(MEMBER, id, { altitudeGroup }),
    dropOwnDate(id: string): void {
      const { form } = members.get(id);
      if (form.date) database.change(MEMBER, id, { ...datedAge(form, form.date), date: null });
    },
    /** An age that was typed for the test's date keeps that date when the test moves to another. */
    update(id: string, changes: Patch<GroupFields>): void {
      const { date } = database.values(GROUP, id);
      const moved = (changes.date ?? date) !== date;
      database.store.transaction(() => {
        for (const memberId of moved ? indexes.getSliceRowIds(ROSTERS, id) : []) {
          const { form } = members.get(memberId);
          const patch = !form.date && datedAge(form, date);
          if (patch) database.change(MEMBER, memberId, patch);
        }
        database.change(GROUP, id, changes);
      });
    },
    async create(details: GroupFields, who: Who | null): Promise<string> {
      const id = newId();
      await database.update(async (space) => {
        await space.patch(GROUP, id, details, true);
        if (who) await appendPeople(space, id, who);
      });
      protect(app);
      return id;
    },
    add: (groupId: string, added: GroupMember[]): Promise<void> =>
      database.update((space) => append(space, groupId, added)),
    addPeople: (groupId: string, personIds: string[]): Promise<number> =>
      database.update(async (space) => {
        await forgetPicked(space, groupId);
        return appendPeople(space, groupId, { personIds });
      }),
    removeMember: (id: string): Promise<unknown> =>
      database.update(async (space) => {
        await currentUnit(space);
        return space.remove(MEMBER, id);
      }),
    /** Every record with its id goes, of whatever kind. Its people stay, with what it said of them. */
    remove: (groupId: string): Promise<void> =>
      database.update(async (space) => {
        await currentUnit(space);
        const records = ofGroup(await space.tx.getAllUnder(space.tableOf('')), groupId);
        await Promise.all(records.map(({ kind, id }) => space.remove({ name: kind, synced: false }, id)));
        await takeNewcomer(space, groupId);
        await forgetPicked(space, groupId);
        await space.remove(GROUP, groupId);
      }),
  };
});
