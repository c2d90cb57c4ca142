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
  const [asking, setAsking] = useState(false);
  const [resetFor, setResetFor] = useState<string | null>(null);
  const [typed, setTyped] = useState({ email: known, password: '' });
  const [resets, setResets] = useState(0);
  async function reset(email: string): Promise<void> {
    await requestReset(app, email);
    setAsking(false);
    setResetFor(email);
    setTyped({ email, password: '' });
    setResets(resets + 1);
  }
  function edit(name: string, text: string): void {
    setTyped((before) => ({ ...before, [name]: text }));
    if (name === 'email') setResetFor(null);
  }
  return (
    <Panel>
      <Text variant="small" tone="muted">
        An account keeps a backup of your tests and profile, and syncs them between devices, with PFRA Pro.
        Signed out, they never leave this device.
      </Text>
      <Segmented label="Account" options={MODES} value={isNew} onChange={setIsNew} />
      <AccountForm
        // The other mode, or a reset, keeps what was typed and drops the errors.
        key={`${isNew} ${resets}`}
        label={isNew ? 'Create account' : 'Sign in'}
        schema={isNew ? registerBody : signInBody}
        fields={{ email: EMAIL, password: isNew ? NEW_PASSWORD : PASSWORD }}
        given={typed}
        onEdit={edit}
        onSubmit={(credentials) => (isNew ? register : signIn)(app, credentials)}
      />
      {!isNew && <Button kind="link" label="Forgot your password?" onPress={() => setAsking(true)} />}
      {resetFor && !isNew && (
        <Notice
          text={`If ${resetFor} has an account, we will email it a link that works for an hour. If none comes in ten minutes, check your spam folder and ask again.`}
        />
      )}
      {asking && (
        <Dialog title="Reset your password" onClose={() => setAsking(false)}>
          <AccountForm
            label="Send a reset link"
            schema={requestResetBody}
            fields={{ email: EMAIL }}
            given={{ email: typed.email }}
            onSubmit={({ email }) => reset(email)}
          />
        </Dialog>
      )}
    </Panel>
  );
}
