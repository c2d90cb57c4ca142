import { listOf, plural } from '@pfra/core/format';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '../controls/notice';

interface WaitingNoticeProps {
  accounts: { email?: string; tests: number; groups: number }[];
  children?: ReactNode;
}

/** Says that signing out has hidden some data, not lost it. */
export function WaitingNotice({ accounts, children }: WaitingNoticeProps): ReactElement | null {
  const lines = accounts.flatMap(({ email = 'An account', tests, groups }) => {
    const held = listOf([tests > 0 && plural(tests, 'test'), groups > 0 && plural(groups, 'group')]);
    return held === '' ? [] : `${email}: ${held}`;
  });
  return lines.length === 0 ? null : (
    <Notice icon={Lock} testID="waiting" title="Waiting on this device for a sign-in" text={lines.join('\n')}>
      {children}
    </Notice>
  );
}
