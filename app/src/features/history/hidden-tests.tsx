import { plural } from '@pfra/core/format';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { FREE_TESTS } from '../../state/tests/use-tests';
import { Button } from '../../ui/controls/button';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';

export function HiddenTests({ count }: { count: number }): ReactElement {
  const navigation = useNav();
  return (
    <Notice
      kind="warning"
      icon={Lock}
      testID="paywall-banner"
      title={`${plural(count, 'older test')} hidden`}
      text={`The free plan shows your ${FREE_TESTS} most recent tests. Older ones stay on this device and are in every export.`}
    >
      <Button kind="primary" label="See full history" onPress={() => navigation.navigate('Paywall')} />
    </Notice>
  );
}
