import type { RosterRow } from '@pfra/core/files/roster/read-roster';
import { acceptedOf, type Answers } from '@pfra/core/files/updates';
import type { Group } from '@pfra/core/groups/group';
import { MEMBER } from '@pfra/core/groups/kinds';
import { addedBy, planRoster, type RosterPlan } from '@pfra/core/groups/plan-roster';
import type { App } from '../app';
import { append, storedMembers } from './groups';

export const previewRoster = ({ database }: App, group: Group, rows: RosterRow[]): Promise<RosterPlan> =>
  database.read(async (space) => planRoster(group, rows, await storedMembers(space, group.id)));

/** It is planned again as it is written, so that a second tap or another tab adds nobody twice. */
export function addRoster(
  { database }: App,
  group: Group,
  rows: RosterRow[],
  answers: Answers,
): Promise<{ added: number; updated: number }> {
  return database.update(async (space) => {
    const plan = planRoster(group, rows, await storedMembers(space, group.id));
    const [added, updates] = [addedBy(plan, answers), acceptedOf(plan.updates, answers)];
    await append(space, group.id, added);
    await Promise.all(updates.map(({ change }) => space.put(change, undefined, MEMBER.synced)));
    return { added: added.length, updated: updates.length };
  });
}
