import { formatDate, localDate } from '@pfra/core/dates';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { billingFor, useLastCheck } from '../../state/account/billing';
import { useEntitlement } from '../../state/account/entitlement';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { useOnlineAction } from '../../ui/controls/use-reconnect';

export function Subscribed(): ReactElement {
  const app = useApp();
  const billing = billingFor(app);
  const kind = useServices()?.billing.kind;
  const { last } = useEntitlement();
  const ownedElsewhere = useLastCheck()?.ownedElsewhere;
  const act = useOnlineAction((work: () => Promise<unknown>) => work());
  const until =
    last?.expiresAt &&
    `${last.willRenew ? 'It renews on' : 'It ends on'} ${formatDate(localDate(Date.parse(last.expiresAt)), 'long')}.`;
  return (
    <>
      <Notice kind="success" title="You have PFRA Pro" text={until ?? undefined} />
      {ownedElsewhere && (
        <Notice
          kind="warning"
          title="This subscription belongs to another account"
          text="It works on this phone, but only that account can sync."
        >
          <Button
            label="Move it here"
            disabled={act.busy}
            onPress={() => act.run(() => billing.refresh(true))}
          />
        </Notice>
      )}
      {act.error && <Notice kind="error" text={act.error} />}
      {kind === 'web' ? (
        <Notice text="Change or cancel it in the App Store or Google Play, on the phone where you bought it." />
      ) : (
        <Button
          label={kind === 'sandbox' ? 'Turn off the sandbox subscription' : 'Manage subscription'}
          disabled={act.busy}
          onPress={() => act.run(billing.manage)}
        />
      )}
    </>
  );
}
