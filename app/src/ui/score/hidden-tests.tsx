import { plural } from '@pfra/core/format';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../controls/button';
import { useNav } from '../navigation/routes';
import { Notice } from '../controls/notice';

/** Stands in for the `count` tests beyond the `shown` that the free plan lists. */
export function HiddenTests({ count, shown }: { count: number; shown: number }): ReactElement {
  const navigation = useNav();
  return (
    <Notice
      kind="warning"
      icon={Lock}
      testID="paywall-banner"
      title={`${plural(count, 'older test')} hidden`}
      text={`The free plan shows your ${shown} most recent tests. Older ones stay on this device and are in every export.`}
    >
      <Button kind="primary" label="See full history" onPress={() => navigation.navigate('Paywall')} />
    </Notice>
  );
}
