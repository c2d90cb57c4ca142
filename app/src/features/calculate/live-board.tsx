import { formatTenths } from '@pfra/core/format';
import { factsOf } from '@pfra/core/records/facts';
import { isWhatIf } from '@pfra/core/records/scorable';
import { failureLine } from '@pfra/core/records/summary';
import { COMPONENTS } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Announcer } from '../../platform/announcer';
import { ON_FIRST_VISIT } from '../../platform/first-paint';
import { useApp } from '../../state/app';
import { useDatabaseStatus } from '../../state/storage/hooks';
import { lazy } from '../../ui/navigation/lazy';
import { Scoreboard } from '../../ui/score/scoreboard';
import { isUntouched } from './guidance';
import type { LastTestProps } from './last-test';
import { useLiveTest, type LiveTest } from './live-test';

const LastTest = lazy<LastTestProps>(
  async () => (await import('./last-test')).LastTest,
  ({ waiting, none, error }) => (error ? none : waiting),
);

function noteFor({ input, score, midway, problems, date }: LiveTest, today: string): string | null {
  if (problems.date) return 'Fix the test date';
  if (problems.sex) return problems.sex;
  if (Object.keys(problems).length > 0) return 'Fix the marked entry';
  if (score.compositeTenths !== null || score.category !== 'Pending') {
    if (midway) return 'Type on, or press Next';
    const notes = [
      isWhatIf(date, today) && 'What-if',
      score.tier2 === 'needed' && 'Tier 2 assessment needed',
      score.prorated && 'Prorated estimate',
    ];
    return notes.filter(Boolean).join(' · ') || null;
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

export function LiveBoard(): ReactElement {
  const test = useLiveTest();
  const today = useApp().today();
  const status = useDatabaseStatus();
  const { mode, form, input, date, score, problems, midway } = test;
  const invalid = Object.keys(problems).length > 0;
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
  const board = (
    <Scoreboard edition={input.edition} {...{ tenths, category, failure }} note={noteFor(test, today)} />
  );
  const waiting = <View style={ON_FIRST_VISIT}>{board}</View>;
  const shown = <View>{board}</View>;
  const empty = mode === 'own' && isUntouched(form) && !invalid;
  return (
    <>
      {empty && status === 'ready' ? (
        <LastTest waiting={waiting} none={shown} />
      ) : empty && status === 'opening' ? (
        waiting
      ) : (
        shown
      )}
      <Announcer message={category === 'Pending' ? '' : spoken.filter(Boolean).join('. ')} />
    </>
  );
}
