import { formatDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import { tier2Pass, withoutTier2 } from '@pfra/core/planning/tier2';
import { toTenths } from '@pfra/core/records/facts';
import { isWalked, scoreTest } from '@pfra/core/scoring/score';
import type { TestInput } from '@pfra/core/scoring/types';
import { ageBandFor, ageBandName } from '@pfra/core/standards/bands';
import { CHART_NAMES } from '@pfra/core/terms';
import type { Aim } from '@pfra/core/training/targets';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import type { Source } from './use-source';

export function chartOf({ chart, age, edition }: TestInput): string {
  const band = chart === 'standard' && age !== null && ageBandName(ageBandFor(age, edition).id);
  return `the ${band || CHART_NAMES[chart]} chart`;
}

type StandingProps = Pick<Source, 'lastTest' | 'asTyped'> & { today: TestInput };

/** Today's figure with the chart that gave it, beside the one that was saved or typed. */
export function Standing({ today, lastTest, asTyped }: StandingProps): ReactElement {
  const { compositeTenths, minimumsMet } = scoreTest(withoutTier2(today));
  const typed = asTyped && scoreTest(asTyped).compositeTenths;
  const figure = (tenths: number): ReactElement => <Text variant="figure">{formatTenths(tenths)}</Text>;
  return (
    <Text variant="small" tone="muted" testID="goal-standing">
      {!minimumsMet && (
        <Text variant="label" tone="bad">
          {'A minimum is missed. '}
        </Text>
      )}
      {lastTest && (
        <>
          Your last test: {figure(toTenths(Number(lastTest.composite)))} as saved, {formatDate(lastTest.date)}
          .{'\n'}
        </>
      )}
      {typeof typed === 'number' && typed !== compositeTenths && <>As typed: {figure(typed)}. </>}
      {compositeTenths === null ? (
        `Planned on ${chartOf(today)}.`
      ) : (
        <>
          {asTyped ? 'These results' : 'Your latest results'} on {chartOf(today)}: {figure(compositeTenths)}.
        </>
      )}
    </Text>
  );
}

/** What the composite alone does not say: Tier 2, the walk, and a goal that does not pass. */
export function Caveats({ today, tenths }: Aim): ReactElement {
  const { passTenths, excellentTenths } = today.edition;
  const score = scoreTest(today);
  const chance = tier2Pass(today);
  const tier2 = chance
    ? `With body fat at or under ${chance.maxBodyFatPct}%, these results pass at ${formatTenths(chance.compositeTenths)}.`
    : score.tier2 === 'met' &&
      score.compositeTenths !== null &&
      `With Tier 2 met, these results score ${formatTenths(score.compositeTenths)}.`;
  return (
    <>
      {tier2 && (
        <Notice
          testID="goal-tier2"
          title={chance ? 'Tier 2 could pass a test like this' : 'Tier 2 is met'}
          text={`${tier2} Tier 2 ends once you pass without it, and the total can then fall. So the targets do not count on it.`}
        />
      )}
      {isWalked(today) && tenths >= excellentTenths && (
        <Notice text="This goal is for the score alone. With the walk, the category stays Satisfactory." />
      )}
      {tenths < passTenths && (
        <Notice kind="warning" text={`This goal is not a pass, which takes ${formatTenths(passTenths)}.`} />
      )}
    </>
  );
}
