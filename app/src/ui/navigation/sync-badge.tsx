import { dotted, plural } from '@pfra/core/format';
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
  ended: [CloudAlert, 'Signed out: sign in to back up'],
  syncing: [CloudUpload, 'Syncing'],
  synced: [CloudCheck, 'Synced'],
  offline: [CloudOff, 'Offline – will sync'],
  paused: [CloudOff, 'Sync is paused. Upgrade to back up'],
  unconfirmed: [CloudAlert, 'Confirm your email to back up'],
  failed: [CloudAlert, 'Sync failed – will try again'],
} satisfies Record<string, [Glyph, string]>;

interface SyncState {
  phase: keyof typeof PHASES;
  pending: number;
  pendingTests: number;
}

function detailOf({ phase, pending, pendingTests }: SyncState): string | undefined {
  if (phase === 'signedOut' || pending === 0) return undefined;
  if (phase === 'ended' && pendingTests > 0) return `${plural(pendingTests, 'test')} not backed up`;
  // A first save also fills in the profile, and to the member that is one change.
  return `${plural(pendingTests || pending, 'change')} pending`;
}

export function describeSync(status: SyncState): { icon: Glyph; title: string; detail?: string } {
  const [icon, title] = PHASES[status.phase === 'synced' && status.pending > 0 ? 'syncing' : status.phase];
  return { icon, title, detail: detailOf(status) };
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
      detail={dotted(email, detail)}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
