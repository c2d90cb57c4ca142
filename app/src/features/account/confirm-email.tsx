import { changeEmailBody, confirmEmailBody } from '@pfra/core/api/schemas';
import { useState, type ReactElement } from 'react';
import { changeEmail, confirmEmail, sendCode } from '../../state/account/confirmation';
import { useApp } from '../../state/app';
import { Button } from '../../ui/controls/button';
import { Dialog } from '../../ui/controls/dialog';
import type { TextFieldProps } from '../../ui/controls/field';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useOnlineAction } from '../../ui/controls/use-reconnect';
import { AccountForm, EMAIL, PASSWORD } from './account-form';

const CODE: TextFieldProps = {
  label: 'Code from the email',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
};

export function ConfirmEmail({ email = '' }: { email?: string }): ReactElement {
  const app = useApp();
  const toast = useToast();
  const [correcting, setCorrecting] = useState(false);
  const [codesSent, setCodesSent] = useState(0);
  const send = useOnlineAction(async () => {
    await sendCode(app);
    setCodesSent(codesSent + 1);
    toast({ message: 'Code sent' });
  });
  return (
    <Panel title="Confirm your email" testID="confirm-email">
      <Text variant="label">{email}</Text>
      <Text variant="small" tone="muted">
        Enter the code from our email, or ask for one below. Backing up waits for it, so that your tests stay
        yours.
      </Text>
      <AccountForm
        // A new code or address starts the form afresh.
        key={`${email} ${codesSent}`}
        label="Confirm email"
        schema={confirmEmailBody}
        fields={{ code: CODE }}
        onSubmit={({ code }) => confirmEmail(app, code).then(() => toast({ message: 'Email confirmed' }))}
      />
      {send.error && <Notice kind="error" text={send.error} />}
      <Button label="Email me a code" busy={send.busy} onPress={send.run} />
      <Button kind="link" label="Wrong address? Correct it" onPress={() => setCorrecting(true)} />
      {correcting && (
        <Dialog title="Correct your email" onClose={() => setCorrecting(false)}>
          <AccountForm
            label="Use this email"
            schema={changeEmailBody}
            fields={{ email: EMAIL, password: PASSWORD }}
            given={{ email }}
            onSubmit={async (credentials) => {
              await changeEmail(app, credentials);
              setCorrecting(false);
              send.clearError();
              toast({ message: `Email changed. Look for a code at ${credentials.email}.` });
            }}
          />
        </Dialog>
      )}
    </Panel>
  );
}
