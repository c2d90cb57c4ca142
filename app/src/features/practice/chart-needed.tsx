import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { openTab, useNav } from '../../ui/navigation/routes';

/** Says why a result has no points, and where to put that right. */
export function ChartNeeded({ lacks }: { lacks: string }): ReactElement {
  const navigation = useNav();
  return (
    <Notice
      testID="chart-needed"
      text={`Points depend on your ${lacks}. Results can be logged without them.`}
    >
      <Button
        kind="link"
        label={`Enter your ${lacks} on Calculate`}
        onPress={() => openTab(navigation, 'Calculate')}
      />
    </Notice>
  );
}
