import ChartLine from 'lucide-react-native/icons/chart-line';
import Cloud from 'lucide-react-native/icons/cloud';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import History from 'lucide-react-native/icons/history';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../state/account/account';
import { useIsPro } from '../../state/account/entitlement';
import { useServices } from '../../state/use-services';
import { FREE_TESTS } from '../../state/tests/use-tests';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { FrameContext, Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { Example } from './example';
import { Offer } from './offer';
import { Subscribed } from './subscribed';

const BENEFITS = [
  { icon: ChartLine, title: 'Progress charts', text: 'Your score, times, reps and waist over time' },
  { icon: History, title: 'Your full history', text: `Every test, not only the latest ${FREE_TESTS}` },
  { icon: Cloud, title: 'Backup and sync', text: 'The same tests on every device' },
];

function OnTheWeb({ hasAccounts }: { hasAccounts: boolean }): ReactElement {
  const navigation = useNav();
  const account = useAccount();
  if (!hasAccounts)
    return (
      <Notice
        title="This copy of the app is the free plan"
        text="PFRA Pro is sold in the phone app. Export your tests from Settings to take them there."
      />
    );
  return (
    <Notice
      title={
        account && !account.session ? 'Signed out: sign in to use your plan' : 'Subscribe in the phone app'
      }
      text={
        account?.session
          ? `Sign in there as ${account.email}, and it unlocks here too.`
          : 'Signing in here unlocks a subscription bought on a phone.'
      }
    >
      {!account?.session && (
        <Button kind="primary" label="Sign in" onPress={() => navigation.navigate('Account')} />
      )}
    </Notice>
  );
}

/** It also stands in for the Progress tab on the free plan. */
export function PaywallScreen(): ReactElement {
  const navigation = useNav();
  const services = useServices();
  const isPro = useIsPro();
  const kind = services?.billing.kind;
  return (
    <Screen
      title={useContext(FrameContext).isTab ? 'Progress' : 'Subscription'}
      board={
        <Stack gap="xs">
          <Text variant="title" tone="accentText">
            {isPro ? 'PFRA Pro' : 'See your progress with PFRA Pro'}
          </Text>
          <Text variant="small" tone="muted">
            Scoring, planning, groups and export are always free.
          </Text>
        </Stack>
      }
    >
      {!isPro && <Example />}
      <Panel>
        {BENEFITS.map(({ icon, title, text }) => (
          <Row key={title} gap="md">
            <Icon glyph={icon} tone="accentText" size={24} />
            <Text variant="small" tone="muted" style={LAYOUT.fill}>
              <Text variant="strong">{title}</Text>
              {`\n${text}`}
            </Text>
          </Row>
        ))}
      </Panel>
      {kind === 'sandbox' && (
        <Notice
          kind="warning"
          icon={FlaskConical}
          title="Sandbox"
          text="These are sample prices. Nothing is charged."
        />
      )}
      {isPro ? (
        <Subscribed />
      ) : kind === 'web' ? (
        <OnTheWeb hasAccounts={Boolean(services?.backend)} />
      ) : (
        <Offer />
      )}
      <Row wrap gap="xl" style={styles.links}>
        <Button kind="link" label="Terms of use" onPress={() => navigation.navigate('Terms')} />
        <Button kind="link" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
