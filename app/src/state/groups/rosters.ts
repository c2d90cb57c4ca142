import type { RosterRow } from '@pfra/core/files/roster/read-roster';
import { acceptedOf, type Answers } from '@pfra/core/files/updates';
import type { Group } from '@pfra/core/groups/group';
import { MEMBER, PERSON, type Person } from '@pfra/core/groups/kinds';
import { peopleIn, personIdOf } from '@pfra/core/groups/learn-people';
import { filledFrom, recognise, refusalOf } from '@pfra/core/groups/person';
import { addedBy, planRoster, type RosterPlan } from '@pfra/core/groups/plan-roster';
import type { App } from '../app';
import type { Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { currentUnit } from '../storage/unit';
import { append, storedMembers } from './groups';
import { takeNewcomer } from './newcomers';
import { peopleFor } from './people';

export interface RosterRows {
  rows: RosterRow[];
  /** They are a group's results, as this app exports them. */
  exported: boolean;
}

async function planIn(
  space: Space,
  group: Group,
  { rows, exported }: RosterRows,
  people: Person[],
): Promise<RosterPlan> {
  return planRoster(group, rows, await storedMembers(space, group.id), { people, exported });
}

/** It runs on every key, so it takes the roster that is in memory. */
export async function previewRoster(app: App, group: Group, roster: RosterRows): Promise<RosterPlan> {
  const people = peopleFor(app);
  await Promise.all([app.database.load(PERSON), people.tests()]);
  return app.database.read((space) => planIn(space, group, roster, people.all()));
}

/** It is planned again as it is written, so that a second tap or another tab adds nobody twice. */
export function addRoster(
  { database }: App,
  group: Group,
  roster: RosterRows,
  answers: Answers,
): Promise<{ added: number; updated: number }> {
  return database.update(async (space) => {
    const plan = await planIn(space, group, roster, peopleIn((await currentUnit(space)).people));
    const [added, updates] = [addedBy(plan, answers), acceptedOf(plan.updates, answers)];
    await append(space, group.id, added);
    await Promise.all(updates.map(({ change }) => space.put(change, undefined, MEMBER.synced)));
    return { added: added.length, updated: updates.length };
  });
}

/** Adds the member who has been typed in, and returns their name. A refusal leaves the form as it is. */
export const addNewcomer = ({ database }: App, group: Group): Promise<string> =>
  database.update(async (space) => {
    const typed = await takeNewcomer(space, group.id);
    const refusal = refusalOf(group, typed);
    if (refusal) throw new Refusal(refusal);
    const person = recognise([typed], peopleIn((await currentUnit(space)).people), group.date)[0]?.person;
    const present = (await storedMembers(space, group.id)).map(personIdOf);
    await append(space, group.id, [
      person && !present.includes(person.id) ? filledFrom(person, typed) : typed,
    ]);
    return typed.name;
  });
