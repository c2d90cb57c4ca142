import { formatDate, localDate } from '@pfra/core/dates';
import { typedResult } from '@pfra/core/entry/test-form';
import { canContinue, readTyped } from '@pfra/core/entry/typed';
import { formatTime } from '@pfra/core/format';
import { LIMITS } from '@pfra/core/scoring/limits';
import { EVENT_INFO } from '@pfra/core/terms';
import { elapsedOf, hasTimeLeft, phaseOf, resumed, type Clock } from '@pfra/core/training/clock';
import { splitNames } from '@pfra/core/training/laps';
import { isCountdown, resultAt } from '@pfra/core/training/programs';
import { type Attempt, type Setup } from '@pfra/core/training/timer-draft';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { changeAttempt, setAttempt } from '../../state/training/attempts';
import { clocksFor } from '../../state/training/clocks';
import { BoardScreen } from '../../ui/clock/board-screen';
import { ClockFace } from '../../ui/clock/clock-face';
import { ClockPlaque } from '../../ui/clock/clock-keys';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { useToast } from '../../ui/controls/toast';
import { resultFace, wholeSeconds } from './faces';
import { KeepButtons } from './keep-buttons';
import { LapsPanel } from './laps-panel';
import { boundsLine, type Timed } from './timed';
import { useUndoableSet } from './use-undoable-set';

interface ResultViewProps {
  timed: Timed;
  clock: Clock;
  attempt: Attempt;
  /** What the next start will have. */
  next: Setup;
}

export function ResultView({ timed, clock, attempt, next }: ResultViewProps): ReactElement {
  const app = useApp();
  const toast = useToast();
  const { event, runner, course } = timed;
  const setClock = useUndoableSet(event);
  const [typing, setTyping] = useState(false);
  const { shortName, unit } = EVENT_INFO[event];
  const limit = LIMITS[event];
  const [phase, elapsedMs] = [phaseOf(clock, app.now()), elapsedOf(clock, app.now())];
  const clocked = phase === 'forgotten' ? null : resultAt(event, elapsedMs, runner.edition);
  const text = attempt.corrected ?? typedResult(event, clocked);
  const face = resultFace(timed, clock, text, typing && canContinue(limit, text));
  const reading = formatTime(course && clocked !== null ? clocked : wholeSeconds(elapsedMs));

  function resume(): void {
    if (!hasTimeLeft(clock, app.now()))
      return toast({ message: 'Too late to resume: this clock has run out' });
    clocksFor(app).wake();
    setClock(resumed(clock), `Resumed. It was stopped at ${reading}`, () => setAttempt(app, event, attempt));
    const { goal, forGuest, trackMetres, altitudeGroup } = attempt;
    setAttempt(app, event, { goal, forGuest, trackMetres, altitudeGroup });
  }

  const marked = clock.lapsMs.map(wholeSeconds);
  if (course && clocked !== null && marked.length === splitNames(course).length - 1) marked.push(clocked);
  const day = localDate(clock.startMs);
  const when = day === app.today() ? '' : `Timed on ${formatDate(day)}. `;
  return (
    <BoardScreen
      title={clock.title}
      board={<ClockFace headline={shortName} line={boundsLine(timed)} {...face} />}
      footer={
        <ClockPlaque
          title={
            phase === 'stopped'
              ? `Stopped at ${reading}`
              : phase === 'finished'
                ? 'Time is up'
                : 'Never stopped'
          }
          text={`${when}It stays here until you reset it.`}
        />
      }
    >
      {phase === 'forgotten' && (
        <Notice
          kind="warning"
          title="This clock was left running"
          text={`It ran out at ${reading}, so that is not a result. Type the result if you know it, or reset.`}
        />
      )}
      {next.goal && next.goal !== attempt.goal ? (
        <Notice
          kind="warning"
          text={`Save or Reset this result first. The next start has the goal of ${next.goal}.`}
        />
      ) : null}
      <Panel>
        <NumberField
          label={isCountdown(event) ? 'How many did you do?' : 'Result'}
          unit={unit}
          testID="practice-result"
          limit={limit}
          value={text}
          onBlur={() => setTyping(false)}
          onChangeText={(corrected) => {
            setTyping(true);
            changeAttempt(app, event, { corrected, logged: false, used: false });
          }}
        />
        <KeepButtons {...{ timed, clock, attempt }} value={readTyped(limit, text).value} />
      </Panel>
      <Row wrap>
        {phase === 'stopped' && hasTimeLeft(clock, app.now()) && (
          <Button label="Resume" icon={Play} style={LAYOUT.grow} onPress={resume} />
        )}
        <Button
          label="Reset"
          icon={RotateCcw}
          style={LAYOUT.grow}
          onPress={() =>
            setClock(null, `${shortName} ${text === '' ? 'timer' : `of ${face.figure}`} cleared`)
          }
        />
      </Row>
      <LapsPanel timed={timed} marked={marked} />
    </BoardScreen>
  );
}
