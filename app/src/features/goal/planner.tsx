import { formatDate } from '@pfra/core/dates';
import type { GoalChoice, GoalForm } from '@pfra/core/entry/goal-draft';
import { formatTenths } from '@pfra/core/format';
import { reaches } from '@pfra/core/planning/needed';
import { nextStamp } from '@pfra/core/records/stamp';
import { SCORE_LIMIT } from '@pfra/core/scoring/limits';
import { isWalked, scoreTest } from '@pfra/core/scoring/score';
import { legsOf } from '@pfra/core/training/course';
import type { Goal } from '@pfra/core/training/goal';
import { goalFrom, readGoalForm } from '@pfra/core/training/goal-form';
import { marksIn } from '@pfra/core/training/targets';
import { withoutTier2 } from '@pfra/core/planning/tier2';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import type { NextTest } from '../../state/training/use-next-test';
import { Button } from '../../ui/controls/button';
import { Checkbox, Segmented, type Option } from '../../ui/controls/choices';
import { DateField } from '../../ui/controls/date-field';
import { Columns, LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { Text } from '../../ui/controls/text';
import { Screen } from '../../ui/navigation/screen';
import { CheckpointsPanel } from './checkpoints-panel';
import { GoalBoard } from './goal-board';
import { NoTargets } from './no-targets';
import { Caveats, chartOf, Standing } from './standing';
import { TargetsPanel } from './targets-panel';
import type { Source } from './use-source';

interface PlannerProps {
  source: Source;
  form: GoalForm;
  next: NextTest | null;
  kept?: Goal | null;
  onChange(form: GoalForm): void;
  /** Absent for a guest, whose plan is never kept. */
  onKeep?(goal: Goal): void;
  onCancel?(): void;
}

export function Planner({
  source,
  form,
  next,
  kept,
  onChange,
  onKeep,
  onCancel,
}: PlannerProps): ReactElement {
  const { now } = useApp();
  const [refusals, setRefusals] = useState(0);
  const { today } = source;
  const plan = readGoalForm(form, {
    today,
    offered: next?.date ?? null,
    failedLast: source.lastTest?.category === 'Unsatisfactory',
    on: source.on,
  });
  const { choice, date, dateError, test, aim, targets } = plan;
  const due = dateError ? null : date;
  const { passTenths, excellentTenths, maxTenths } = test.edition;
  const score = scoreTest(withoutTier2(test));
  const legs = targets ? legsOf(test, targets, today) : [];
  const options: Option<GoalChoice>[] = [
    { value: 'pass', label: `Pass: ${passTenths / 10}` },
    { value: 'excellent', label: `${isWalked(test) ? 'Score' : 'Excellent'}: ${excellentTenths / 10}` },
    { value: 'other', label: 'Other' },
  ];
  const notes = [
    next &&
      due === next.date &&
      (next.booked ? 'Your booked test.' : 'The last day that your next test is due.'),
    due && !source.birthDateKnown && onKeep && 'Add your birth date in Settings if a birthday comes first.',
    kept &&
      !onCancel &&
      `This would replace your goal of ${formatTenths(kept.tenths)} by ${formatDate(kept.date)}.`,
  ].filter(Boolean);

  function keep(): void {
    const goal = goalFrom(plan, today, source.unsaved ? nextStamp(now()) : undefined);
    if (goal) onKeep?.(goal);
    else setRefusals(refusals + 1);
  }

  return (
    <Screen
      wide
      title="Goal"
      restart={refusals}
      board={
        <GoalBoard
          tenths={aim?.tenths ?? null}
          date={due}
          today={today}
          label={onKeep ? 'Not kept yet' : 'A guest’s plan, never kept'}
        />
      }
      footer={
        onKeep &&
        (targets || onCancel) && (
          <Row wrap>
            {onCancel && <Button label="Cancel" onPress={onCancel} />}
            <Button
              kind="primary"
              label={kept ? 'Replace my goal' : 'Keep this goal'}
              disabled={!targets}
              style={LAYOUT.grow}
              onPress={keep}
            />
          </Row>
        )
      }
    >
      <Columns>
        <>
          <Panel>
            <Segmented
              label="Score to aim for"
              options={options}
              value={choice}
              onChange={(picked) => onChange({ ...form, choice: picked, traded: undefined })}
            />
            <Row wrap top>
              {choice === 'other' && (
                <NumberField
                  label="Score"
                  testID="goal"
                  limit={SCORE_LIMIT}
                  value={form.other ?? ''}
                  style={LAYOUT.half}
                  onChangeText={(other) => onChange({ ...form, other, traded: undefined })}
                />
              )}
              <DateField
                label="By"
                testID="goal-date"
                value={date}
                opensOn={today}
                error={date === null && refusals === 0 ? undefined : (dateError ?? undefined)}
                style={LAYOUT.half}
                onChange={(picked) => onChange({ ...form, date: picked })}
              />
            </Row>
            {notes.length > 0 && (
              <Text variant="hint" tone="muted">
                {notes.join(' ')}
              </Text>
            )}
            {score.body && (form.waistFixed || score.body.tenths < maxTenths.bodyComp) && (
              <Checkbox
                label="Leave my waist as it is"
                checked={form.waistFixed ?? false}
                onChange={(waistFixed) => onChange({ ...form, waistFixed, traded: undefined })}
              />
            )}
          </Panel>
          {aim && reaches(score, aim.tenths) && (
            <Notice
              kind="success"
              title={`These results are there already, on ${chartOf(test)}`}
              text="The targets are what it takes to stay there."
            />
          )}
          {aim && <Caveats {...aim} />}
          {aim && !targets && <NoTargets {...aim} />}
          {aim && targets && (
            <TargetsPanel
              {...{ aim, targets, legs }}
              span={due ? [today, due] : null}
              onTrade={(traded) =>
                onChange({ ...form, traded: { start: marksIn(test), targets: marksIn(traded) } })
              }
            >
              <Standing today={test} lastTest={source.lastTest} asTyped={source.asTyped} />
            </TargetsPanel>
          )}
        </>
        {targets && due && <CheckpointsPanel span={{ setOn: today, date: due }} legs={legs} today={today} />}
      </Columns>
    </Screen>
  );
}
