import { formatDate, localDate } from '@pfra/core/dates';
import { listOf, plural } from '@pfra/core/format';
import { describePeople } from '@pfra/core/groups/names';
import type { SavedTest } from '@pfra/core/records/types';
import Download from 'lucide-react-native/icons/download';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { howToInstall } from '../../platform/installing';
import { useSyncStatus } from '../../state/account/sync';
import { useApp } from '../../state/app';
import { useGroupCount } from '../../state/groups/use-groups';
import { usePeopleCount } from '../../state/groups/use-people-count';
import { useNote } from '../../state/storage/hooks';
import { useMayBeErased } from '../../state/tests/safe-copy';
import { useTests } from '../../state/tests/use-tests';
import { usePractice } from '../../state/training/practice';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';

const TITLE = 'Keep a safe copy';

const INSTALL_STEPS = {
  homeScreen:
    'Better still, install the app: download the copy, tap Share and Add to Home Screen, then open the app and import the copy from History. The installed app has storage of its own, so it starts empty.',
  menu: 'Better still, install the app from the browser’s menu. If it starts empty, import the copy from History.',
};

/** Subscribers' changes go to their backup, which is a safe copy too. */
function useBackedUp(): boolean {
  const { phase, pendingTests } = useSyncStatus();
  return phase === 'synced' || phase === 'syncing' || (phase === 'offline' && pendingTests === 0);
}

const savedAfter = (test: SavedTest, atMs: number = -Infinity): boolean => Date.parse(test.createdAt) > atMs;

function useLastCopy(): { words: string; current: boolean } {
  const tests = useTests() ?? [];
  const groups = useGroupCount();
  const people = usePeopleCount();
  const { atMs, ...copied } = useNote('copy');
  const changedAtMs = useNote('changed').atMs ?? 0;
  if (atMs === undefined) return { words: 'No copy made yet', current: false };
  // An imported test can be older than the copy and still be missing from it.
  const newTests = Math.max(
    tests.filter((test) => savedAfter(test, atMs)).length,
    tests.length - (copied.tests ?? 0),
  );
  const newGroups = groups - (copied.groups ?? 0);
  const newPeople = people - (copied.people ?? 0);
  const missing =
    listOf([
      newTests > 0 && plural(newTests, 'test'),
      newGroups > 0 && plural(newGroups, 'group'),
      newPeople > 0 && describePeople(newPeople),
    ]) ||
    (changedAtMs > atMs && 'Later changes');
  const words = `Last copy exported ${formatDate(localDate(atMs))}`;
  return { words: missing ? `${words} · ${missing} not in it` : words, current: !missing };
}

function SafeCopy({ brief }: { brief?: boolean }): ReactElement {
  const app = useApp();
  const mayBeErased = useMayBeErased();
  const { words, current } = useLastCopy();
  const install = mayBeErased && howToInstall();
  const send = useAction(async () =>
    (await import('../../state/tests/transfer')).exportAll(app, { format: 'json', groups: true }),
  );
  return (
    <Notice
      testID="safe-copy"
      kind={current ? 'success' : 'warning'}
      icon={current ? ShieldCheck : ShieldAlert}
      title={current ? words : TITLE}
      text={`${mayBeErased ? 'This browser may erase your data if you stay away; Safari does after seven days.' : 'A copy kept elsewhere outlives this device.'} One file holds your tests, training, profile, groups and people.`}
    >
      <Button
        kind={brief ? 'link' : 'primary'}
        icon={Download}
        label="Download a copy"
        busy={send.busy}
        onPress={send.run}
      />
      {send.error && <Notice kind="error" text={send.error} />}
      {install && <Text variant="small">{INSTALL_STEPS[install]}</Text>}
    </Notice>
  );
}

/** Stands above a test that a browser may erase and no copy holds, which is where a save leads. */
export function SafeCopyPrompt({ record }: { record: SavedTest }): ReactElement | false {
  const { atMs } = useNote('copy');
  // It stays once the copy is made, so that nothing slides under the finger.
  const [uncopied] = useState(() => savedAfter(record, atMs));
  const [mayBeErased, backedUp] = [useMayBeErased(), useBackedUp()];
  return uncopied && mayBeErased && !backedUp && <SafeCopy brief />;
}

export function SafeCopyRow(): ReactElement | null {
  const navigation = useNav();
  const { words, current } = useLastCopy();
  const hasResults = [useTests(), usePractice()].some((list) => list?.length);
  const hasGroups = useGroupCount() + usePeopleCount() > 0;
  if ((useBackedUp() || !hasResults) && !hasGroups) return null;
  return (
    <Panel flush>
      <ListRow
        first
        testID="last-copy"
        icon={current ? ShieldCheck : ShieldAlert}
        title="Safe copy"
        detail={words}
        onPress={() => navigation.navigate('SafeCopy')}
      />
    </Panel>
  );
}

export function SafeCopyScreen(): ReactElement {
  const { words, current } = useLastCopy();
  return (
    <Screen title="Safe copy">
      <SafeCopy />
      {!current && <Notice text={words} />}
    </Screen>
  );
}
