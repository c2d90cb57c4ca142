import type { Goal } from '@pfra/core/training/goal';
import { PROGRAMME } from '@pfra/core/training/programme';
import { circuitOf, DAY_NAMES } from '@pfra/core/training/sessions/circuits';
import { runningFor, suggestsProfile } from '@pfra/core/training/sessions/events';
import { SOURCE } from '@pfra/core/training/sessions/plan';
import { blockText, DAYS } from '@pfra/core/training/sessions/workout';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useSingle } from '../../state/storage/use-single';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { Screen } from '../../ui/navigation/screen';
import { Choices } from './choices';
import { useEvents } from './use-events';

export function SetUp({ goal }: { goal: Goal | undefined }): ReactElement {
  const app = useApp();
  const [programme, change] = useSingle(PROGRAMME);
  const events = useEvents(goal);
  const level = programme?.level ?? 'beginner';
  const running = programme?.running ?? (events && runningFor(events));
  return (
    <Screen
      title="Sessions"
      board={
        <>
          <Text variant="number" tone="accentText">
            3 sessions a week
          </Text>
          <Text variant="small" tone="muted">
            {
              "A circuit and a run each time, from the Air Force's own programme, fitted to the weeks you have."
            }
          </Text>
        </>
      }
      footer={
        <Button
          kind="primary"
          label="Start week 1 today"
          disabled={!running}
          onPress={() => change({ level, running, startedOn: app.today() })}
        />
      }
    >
      {events && suggestsProfile(events) && (
        <Notice
          kind="warning"
          text="You have an exemption or take the walk. If a medical profile limits you, say so below and follow your provider's plan."
        />
      )}
      <Panel title="Your level and event">
        <Choices level={level} running={running} onChange={change} />
      </Panel>
      {DAYS.map((day) => (
        <Panel key={day} title={DAY_NAMES[day]}>
          <Text variant="small">{blockText(circuitOf(level, day))}.</Text>
        </Panel>
      ))}
      <Text variant="caption" tone="muted">
        Figures from {SOURCE}.
      </Text>
    </Screen>
  );
}
