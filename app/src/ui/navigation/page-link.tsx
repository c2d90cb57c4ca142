import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { openPage } from '../../platform/browser';
import { isOnline } from '../../platform/network';
import { Button, type ButtonProps } from '../controls/button';
import { Notice } from '../controls/notice';
import { useAction } from '../controls/use-action';
import { useReconnect } from '../controls/use-reconnect';

/** A button that opens a page in the in-app browser, or says that there is no connection for as long as that is so. */
export function PageLink({
  url,
  ...button
}: { url: string } & Pick<ButtonProps, 'label' | 'kind'>): ReactElement {
  const [offline, setOffline] = useState(false);
  useReconnect(() => setOffline(false));
  const open = useAction(async () => {
    const online = await isOnline();
    setOffline(!online);
    if (online) await openPage(url);
  });
  return (
    <>
      <Button icon={ExternalLink} onPress={open.run} {...button} />
      {offline && (
        <Notice
          kind="error"
          icon={WifiOff}
          title="No connection"
          text="Connect to the internet to open this page."
        />
      )}
      {open.error && <Notice kind="error" text={open.error} />}
    </>
  );
}
