import { formatDate } from '@pfra/core/dates';
import { plural } from '@pfra/core/format';
import { useIsFocused } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useState, type ReactElement } from 'react';
import { sendFile } from '../../platform/files';
import { useApp } from '../../state/app';
import { packTest } from '../../state/groups/hand-over';
import { useGroup } from '../../state/groups/use-groups';
import { CodeDisplay } from '../../ui/codes/code-display';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Panel, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { messageOf, useAction } from '../../ui/controls/use-action';
import { withGroup, type GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';

/** The test as it is when this is mounted. */
function TestCode({ group: { id, name } }: GroupProps): ReactElement {
  const app = useApp();
  const [{ text, error }, setPacked] = useState<{ text?: string; error?: string }>({});
  useEffect(() => {
    packTest(app, id).then(
      (packed) => setPacked({ text: packed }),
      (cause: unknown) => setPacked({ error: messageOf(cause) }),
    );
  }, [app, id]);
  if (error) return <Notice kind="error" title="No code was made" text={error} />;
  return text ? <CodeDisplay text={text} label={`Code for ${name}`} /> : <Loading />;
}

export const HandOverScreen = withGroup(useGroup, function HandOver({ group }) {
  const app = useApp();
  const navigation = useNav();
  const inView = useIsFocused();
  const send = useAction(async () =>
    sendFile({
      name: `pfra-hand-over-${group.date}.json`,
      mimeType: 'application/json',
      content: await packTest(app, group.id),
    }),
  );
  return (
    <Screen
      title="Two phones"
      board={
        <Stack gap="xs">
          <Text variant="title" tone="accentText">
            Show this to the other phone
          </Text>
          <Text variant="small" tone="muted">
            There, open Group test, then Receive, then Scan a code. No network is needed.
          </Text>
        </Stack>
      }
      footer={
        <Button
          kind="primary"
          icon={ScanLine}
          label="Receive their results"
          onPress={() => navigation.navigate('TakeBack', { groupId: group.id })}
        />
      }
    >
      <Panel>{inView && <TestCode group={group} />}</Panel>
      <Panel>
        <Text variant="strong">{group.name}</Text>
        <Text variant="small" tone="muted">
          {`${formatDate(group.date)} · ${plural(group.memberIds.length, 'member')}, with their details and results so far. Show it only to another leader. Heats stay on this phone.`}
        </Text>
        <Button icon={FileUp} label="Send as a file" busy={send.busy} onPress={send.run} />
        {send.error && <Notice kind="error" title="Not sent" text={send.error} />}
      </Panel>
    </Screen>
  );
});
