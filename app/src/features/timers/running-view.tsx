import { elapsedOf, lapped, stopped, withoutLastLap, type Clock } from '@pfra/core/training/clock';
import { isTooSoon, splitNames } from '@pfra/core/training/laps';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { clocksFor } from '../../state/training/clocks';
import { ClockKeys } from '../../ui/clock/clock-keys';
import { RunningScreen } from '../../ui/clock/running-screen';
import { Button } from '../../ui/controls/button';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { runningFace } from './faces';
import { LiveFace } from './live-face';
import { OtherClocks } from './other-clocks';
import type { Timed } from './timed';

export function RunningView({
  timed,
  clock,
  newGoal,
}: {
  timed: Timed;
  clock: Clock;
  newGoal?: string;
}): ReactElement {
  const { event, course } = timed;
  const { change } = clocksFor(useApp());
  // In the count-in there is no result to keep.
  const stop = (): void => change(event, (now, nowMs) => (nowMs < now.startMs ? null : stopped(now, nowMs)));
  const last = course !== null && clock.lapsMs.length >= splitNames(course).length - 1;
  const split = (): void =>
    change(event, (now, nowMs) =>
      !course || isTooSoon(course, now.lapsMs, elapsedOf(now, nowMs))
        ? now
        : (last ? stopped : lapped)(now, nowMs),
    );

  const keys = course ? (
    <ClockKeys label={last ? 'Finish' : 'Lap'} onPress={split}>
      <Button
        label="Undo lap"
        disabled={clock.lapsMs.length === 0}
        style={LAYOUT.grow}
        onPress={() => change(event, withoutLastLap)}
      />
      <Button kind="danger" label="Stop" style={LAYOUT.grow} onPress={stop} />
    </ClockKeys>
  ) : (
    <ClockKeys label="Stop" onPress={stop} />
  );
  return (
    <RunningScreen title={clock.title} keys={keys}>
      <LiveFace clock={clock} faceAt={(elapsedMs) => runningFace(timed, clock, elapsedMs)} />
      {newGoal ? (
        <Text
          variant="label"
          tone="accentText"
          style={LAYOUT.centred}
        >{`This clock was already running. Stop and Reset it to pace ${newGoal}.`}</Text>
      ) : null}
      <OtherClocks except={event} />
      {event === 'hamr' && (
        <Text variant="small" tone="muted" style={LAYOUT.centred}>
          These beeps are not the official recording.
        </Text>
      )}
    </RunningScreen>
  );
}
