import { formatDate } from '@pfra/core/dates';
import { listOf } from '@pfra/core/format';
import { editionOf, recordedTenths } from '@pfra/core/records/facts';
import { failureLine } from '@pfra/core/records/summary';
import { listComponents } from '@pfra/core/training/partial-test';
import { testedToday, type TestedToday } from '@pfra/core/training/tested-today';
import type { Trainee } from '@pfra/core/training/trainee';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../controls/text';
import { Scoreboard } from './scoreboard';

function noteOn({ facts, saved, used, missing, lacks }: TestedToday): string {
  if (saved) return `As saved on ${formatDate(saved.date)}${saved.prorated ? ', a prorated estimate' : ''}`;
  const results = Object.values(used).filter(Boolean);
  if (results.length === 0) return 'Log a result in each component to see an estimate';
  const source = results.some(({ from }) => from === 'practice') ? 'practice' : 'your latest results';
  return [
    `Estimate from ${source}${facts.prorated ? ', prorated' : ''}`,
    missing.length > 0 && `Still missing: ${listComponents(missing)}`,
    lacks.length > 0 && `Needs your ${listOf(lacks)}`,
    facts.tier2Flag && facts.minimumsMet && 'Body fat (Tier 2) could change this',
  ]
    .filter(Boolean)
    .join('\n');
}

/** "If you tested today", for a Screen's board. Results that are all one test's show that test as saved. */
export const TodayBoard = memo(function TodayBoard({ trainee }: { trainee: Trainee }): ReactElement {
  const today = testedToday(trainee);
  const { facts, saved } = today;
  return (
    <View testID="today">
      <Text variant="overline" tone="muted">
        {saved ? 'Your last test' : 'If you tested today'}
      </Text>
      <Scoreboard
        idPrefix="today-"
        edition={editionOf(facts)}
        tenths={recordedTenths(facts, 'composite')}
        category={facts.category === 'Pending' ? null : facts.category}
        past={facts.composite === null}
        failure={failureLine(facts)}
        note={noteOn(today)}
      />
    </View>
  );
});
