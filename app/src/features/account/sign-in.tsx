import { PASSWORD_LENGTH } from '@pfra/core/api/contract';
import { registerBody, requestResetBody, signInBody } from '@pfra/core/api/schemas';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { register, requestReset, signIn } from '../../state/account/session';
import { Button } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/choices';
import { Dialog } from '../../ui/controls/dialog';
import type { TextFieldProps } from '../../ui/controls/field';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { AccountForm, EMAIL, PASSWORD } from './account-form';

export const NEW_PASSWORD: TextFieldProps = {
  ...PASSWORD,
  autoComplete: 'new-password',
  hint: `${PASSWORD_LENGTH.min} characters or more`,
};

const MODES = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Create account' },
];

/** `email` is that of the account whose session has ended. */
export function SignIn({ email: known = '' }: { email?: string }): ReactElement {
  const app = useApp();
  const [isNew, setIsNew] = useState(false);
  const [reset, setReset] = useState<'asking' | 'sent' | null>(null);
  return (
    <Panel>
      <Text variant="small" tone="muted">
        An account keeps a backup of your tests and profile, and syncs them between devices, with PFRA Pro.
        Signed out, they never leave this device.
      </Text>
      <Segmented label="Account" options={MODES} value={isNew} onChange={setIsNew} />
      <AccountForm
        label={isNew ? 'Create account' : 'Sign in'}
        schema={isNew ? registerBody : signInBody}
        fields={{ email: EMAIL, password: isNew ? NEW_PASSWORD : PASSWORD }}
        given={{ email: known }}
        onSubmit={(credentials) => (isNew ? register : signIn)(app, credentials)}
      />
      {!isNew && <Button kind="link" label="Forgot your password?" onPress={() => setReset('asking')} />}
      {reset === 'sent' && (
        <Notice
          kind="success"
          text="If that email has an account, a reset link is on its way. It works for an hour."
        />
      )}
      {reset === 'asking' && (
        <Dialog title="Reset your password" onClose={() => setReset(null)}>
          <AccountForm
            label="Send a reset link"
            schema={requestResetBody}
            fields={{ email: EMAIL }}
            onSubmit={({ email }) => requestReset(app, email).then(() => setReset('sent'))}
          />
        </Dialog>
      )}
    </Panel>
  );
}
