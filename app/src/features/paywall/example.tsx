import { addDays } from '@pfra/core/dates';
import { describeChange, scaleOf, type Measure } from '@pfra/core/records/measures';
import { editionOn } from '@pfra/core/standards/editions';
import { at } from '@pfra/core/at';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Polyline } from 'react-native-svg';
import { useApp } from '../../state/app';
import { cornersOf, Drawing, LINE_WIDTH } from '../../ui/charts/drawing';
import { plotOf } from '../../ui/charts/plot';
import { useWidth } from '../../ui/charts/use-width';
import { Segmented } from '../../ui/controls/choices';
import { Panel } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { useTheme } from '../../ui/controls/theme';
import { rulesOf } from '../../ui/score/chart-rules';

const HEIGHT = 120;
const DAYS_APART = 60;

/** A made-up member's tests, oldest first. */
const EXAMPLES: { measure: Measure; label: string; values: number[] }[] = [
  { measure: 'composite', label: 'Score', values: [770, 805, 795, 850, 885, 935] },
  { measure: 'run2mi', label: 'Run', values: [1065, 1030, 1040, 975, 940, 890] },
  { measure: 'pushup1m', label: 'Push-ups', values: [36, 41, 42, 48, 51, 57] },
  { measure: 'waist', label: 'Waist', values: [37, 36.5, 36.5, 35.5, 35, 34] },
];
const OPTIONS = EXAMPLES.map((value) => ({ value, label: value.label }));

/** What the charts look like, drawn without the chart library. */
export function Example(): ReactElement {
  const palette = useTheme();
  const today = useApp().today();
  const [example, setExample] = useState(at(EXAMPLES, 0));
  const [width, measuring] = useWidth();
  const { measure, values } = example;
  const scale = scaleOf(measure);
  const dated = values.map((value, index) => ({ value, date: addDays(today, index * DAYS_APART) }));
  const plot =
    width > 0 && plotOf(dated, scale, rulesOf(measure, editionOn(today)), { width, height: HEIGHT });
  const change = describeChange(scale, at(values, 0), at(values, -1));
  return (
    <Panel
      title="Example, not your tests"
      actions={
        <Text variant="label" tone="accentText">
          {change}
        </Text>
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Example chart of made-up tests. ${scale.name}: ${change}.`}
        style={{ height: HEIGHT, overflow: 'hidden' }}
        {...measuring}
      >
        {plot && (
          <Drawing plot={plot} line={plot.spots}>
            <Polyline
              points={cornersOf(plot.spots)}
              fill="none"
              stroke={palette.accent}
              strokeWidth={LINE_WIDTH}
            />
          </Drawing>
        )}
      </View>
      <Segmented label="Example chart" options={OPTIONS} value={example} onChange={setExample} />
    </Panel>
  );
}
