import { GOAL_DRAFT, type GoalForm } from '@pfra/core/entry/goal-draft';
import { formOf } from '@pfra/core/training/goal-form';
import { useState, type ReactElement } from 'react';
import { useSingle } from '../../state/storage/use-single';
import { useNextTest } from '../../state/training/use-next-test';
import { useTrainee } from '../../state/training/use-trainee';
import { Loading } from '../../ui/controls/empty-state';
import { useNav, useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { KeptGoal } from './kept-goal';
import { Planner } from './planner';
import { useKeptGoal } from './use-kept-goal';
import { useSource } from './use-source';

export function GoalScreen(): ReactElement {
  const navigation = useNav();
  const trainee = useTrainee();
  const source = useSource(trainee, useParams<'Goal'>()?.from === 'form');
  const next = useNextTest();
  const { goal, change, replace } = useKeptGoal();
  const [drafts, changeDrafts] = useSingle(GOAL_DRAFT);
  const [guestForm, setGuestForm] = useState<GoalForm>({});
  if (!trainee || !source || !drafts || goal === undefined || next === undefined) {
    return (
      <Screen title="Goal">
        <Loading />
      </Screen>
    );
  }
  if (source.kind === 'guest')
    return <Planner source={source} form={guestForm} onChange={setGuestForm} next={null} />;

  const { kind } = source;
  const form = drafts[kind];
  const setForm = (value: GoalForm | null): void => changeDrafts({ [kind]: value });
  if (goal && kind === 'latest' && !form) {
    return (
      <KeptGoal
        goal={goal}
        trainee={trainee}
        onTrade={change}
        onEdit={(afresh) => setForm(afresh ? {} : formOf(goal, source.on(goal.date), trainee.today))}
        onRemove={() => replace(null)}
      />
    );
  }
  return (
    <Planner
      source={source}
      form={form ?? {}}
      next={next}
      kept={goal}
      onChange={setForm}
      onCancel={goal && kind === 'latest' ? () => setForm(null) : undefined}
      onKeep={(planned) => {
        replace(planned);
        changeDrafts({ latest: null, typed: null });
        navigation.setParams({ from: undefined });
      }}
    />
  );
}
