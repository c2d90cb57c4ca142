import type { TestForm } from '@pfra/core/entry/test-form';
import { LIMITS } from '@pfra/core/scoring/limits';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { ComponentBar } from '../../ui/score/component-bar';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { NumberField } from '../../ui/controls/number-field';
import { Points } from '../../ui/score/points';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { ComponentPanel, type ScoredProps } from './component-panel';
import { useControls } from './controls';

interface BodyPanelProps extends ScoredProps, Pick<TestForm, 'height' | 'waist'> {
  /** "Ratio 0.49 · Low risk". */
  ratio: string | null;
}

export const BodyPanel = memo(function BodyPanel({
  edition,
  height,
  waist,
  ratio,
  exempt,
  status,
  tenths,
  max,
  hint,
}: BodyPanelProps): ReactElement {
  const { field } = useControls();
  const navigation = useNav();
  const maxTenths = edition.maxTenths.bodyComp;
  return (
    <ComponentPanel component="bodyComp" exempt={exempt}>
      <Row wrap top>
        <NumberField
          label="Height"
          unit="in"
          testID="height"
          limit={LIMITS.height}
          value={height}
          style={styles.field}
          {...field('height')}
        />
        <NumberField
          label="Waist"
          unit="in"
          testID="waist"
          limit={LIMITS.waist}
          value={waist}
          style={styles.field}
          {...field('waist')}
        />
      </Row>
      <Row wrap>
        <Row wrap gap="xs" style={LAYOUT.grow}>
          {max && <Chip label={`Waist for ${maxTenths / 10} points`} value={max} testID="waist-max" />}
        </Row>
        <Points tenths={tenths} maxTenths={maxTenths} testID="bodyComp-points" />
      </Row>
      <ComponentBar edition={edition} component="bodyComp" status={status} tenths={tenths} />
      <Row wrap style={styles.foot}>
        <Text variant="small" tone="muted" testID="bodyComp-hint" style={LAYOUT.grow}>
          {[ratio, status === 'exempt' ? 'Exempt: Tier 2 met' : hint].filter(Boolean).join('\n')}
        </Text>
        <Button
          kind="link"
          icon={Ruler}
          label="How to measure"
          onPress={() => navigation.navigate('Measure')}
        />
      </Row>
    </ComponentPanel>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110) },
  foot: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});
