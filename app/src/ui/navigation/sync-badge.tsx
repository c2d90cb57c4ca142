import { plural } from '@pfra/core/format';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import type { Glyph } from '../controls/icon';
import { ListRow } from '../controls/list-row';
import { useNav } from './routes';

const PHASES = {
  signedOut: [CloudOff, 'Sign in to back up and sync'],
  asking: [CloudAlert, 'Sync is waiting for your choice'],
  syncing: [CloudUpload, 'Syncing'],
  synced: [CloudCheck, 'Synced'],
  offline: [CloudOff, 'Offline – will sync'],
  paused: [CloudOff, 'Sync is paused. Upgrade or sign in'],
  failed: [CloudAlert, 'Sync failed – will try again'],
} satisfies Record<string, [Glyph, string]>;

interface SyncState {
  phase: keyof typeof PHASES;
  pending: number;
}

export function describeSync({ phase, pending }: SyncState): { icon: Glyph; title: string; detail?: string } {
  const [icon, title] = PHASES[phase === 'synced' && pending > 0 ? 'syncing' : phase];
  return {
    icon,
    title,
    detail: phase !== 'signedOut' && pending > 0 ? `${plural(pending, 'change')} pending` : undefined,
  };
}

/** The state of sync, as a row that leads to the account. */
export function SyncBadge({
  status,
  email,
  first,
}: {
  status: SyncState;
  email?: string;
  first?: boolean;
}): ReactElement {
  const navigation = useNav();
  const { detail, ...words } = describeSync(status);
  return (
    <ListRow
      first={first}
      testID="sync-badge"
      {...words}
      detail={[email, detail].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
