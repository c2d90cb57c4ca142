import type { Plan } from '@pfra/core/api/entitlement';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import type { Package } from '../../platform/storefront-types';
import { Button } from '../../ui/controls/button';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';

const TERMS: Record<Plan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

interface PlanCardProps extends Package {
  /** In percent, against paying monthly. */
  saving: number | null;
  leads: boolean;
  disabled: boolean;
  onBuy(): void;
}

export function PlanCard({ plan, price, saving, leads, disabled, onBuy }: PlanCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, leads && styles.leading]}>
      <Text variant="label">PFRA Pro {TERMS[plan].name}</Text>
      <Text variant="small" tone="muted">
        <Text variant="number">{price}</Text> a{'\u00a0'}
        {TERMS[plan].period}
      </Text>
      <View style={LAYOUT.grow}>
        {saving !== null && (
          <Text variant="small" tone="muted">
            <Text variant="label" tone="accentText">{`Save ${saving}%`}</Text> vs. monthly
          </Text>
        )}
      </View>
      <Button
        kind={leads ? 'primary' : 'secondary'}
        label={`Buy ${plan}`}
        disabled={disabled}
        style={styles.buy}
        onPress={onBuy}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(160),
    alignSelf: 'stretch',
    gap: 2,
    padding: SPACE.md - 2,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: palette.panel,
    backgroundColor: palette.panel,
  },
  leading: { borderColor: palette.accent },
  buy: { marginTop: SPACE.xs },
}));
