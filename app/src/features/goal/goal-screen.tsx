import { readTyped } from '@pfra/core/entry/typed';
import { formatTenths } from '@pfra/core/format';
import { SCORE_LIMIT } from '@pfra/core/scoring/limits';
import { isWalked, scoreTest } from '@pfra/core/scoring/score';
import { useState, type ReactElement } from 'react';
import { useOwnTest } from '../../state/draft/use-own-test';
import { Checkbox, Segmented, type Option } from '../../ui/controls/choices';
import { Chip } from '../../ui/controls/chip';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { Screen } from '../../ui/navigation/screen';
import { Plan } from './plan';

const SOURCES = { typed: 'Now', saved: 'Your last test', rescored: 'Last test, on today’s charts' };

export function GoalScreen(): ReactElement {
  const { input, source } = useOwnTest();
  const { passTenths, excellentTenths, maxTenths } = input.edition;
  const goals: Option<number | 'other'>[] = [
    { value: passTenths, label: `Pass: ${passTenths / 10}` },
    { value: excellentTenths, label: `Excellent: ${excellentTenths / 10}` },
    { value: 'other', label: 'Other' },
  ];
  const score = scoreTest(input);
  const [picked, setPicked] = useState<number | 'other' | null>(null);
  const [other, setOther] = useState('');
  const [waistFixed, setWaistFixed] = useState(false);
  const goal =
    picked ??
    (score.category === 'Unsatisfactory' || score.category === 'Pending' ? passTenths : excellentTenths);
  const typed = readTyped(SCORE_LIMIT, other).value;
  const goalTenths = goal !== 'other' ? goal : typed === null ? null : Math.round(typed * 10);

  return (
    <Screen title="Goal">
      <Panel
        title="Aim for"
        actions={
          score.compositeTenths !== null && (
            <Chip label={SOURCES[source]} value={formatTenths(score.compositeTenths)} />
          )
        }
      >
        <Segmented label="Goal" options={goals} value={goal} onChange={setPicked} />
        {goal === 'other' && (
          <NumberField
            autoFocus
            label="Target composite"
            testID="goal"
            limit={SCORE_LIMIT}
            value={other}
            onChangeText={setOther}
          />
        )}
        {score.body && score.body.tenths < maxTenths.bodyComp && (
          <Checkbox label="Leave my waist as it is" checked={waistFixed} onChange={setWaistFixed} />
        )}
      </Panel>
      {isWalked(input) && (goalTenths ?? 0) >= excellentTenths && (
        <Notice
          kind="warning"
          title="Excellent cannot be reached with the walk"
          text="The composite can, but the category stays Satisfactory."
        />
      )}
      {goalTenths !== null && (
        <Plan input={input} goalTenths={goalTenths} fixed={waistFixed ? ['bodyComp'] : []} />
      )}
    </Screen>
  );
}
