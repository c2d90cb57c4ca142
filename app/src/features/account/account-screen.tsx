import { changePasswordBody, deleteAccountBody } from '@pfra/core/api/schemas';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useAccount, useWaitingAccounts } from '../../state/account/account';
import { useContents } from '../../state/account/deleting';
import { useApp } from '../../state/app';
import { changePassword, deleteAccount, signOut } from '../../state/account/session';
import { useServices } from '../../state/use-services';
import { Dialog } from '../../ui/controls/dialog';
import { EmptyState } from '../../ui/controls/empty-state';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { messageOf } from '../../ui/controls/use-action';
import { AccountForm, PASSWORD } from './account-form';
import { ConfirmEmail } from './confirm-email';
import { NEW_PASSWORD, SignIn } from './sign-in';
import { SyncPanel } from './sync-panel';
import { WhoseTests } from './whose-tests';
import { WaitingNotice } from '../../ui/navigation/waiting-notice';
import { accountDeletion } from './warnings';

function DeletionWarning(): ReactElement {
  return <Text>{accountDeletion(useContents())}</Text>;
}

function SignOutRow({ email, first }: { email?: string; first?: boolean }): ReactElement {
  const app = useApp();
  const toast = useToast();
  return (
    <ListRow
      first={first}
      icon={LogOut}
      title="Sign out"
      detail={`${email ? `${email}. ` : ''}Your tests wait on this device, out of view, until you sign in again.`}
      onPress={() => signOut(app).catch((error: unknown) => toast({ message: messageOf(error) }))}
    />
  );
}

function SignedIn({ email, mustConfirm }: { email?: string; mustConfirm?: boolean }): ReactElement {
  const app = useApp();
  const toast = useToast();
  const [dialog, setDialog] = useState<'password' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const [sending, setSending] = useState(false);
  async function send(request: Promise<void>, message: string): Promise<void> {
    setSending(true);
    await request.finally(() => setSending(false));
    close();
    toast({ message });
  }
  return (
    <>
      <WhoseTests email={email} />
      {mustConfirm && <ConfirmEmail email={email} />}
      <SyncPanel />
      <Panel flush title="Account">
        <SignOutRow email={email} />
        <ListRow icon={KeyRound} title="Change password" onPress={() => setDialog('password')} />
        <ListRow danger icon={UserX} title="Delete account" onPress={() => setDialog('delete')} />
      </Panel>
      {dialog === 'password' && (
        <Dialog title="Change password" locked={sending} onClose={close}>
          <AccountForm
            label="Change password"
            schema={changePasswordBody}
            fields={{
              password: { ...PASSWORD, label: 'Current password' },
              newPassword: { ...NEW_PASSWORD, label: 'New password' },
            }}
            onSubmit={(passwords) =>
              send(changePassword(app, passwords), 'Password changed. Other devices were signed out.')
            }
          />
        </Dialog>
      )}
      {dialog === 'delete' && (
        <Dialog title="Delete account" locked={sending} onClose={close}>
          <DeletionWarning />
          <AccountForm
            kind="danger"
            label="Delete my account"
            schema={deleteAccountBody}
            fields={{ password: PASSWORD }}
            onSubmit={({ password }) => send(deleteAccount(app, password), 'Account deleted')}
          />
        </Dialog>
      )}
    </>
  );
}

export function AccountScreen(): ReactElement {
  const account = useAccount();
  const waiting = useWaitingAccounts();
  const hasNoServer = useServices()?.backend === null;
  return (
    <Screen title="Account">
      {account?.session ? (
        <SignedIn email={account.email} mustConfirm={account.mustConfirm} />
      ) : hasNoServer ? (
        <EmptyState
          icon={CloudOff}
          title="This copy of the app has no accounts"
          text="Export your tests from Settings to keep a backup."
        />
      ) : (
        <>
          {account ? <SyncPanel /> : <WaitingNotice accounts={waiting} />}
          <SignIn email={account?.email} />
          {account && (
            <Panel flush>
              <SignOutRow first email={account.email} />
            </Panel>
          )}
        </>
      )}
    </Screen>
  );
}
