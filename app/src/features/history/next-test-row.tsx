import { dueMonth, nextDue } from '@pfra/core/planning/next-test';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useProfile } from '../../state/draft/profile';
import { useTests } from '../../state/tests/use-tests';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';

export function NextTestRow(): ReactElement | null {
  const { today } = useApp();
  const navigation = useNav();
  const tests = useTests() ?? [];
  const due = nextDue(tests, useProfile().service ?? 'regular');
  if (tests.length === 0) return null;
  const detail = due
    ? `${due.by < today() ? 'Was due' : 'Due'} by the end of ${dueMonth(due)}`
    : 'Tag a test as Official to see when';
  return (
    <Panel flush>
      <ListRow
        first
        icon={CalendarClock}
        title="Next test"
        detail={detail}
        onPress={() => navigation.navigate('NextTest')}
      />
    </Panel>
  );
}
