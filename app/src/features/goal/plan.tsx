import { at } from '@pfra/core/at';
import { formatTenths } from '@pfra/core/format';
import { applyChanges, planGoal } from '@pfra/core/planning/goal';
import { ladderOf, neededIn, onlyBlank, resultOf } from '@pfra/core/planning/needed';
import { scoreTest } from '@pfra/core/scoring/score';
import type { TestInput } from '@pfra/core/scoring/types';
import { EVENT_COMPONENTS, type Component } from '@pfra/core/terms';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { Panel } from '../../ui/controls/layout';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { ChangeRow, RoutePanel, totalOf } from './route-panel';

interface PlanProps {
  input: TestInput;
  goalTenths: number;
  fixed: Component[];
}

function Incomplete({ input, goalTenths }: PlanProps): ReactElement {
  const navigation = useNav();
  const component = onlyBlank(scoreTest(input));
  if (!component || !ladderOf(input, component)) {
    return (
      <EmptyState
        icon={Target}
        title="A plan starts from your results"
        text="Enter sex, age and at least three components on Calculate, or save a test."
      >
        <Button kind="primary" label="Go to Calculate" onPress={() => openTab(navigation, 'Calculate')} />
      </EmptyState>
    );
  }
  const needed = neededIn(input, component, goalTenths);
  if (!needed)
    return (
      <Notice
        kind="warning"
        title="Out of reach"
        text="No result in the last component gets there with the others as they are. Enter one to see what else would."
      />
    );
  return (
    <Panel flush title="What the last component needs">
      <ChangeRow input={input} change={{ component, from: null, to: needed.value, tenths: needed.tenths }} />
    </Panel>
  );
}

export function Plan(props: PlanProps): ReactElement {
  const { input, goalTenths, fixed } = props;
  const plan = planGoal(input, goalTenths, fixed);
  if (!plan) return <Incomplete {...props} />;
  const { mends, reached, singles, mix, ceilingTenths } = plan;
  const mending = mends.changes.length > 0;
  const mended = applyChanges(input, mends.changes);
  const held = EVENT_COMPONENTS.flatMap((component) => {
    const [to, { tenths }] = [resultOf(mended, mends.score, component), mends.score.components[component]];
    return to === null || tenths === null ? [] : [{ component, from: null, to, tenths }];
  });
  return (
    <>
      {mending && <RoutePanel title="First, the minimums" input={input} route={mends} />}
      {reached && (
        <Notice kind="success" title={mending ? 'That alone reaches your goal' : 'You are there already'} />
      )}
      {reached && !mending && held.length > 0 && (
        <Panel flush title="To stay there">
          {held.map((change) => (
            <ChangeRow key={change.component} input={input} change={change} />
          ))}
        </Panel>
      )}
      {mix && (
        <RoutePanel title={mending ? 'Then a balanced mix' : 'A balanced mix'} input={input} route={mix} />
      )}
      {singles.length > 0 && (
        <Panel flush title={mix ? 'Or any one of these' : 'Any one of these'}>
          {singles.map((route) => (
            <ChangeRow
              key={at(route.changes, 0).component}
              input={input}
              change={at(route.changes, 0)}
              after={totalOf(route)}
            />
          ))}
        </Panel>
      )}
      {mix && singles.length === 0 && <Notice text="No single component can get there alone." />}
      {!reached && !mix && singles.length === 0 && (
        <Notice
          kind="warning"
          title="Out of reach"
          text={`With everything else at its maximum the composite is ${formatTenths(ceilingTenths)}.`}
        />
      )}
    </>
  );
}
