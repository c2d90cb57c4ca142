import { chooseEvent } from '@pfra/core/entry/choose-event';
import { editionOfGroup, scoreMember, type Group, type ScoredMember } from '@pfra/core/groups/group';
import { HEAT, heatId, type HeatFields, type HeatKey, type Tap } from '@pfra/core/groups/heat';
import { eventIn, HEAT_INFO } from '@pfra/core/groups/heats/events';
import { clockOf, heatPhase, heatProgram } from '@pfra/core/groups/heats/heat-clock';
import { lanesOf, type Lane } from '@pfra/core/groups/heats/lanes';
import { joining } from '@pfra/core/groups/heats/line-up';
import { carriedOver, settlementOf, type Settlement } from '@pfra/core/groups/heats/results';
import { withTap } from '@pfra/core/groups/heats/taps';
import { GROUP, MEMBER } from '@pfra/core/groups/kinds';
import { isLive } from '@pfra/core/records/envelope';
import type { AnyKind, Patch } from '@pfra/core/records/kind';
import { LIMITS } from '@pfra/core/scoring/limits';
import { editionByVersion } from '@pfra/core/standards/editions';
import { CLOCKS } from '@pfra/core/training/clock';
import { perApp } from '../app';
import { groupsFor } from '../groups/groups';
import { createRowCache } from '../storage/row-cache';
import { Refusal } from '../storage/storage-error';
import { clocksFor } from '../training/clocks';

export type Heats = ReturnType<typeof heatsFor>;

type Rule = (heat: HeatFields, lane: Lane) => Settlement | null;

const LONGEST_HEAT_MS = LIMITS.run2mi.max * 1000;

/**
 * A tap and the result that it gives are changes made in one turn. So they show at once, are written in one
 * transaction, and wait together if that fails. From its first use, every running heat sounds its cues.
 */
export const heatsFor = perApp((app) => {
  const { database, now } = app;
  const { store } = database;
  const [groups, clocks] = [groupsFor(app), clocksFor(app)];
  const rows = createRowCache(store, HEAT.name, (_id, heat: HeatFields) => heat);
  const stored = (key: HeatKey): HeatFields => database.values(HEAT, heatId(key));

  function lanes(heat: HeatFields): Lane[] {
    const group = database.values(GROUP, heat.groupId);
    const edition = editionByVersion(group.standardsVersion);
    const memberWith = (id: string): ScoredMember | undefined =>
      store.hasRow(MEMBER.name, id) ? scoreMember(group, groups.member(id)) : undefined;
    return edition ? lanesOf(heat, memberWith, edition) : [];
  }

  function apply(key: HeatKey, rule: Rule): void {
    for (const lane of lanes(stored(key))) {
      const heat = stored(key);
      const settlement = rule(heat, lane);
      if (!settlement) continue;
      const others = Object.entries(heat.settled ?? {}).filter(([index]) => Number(index) !== lane.index);
      const settled = Object.fromEntries(others);
      if (settlement.settled) settled[lane.index] = settlement.settled;
      database.change(HEAT, heatId(key), { settled, ...(settlement.taps && { taps: settlement.taps }) });
      if (settlement.edits) groups.edit(lane.memberId, { form: settlement.edits });
    }
  }

  function settle(key: HeatKey): void {
    apply(key, carriedOver);
    apply(key, settlementOf);
    // Whether a heat still runs depends on its members too.
    clocks.follow();
  }

  function change(key: HeatKey, patch: Patch<HeatFields>): void {
    database.change(HEAT, heatId(key), patch);
    settle(key);
  }

  const changeLog = (key: HeatKey, edit: (taps: Tap[]) => Tap[]): void =>
    change(key, { taps: edit(stored(key).taps ?? []) });

  clocks.include(HEAT.name, () =>
    rows.all().flatMap((heat) => {
      const open = heat.start && heat.stoppedMs === undefined && now() - heat.start.atMs < LONGEST_HEAT_MS;
      const clock = open ? clockOf(heat) : null;
      return clock && heatPhase(clock, lanes(heat), now()) === 'running' ? [clock] : [];
    }),
  );

  return {
    rows,
    change,
    changeLog,
    settle,
    /** A long table of members arrives after the heats, and until then nobody seems to be running. */
    load: (): Promise<void> =>
      Promise.all(([GROUP, MEMBER, CLOCKS, HEAT] as AnyKind[]).map((kind) => database.load(kind))).then(
        clocks.follow,
      ),
    /** Makes a heat, unless it is there already. */
    open: (heat: HeatFields): Promise<void> =>
      database.update(async (space) => {
        if (!isLive(await space.get({ kind: GROUP.name, id: heat.groupId })))
          throw new Refusal('This group has been deleted.');
        const id = heatId(heat);
        if (!isLive(await space.get({ kind: HEAT.name, id }))) await space.patch(HEAT, id, heat, true);
      }),
    /** Fixes who is in it and on which track, as they are in `heat`. */
    start(group: Group, heat: HeatFields): void {
      if (stored(heat).start) return;
      const { leadInMs, endsAtMs } = heatProgram(heat.event, editionOfGroup(group));
      const start = { atMs: now() + leadInMs, standardsVersion: group.standardsVersion };
      clocks.wake();
      const movedFrom: HeatFields['movedFrom'] = {};
      for (const { memberId, member } of lanes(heat)) {
        const form = member && joining(heat.event, member.form);
        if (!form) continue;
        movedFrom[memberId] = member.form[`${HEAT_INFO[heat.event].component}Event`];
        groups.edit(memberId, { form });
      }
      const { heatsUntilMs = 0 } = database.values(CLOCKS, CLOCKS.name);
      database.change(CLOCKS, CLOCKS.name, { heatsUntilMs: Math.max(heatsUntilMs, start.atMs + endsAtMs) });
      change(heat, {
        start,
        movedFrom,
        memberIds: heat.memberIds ?? [],
        trackMetres: heat.trackMetres ?? null,
      });
    },
    /** After a false start, those whom it moved have their own event and its result back. */
    reset(key: HeatKey): void {
      const heat = stored(key);
      for (const { memberId, member } of lanes(heat)) {
        const from = heat.movedFrom?.[memberId];
        if (member && from && eventIn(heat.event, member.form))
          groups.edit(memberId, { form: chooseEvent(member.form, HEAT_INFO[heat.event].component, from) });
      }
      change(key, { start: null, movedFrom: null });
    },
    tap: (key: HeatKey, tap: Tap): void => changeLog(key, (taps) => withTap(taps, key.event, tap)),
    /** The leader's choice for one lane. */
    decide: (key: HeatKey, index: number, rule: Rule): void =>
      apply(key, (heat, lane) => (lane.index === index ? rule(heat, lane) : null)),
    /** The latest heat goes first, so its time is the one that fills a blank. */
    settleMember: (id: string): void =>
      rows
        .all()
        .filter(({ start, memberIds }) => start && memberIds?.includes(id))
        .sort((a, b) => b.number - a.number)
        .forEach(settle),
  };
});
