import type { Plan } from '@pfra/core/api/entitlement';
import { useEffect, useState, type ReactElement } from 'react';
import type { Package } from '../../platform/storefront-types';
import { useApp } from '../../state/app';
import { billingFor } from '../../state/account/billing';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';

const TERMS: Record<Plan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

/** The packages at the store's own prices, with what the stores require to be said beside them. */
export function Offer(): ReactElement {
  const app = useApp();
  const billing = billingFor(app);
  const [packages, setPackages] = useState<Package[] | null>(null);
  const [pending, setPending] = useState(false);
  useEffect(() => {
    if (packages === null)
      app
        .services()
        .then((services) => services.billing.getOfferings())
        .then(setPackages, () => setPackages([]));
  }, [app, packages]);
  const pay = useAction(async (plan: Plan | null) =>
    setPending((await (plan ? billing.purchase(plan) : billing.restore())) === 'pending'),
  );

  return (
    <>
      {packages === null && <Loading />}
      {packages?.length === 0 && (
        <Notice kind="warning" title="The store’s prices could not be loaded" text="Check your connection.">
          <Button kind="link" label="Try again" onPress={() => setPackages(null)} />
        </Notice>
      )}
      {packages?.map(({ plan, price }) => (
        <Panel key={plan}>
          <Row wrap>
            <Stack gap="xs" style={LAYOUT.grow}>
              <Text variant="label">PFRA Pro {TERMS[plan].name}</Text>
              <Text tone="muted">
                <Text variant="number">{price}</Text> a {TERMS[plan].period}
              </Text>
            </Stack>
            <Button kind="primary" label={`Buy ${plan}`} disabled={pay.busy} onPress={() => pay.run(plan)} />
          </Row>
        </Panel>
      ))}
      {pending && (
        <Notice
          title="The purchase is waiting for approval or payment"
          text="PFRA Pro starts by itself once that is done."
        />
      )}
      {pay.error && <Notice kind="error" text={pay.error} />}
      <Button label="Restore purchases" busy={pay.busy} onPress={() => pay.run(null)} />
      <Text variant="caption" tone="muted" style={LAYOUT.centred}>
        Your store account is charged when you confirm. The subscription renews automatically, for the same
        period and price, unless you cancel it in your store account at least 24 hours before the period ends.
      </Text>
    </>
  );
}
