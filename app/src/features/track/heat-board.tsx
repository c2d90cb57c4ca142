import { formatTime, formatValue, plural } from '@pfra/core/format';
import type { HeatFields } from '@pfra/core/groups/heat';
import { HEAT_INFO } from '@pfra/core/groups/heats/events';
import type { HeatPhase } from '@pfra/core/groups/heats/heat-clock';
import { isGoing, type Lane } from '@pfra/core/groups/heats/lanes';
import { describePosition } from '@pfra/core/standards/hamr-levels';
import type { Standards } from '@pfra/core/standards/types';
import type { Clock } from '@pfra/core/training/clock';
import { resultAt } from '@pfra/core/training/programs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Announcer } from '../../platform/announcer';
import { scalable } from '../../platform/fonts';
import { useLiveClock } from '../../state/training/use-live-clock';
import { ClockFace, countInFace, SILENCED } from '../../ui/clock/clock-face';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';

export interface Message {
  text: string;
  /** Something was refused, or needs the leader. */
  urgent?: boolean;
}

const MESSAGE_HEIGHT = 38;

/** It is as tall whatever it says, so the tiles under it stay where they are. A toast would cover some. */
export function HeatBoard({
  figure,
  line,
  message,
}: {
  figure: string;
  line: string;
  message: Message;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <ClockFace compact figure={figure} line={line} />
      <View style={[styles.message, { height: scalable(MESSAGE_HEIGHT * fontScale) }]}>
        <Text
          variant="label"
          tone={message.urgent ? 'accentText' : 'text'}
          testID="heat-message"
          numberOfLines={2}
          style={LAYOUT.centred}
        >
          {message.text}
        </Text>
      </View>
      <Announcer message={message.text} />
    </>
  );
}

interface StartedBoardProps {
  heat: HeatFields;
  edition: Standards;
  clock: Clock;
  phase: HeatPhase;
  lanes: Lane[];
  message: Message;
}

/** Shuttles done, or whole seconds. */
const countAt = ({ heat, edition }: StartedBoardProps, elapsedMs: number): number =>
  heat.event === 'hamr' ? (resultAt('hamr', elapsedMs, edition) ?? 0) : Math.floor(elapsedMs / 1000);

const figureOf = ({ event }: HeatFields, count: number): string =>
  formatValue(HEAT_INFO[event].events[0], count);

function RunningBoard(props: StartedBoardProps): ReactElement {
  const { heat, edition, clock, lanes, message } = props;
  const { elapsedMs, silenced } = useLiveClock(clock);
  if (elapsedMs < 0) {
    const { figure, above = '' } = countInFace(elapsedMs);
    return <HeatBoard figure={figure} line={above} message={message} />;
  }
  const count = countAt(props, elapsedMs);
  const going = `${lanes.filter(isGoing).length} of ${lanes.length} still going`;
  const line =
    heat.event !== 'hamr'
      ? going
      : silenced
        ? SILENCED
        : `${describePosition(count + 1, edition)} · ${going}`;
  return <HeatBoard figure={figureOf(heat, count)} line={line} message={message} />;
}

export function StartedBoard(props: StartedBoardProps): ReactElement {
  const { heat, clock, phase, lanes, message } = props;
  if (phase === 'running') return <RunningBoard {...props} />;
  const results = lanes.flatMap(({ result }) => result ?? []);
  const timed = plural(results.length, 'result');
  if (phase === 'forgotten') {
    const limit = formatTime(Math.floor(clock.program.endsAtMs / 1000));
    return <HeatBoard figure="–" line={`Left running past ${limit} · ${timed}`} message={message} />;
  }
  const [count, state] =
    phase === 'finished'
      ? [Math.max(0, ...results), 'All finished']
      : [countAt(props, Math.max(clock.stoppedMs ?? 0, 0)), 'Ended'];
  return <HeatBoard figure={figureOf(heat, count)} line={`${state} · ${timed}`} message={message} />;
}

const styles = StyleSheet.create({ message: { justifyContent: 'center', marginBottom: -6 } });
