import { at } from '@pfra/core/at';
import { formatDate } from '@pfra/core/dates';
import { editionOf } from '@pfra/core/records/facts';
import { describeChange, scaleOf, type Measure } from '@pfra/core/records/measures';
import { bestOf, describeSeries } from '@pfra/core/records/series';
import type { SavedTest } from '@pfra/core/records/types';
import { EVENTS } from '@pfra/core/terms';
import type { Practice } from '@pfra/core/training/practice';
import { seriesWithPractice, type PlottedResult } from '@pfra/core/training/practice-series';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { DatedChart } from '../../ui/charts/dated-chart';
import type { Mark } from '../../ui/charts/plot';
import { Chip } from '../../ui/controls/chip';
import { Panel } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { rulesOf } from '../../ui/score/chart-rules';

const MEANINGS = { cross: 'In a failed test', diamond: 'Estimate' };
const WITH_PRACTICE = { dot: 'Test', ring: 'Practice log', ...MEANINGS };

const markOf = ({ failed, estimate, test }: PlottedResult): Mark =>
  !test ? 'ring' : failed ? 'cross' : estimate ? 'diamond' : 'dot';

function notesOn({ failed, estimate, test, altitudeGroup }: PlottedResult, measure: Measure): string[] {
  const atAltitude = Boolean(altitudeGroup) && EVENTS.cardio.some((event) => event === measure);
  return [
    !test && 'Practice log',
    failed && 'Failed test',
    estimate && 'Estimate',
    atAltitude && 'At altitude',
  ].filter((note) => note !== false);
}

interface TrendPanelProps {
  title: string;
  testID: string;
  /** Newest first. */
  tests: SavedTest[];
  /** Newest first. Those of this measure join the line. */
  practice?: Practice[];
  measure: Measure;
  /** Stands above the chart. */
  children?: ReactNode;
}

export const TrendPanel = memo(function TrendPanel({
  title,
  testID,
  tests,
  practice,
  measure,
  children,
}: TrendPanelProps): ReactElement | null {
  const { series, scale, rules } = useMemo(
    () => ({
      series: seriesWithPractice(tests, practice ?? [], measure).map((point) => ({
        ...point,
        mark: markOf(point),
      })),
      scale: scaleOf(measure),
      // The newest test sets the lines. An older one may stand above that edition's maximum.
      rules: rulesOf(measure, tests[0] && editionOf(tests[0])),
    }),
    [tests, practice, measure],
  );
  if (series.length === 0) return null;

  const [first, last, best] = [at(series, 0), at(series, -1), bestOf(series, scale)];
  const isComposite = measure === 'composite';
  return (
    <Panel
      title={title}
      testID={testID}
      actions={
        best &&
        first !== last && (
          <Chip
            label={`Best, ${formatDate(best.date)}${best.estimate ? ', estimate' : ''}`}
            value={scale.format(best.value)}
          />
        )
      }
    >
      {children}
      {!isComposite && (
        <Text variant="label">
          {first === last
            ? `${scale.name}: one ${first.test ? 'test' : 'result'} so far`
            : `${scale.name}: ${describeChange(scale, first.value, last.value)} since ${formatDate(first.date)}`}
        </Text>
      )}
      <DatedChart
        values={series}
        scale={scale}
        rules={rules}
        height={isComposite ? 190 : 130}
        label={describeSeries(isComposite ? title : scale.name, series, measure)}
        meanings={series.some(({ test }) => !test) ? WITH_PRACTICE : MEANINGS}
        notesOn={(point) => notesOn(point, measure)}
      />
    </Panel>
  );
});
