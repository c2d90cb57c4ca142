import { at } from '@pfra/core/at';
import { formatTime } from '@pfra/core/format';
import { continued, elapsedOf, phaseOf, stopped } from '@pfra/core/training/clock';
import { stepAt, type Step } from '@pfra/core/training/programs';
import { TIMER_DRAFT } from '@pfra/core/training/timer-draft';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useSingle } from '../../state/storage/use-single';
import { clocksFor, useClocks } from '../../state/training/clocks';
import { INTERVALS, replaceIntervals } from '../../state/training/intervals';
import { BoardScreen } from '../../ui/clock/board-screen';
import { ClockFace, type Face } from '../../ui/clock/clock-face';
import { ClockKeys, ClockPlaque } from '../../ui/clock/clock-keys';
import { RunningScreen } from '../../ui/clock/running-screen';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Table } from '../../ui/controls/table';
import { useNav } from '../../ui/navigation/routes';
import { LiveFace } from './live-face';
import { OtherClocks } from './other-clocks';
import { useUndoableSet } from './use-undoable-set';

function faceAt(steps: Step[], elapsedMs: number): Face {
  const { index, leftMs } = stepAt(steps, elapsedMs);
  const [{ label, seconds }, next] = [at(steps, index), steps[index + 1]];
  return {
    above: label,
    figure: formatTime(Math.ceil(leftMs / 1000)),
    done: 1 - leftMs / (seconds * 1000),
    headline: `${index + 1} of ${steps.length}`,
    line: next ? `Next: ${next.label}, ${formatTime(next.seconds)}` : 'Last step',
  };
}

export function IntervalsScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const clocks = useClocks();
  const [draft, changeDraft] = useSingle(TIMER_DRAFT);
  const setClock = useUndoableSet(INTERVALS);
  const clock = clocks?.[INTERVALS];
  const steps = clock?.program.steps ?? [];
  if (!clock || steps.length === 0)
    return (
      <BoardScreen title="Intervals">
        {clocks ? (
          <Notice
            title="No intervals are running"
            text="Start them from one of this week's sessions in Train."
          />
        ) : (
          <Loading />
        )}
      </BoardScreen>
    );

  const { change, wake } = clocksFor(app);
  const phase = phaseOf(clock, app.now());
  const waiting = draft?.waiting;
  const question = waiting && (
    <Notice kind="warning" title={`${clock.title} came first`} text={`Start ${waiting.title} in its place?`}>
      <Button label={`Keep ${clock.title}`} onPress={() => changeDraft({ waiting: null })} />
      <Button
        label={`Start ${waiting.title}`}
        onPress={() => replaceIntervals(app, waiting.title, waiting.steps)}
      />
    </Notice>
  );
  if (phase === 'running')
    return (
      <RunningScreen
        title={clock.title}
        keys={<ClockKeys label="Pause" onPress={() => change(INTERVALS, stopped)} />}
      >
        {question}
        <LiveFace clock={clock} faceAt={(elapsedMs) => faceAt(steps, elapsedMs)} />
        <OtherClocks except={INTERVALS} />
      </RunningScreen>
    );

  const elapsedMs = elapsedOf(clock, app.now());
  const paused = phase === 'stopped';
  const now = paused ? stepAt(steps, elapsedMs).index : null;
  const total = formatTime(Math.round(clock.program.endsAtMs / 1000));
  return (
    <BoardScreen
      title={clock.title}
      board={<ClockFace {...(paused ? faceAt(steps, elapsedMs) : { figure: total, headline: 'All done' })} />}
      footer={
        paused ? (
          <ClockPlaque title="Paused" text="It goes on from here when you resume." />
        ) : (
          <ClockPlaque title="Finished" text="Tick the session off in Train." />
        )
      }
    >
      {question}
      {paused && (
        <Button kind="primary" label="Resume" onPress={() => (wake(), change(INTERVALS, continued))} />
      )}
      <Button
        kind={paused ? 'secondary' : 'primary'}
        label={paused ? 'End intervals' : 'Done'}
        onPress={() => {
          setClock(null, paused ? `${clock.title} ended` : null);
          changeDraft({ waiting: null });
          navigation.goBack();
        }}
      />
      <Panel flush title="Steps">
        <Table
          label="Steps"
          columns={['Step', 'Time']}
          rows={steps.map(({ label, seconds }, index) => ({
            cells: [`${index + 1}. ${label}`, formatTime(seconds)],
            mark: index === now ? 'Now' : undefined,
          }))}
        />
      </Panel>
    </BoardScreen>
  );
}
