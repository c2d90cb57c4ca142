import { formatTenths, listOf } from '@pfra/core/format';
import { valueIn } from '@pfra/core/planning/effort';
import { ceilingOf, countedIn, exerciseIn, lackingIn, type Aim } from '@pfra/core/training/targets';
import { exerciseName } from '@pfra/core/training/practice';
import { scoreTest } from '@pfra/core/scoring/score';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { Notice } from '../../ui/controls/notice';
import { openTab, useNav } from '../../ui/navigation/routes';

/** Why there are no targets: what is still to be given, or how far the member can get. */
export function NoTargets(aim: Aim): ReactElement {
  const navigation = useNav();
  const { today } = aim;
  if (scoreTest(today).availableTenths === 0)
    return (
      <Notice title="There is no score to aim for" text="Every component that earns points is exempt." />
    );
  if (lackingIn(today).length === 0) {
    return (
      <Notice
        kind="warning"
        title="Out of reach"
        text={`With your waist as it is and everything else at its maximum, the composite is ${formatTenths(ceilingOf(aim))}.`}
      />
    );
  }
  const missing = [
    today.sex === null && 'sex',
    today.age === null && 'age',
    today.heightIn === null && !today.exempt.bodyComp && 'height',
    ...countedIn(today).map(
      (component) =>
        valueIn(today, component) === null && exerciseName(exerciseIn(today, component)).toLowerCase(),
    ),
  ];
  return (
    <EmptyState
      icon={Target}
      title="A plan starts from your results"
      text={`Still to give: ${listOf(missing)}. Save a test or log your practice. One result can wait.`}
    >
      <Button kind="primary" label="Go to Calculate" onPress={() => openTab(navigation, 'Calculate')} />
    </EmptyState>
  );
}
