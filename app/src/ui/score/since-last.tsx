import { formatDate } from '@pfra/core/dates';
import { formatChange } from '@pfra/core/format';
import { changeIn } from '@pfra/core/records/compare';
import type { TestFacts } from '@pfra/core/records/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../controls/layout';
import { useRowStyles } from '../controls/list-row';
import { Text, type TextProps } from '../controls/text';

/** Points gained or lost. Green and red are kept for pass and fail. */
export function Change({
  tenths,
  variant = 'figure',
}: { tenths: number } & Pick<TextProps, 'variant'>): ReactElement {
  return (
    <Text variant={variant} tone={tenths > 0 ? 'accentText' : 'muted'}>
      {formatChange(tenths)}
    </Text>
  );
}

/** A row of a flush Panel: the composite's change since the test before. */
export function SinceLast({ facts, before }: { facts: TestFacts; before: TestFacts }): ReactElement | null {
  const rows = useRowStyles();
  const change = changeIn('composite', facts, before);
  if (change === null) return null;
  const score = `${before.composite?.toFixed(1)}${before.prorated ? ', an estimate,' : ''}`;
  return (
    <View testID="since-last" style={[rows.row, rows.ruled]}>
      <View style={LAYOUT.fill}>
        <Text variant="strong">Since the last test</Text>
        <Text variant="small" tone="muted">
          {score} on {formatDate(before.date)}
        </Text>
      </View>
      <Change variant="number" tenths={change} />
    </View>
  );
}
