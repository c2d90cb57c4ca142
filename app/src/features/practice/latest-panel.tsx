import { listOf } from '@pfra/core/format';
import { summarize } from '@pfra/core/records/summary';
import { COMPONENT_NAMES, COMPONENTS } from '@pfra/core/terms';
import { describeScore, formatMark, howOld, usualExercise } from '@pfra/core/training/log';
import { exerciseName } from '@pfra/core/training/practice';
import { testedToday } from '@pfra/core/training/tested-today';
import type { Trainee } from '@pfra/core/training/trainee';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { Panel } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { ChartNeeded } from './chart-needed';
import { ResultRow } from './result-row';

const LOG = { icon: Plus, name: 'log a new result' };

/** The results that "if you tested today" is made of. Each row logs another. */
export const LatestPanel = memo(function LatestPanel({ trainee }: { trainee: Trainee }): ReactElement {
  const navigation = useNav();
  const { facts, used, missing, lacks } = testedToday(trainee);
  return (
    <>
      {lacks.length > 0 && <ChartNeeded lacks={listOf(lacks)} />}
      <Panel flush title="Latest results">
        {COMPONENTS.map((component) => {
          const result = used[component];
          const exercise = usualExercise(trainee, component);
          const { status, tenths } = summarize(facts, component);
          // A past test's result is not judged, and a waist that Tier 2 made exempt earns nothing.
          const scored = result && status !== 'recorded' && status !== 'exempt';
          const blank = missing.includes(component) ? 'No result yet' : 'Exempt';
          return (
            <ResultRow
              key={component}
              testID={`latest-${component}`}
              name={result || exercise === 'waist' ? exerciseName(exercise) : COMPONENT_NAMES[component]}
              detail={
                result
                  ? `${result.from === 'test' ? 'Test' : 'Practice'}, ${howOld(result.date, trainee.today)}`
                  : blank
              }
              figure={result && formatMark(result)}
              earns={scored ? describeScore(exercise, { status, tenths }) : null}
              failed={status === 'missed'}
              action={LOG}
              onPress={() => navigation.navigate('LogPractice', { exercise })}
            />
          );
        })}
      </Panel>
    </>
  );
});
