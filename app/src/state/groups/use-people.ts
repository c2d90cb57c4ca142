import { EVERYONE, findMembers } from '@pfra/core/groups/find-members';
import type { Group, GroupMember, MemberChanges } from '@pfra/core/groups/group';
import { NEWCOMERS, PERSON, type Person, type PersonFields } from '@pfra/core/groups/kinds';
import type { TestsByPerson } from '@pfra/core/groups/person-tests';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useApp } from '../app';
import { useDatabaseStatus, useLoaded, useStoreValue, useValues } from '../storage/hooks';
import { useSingle } from '../storage/use-single';
import { useRowsInView } from '../storage/use-table-in-view';
import { changeNewcomer, changePicked, newcomerIn } from './newcomers';
import { peopleFor } from './people';
import { useMembers } from './use-groups';

export const usePeopleActions = (): ReturnType<typeof peopleFor> => peopleFor(useApp());

/** By name. Null until loaded. */
export function usePeople(): Person[] | null {
  const people = useRowsInView(PERSON, usePeopleActions());
  return useMemo(() => people && findMembers(people, { ...EVERYONE, order: 'name' }).found, [people]);
}

/** Those on the roster who are not in this test. */
export function usePeopleOutside(group: Group): Person[] | null {
  const [people, members] = [usePeople(), useMembers(group)];
  return useMemo(() => {
    const present = new Set(members.map(([, { personId }]) => personId));
    return people && people.filter(({ id }) => !present.has(id));
  }, [people, members]);
}

/** Null while the roster loads, and undefined for someone who is not on it. */
export function usePerson(id = ''): Person | null | undefined {
  const fields = useValues<PersonFields>(PERSON.name, id);
  const person = useMemo(
    () => (fields.name === undefined ? undefined : { ...fields, name: fields.name, id }),
    [fields, id],
  );
  return useLoaded(PERSON) ? person : null;
}

/**
 * Everyone's tests, or null until they are read, and a function that reads them again. They are read whenever the
 * screen comes into view, which also brings the roster up to date with them.
 */
export function useTestsByPerson(): [TestsByPerson | null, () => void] {
  const { database } = useApp();
  const people = usePeopleActions();
  const [inView, status, owner] = [useIsFocused(), useDatabaseStatus(), useStoreValue<string>('owner')];
  const [reads, countRead] = useReducer((count: number) => count + 1, 0);
  function readAgain(): void {
    people.forgetTests();
    countRead();
  }
  const [last, setLast] = useState<{ owner?: string; tests: TestsByPerson } | null>(null);
  useEffect(() => {
    if (!inView || status !== 'ready') return undefined;
    let current = true;
    // Opening again is what tells the user that storage has failed.
    void people.tests().then((tests) => current && setLast({ owner, tests }), database.open);
    return (): void => void (current = false);
  }, [database, people, inView, status, owner, reads]);
  return [last && last.owner === owner ? last.tests : null, readAgain];
}

/** The ids of those on the roster who are ticked for a group. Null until loaded. */
export function usePicked(groupId: string): [ReadonlySet<string> | null, (ids: Iterable<string>) => void] {
  const app = useApp();
  const [held] = useSingle(NEWCOMERS);
  const picked = useMemo(() => held && new Set(held.picked?.[groupId]), [held, groupId]);
  return [picked, (ids) => changePicked(app, groupId, [...ids])];
}

/** Who is being typed in for a group, or for the roster. Null until loaded. */
export function useNewcomer(groupId: string): [GroupMember | null, (changes: MemberChanges) => void] {
  const app = useApp();
  const [held] = useSingle(NEWCOMERS);
  const member = useMemo(() => held && newcomerIn(held, groupId), [held, groupId]);
  return [member, (changes) => changeNewcomer(app, groupId, changes)];
}
