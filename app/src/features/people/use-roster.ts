import type { ScoredMember } from '@pfra/core/groups/group';
import type { Person } from '@pfra/core/groups/kinds';
import { useMemo } from 'react';
import { useApp } from '../../state/app';
import { useTestsByPerson } from '../../state/groups/use-people';
import { useMemberFinder, type Finder } from '../../ui/group/member-finder';

/** `scored` is their latest test: null where they have none, and undefined until the tests are read. */
export type Listed = Person & { scored?: ScoredMember | null };

/** Searches, sorts and filters people by their latest test. */
export function useRosterFinder(people: Person[] | null): Finder<Listed> {
  const today = useApp().today();
  const [tests] = useTestsByPerson();
  const listed = useMemo(
    (): Listed[] =>
      (people ?? []).map((person) =>
        tests ? { ...person, scored: tests.latest(person.id, today)?.scored ?? null } : person,
      ),
    [people, tests, today],
  );
  return useMemberFinder(listed);
}
