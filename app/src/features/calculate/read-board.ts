import { dotted, formatTenths } from '@pfra/core/format';
import { factsOf } from '@pfra/core/records/facts';
import { isWhatIf } from '@pfra/core/records/scorable';
import { failureLine } from '@pfra/core/records/summary';
import { COMPONENTS } from '@pfra/core/terms';
import type { Readout } from '../../platform/live-types';
import { boardReadout } from '../../ui/score/board-readout';
import { isUntouched } from './guidance';
import type { LiveTest } from './live-test';

const isInvalid = ({ problems }: LiveTest): boolean => Object.values(problems).some(Boolean);

/** The member has typed no result, so the board is free for their last test. */
export const isEmpty = (test: LiveTest): boolean =>
  test.mode === 'own' && isUntouched(test.form) && !isInvalid(test);

function noteFor(test: LiveTest): string | null {
  const { input, score, midway, problems, date, today } = test;
  if (problems.date) return 'Fix the test date';
  if (problems.sex) return problems.sex;
  if (isInvalid(test)) return 'Fix the marked entry';
  if (score.compositeTenths !== null || score.category !== 'Pending') {
    if (midway) return 'Type on, or press Next';
    const notes = [
      isWhatIf(date, today) && 'What-if',
      score.tier2 === 'needed' && 'Tier 2 assessment needed',
      score.prorated && 'Prorated estimate',
    ];
    return dotted(...notes) || null;
  }
  const blanks = COMPONENTS.filter((component) => score.components[component].status === 'blank').length;
  if (blanks === 0) return 'Nothing to score';
  if (input.chart === 'standard' && (input.sex === null || input.age === null))
    return input.sex === null
      ? input.age === null
        ? 'Start with sex and age'
        : 'Choose the sex'
      : 'Enter the age';
  return blanks === COMPONENTS.length ? 'Enter your results' : `Points so far · ${blanks} to go`;
}

/** The scoreboard's places, and under `spoken` the verdict for screen readers. */
export function readBoard(test: LiveTest): Readout {
  const { input, date, score, midway } = test;
  const invalid = isInvalid(test);
  const failure = score.minimumsMet
    ? null
    : failureLine(factsOf(midway ? { ...input, [`${midway}Value`]: null } : input, date));
  const started = COMPONENTS.some((component) => score.components[component].tenths !== null);
  const category = invalid || midway ? 'Pending' : score.category;
  const tenths = invalid ? null : (score.compositeTenths ?? (started ? score.earnedTenths : null));
  const spoken = [
    failure,
    score.compositeTenths !== null && `Composite ${formatTenths(score.compositeTenths)}`,
    category,
  ];
  return Object.assign(boardReadout({ tenths, category, failure, note: noteFor(test) }), {
    spoken: { text: category === 'Pending' ? '' : spoken.filter(Boolean).join('. ') },
  });
}
