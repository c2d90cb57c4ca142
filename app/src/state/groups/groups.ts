import { formatCount } from '@pfra/core/format';
import {
  fieldsOf,
  forNewTest,
  MAX_MEMBERS,
  memberOf,
  type Group,
  type GroupMember,
  type MemberChanges,
} from '@pfra/core/groups/group';
import { GROUP, MEMBER, type GroupFields, type MemberFields } from '@pfra/core/groups/kinds';
import { isLive, type Live } from '@pfra/core/records/envelope';
import type { Patch } from '@pfra/core/records/kind';
import { createIndexes } from 'tinybase/indexes';
import { newId } from '../../platform/ids';
import { perApp } from '../app';
import { createRowCache } from '../storage/row-cache';
import type { Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { protect } from '../tests/safe-copy';

/** An index with a slice for each group: its members' ids, in roster order. */
export const ROSTERS = 'rosters';

export async function storedMembers(space: Space, groupId: string): Promise<Live[]> {
  return (await space.all(MEMBER.name))
    .filter(isLive)
    .filter(({ fields }) => fields.groupId?.value === groupId);
}

export async function append(space: Space, groupId: string, added: GroupMember[]): Promise<void> {
  if (!isLive(await space.get({ kind: GROUP.name, id: groupId })))
    throw new Refusal('This group has been deleted.');
  const positions = (await storedMembers(space, groupId)).map(({ fields }) =>
    Number(fields.position?.value ?? 0),
  );
  if (positions.length + added.length > MAX_MEMBERS)
    throw new Refusal(`A group holds at most ${formatCount(MAX_MEMBERS)} members.`);
  const first = Math.max(-1, ...positions) + 1;
  await Promise.all(
    added.map((member, index) =>
      space.patch(MEMBER, newId(), { ...fieldsOf(member), groupId, position: first + index }, true),
    ),
  );
}

export const groupsFor = perApp((app) => {
  const { database } = app;
  const members = createRowCache(database.store, MEMBER.name, (_id, fields: MemberFields) =>
    memberOf(fields),
  );
  return {
    indexes: createIndexes(database.store).setIndexDefinition(ROSTERS, MEMBER.name, 'groupId', 'position'),
    member: members.get,
    edit: (id: string, changes: MemberChanges): void => database.change(MEMBER, id, fieldsOf(changes)),
    update: (id: string, changes: Patch<GroupFields>): void => database.change(GROUP, id, changes),
    async create(details: GroupFields, rosterOf: Group | null): Promise<string> {
      const id = newId();
      const earlier = rosterOf?.memberIds.map(members.get).map(forNewTest) ?? [];
      await database.update(async (space) => {
        await space.patch(GROUP, id, details, true);
        await append(space, id, earlier);
      });
      protect(app);
      return id;
    },
    add: (groupId: string, added: GroupMember[]): Promise<void> =>
      database.update((space) => append(space, groupId, added)),
    removeMember: (id: string): Promise<unknown> => database.update((space) => space.remove(MEMBER, id)),
    remove: (groupId: string): Promise<void> =>
      database.update(async (space) => {
        await Promise.all((await storedMembers(space, groupId)).map(({ id }) => space.remove(MEMBER, id)));
        await space.remove(GROUP, groupId);
      }),
  };
});
