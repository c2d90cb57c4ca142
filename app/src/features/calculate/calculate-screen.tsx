import { NOT_AFFILIATED, PFRA_HOLD, sourceLine } from '@pfra/core/standards/notices';
import type { Standards } from '@pfra/core/standards/types';
import { EVENT_COMPONENTS } from '@pfra/core/terms';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { useDraftActions, useDraftStarts } from '../../state/draft/draft';
import { type Draft } from '../../state/draft/read-draft';
import { Button } from '../../ui/controls/button';
import { Columns, LAYOUT, Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { BodyRow } from './body-row';
import { EventRow } from './event-row';
import { LiveBoard } from './live-board';
import { LiveTestProvider, useControls, useLiveTest } from './live-test';
import { MemberRow } from './member-row';
import { OptionBar } from './option-bar';

const TITLES = { own: 'PFRA', guest: 'Someone else', correction: 'Correct a saved test' };

function Entrances({ mode }: Pick<Draft, 'mode'>): ReactElement {
  const navigation = useNav();
  const draft = useDraftActions();
  if (mode === 'correction') {
    const cancel = (): void => {
      draft.returnToOwn();
      openTab(navigation, 'History');
    };
    return <Button kind="quiet" label="Cancel" icon={X} onPress={cancel} />;
  }
  return (
    <>
      <Button kind="quiet" label="Train" icon={Dumbbell} onPress={() => navigation.navigate('Train')} />
      <Button kind="quiet" label="Group test" icon={Users} onPress={() => navigation.navigate('Groups')} />
    </>
  );
}

function DateProblem(): ReactElement | null {
  const { date } = useLiveTest().problems;
  return date ? <Notice kind="error" text={date} /> : null;
}

function HoldNote(): ReactElement | false {
  return (
    Object.values(useLiveTest().form.exempt).includes(true) && (
      <Text variant="hint" tone="muted" style={LAYOUT.centred}>
        {PFRA_HOLD}
      </Text>
    )
  );
}

const Layout = memo(function Layout({
  mode,
  edition,
}: Pick<Draft, 'mode'> & { edition: Standards }): ReactElement {
  return (
    <Screen
      wide
      snug
      restart={useDraftStarts()}
      title={TITLES[mode]}
      actions={<Entrances mode={mode} />}
      board={
        <View style={FROM_STORE}>
          <LiveBoard />
        </View>
      }
    >
      <OptionBar />
      <DateProblem />
      <Columns>
        <Panel flush>
          <MemberRow />
          <BodyRow />
        </Panel>
        <>
          <Panel flush>
            {EVENT_COMPONENTS.map((component) => (
              <EventRow key={component} component={component} />
            ))}
          </Panel>
          <Button kind="primary" label="Score" testID="score" onPress={useControls().score} />
        </>
      </Columns>
      <HoldNote />
      <Text variant="caption" tone="muted" style={LAYOUT.centred}>
        {`${NOT_AFFILIATED}\n${sourceLine(edition)}`}
      </Text>
    </Screen>
  );
});

function LiveLayout(): ReactElement {
  const { mode, input } = useLiveTest();
  return <Layout mode={mode} edition={input.edition} />;
}

/** Each `Live` part reads the test and hands plain values to a memoized one, so a key changes a few texts. */
export function CalculateScreen(): ReactElement {
  return (
    <LiveTestProvider>
      <LiveLayout />
    </LiveTestProvider>
  );
}
