import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useAccount } from '../../state/account/account';
import { useIsPro } from '../../state/account/entitlement';
import { useSyncStatus } from '../../state/account/sync';
import { useServices } from '../../state/use-services';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { SyncBadge } from '../../ui/navigation/sync-badge';

export function AccountPanel(): ReactElement {
  const navigation = useNav();
  const account = useAccount();
  const status = useSyncStatus();
  const services = useServices();
  const free =
    status.phase === 'ended' ? 'Sign in to check your plan' : 'Free plan · Upgrade or restore purchases';
  const plan = useIsPro() ? 'PFRA Pro' : free;
  return (
    <Panel flush title="Your plan">
      <ListRow
        icon={Gem}
        title="Subscription"
        detail={services?.billing.kind === 'sandbox' ? `${plan} · Sandbox` : plan}
        onPress={() => navigation.navigate('Paywall')}
      />
      {(account || services?.backend) && <SyncBadge status={status} email={account?.email} />}
    </Panel>
  );
}
