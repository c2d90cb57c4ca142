import {
  memberOf,
  scoreMember,
  type Group,
  type GroupMember,
  type ScoredMember,
} from '@pfra/core/groups/group';
import { GROUP, MEMBER, type GroupFields, type MemberFields } from '@pfra/core/groups/kinds';
import { useMemo } from 'react';
import { useRowCount, useSliceRowIds, useTable } from 'tinybase/ui-react';
import { useApp } from '../app';
import { valuesIn } from '../storage/cells';
import { useLoaded, useLoadedFor, useValues } from '../storage/hooks';
import { useTableInView } from '../storage/use-table-in-view';
import { groupsFor, ROSTERS } from './groups';

export const useGroupActions = (): ReturnType<typeof groupsFor> => groupsFor(useApp());

const groupOf = (id: string, fields: GroupFields, memberIds: string[]): Group => ({
  ...fields,
  id,
  memberIds,
});

const useGroupsLoaded = (): boolean => [useLoaded(GROUP), useLoaded(MEMBER)].every(Boolean);

export function useGroupCount(): number {
  useLoaded(GROUP);
  return useRowCount(GROUP.name, useApp().database.store);
}

/** The newest first. Null until they and all their members have loaded. */
export function useGroups(): Group[] | null {
  const { store } = useApp().database;
  const { indexes } = useGroupActions();
  const rows = useTable(GROUP.name, store);
  useRowCount(MEMBER.name, store);
  if (!useGroupsLoaded()) return null;
  return Object.entries(rows)
    .map(([id, row]) => groupOf(id, valuesIn(row), indexes.getSliceRowIds(ROSTERS, id)))
    .sort((a, b) => b.date.localeCompare(a.date));
}

/** Null while it loads, and undefined when there is no such group. It does not wait for other groups' members. */
export function useGroup(id: string): Group | null | undefined {
  const fields = useValues<GroupFields>(GROUP.name, id);
  const memberIds = useSliceRowIds(ROSTERS, id, useGroupActions().indexes);
  const group = useMemo(
    () => (fields.date === undefined ? undefined : groupOf(id, fields as GroupFields, memberIds)),
    [id, fields, memberIds],
  );
  return [useLoaded(GROUP), useLoadedFor(MEMBER, id)].every(Boolean) ? group : null;
}

export function useMember(id: string): GroupMember {
  const fields = useValues<MemberFields>(MEMBER.name, id);
  return useMemo(() => memberOf(fields), [fields]);
}

/** A screen that is out of view does not follow, so typing costs the same in any size of group. */
export function useMembers({ memberIds }: Group): (readonly [id: string, member: GroupMember])[] {
  const { member } = useGroupActions();
  const changes = useTableInView(MEMBER.name);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `changes` stands for the members' cells
  return useMemo(() => memberIds.map((id) => [id, member(id)] as const), [memberIds, member, changes]);
}

export function useScoredMember(group: Group, id: string): ScoredMember {
  const member = useMember(id);
  return useMemo(() => scoreMember(group, member), [group, member]);
}

export function useScoredMembers(group: Group): (ScoredMember & { id: string })[] {
  const members = useMembers(group);
  return useMemo(
    () => members.map(([id, member]) => ({ id, ...scoreMember(group, member) })),
    [group, members],
  );
}
