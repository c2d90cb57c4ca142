import type { TestFacts } from '@pfra/core/records/types';
import { NOT_AFFILIATED } from '@pfra/core/standards/notices';
import { COMPONENTS } from '@pfra/core/terms';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { ReportBoard } from '../../ui/score/report';
import { ReportRow } from '../../ui/score/report-row';
import { Text } from '../../ui/controls/text';
import { OnSlab } from '../../ui/controls/theme';
import { SLAB, SPACE } from '../../ui/controls/tokens';

interface ScoreCardProps {
  ref: Ref<View>;
  facts: TestFacts;
  name: string;
}

/** The picture that is shared. It shows body composition's points, never the measurements. */
export function ScoreCard({ ref, facts, name }: ScoreCardProps): ReactElement {
  const shown = {
    ...facts,
    waistIn: null,
    whtr: null,
    riskLevel: null,
    exempt: {
      ...facts.exempt,
      bodyComp: facts.exempt.bodyComp || (facts.tier2Flag === true && facts.bodyCompPts === null),
    },
  };
  return (
    <OnSlab>
      <View ref={ref} collapsable={false} testID="score-card" style={styles.card}>
        <Stack gap="md" style={styles.block}>
          <Row wrap>
            <Text variant="heading" style={LAYOUT.grow}>
              Fitness test score
            </Text>
            <Text variant="heading" tone="accentText">
              Unofficial
            </Text>
          </Row>
          {name ? <Text variant="title">{name}</Text> : null}
          <ReportBoard facts={facts} idPrefix="card-" />
        </Stack>
        {COMPONENTS.map((component) => (
          <ReportRow key={component} facts={shown} component={component} />
        ))}
        <Text variant="caption" tone="muted" style={[styles.block, LAYOUT.centred]}>
          PFRA Calculator{'\n'}
          {NOT_AFFILIATED}
        </Text>
      </View>
    </OnSlab>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 8,
    borderTopColor: SLAB.accent,
    backgroundColor: SLAB.ground,
  },
  block: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.lg },
});
