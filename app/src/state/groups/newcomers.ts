import { fieldsOf, memberOf, type GroupMember, type MemberChanges } from '@pfra/core/groups/group';
import { MEMBER, NEWCOMERS, type NewcomerFields } from '@pfra/core/groups/kinds';
import { readRecord, readValues, singleOf } from '@pfra/core/records/kind';
import type { App } from '../app';
import type { Space } from '../storage/space';

/** Stands in place of a group's id, for someone who joins the roster alone. */
export const ROSTER = 'roster';

export const newcomerIn = ({ typed }: NewcomerFields, groupId: string): GroupMember =>
  memberOf(readValues(MEMBER, { ...typed?.[groupId], groupId }) ?? {});

export function changeNewcomer({ database }: App, groupId: string, changes: MemberChanges): void {
  const { typed } = database.values(NEWCOMERS, NEWCOMERS.name);
  const fields = { ...typed?.[groupId], ...fieldsOf(changes) };
  database.change(NEWCOMERS, NEWCOMERS.name, { typed: { ...typed, [groupId]: fields } });
}

export function changePicked({ database }: App, groupId: string, personIds: string[]): void {
  const { picked } = database.values(NEWCOMERS, NEWCOMERS.name);
  database.change(NEWCOMERS, NEWCOMERS.name, { picked: { ...picked, [groupId]: personIds } });
}

export async function forgetPicked(space: Space, groupId: string): Promise<void> {
  const held = readRecord(NEWCOMERS, await space.get(singleOf(NEWCOMERS))) ?? {};
  const { [groupId]: forgotten, ...others } = held.picked ?? {};
  if (forgotten) await space.patch(NEWCOMERS, NEWCOMERS.name, { picked: others });
}

/** Empties the form and returns what it held, so that a second tap or another tab finds nobody to add. */
export async function takeNewcomer(space: Space, groupId: string): Promise<GroupMember> {
  const held = readRecord(NEWCOMERS, await space.get(singleOf(NEWCOMERS))) ?? {};
  const { [groupId]: taken, ...others } = held.typed ?? {};
  if (taken) await space.patch(NEWCOMERS, NEWCOMERS.name, { typed: others });
  const member = newcomerIn(held, groupId);
  return { ...member, name: member.name.trim() };
}
