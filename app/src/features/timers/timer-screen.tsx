import { chooseEvent } from '@pfra/core/entry/choose-event';
import { typedResult } from '@pfra/core/entry/test-form';
import { readTyped } from '@pfra/core/entry/typed';
import { formatTime } from '@pfra/core/format';
import { describeBounds } from '@pfra/core/planning/bounds';
import { lapTargets, programFor, resultAt } from '@pfra/core/training/programs';
import { LIMITS } from '@pfra/core/scoring/limits';
import { eventLadder } from '@pfra/core/scoring/targets';
import { EVENT_COMPONENTS, EVENT_INFO, EVENTS, type EventComponent, type EventId } from '@pfra/core/terms';
import { useState, type ReactElement } from 'react';
import { useDraftActions } from '../../state/draft/draft';
import { useOwnTest } from '../../state/draft/use-own-test';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { openTab, useNav, useParams } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { Screen } from '../../ui/navigation/screen';
import { Table } from '../../ui/controls/table';
import { TimersScreen } from './timers-screen';
import { Readout } from './readout';
import { useTimer } from './use-timer';

function EventTimer({ component, event }: { component: EventComponent; event: EventId }): ReactElement {
  const navigation = useNav();
  const draft = useDraftActions();
  const member = { ...useOwnTest().form, [`${component}Event`]: event };
  const { name, shortName, unit, lowerIsBetter: hasLaps } = EVENT_INFO[event];
  const limit = LIMITS[event];
  const [goal, setGoal] = useState('');
  const [splits, setSplits] = useState<number[]>([]);
  const [corrected, setCorrected] = useState<string | null>(null);

  const goalSeconds = readTyped(limit, goal).value;
  const targets = goalSeconds === null ? [] : lapTargets(event, goalSeconds);
  const pointSteps =
    event === 'plank' ? (eventLadder(event, member) ?? []).map(({ value }) => value).reverse() : [];
  const program = programFor(event, hasLaps ? targets : pointSteps, member.edition);
  const timer = useTimer(program);
  const result = corrected ?? typedResult(event, resultAt(event, timer.elapsedMs, member.edition));

  function use(): void {
    const { form } = draft.current();
    const { exempt, didNotFinish } = form;
    const counted = {
      exempt: { ...exempt, [component]: false },
      didNotFinish: { ...didNotFinish, [component]: false },
    };
    draft.edit({
      ...counted,
      ...chooseEvent(form, component, event),
      [`${component}Value`]: result,
      ...(event === 'hamr' && { hamrByLevel: false }),
    });
    openTab(navigation, 'Calculate');
  }
  function reset(): void {
    timer.reset();
    setSplits([]);
    setCorrected(null);
  }

  const buttons = {
    ready: <Button kind="primary" label="Start" style={LAYOUT.grow} onPress={timer.start} />,
    running: (
      <>
        {hasLaps && (
          <Button
            label="Lap"
            style={LAYOUT.grow}
            onPress={() => setSplits([...splits, Math.floor(timer.elapsedMs / 1000)])}
          />
        )}
        <Button kind="primary" label="Stop" style={LAYOUT.grow} onPress={timer.stop} />
      </>
    ),
    done: (
      <>
        <Button label="Reset" onPress={reset} />
        <Button
          kind="primary"
          label="Use in Calculate"
          style={LAYOUT.grow}
          disabled={readTyped(limit, result).value === null}
          onPress={use}
        />
      </>
    ),
  };
  const time = (seconds: number | undefined): string => (seconds === undefined ? '–' : formatTime(seconds));
  const laps = Array.from({ length: Math.max(targets.length, splits.length) }, (_, lap) => ({
    cells: [String(lap + 1), time(targets[lap]), time(splits[lap])],
  }));
  const bounds = describeBounds(member, component);

  return (
    <Screen
      title={`Practice: ${shortName}`}
      board={<Readout {...{ event, member, program, timer }} />}
      footer={<Row wrap>{buttons[timer.phase]}</Row>}
    >
      {timer.phase === 'done' && (
        <Panel>
          <NumberField
            label="Your result"
            unit={unit}
            testID="practice-result"
            limit={limit}
            value={result}
            onChangeText={setCorrected}
          />
        </Panel>
      )}
      {hasLaps && timer.phase === 'ready' && (
        <Panel>
          <NumberField
            label="Goal time"
            hint="It beeps when each lap is due."
            testID="goal-time"
            limit={limit}
            value={goal}
            onChangeText={setGoal}
          />
        </Panel>
      )}
      {laps.length > 0 && (
        <Panel flush title={event === 'run2mi' ? '400 m laps, then 19 m more' : '400 m laps'}>
          <Table label="Laps" columns={['Lap', 'Target', 'You']} rows={laps} />
        </Panel>
      )}
      <Notice
        title={name}
        text={bounds || 'Enter sex and age on Calculate to see your targets and points.'}
      />
      <Notice
        kind="warning"
        text={`For practice only. ${event === 'hamr' ? 'These beeps are not the official recording.' : 'A phone is not an official timer.'} Keep the app open to hear the beeps.`}
      />
    </Screen>
  );
}

export function TimerScreen(): ReactElement {
  const wanted = useParams<'Timer'>().event;
  for (const component of EVENT_COMPONENTS) {
    const event = EVENTS[component].find((candidate) => candidate === wanted);
    if (event) return <EventTimer key={event} component={component} event={event} />;
  }
  return <TimersScreen />;
}
