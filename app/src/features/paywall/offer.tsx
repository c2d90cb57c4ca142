import { PLANS, type Plan } from '@pfra/core/api/entitlement';
import { yearlySaving } from '@pfra/core/api/saving';
import { useEffect, useState, type ReactElement } from 'react';
import type { Package } from '../../platform/storefront-types';
import { useApp } from '../../state/app';
import { billingFor } from '../../state/account/billing';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useOnlineAction, useReconnect } from '../../ui/controls/use-reconnect';
import { PlanCard } from './plan-card';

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
  useReconnect(() => packages?.length === 0 && setPackages(null));
  const pay = useOnlineAction(async (plan: Plan | null) =>
    setPending((await (plan ? billing.purchase(plan) : billing.restore())) === 'pending'),
  );
  const [monthly, yearly] = PLANS.map((name) => packages?.find(({ plan }) => plan === name));
  const saving = monthly && yearly ? yearlySaving(monthly.price, yearly.price) : null;
  const leading = saving === null ? (monthly ?? yearly) : yearly;

  return (
    <>
      {packages === null && <Loading />}
      {packages?.length === 0 && (
        <Notice kind="warning" title="The store’s prices could not be loaded" text="Check your connection.">
          <Button kind="link" label="Try again" onPress={() => setPackages(null)} />
        </Notice>
      )}
      {leading && (
        <Row wrap>
          {packages?.map((offered) => (
            <PlanCard
              key={offered.plan}
              {...offered}
              saving={offered === yearly ? saving : null}
              leads={offered === leading}
              disabled={pay.busy}
              onBuy={() => pay.run(offered.plan)}
            />
          ))}
        </Row>
      )}
      {pending && (
        <Notice
          title="The purchase is waiting for approval or payment"
          text="PFRA Pro starts by itself once that is done."
        />
      )}
      {pay.error && <Notice kind="error" text={pay.error} />}
      <Text variant="caption" tone="muted" style={LAYOUT.centred}>
        Your store account is charged when you confirm. The subscription renews automatically, for the same
        period and price, unless you cancel it in your store account at least 24 hours before the period ends.
      </Text>
      <Button label="Restore purchases" busy={pay.busy} onPress={() => pay.run(null)} />
    </>
  );
}
