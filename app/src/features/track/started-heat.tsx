import { editionOfGroup } from '@pfra/core/groups/group';
import type { HeatFields } from '@pfra/core/groups/heat';
import { heatPhase, heatTitle } from '@pfra/core/groups/heats/heat-clock';
import { isGoing, type Lane } from '@pfra/core/groups/heats/lanes';
import { describeDoubt, doubtsOf, type Doubt } from '@pfra/core/groups/heats/results';
import { lastMeant, madeWith, redone, undone } from '@pfra/core/groups/heats/taps';
import { describeTap, tapTime } from '@pfra/core/groups/heats/words';
import { elapsedOf, hasTimeLeft, phaseOf, stopped, type Clock } from '@pfra/core/training/clock';
import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { useApp } from '../../state/app';
import { useHeatActions, useLanes } from '../../state/heats/use-heats';
import { useRunningOut } from '../../state/training/clocks';
import { Button, IconButton } from '../../ui/controls/button';
import { Row } from '../../ui/controls/layout';
import { SPACE } from '../../ui/controls/tokens';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { EarlierHeats } from './earlier-heats';
import { EndDialog } from './end-dialog';
import { StartedBoard, type Message } from './heat-board';
import { instructionsFor } from './instructions';
import { Tiles, type OnTap } from './tiles';
import { paramsOf, type HeatProps } from './with-heat';

/** Tiles are outside the tap guard, so a double tap that closes the sheet over them would reach one. */
const AFTER_SHEET_MS = 500;

const doubtMessage = (doubt: Doubt): Message => ({
  text: `${describeDoubt(doubt)} Both are kept. Choose in the log.`,
  urgent: true,
});

/** What the last tap did. */
function latestMessage(heat: HeatFields, lanes: Lane[], doubts: Doubt[]): Message | null {
  const tap = heat.taps?.[lastMeant(heat.taps)];
  const lane = tap && lanes[tap.lane];
  if (!tap || !lane) return null;
  const doubt = doubts.find((open) => open.lane === lane);
  if (doubt) return doubtMessage(doubt);
  if (tap.off) return { text: `Undone: the tap on ${lane.name} at ${tapTime(tap, lane)}` };
  const kind = lane.meanings.get(tap)?.kind;
  const urgent = lane.absence !== null || kind === 'early' || kind === 'late';
  return {
    text: `${lane.name}: ${lane.absence ?? describeTap(tap, lane)}${urgent ? '. The tap is in the log.' : ''}`,
    urgent,
  };
}

export function StartedHeat(props: HeatProps & { clock: Clock }): ReactElement {
  const { group, heat, heats, clock } = props;
  const { now } = useApp();
  const navigation = useNav();
  const actions = useHeatActions();
  const lanes = useLanes(group, heat);
  const [endingMs, setEndingMs] = useState<number | null>(null);
  /** It is shown until the heat next changes. */
  const [refusal, setRefusal] = useState<{ text: string; heat: HeatFields } | null>(null);
  const sheetClosedAt = useRef(-Infinity);
  useRunningOut([clock]);
  // A member may have changed while no heat was loaded.
  useEffect(() => actions.settle(heat), [actions, heat, lanes]);

  const phase = heatPhase(clock, lanes, now());
  const latest = heat.number === heats.at(-1)?.number;
  const doubts = doubtsOf(heat, lanes);
  const last = lastMeant(heat.taps ?? []);
  const lastTap = heat.taps?.[last];
  const openLog = (): void => navigation.navigate('HeatLog', paramsOf(heat));

  const tap: OnTap = ({ index, name }, as) => {
    const nowMs = now();
    const atMs = Math.round(elapsedOf(clock, nowMs));
    const why =
      phaseOf(clock, nowMs) !== 'running' ? 'This heat has ended' : atMs < 0 && 'It is still counting in';
    const second = performance.now() - sheetClosedAt.current < AFTER_SHEET_MS;
    if (why) setRefusal({ text: `${why}, so nothing was recorded for ${name}.`, heat });
    else actions.tap(heat, { lane: index, atMs, ...(as && { as }), ...(second && { off: 'repeat' }) });
  };
  function closeSheet(): void {
    sheetClosedAt.current = performance.now();
    setEndingMs(null);
  }
  function resume(): void {
    sheetClosedAt.current = -Infinity;
    actions.change(heat, { stoppedMs: null });
  }
  const next = useAction(async () => {
    const { groupId, event, number, finishOnly = false, memberIds } = heat;
    const falseStart = lanes.every(isGoing);
    await actions.open({ groupId, event, finishOnly, number: number + 1, ...(falseStart && { memberIds }) });
    actions.change(heat, { stoppedMs: stopped(clock, now()).stoppedMs ?? null });
  });

  function message(): Message {
    const problem = next.error ?? (refusal?.heat === heat && refusal.text);
    if (problem) return { text: problem, urgent: true };
    const doubt = doubts.find(({ lane }) => lane.index === lastTap?.lane) ?? doubts[0];
    if (phase !== 'running' && doubt) return doubtMessage(doubt);
    if (phase === 'forgotten')
      return { text: 'This clock was never stopped. Its taps and results are kept.' };
    return latestMessage(heat, lanes, doubts) ?? { text: phase === 'running' ? instructionsFor(heat) : '' };
  }

  function mainKey(): ReactElement {
    if (phase === 'running')
      return (
        <Button label="End heat" style={styles.key} onPress={() => setEndingMs(elapsedOf(clock, now()))} />
      );
    if (doubts.length > 0)
      return <Button kind="primary" label="Choose" style={styles.key} onPress={openLog} />;
    return (
      <Button kind="primary" label="Next heat" style={styles.key} disabled={!latest} onPress={next.run} />
    );
  }

  return (
    <Screen
      list
      wide
      title={heatTitle(heat)}
      actions={
        <>
          {lastTap?.off && (
            <IconButton
              captioned
              label="Redo"
              icon={Redo}
              onPress={() => actions.changeLog(heat, (taps) => madeWith(taps, last).reduce(redone, taps))}
            />
          )}
          {phase === 'stopped' && hasTimeLeft(clock, now()) && (
            <IconButton captioned label="Resume" icon={Play} onPress={resume} />
          )}
          <EarlierHeats {...props} />
        </>
      }
      board={
        <StartedBoard
          {...{ heat, clock, phase, lanes }}
          edition={editionOfGroup(group)}
          message={message()}
        />
      }
      footer={
        <Row wrap>
          <Button
            label="Undo last"
            style={styles.key}
            // Earlier taps are undone in the log, so a second press, however slow, takes back nothing more.
            disabled={!lastTap || lastTap.off !== undefined}
            onPress={() => actions.changeLog(heat, (taps) => madeWith(taps, last).reduce(undone, taps))}
          />
          <Button label="Log" style={styles.key} onPress={openLog} />
          {mainKey()}
        </Row>
      }
    >
      <Tiles heat={heat} lanes={lanes} sinceMs={phase === 'running' ? clock.startMs : null} onTap={tap} />
      {endingMs !== null && <EndDialog heat={heat} lanes={lanes} atMs={endingMs} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, flexBasis: scalable(90), paddingHorizontal: SPACE.xs },
});
