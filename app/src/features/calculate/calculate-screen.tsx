import { NOT_AFFILIATED, PFRA_HOLD, sourceLine } from '@pfra/core/standards/notices';
import { EVENT_COMPONENTS } from '@pfra/core/terms';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ONE_LAYER } from '../../platform/containment';
import { useDraftActions, useDraftStarts } from '../../state/draft/draft';
import { type Draft } from '../../state/draft/read-draft';
import { Button } from '../../ui/controls/button';
import { Columns, LAYOUT, Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { BodyRow } from './body-row';
import { ControlsProvider, useControls } from './controls';
import { CorrectionBack } from './correction-back';
import { EventRow } from './event-row';
import { LiveBoard } from './live-board';
import { MemberRow } from './member-row';
import { OptionBar } from './option-bar';
import { useLive } from './use-live';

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

function Layout(): ReactElement {
  const { mode, edition, dateProblem, exempt } = useLive(({ mode, input, form, problems }) => ({
    mode,
    edition: input.edition,
    dateProblem: problems.date,
    exempt: Object.values(form.exempt).includes(true),
  }));
  return (
    <Screen
      wide
      snug
      restart={useDraftStarts()}
      title={TITLES[mode]}
      actions={<Entrances mode={mode} />}
      board={<LiveBoard />}
    >
      {mode === 'correction' && <CorrectionBack />}
      <OptionBar />
      {dateProblem && <Notice kind="error" text={dateProblem} />}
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
      {exempt && (
        <Text variant="hint" tone="muted" style={LAYOUT.centred}>
          {PFRA_HOLD}
        </Text>
      )}
      <Text variant="caption" tone="muted" style={LAYOUT.centred}>
        {`${NOT_AFFILIATED}\n${sourceLine(edition)}`}
      </Text>
    </Screen>
  );
}

/** A key changes a few texts in fixed places, through the feeds. A part is drawn again only when its shape changes. */
export function CalculateScreen(): ReactElement {
  return (
    <View style={[LAYOUT.fill, ONE_LAYER]}>
      <ControlsProvider>
        <Layout />
      </ControlsProvider>
    </View>
  );
}
