import { formatTenths } from '@pfra/core/format';
import { factsOf } from '@pfra/core/records/facts';
import { failureLine } from '@pfra/core/records/summary';
import type { Score, TestInput } from '@pfra/core/scoring/types';
import { COMPONENTS } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { Announcer } from '../../platform/announcer';
import { Scoreboard } from '../../ui/score/scoreboard';
import { useLiveTest } from './form-context';

function noteFor(input: TestInput, score: Score): string | null {
  if (score.tier2 === 'needed') return 'Tier 2 assessment needed';
  if (score.compositeTenths !== null) return score.prorated ? 'Prorated estimate' : null;
  const blanks = COMPONENTS.filter((component) => score.components[component].status === 'blank').length;
  if (blanks === 0) return 'Nothing to score';
  if (input.chart === 'standard' && (input.sex === null || input.age === null))
    return 'Start with sex and age';
  return blanks === COMPONENTS.length ? 'Enter your results' : `Points so far · ${blanks} to go`;
}

export function LiveBoard(): ReactElement {
  const { input, date, score, invalid, midway } = useLiveTest();
  const failure = score.minimumsMet
    ? null
    : failureLine(factsOf(midway ? { ...input, [`${midway}Value`]: null } : input, date));
  const started = COMPONENTS.some((component) => score.components[component].tenths !== null);
  const category = invalid ? 'Pending' : score.category;
  const tenths = invalid ? null : (score.compositeTenths ?? (started ? score.earnedTenths : null));
  const spoken = [
    failure,
    score.compositeTenths !== null && `Composite ${formatTenths(score.compositeTenths)}`,
    category,
  ];
  return (
    <>
      <Scoreboard
        edition={input.edition}
        tenths={tenths}
        category={category}
        failure={failure}
        note={invalid ? 'Fix the marked entry' : noteFor(input, score)}
      />
      <Announcer message={category === 'Pending' ? '' : spoken.filter(Boolean).join('. ')} />
    </>
  );
}
