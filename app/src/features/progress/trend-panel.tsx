import { at } from '@pfra/core/at';
import { formatDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import { editionOf } from '@pfra/core/records/facts';
import { bestOf, describeSeries, seriesOf, type Point } from '@pfra/core/records/series';
import type { SavedTest } from '@pfra/core/records/types';
import { minimumTenths } from '@pfra/core/scoring/room';
import type { Standards } from '@pfra/core/standards/types';
import type { Component } from '@pfra/core/terms';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Chip } from '../../ui/controls/chip';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { LineChart } from './line-chart';

interface TrendPanelProps {
  title: string;
  tests: SavedTest[];
  part: Component | 'composite';
}

function rulesOf(part: TrendPanelProps['part'], edition: Standards | undefined): number[] {
  if (!edition) return [];
  if (part === 'composite') return [edition.passTenths, edition.excellentTenths];
  return [part === 'bodyComp' ? 0 : minimumTenths(part, edition)];
}

export const TrendPanel = memo(function TrendPanel({
  title,
  tests,
  part,
}: TrendPanelProps): ReactElement | null {
  const series = useMemo(() => seriesOf(tests, part), [tests, part]);
  // The newest test sets the lines. An older one may stand above that edition's maximum.
  const edition = tests[0] && editionOf(tests[0]);
  const rules = useMemo(() => rulesOf(part, edition), [part, edition]);
  const [touched, setTouched] = useState<Point | null>(null);
  if (series.length === 0) return null;

  const shown = touched && series.includes(touched) ? touched : at(series, -1);
  const best = bestOf(series);
  const isComposite = part === 'composite';
  return (
    <Panel
      title={title}
      testID={`trend-${part}`}
      actions={<Chip label={`Best, ${formatDate(best.date)}`} value={formatTenths(best.tenths)} />}
    >
      <Row wrap testID="touched">
        <Text variant="number">{formatTenths(shown.tenths)}</Text>
        <Text variant="small" tone="muted" style={LAYOUT.grow}>
          {formatDate(shown.date)}
        </Text>
      </Row>
      {series.length > 1 && (
        <LineChart
          series={series}
          rules={rules}
          maxTenths={isComposite ? 1000 : Math.max(edition?.maxTenths[part] ?? 1, best.tenths)}
          height={isComposite ? 180 : 96}
          label={describeSeries(title, series)}
          shown={shown}
          onTouch={setTouched}
        />
      )}
    </Panel>
  );
});
