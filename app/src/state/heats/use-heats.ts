import {
  editionOfGroup,
  scoreMember,
  withChanges,
  type Group,
  type ScoredMember,
} from '@pfra/core/groups/group';
import { HEAT, type HeatEvent, type HeatFields } from '@pfra/core/groups/heat';
import { lanesOf, type Lane } from '@pfra/core/groups/heats/lanes';
import { joining, nextUp, type Entrant } from '@pfra/core/groups/heats/line-up';
import { heldBy, unfinishedOf, type Unfinished } from '@pfra/core/groups/heats/unfinished';
import { namesApart } from '@pfra/core/groups/names-apart';
import { CLOCKS } from '@pfra/core/training/clock';
import { useMemo } from 'react';
import { useApp } from '../app';
import { useMembers, useScoredMembers } from '../groups/use-groups';
import { useLoaded } from '../storage/hooks';
import { useRowsInView } from '../storage/use-table-in-view';
import { heatsFor, type Heats } from './heats';

export const useHeatActions = (): Heats => heatsFor(useApp());

/** A group's heats in one event, in their order. Null until loaded. */
export function useHeats(groupId: string, event: HeatEvent): HeatFields[] | null {
  const all = useRowsInView(HEAT, useHeatActions().rows);
  const heats = useMemo(
    () =>
      all
        ?.filter((heat) => heat.groupId === groupId && heat.event === event)
        .sort((a, b) => a.number - b.number),
    [all, groupId, event],
  );
  return (useLoaded(CLOCKS) && heats) || null;
}

/** Before the start, a member who is on another event is shown as they will be once it has moved them. */
function useLanesOf(group: Group): (heat: HeatFields) => Lane[] {
  const members = useMembers(group);
  return useMemo(() => {
    const byId = new Map(members);
    const names = namesApart(members.map(([id, member]) => ({ ...member, id })));
    return (heat) => {
      function memberWith(id: string): ScoredMember | undefined {
        const stored = byId.get(id);
        if (!stored) return undefined;
        const member = { ...stored, name: names.get(id) ?? stored.name };
        const scored = scoreMember(group, member);
        const form = heat.start ? null : joining(heat.event, scored.form);
        return form ? scoreMember(group, withChanges(member, { form })) : scored;
      }
      return lanesOf(heat, memberWith, editionOfGroup(group));
    };
  }, [group, members]);
}

export function useLanes(group: Group, heat: HeatFields): Lane[] {
  const lanesIn = useLanesOf(group);
  return useMemo(() => lanesIn(heat), [lanesIn, heat]);
}

/** The group's heats that are running, or have a result to choose. */
export function useUnfinished(group: Group): Unfinished[] {
  const { now } = useApp();
  const all = useRowsInView(HEAT, useHeatActions().rows);
  const lanesIn = useLanesOf(group);
  return useMemo(
    () =>
      (all ?? [])
        .filter(({ groupId, start }) => start && groupId === group.id)
        .flatMap((heat) => unfinishedOf(heat, lanesIn(heat), now()) ?? []),
    [all, group, lanesIn, now],
  );
}

/** Who is in a heat that has not started: those whom the leader chose, or else the next who are waiting. */
export function useLineUp(
  group: Group,
  heat: HeatFields,
  heats: HeatFields[],
): { members: Entrant[]; memberIds: string[] } {
  const [scored, unfinished] = [useScoredMembers(group), useUnfinished(group)];
  const before = heats.find(({ number }) => number === heat.number - 1)?.memberIds;
  return useMemo(() => {
    const held = heldBy(unfinished, heat.event);
    const members = scored.map((member) => ({ ...member, heldIn: held.get(member.id) }));
    const chosen = heat.memberIds?.filter((id) => group.memberIds.includes(id) && !held.has(id));
    return { members, memberIds: chosen ?? nextUp(heat.event, members, before) };
  }, [group, heat, scored, unfinished, before]);
}
