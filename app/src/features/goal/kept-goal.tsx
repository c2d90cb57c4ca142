import { formatDate } from '@pfra/core/dates';
import { courseOf } from '@pfra/core/training/course';
import type { Goal } from '@pfra/core/training/goal';
import { marksIn } from '@pfra/core/training/targets';
import type { Trainee } from '@pfra/core/training/trainee';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactElement } from 'react';
import { useNextTest } from '../../state/training/use-next-test';
import { Button, IconButton } from '../../ui/controls/button';
import { Columns } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { CheckpointsPanel } from './checkpoints-panel';
import { GoalBoard } from './goal-board';
import { NoTargets } from './no-targets';
import { Caveats, chartOf, Standing } from './standing';
import { TargetsPanel } from './targets-panel';
import { lastScored } from './use-source';

interface KeptGoalProps {
  goal: Goal;
  trainee: Trainee;
  onTrade(goal: Goal): void;
  /** Opens the planner on this goal, or on a new one. */
  onEdit(afresh: boolean): void;
  onRemove(): void;
}

export function KeptGoal({ goal, trainee, onTrade, onEdit, onRemove }: KeptGoalProps): ReactElement {
  const { aim, status, targets, refitted, legs } = useMemo(() => courseOf(goal, trainee), [goal, trainee]);
  const { today } = trainee;
  const testDate = useNextTest()?.date;
  const reached = status === 'reached';
  return (
    <Screen
      wide
      boardFirst
      title="Goal"
      board={<GoalBoard tenths={goal.tenths} date={goal.date} today={today} status={status} />}
      actions={
        <>
          <IconButton captioned label="Remove" icon={Trash} onPress={onRemove} />
          <IconButton captioned label="Change" icon={Pencil} onPress={() => onEdit(false)} />
        </>
      }
      footer={
        reached ? (
          <Button kind="primary" label="Set a new goal" onPress={() => onEdit(true)} />
        ) : (
          status === 'date passed' && (
            <Button kind="primary" label="Choose a new date" onPress={() => onEdit(false)} />
          )
        )
      }
    >
      {reached && (
        <Notice
          kind="success"
          title="Your latest results reach your goal"
          text={`They are scored together on ${chartOf(aim.today)}. Only an official test counts.`}
        />
      )}
      {!reached && testDate && testDate >= today && testDate < goal.date && (
        <Notice
          kind="warning"
          title="Your test comes first"
          text={`It is due by ${formatDate(testDate, 'long')}, before this goal’s date.`}
        >
          <Button kind="link" label="Move the goal’s date" onPress={() => onEdit(false)} />
        </Notice>
      )}
      {targets ? (
        <Columns>
          <TargetsPanel
            {...{ aim, targets, legs }}
            span={[today, goal.date]}
            onTrade={(traded) => onTrade({ ...goal, targets: marksIn(traded) })}
          >
            <Standing today={aim.today} lastTest={lastScored(trainee)} />
          </TargetsPanel>
          <>
            {refitted && (
              <Notice
                testID="goal-refitted"
                title="The targets were worked out again"
                text="An event, an exemption, your waist, your height or your chart has changed since you set them. These reach the same goal."
              />
            )}
            <Caveats {...aim} />
            <CheckpointsPanel span={goal} legs={legs} today={today} />
          </>
        </Columns>
      ) : (
        <NoTargets {...aim} />
      )}
    </Screen>
  );
}
