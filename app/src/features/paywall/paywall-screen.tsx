// PLACEHOLDER for billing.
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen';

export function PaywallScreen(): ReactElement {
  return <Screen title="Paywall" />;
}
