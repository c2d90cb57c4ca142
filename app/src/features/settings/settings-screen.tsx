import { formatDate } from '@pfra/core/dates';
import { editionOn } from '@pfra/core/standards/editions';
import { NOT_AFFILIATED, UNOFFICIAL } from '@pfra/core/standards/notices';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app';
import { Columns, LAYOUT, Panel } from '../../ui/controls/layout';
import { ListRow, useRowStyles } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { PageLink } from '../../ui/navigation/page-link';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { AccountPanel } from './account-panel';
import { ProfilePanels } from './profile-panels';

export function SettingsScreen(): ReactElement {
  const navigation = useNav();
  const rows = useRowStyles();
  const { manual, charts } = editionOn(useApp().today()).sources;
  return (
    <Screen wide title="Settings">
      <Columns>
        <ProfilePanels />
        <>
          <AccountPanel />
          <Panel flush title="Your data">
            <ListRow
              icon={Upload}
              title="Export"
              detail="Every test as CSV or JSON, and your groups"
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              icon={Download}
              title="Import"
              detail="An export, another app’s, or your own spreadsheet"
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              danger
              icon={Trash}
              title="Delete all data"
              onPress={() => navigation.navigate('DeleteData')}
            />
            <View style={[rows.row, rows.ruled]}>
              <Text variant="small" tone="muted" style={LAYOUT.fill}>
                Results stay on this device and are left out of its cloud backup. To move to a new phone,
                export them or sync.
              </Text>
            </View>
          </Panel>
          <Panel title="Disclaimer and source">
            <Text variant="small">
              {NOT_AFFILIATED} {UNOFFICIAL}
            </Text>
            <Text variant="small" tone="muted">
              Scored by {manual.title}, of {formatDate(manual.date, 'long')}, and the {charts.title} of{' '}
              {formatDate(charts.date, 'long')}.
            </Text>
            <View>
              <PageLink kind="link" label="Official manual" url={manual.url} />
              <PageLink kind="link" label="Air Force fitness program" url={charts.url} />
            </View>
          </Panel>
          <Panel flush>
            <ListRow first title="Privacy" onPress={() => navigation.navigate('Privacy')} />
            <ListRow title="Terms of use" onPress={() => navigation.navigate('Terms')} />
          </Panel>
        </>
      </Columns>
    </Screen>
  );
}
