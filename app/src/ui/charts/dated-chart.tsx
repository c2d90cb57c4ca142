import { at } from '@pfra/core/at';
import { formatDate } from '@pfra/core/dates';
import type { Scale } from '@pfra/core/records/measures';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/button';
import { LAYOUT, Row } from '../controls/layout';
import { Text } from '../controls/text';
import { LineChart, type LineChartProps } from './line-chart';
import { MarkSample } from './marks';
import { MARGIN, type Axis, type DatedValue, type Mark } from './plot';

interface DatedChartProps<V extends DatedValue> extends Pick<LineChartProps, 'rules' | 'height' | 'label'> {
  /** One or more, oldest first. A single value is read out without a chart. */
  values: readonly V[];
  scale: Axis & Pick<Scale, 'format' | 'better'>;
  /** What each mark means. The key lists those that are drawn. */
  meanings?: Partial<Record<Mark, string>>;
  /** Words to follow a value's date. */
  notesOn?(value: V): string[];
}

/** A line through dated values, with a reading of one of them: the latest, until a touch or the two buttons pick another. */
export function DatedChart<V extends DatedValue>({
  values,
  scale,
  meanings = {},
  notesOn,
  ...chart
}: DatedChartProps<V>): ReactElement {
  const [picked, setPicked] = useState<V | null>(null);
  const last = values.length - 1;
  const found = picked ? values.indexOf(picked) : -1;
  const index = found === -1 ? last : found;
  const shown = at(values, index);
  const pick = (next: number): void => setPicked(at(values, next));
  const key = (Object.keys(meanings) as Mark[]).filter((mark) => values.some((value) => value.mark === mark));

  return (
    <>
      <Row gap="xs">
        <View accessible aria-live="polite" testID="touched" style={LAYOUT.fill}>
          <Text variant="number">{scale.format(shown.value)}</Text>
          <Text variant="small" tone={shown.mark === 'cross' ? 'bad' : 'muted'}>
            {[formatDate(shown.date), ...(notesOn?.(shown) ?? [])].join(' · ')}
          </Text>
        </View>
        {last > 0 && (
          <>
            <IconButton
              repeats
              label="Earlier"
              icon={ChevronLeft}
              disabled={index === 0}
              onPress={() => pick(index - 1)}
            />
            <IconButton
              repeats
              label="Later"
              icon={ChevronRight}
              disabled={index === last}
              onPress={() => pick(index + 1)}
            />
          </>
        )}
      </Row>
      {last > 0 && (
        <>
          <LineChart values={values} axis={scale} shown={index} onTouch={pick} {...chart} />
          <Row wrap style={styles.dates}>
            {[formatDate(at(values, 0).date), `Up is ${scale.better}`, formatDate(at(values, -1).date)].map(
              (words, place) => (
                <Text key={place} variant="caption" tone="muted">
                  {words}
                </Text>
              ),
            )}
          </Row>
          {key.length > 0 && (
            <Row wrap gap="md" testID="key" style={styles.key}>
              {key.map((mark) => (
                <Row key={mark} gap="xs" style={LAYOUT.shrink}>
                  <MarkSample mark={mark} />
                  <Text variant="caption" tone="muted" style={LAYOUT.shrink}>
                    {meanings[mark]}
                  </Text>
                </Row>
              ))}
            </Row>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { justifyContent: 'space-between', paddingLeft: MARGIN.left / 2, marginTop: -4 },
  key: { justifyContent: 'center', rowGap: 2 },
});
