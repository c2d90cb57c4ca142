import { validEdits } from '@pfra/core/entry/form-defaults';
import { formatCount } from '@pfra/core/format';
import {
  forNewTest,
  MAX_MEMBERS,
  withChanges,
  type Group,
  type GroupMember,
  type MemberChanges,
} from '@pfra/core/groups/group';
import { useEffect } from 'react';
import { newId } from '../platform/ids';
import { perApp, useApp } from './app';
import { parseStored, parseStoredObject, type Transaction } from './transaction';
import { createWatched, derive, useWatched, type Settable, type Watched } from './watched';

// Other people's data: these tables are never synced or exported with the member's own.
const GROUPS = 'groups';
const membersTable = (groupId: string): string => `members ${groupId}`;

function parseMember(json: string | undefined): GroupMember {
  const { name, birthDate, form } = parseStoredObject(json);
  return {
    name: String(name ?? ''),
    birthDate: typeof birthDate === 'string' ? birthDate : null,
    form: validEdits(form),
  };
}

function once<T>(cache: Map<string, T>, key: string, create: () => T): T {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

async function groupIn(tx: Transaction, id: string): Promise<Group | undefined> {
  return parseStored(await tx.get(GROUPS, id)) as Group | undefined;
}

function append(tx: Transaction, group: Group, members: GroupMember[]): void {
  const ids = members.map((member) => {
    const id = newId();
    tx.put(membersTable(group.id), id, member);
    return id;
  });
  tx.put(GROUPS, group.id, { ...group, memberIds: [...group.memberIds, ...ids] });
}

export const groupsFor = perApp(({ device }) => {
  /** Typing shows at once, and stays here until it has been written. */
  const typed = new Map<string, Settable<MemberChanges | null>>();
  const typedFor = (id: string): Settable<MemberChanges | null> =>
    once(typed, id, () => createWatched<MemberChanges | null>(null));
  const unwritten = new Map<string, string>();
  const failure = createWatched<string | null>(null);
  const members = new Map<string, Watched<GroupMember>>();
  const tables = new Map<string, Watched<ReadonlyMap<string, string> | null>>();

  /** Writes all that is typed, so a write that failed is made good by the next. */
  async function flush(): Promise<void> {
    try {
      const written = await device.transact((tx) =>
        Promise.all(
          [...unwritten].map(async ([id, groupId]) => {
            const changes = typedFor(id).get();
            const stored = await tx.get(membersTable(groupId), id);
            if (stored !== undefined)
              tx.put(membersTable(groupId), id, withChanges(parseMember(stored), changes));
            return { id, changes };
          }),
        ),
      );
      for (const { id } of written.filter(({ id, changes }) => typedFor(id).get() === changes)) {
        unwritten.delete(id);
        typedFor(id).set(null);
      }
      failure.set(null);
    } catch (error) {
      failure.set((error as Error).message);
    }
  }

  return {
    /** The newest first. Null until loaded. */
    all: derive(
      [device.watchTable(GROUPS)],
      (table) =>
        table &&
        [...table.values()]
          .flatMap((json) => (parseStored(json) as Group | undefined) ?? [])
          .sort((a, b) => b.date.localeCompare(a.date)),
    ),
    /** It changes with any member. Null until loaded. */
    table: (groupId: string) => once(tables, groupId, () => device.watchTable(membersTable(groupId))),
    member: (groupId: string, id: string) =>
      once(members, id, () =>
        derive([device.watchEntry(membersTable(groupId), id), typedFor(id)], (json, changes) =>
          withChanges(parseMember(json), changes),
        ),
      ),
    /** Why the latest typing is not in storage, if it is not. */
    failure,
    flush,
    edit(groupId: string, id: string, changes: MemberChanges): void {
      typedFor(id).set(withChanges(typedFor(id).get() ?? {}, changes));
      unwritten.set(id, groupId);
      void flush();
    },
    async create(
      details: Pick<Group, 'name' | 'date' | 'altitudeGroup' | 'standardsVersion'>,
      rosterOf: Group | null,
    ): Promise<string> {
      const group: Group = { ...details, id: newId(), memberIds: [], startedAtMs: null };
      await device.transact(async (tx) => {
        const earlier = await Promise.all(
          rosterOf?.memberIds.map((id) => tx.get(membersTable(rosterOf.id), id)) ?? [],
        );
        append(tx, group, earlier.map(parseMember).map(forNewTest));
      });
      device.protect();
      return group.id;
    },
    async add(groupId: string, added: GroupMember[]): Promise<void> {
      const fits = await device.transact(async (tx) => {
        const group = await groupIn(tx, groupId);
        if (group && group.memberIds.length + added.length > MAX_MEMBERS) return false;
        if (group) append(tx, group, added);
        return true;
      });
      if (!fits) throw new Error(`A group holds at most ${formatCount(MAX_MEMBERS)} members.`);
    },
    update: (groupId: string, changes: Partial<Group>): Promise<void> =>
      device.transact(async (tx) => {
        const group = await groupIn(tx, groupId);
        if (group) tx.put(GROUPS, groupId, { ...group, ...changes });
      }),
    removeMember: (groupId: string, id: string): Promise<void> =>
      device.transact(async (tx) => {
        const group = await groupIn(tx, groupId);
        if (group)
          tx.put(GROUPS, groupId, { ...group, memberIds: group.memberIds.filter((other) => other !== id) });
        tx.delete(membersTable(groupId), id);
      }),
    remove: (groupId: string): Promise<void> =>
      device.transact(async (tx) => {
        for (const { table, key } of await tx.getAll(membersTable(groupId))) tx.delete(table, key);
        tx.delete(GROUPS, groupId);
      }),
  };
});

export const useGroupActions = (): ReturnType<typeof groupsFor> => groupsFor(useApp());

export function useGroups(): Group[] | null {
  const app = useApp();
  useEffect(() => void app.device.load(GROUPS), [app]);
  return useWatched(groupsFor(app).all);
}

/** Null while it loads, and undefined when there is no such group. */
export function useGroup(id: string): Group | null | undefined {
  const app = useApp();
  const groups = useGroups();
  useEffect(() => void app.device.load(membersTable(id)), [app, id]);
  const table = groupsFor(app).table(id);
  const loaded = useWatched({ subscribe: table.subscribe, get: () => table.get() !== null });
  return groups && loaded ? groups.find((group) => group.id === id) : null;
}
