import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useWaitingAccounts } from '../../state/account/account';
import { useSyncStatus } from '../../state/account/sync';
import { useNote } from '../../state/storage/hooks';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { SyncBadge } from '../../ui/navigation/sync-badge';
import { WaitingNotice } from '../../ui/navigation/waiting-notice';

/** How the backup stands, and where any tests are that this list does not show. */
export function SyncLine(): ReactElement {
  const navigation = useNav();
  const status = useSyncStatus();
  const waiting = useWaitingAccounts();
  const unanswered = useNote('question').declined === false;
  const openAccount = (): void => navigation.navigate('Account');
  if (status.phase === 'signedOut')
    return (
      <WaitingNotice accounts={waiting}>
        <Button kind="link" label="Sign in" onPress={openAccount} />
      </WaitingNotice>
    );
  return (
    <Panel flush>
      <SyncBadge first status={status} />
      {unanswered && status.phase !== 'ended' && (
        <ListRow
          icon={CircleHelp}
          title="Whose tests are these?"
          detail="What was here before you signed in is waiting for your answer"
          onPress={openAccount}
        />
      )}
    </Panel>
  );
}
