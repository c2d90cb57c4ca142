import { formatDate } from '@pfra/core/dates';
import { diagnosticBackOn, diagnosticsUsed } from '@pfra/core/planning/next-test';
import type { Outlook } from '@pfra/core/planning/outlook';
import { diagnosticFrom } from '@pfra/core/planning/outlook-notes';
import type { ReactElement } from 'react';
import { useTests } from '../../state/tests/use-tests';
import { Panel } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';

export function DiagnosticsPanel({ outlook }: { outlook: Outlook }): ReactElement {
  const { service, today } = outlook;
  const tests = useTests() ?? [];
  const { used, allowed } = diagnosticsUsed(tests, service, today);
  const backOn = diagnosticBackOn(tests, service, today);
  const from = diagnosticFrom(outlook);
  const over = used > allowed;
  return (
    <Panel title="Diagnostic tests">
      <Text variant="number" testID="diagnostics">
        {over ? 'None left' : `${used} of ${allowed}`}
      </Text>
      <Text variant="small" tone="muted" testID="diagnostics-note">
        {over
          ? `You have tagged ${used} whole tests Diagnostic in the past 365 days, and the limit is ${allowed}. If one was only practice, change its tag in History. `
          : 'Used in the past 365 days. Only a whole test counts. '}
        {backOn
          ? `A test before ${formatDate(backOn, 'long')} counts as official.`
          : `Your commander may offer one from a month before your scheduled test${from ? `: ${formatDate(from, 'long')}` : ''}.`}
      </Text>
    </Panel>
  );
}
