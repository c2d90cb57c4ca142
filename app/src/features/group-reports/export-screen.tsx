import { groupCsv } from '@pfra/core/files/export/group-csv';
import { plural } from '@pfra/core/format';
import { resultsPage, targetsPage } from '@pfra/core/groups/printout';
import { slipsPage } from '@pfra/core/groups/slips-page';
import { isIncomplete } from '@pfra/core/groups/summary';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sendFile } from '../../platform/files';
import { printHtml } from '../../platform/print';
import { useGroup, useScoredMembers } from '../../state/groups/use-groups';
import { Checkbox } from '../../ui/controls/choices';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { useAction } from '../../ui/controls/use-action';
import { withGroup } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { NoMembers } from './no-members';

const TITLE = 'Print and export';

export const GroupExportScreen = withGroup(useGroup, function GroupExport({ group }) {
  const navigation = useNav();
  const members = useScoredMembers(group);
  const [measurements, setMeasurements] = useState(false);
  const send = useAction((work: () => Promise<void>) => work());
  const print = (page: () => string) => () => send.run(() => printHtml(page()));
  const sendCsv = (): Promise<void> =>
    sendFile({ name: `pfra-group-${group.date}.csv`, mimeType: 'text/csv', content: groupCsv(members) });

  const [first] = members;
  if (!first) return <NoMembers group={group} title={TITLE} />;
  const incomplete = members.filter(isIncomplete).length;
  return (
    <Screen
      title={TITLE}
      board={
        <Text variant="small" tone="muted">
          {group.name} · {plural(members.length, 'member')}
          {incomplete > 0 && ` · ${plural(incomplete, 'incomplete test')}`}
        </Text>
      }
      footer={send.error && <Notice kind="error" text={send.error} />}
    >
      <Panel flush title="For each member, in private">
        <ListRow
          icon={QrCode}
          title="Show results one by one"
          detail="With a code for their own History"
          onPress={() => navigation.navigate('MemberSlip', { groupId: group.id, memberId: first.id })}
        />
        <ListRow
          icon={Scissors}
          title="Print all slips"
          detail="Result, measurements and targets, to cut apart"
          onPress={print(() => slipsPage(group, members))}
        />
      </Panel>
      <Panel flush title="For everyone">
        <ListRow
          icon={Printer}
          title="Print results"
          detail={measurements ? 'With height, waist and body fat' : 'Without height, waist or body fat'}
          onPress={print(() => resultsPage(group, members, { measurements }))}
        />
        <View style={styles.option}>
          <Checkbox label="Include body measurements" checked={measurements} onChange={setMeasurements} />
        </View>
      </Panel>
      <Panel flush title="For you">
        <ListRow
          icon={FileSpreadsheet}
          title="Results as CSV"
          detail="Every figure, with body measurements"
          onPress={() => send.run(sendCsv)}
        />
        <ListRow
          icon={PencilLine}
          title="Print a blank sheet"
          detail="To write on, with each member’s targets"
          onPress={print(() => targetsPage(group, members))}
        />
      </Panel>
    </Screen>
  );
});

const styles = StyleSheet.create({ option: { paddingLeft: 44, paddingRight: SPACE.md } });
