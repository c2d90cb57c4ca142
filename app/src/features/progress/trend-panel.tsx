import { at } from '@pfra/core/at';
import { formatDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import { bestOf, describeSeries, seriesOf, type Point } from '@pfra/core/records/series';
import type { TestRecord } from '@pfra/core/records/types';
import { minimumTenths } from '@pfra/core/scoring/room';
import { STANDARDS } from '@pfra/core/standards/current';
import type { Component } from '@pfra/core/terms';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Chip } from '../../ui/controls/chip';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { LineChart } from './line-chart';

interface TrendPanelProps {
  title: string;
  tests: TestRecord[];
  part: Component | 'composite';
}

function rulesOf(part: TrendPanelProps['part']): number[] {
  if (part === 'composite') return [STANDARDS.passTenths, STANDARDS.excellentTenths];
  return [part === 'bodyComp' ? 0 : minimumTenths(part)];
}

export const TrendPanel = memo(function TrendPanel({
  title,
  tests,
  part,
}: TrendPanelProps): ReactElement | null {
  const series = useMemo(() => seriesOf(tests, part), [tests, part]);
  const rules = useMemo(() => rulesOf(part), [part]);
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
          maxTenths={isComposite ? 1000 : STANDARDS.maxTenths[part]}
          height={isComposite ? 180 : 96}
          label={describeSeries(title, series)}
          shown={shown}
          onTouch={setTouched}
        />
      )}
    </Panel>
  );
});
