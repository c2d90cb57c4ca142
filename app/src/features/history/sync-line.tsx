import type { ReactElement } from 'react';
import { useSyncStatus } from '../../state/sync';
import { Panel } from '../../ui/controls/layout';
import { SyncBadge } from '../../ui/navigation/sync-badge';

export function SyncLine(): ReactElement | null {
  const status = useSyncStatus();
  return status.phase === 'signedOut' ? null : (
    <Panel flush>
      <SyncBadge first status={status} />
    </Panel>
  );
}
