import { formatTime, formatValue } from '@pfra/core/format';
import { eventLadder } from '@pfra/core/scoring/targets';
import { describePosition } from '@pfra/core/standards/hamr-levels';
import { EVENT_INFO } from '@pfra/core/terms';
import { started } from '@pfra/core/training/clock';
import { describeCourse } from '@pfra/core/training/laps';
import { isCountdown, programFor } from '@pfra/core/training/programs';
import type { Setup } from '@pfra/core/training/timer-draft';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useApp } from '../../state/app';
import { setAttempt, setSetup } from '../../state/training/attempts';
import { clocksFor } from '../../state/training/clocks';
import type { Track } from '../../state/training/use-track';
import { BoardScreen } from '../../ui/clock/board-screen';
import { ClockFace } from '../../ui/clock/clock-face';
import { ClockKeys } from '../../ui/clock/clock-keys';
import { TrackField } from '../../ui/clock/track-field';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { useNav } from '../../ui/navigation/routes';
import { Text } from '../../ui/controls/text';
import { LapsPanel } from './laps-panel';
import { OtherClocks } from './other-clocks';
import { boundsLine, goalLimit, type Timed } from './timed';

interface ReadyViewProps {
  timed: Timed;
  setup: Setup;
  track: Track;
  /** Someone else's test is on Calculate. */
  guestInView: boolean;
}

export function ReadyView({ timed, setup, track, guestInView }: ReadyViewProps): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const { event, runner, goal, course, targets } = timed;
  const { name } = EVENT_INFO[event];
  const pointSteps =
    event === 'plank' ? (eventLadder(event, runner) ?? []).map(({ value }) => value).reverse() : [];
  const program = programFor(event, course ? targets : pointSteps, runner.edition);

  function start(): void {
    const clocks = clocksFor(app);
    Keyboard.dismiss();
    clocks.wake();
    setAttempt(app, event, { ...setup, trackMetres: track.metres, altitudeGroup: runner.altitudeGroup });
    clocks.set(event, started(name, program, app.now()));
  }

  return (
    <BoardScreen
      title={name}
      board={
        <ClockFace
          figure={isCountdown(event) ? formatTime(program.endsAtMs / 1000) : formatValue(event, 0)}
          headline={goal.value === null ? 'Ready' : `Goal ${formatValue(event, goal.value)}`}
          line={boundsLine(timed)}
        />
      }
      footer={<ClockKeys label="Start" onPress={start} />}
    >
      <OtherClocks except={event} />
      {setup.forGuest && (
        <Notice
          kind="warning"
          text="This is for the guest on Calculate, so it stays out of your practice log."
        >
          <Button kind="link" label="Time myself instead" onPress={() => setSetup(app, event, {})} />
        </Notice>
      )}
      {guestInView && !setup.forGuest && (
        <Notice kind="warning" text="This is on your own chart, not that of the guest on Calculate.">
          <Button
            kind="link"
            label="Time the guest instead"
            onPress={() => setSetup(app, event, { forGuest: true })}
          />
        </Notice>
      )}
      {(course || event === 'hamr') && (
        <Panel>
          <NumberField
            label={course ? 'Goal time (optional)' : 'Goal (optional)'}
            unit="shuttles"
            hint={
              course
                ? 'It beeps when each lap is due, and shows ahead or behind when you tap Lap.'
                : goal.value === null
                  ? 'It counts down the shuttles to go.'
                  : describePosition(goal.value, runner.edition)
            }
            testID="goal-time"
            limit={goalLimit(event)}
            value={setup.goal ?? ''}
            onChangeText={(text) => setSetup(app, event, { ...setup, goal: text })}
          />
          {course && <TrackField {...track} />}
          {course && <Text testID="course">{describeCourse(course)}</Text>}
        </Panel>
      )}
      <LapsPanel timed={timed} marked={[]} />
      <Button
        kind="link"
        icon={PersonStanding}
        label="What counts"
        onPress={() => navigation.navigate('WhatCounts', { event })}
      />
      <Notice
        title={course ? 'It starts at once' : `It counts you in for ${program.leadInMs / 1000} seconds`}
        text={`For practice only: ${event === 'hamr' ? 'these beeps are not the official recording' : 'a phone is not an official timer'}. The clock goes on if you leave, but it beeps only while the app is open.`}
      />
    </BoardScreen>
  );
}
