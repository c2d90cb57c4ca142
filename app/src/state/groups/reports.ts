import { exportJson } from '@pfra/core/files/export/own-format';
import type { ScoredMember } from '@pfra/core/groups/group';
import { GROUP, MEMBER } from '@pfra/core/groups/kinds';
import { ownResultOf, ownResultRefusal, scoreRecord } from '@pfra/core/groups/own-result';
import { earlierTests, type EarlierTest } from '@pfra/core/groups/tally';
import { isLive } from '@pfra/core/records/envelope';
import type { App } from '../app';
import { Refusal } from '../storage/storage-error';
import { useGroupActions, useGroups } from './use-groups';

/** Null until every group's members have loaded. */
export function useEarlierTests(members: ScoredMember[]): EarlierTest[] | null {
  const groups = useGroups();
  const { member } = useGroupActions();
  return groups && earlierTests(members, groups, ({ memberIds }) => memberIds.map(member));
}

/** A JSON export of one member's test and nothing else. It is refused for a test that could not be saved. */
export async function ownResultFile(app: App, groupId: string, memberId: string): Promise<string> {
  const [group, member] = await app.database.read((space) =>
    Promise.all([
      space.get({ kind: GROUP.name, id: groupId }),
      space.get({ kind: MEMBER.name, id: memberId }),
    ]),
  );
  if (!isLive(group) || !isLive(member)) throw new Refusal('This member has been removed.');
  const refusal = ownResultRefusal(scoreRecord(group, member), app.today());
  if (refusal) throw new Refusal(refusal);
  return exportJson([ownResultOf(group, member)]);
}
