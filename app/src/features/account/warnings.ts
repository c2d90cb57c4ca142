// What each kind of delete takes for good, from what is really backed up.
import { describePracticeCount, listOf, plural } from '@pfra/core/format';
import { describePeople } from '@pfra/core/groups/names';
import type { WaitingAccount } from '../../state/account/account';
import type { Contents } from '../../state/storage/space';
import type { Account } from '../../state/storage/tables';

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

/** "3 tests, 1 group and a profile". */
export function describeContents({ tests, groups, people, profile, practice, plan }: Contents): string {
  return listOf([
    tests > 0 && plural(tests, 'test'),
    practice ? describePracticeCount(practice) : false,
    groups > 0 && plural(groups, 'group'),
    people ? describePeople(people) : false,
    plan === true && 'a training plan',
    profile && 'a profile',
  ]);
}

/** What no backup holds, and whether the backup has anything. */
function fateOf({ tests, groups, people, unbacked, otherChanges }: Contents): {
  lost: string;
  stays: boolean;
} {
  const lost = listOf([
    unbacked > 0 && `the only ${unbacked === 1 ? 'copy' : 'copies'} of ${plural(unbacked, 'test')}`,
    otherChanges > 0 && `${plural(otherChanges, 'change')} not yet synced`,
    groups > 0 && plural(groups, 'group'),
    people ? describePeople(people) : false,
  ]);
  const why = groups > 0 || people ? ', as groups and their people are never backed up' : '';
  return { lost: lost + why, stays: tests > unbacked };
}

function lostHere(contents: Contents, account: Account | null): string {
  const { tests, unbacked } = contents;
  const all = describeContents(contents);
  if (all === '') return 'There is no saved test in view. Anything typed on Calculate goes.';
  if (account && !account.session)
    return `You are signed out, so the backup cannot be checked. These may be the only copies of ${all}.`;
  const { lost, stays } = fateOf(contents);
  if (!account || (!stays && tests > 0))
    return `No test here is backed up. These are the only copies of ${all}, and they will be gone for good.`;
  return sentences(
    lost === '' ? 'Everything here is backed up.' : `Gone for good: ${lost}.`,
    stays && `Your backup stays, with ${plural(tests - unbacked, 'test')}, and returns when you sign in.`,
  );
}

export function deviceDeletion(
  contents: Contents,
  account: Account | null,
  waiting: WaitingAccount[],
): string {
  const others = (account ? [] : waiting).map(({ email = 'an account', ...theirs }) => {
    const { lost, stays } = fateOf(theirs);
    return (
      describeContents(theirs) !== '' &&
      sentences(`What ${email} left here goes too${lost && `, with ${lost}`}.`, stays && 'Its backup stays.')
    );
  });
  return sentences(lostHere(contents, account), ...others);
}

export function everywhereDeletion(contents: Contents): string {
  return sentences(
    `Gone for good, from the backup and this device: ${describeContents(contents) || 'whatever they hold'}.`,
    'Your other devices are emptied when they next connect, apart from their groups and people, a half-typed test, and any test that they never backed up.',
  );
}

export function accountDeletion(contents: Contents | null): string {
  const here = contents && describeContents(contents);
  return sentences(
    'This removes your account and its backup for good.',
    here ? `This device keeps ${here}, with no backup.` : 'What is on your devices stays there.',
    'A subscription goes on billing until you cancel it in the App Store or Google Play.',
  );
}
