import type { ReactElement } from 'react';
import { acceptUnowned, declineUnowned } from '../../state/account/sync';
import { useApp } from '../../state/app';
import { useNote } from '../../state/storage/hooks';
import type { Contents } from '../../state/storage/space';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { describeContents } from './warnings';

/** Asks about what was on the device before this sign-in. Left unanswered, nothing moves. */
export function WhoseTests({ email }: { email?: string }): ReactElement | null {
  const app = useApp();
  const toast = useToast();
  const question = useNote('question');
  const accept = useAction(() => acceptUnowned(app).then(() => toast({ message: `Added to ${email}` })));
  const decline = useAction(() => declineUnowned(app));
  if (question.tests === undefined) return null;
  const error = accept.error ?? decline.error;
  return (
    <Panel
      title={question.declined ? 'Kept apart from this account' : 'Whose tests are these?'}
      testID="whose-tests"
    >
      <Text>
        This device has {describeContents(question as Contents)} from before you signed in.{' '}
        {question.declined ? 'They show again when you sign out.' : `Add them to ${email}?`}
      </Text>
      {(question.profile || question.plan) && (
        <Text variant="small" tone="muted">
          The account keeps its own profile and goal; only their blanks are filled in.
        </Text>
      )}
      {error && <Notice kind="error" text={error} />}
      <Button
        kind={question.declined ? 'secondary' : 'primary'}
        label="Add them to this account"
        busy={accept.busy}
        onPress={accept.run}
      />
      <Button
        label={question.declined ? 'Kept apart' : 'Not mine: keep them apart'}
        disabled={question.declined || accept.busy}
        onPress={decline.run}
      />
    </Panel>
  );
}
