import { stepsAfterFailing } from '@pfra/core/planning/outlook-notes';
import type { SavedTest } from '@pfra/core/records/types';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useOutlook } from '../../state/training/use-next-test';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';

/** Leads from an official failure to the steps that follow it, since they have deadlines. */
export function AfterFailingRow({ record }: { record: SavedTest }): ReactElement | null {
  const navigation = useNav();
  const outlook = useOutlook();
  if (outlook?.cycle?.after.id !== record.id || stepsAfterFailing(outlook).length === 0) return null;
  return (
    <Panel flush>
      <ListRow
        first
        icon={ListChecks}
        title="What to do now"
        detail="The steps that follow, and your retest"
        onPress={() => navigation.navigate('NextTest')}
      />
    </Panel>
  );
}
