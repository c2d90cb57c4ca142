import { formatDate } from '@pfra/core/dates';
import {
  chartChange,
  diagnosticsUsed,
  dueEvent,
  dueMonth,
  nextDue,
  type Due,
} from '@pfra/core/planning/next-test';
import { ageBandName } from '@pfra/core/standards/bands';
import { editionOn } from '@pfra/core/standards/editions';
import Cake from 'lucide-react-native/icons/cake';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { sendFile } from '../../platform/files';
import { useApp } from '../../state/app';
import { useProfile } from '../../state/draft/profile';
import { useTests } from '../../state/tests/use-tests';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';

export function NextTestScreen(): ReactElement {
  const { today, now } = useApp();
  const tests = useTests() ?? [];
  const { service, birthDate, chart } = useProfile();
  const due = nextDue(tests, service ?? 'regular', today());
  const { used, allowed } = diagnosticsUsed(tests, service ?? 'regular', today());
  const change =
    due && birthDate && chart !== 'specwar-eod'
      ? chartChange(birthDate, today(), due.by, editionOn(due.by))
      : null;
  const add = useAction((event: Due) =>
    sendFile({ name: 'pfra-due.ics', mimeType: 'text/calendar', content: dueEvent(event, now()) }),
  );

  return (
    <Screen title="Next test">
      <Panel title={due && due.by < today() ? 'Was due by the end of' : 'Due by the end of'}>
        <Text variant="number" testID="due-month">
          {due ? dueMonth(due) : 'Not known yet'}
        </Text>
        <Text variant="small" tone="muted">
          {due
            ? `${due.months} months after your official test of ${formatDate(due.after.date, 'long')}.`
            : 'Save a test with the Official tag, or add a past one.'}
          {service === 'reserveGuard' ? '' : ' Reserve or Guard? Say so in Settings.'}
        </Text>
        {due && (
          <Button icon={CalendarPlus} label="Add to calendar" busy={add.busy} onPress={() => add.run(due)} />
        )}
        {add.error && <Notice kind="error" text={add.error} />}
      </Panel>
      {change && (
        <Notice
          kind="warning"
          icon={Cake}
          title="A birthday changes your chart"
          text={`From ${formatDate(change.on, 'long')} you are scored as ${ageBandName(change.band)}.`}
        />
      )}
      <Panel title="Diagnostic tests">
        <Text variant="number" testID="diagnostics">
          {used} of {allowed}
        </Text>
        <Text variant="small" tone="muted">
          Used in the past 365 days.{used >= allowed ? ' Your next test counts as official.' : ''}
        </Text>
      </Panel>
      <Notice text="myFitness is the authority on your due date. Your unit’s cycle, an exemption or a deployment can move it." />
    </Screen>
  );
}
