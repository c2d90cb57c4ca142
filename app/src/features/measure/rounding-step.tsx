import { formatHalves, formatRatio, formatTenths } from '@pfra/core/format';
import { scoreBody } from '@pfra/core/scoring/body';
import type { WaistFromReadings } from '@pfra/core/scoring/waist-readings';
import type { Standards } from '@pfra/core/standards/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LAYOUT, Panel } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';

interface RoundingStepProps {
  edition: Standards;
  heightIn: number;
  waist: Extract<WaistFromReadings, { status: 'done' }>;
}

export function RoundingStep({ edition, heightIn, waist }: RoundingStepProps): ReactElement {
  const styles = useRowStyles();
  const body = scoreBody(heightIn, waist.waistHalves / 2, edition);
  const rows = [
    ['Height', `${heightIn} in, to the nearest half inch`, formatHalves(body.heightHalves)],
    [
      'Waist',
      `Readings rounded down to ${waist.usedHalves.map((halves) => halves / 2).join(', ')}; their average rounded down`,
      formatHalves(body.waistHalves),
    ],
    [
      'Waist-to-height ratio',
      `Cut to two decimals: ${formatTenths(body.tenths)} points, ${body.risk.toLowerCase()} risk`,
      formatRatio(body.hundredths),
    ],
  ];
  return (
    <>
      <Panel flush title="What is recorded">
        {rows.map(([name, how, figure]) => (
          <View key={name} style={[styles.row, styles.ruled]}>
            <View style={LAYOUT.fill}>
              <Text variant="strong">{name}</Text>
              <Text variant="small" tone="muted">
                {how}
              </Text>
            </View>
            <Text variant="number">{figure}</Text>
          </View>
        ))}
      </Panel>
      {waist.tie && (
        <Notice
          kind="warning"
          text="Two sets of three readings were equally close. The manual does not choose between them, so the larger result is used."
        />
      )}
    </>
  );
}
