import { formatValue, plural } from '@pfra/core/format';
import { eventIn, HEAT_INFO } from '@pfra/core/groups/heats/events';
import { heatTitle } from '@pfra/core/groups/heats/heat-clock';
import { trackName } from '@pfra/core/training/laps';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useHeatActions, useLanes, useLineUp } from '../../state/heats/use-heats';
import { useTrack } from '../../state/training/use-track';
import { Button } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { EarlierHeats } from './earlier-heats';
import { HeatBoard } from './heat-board';
import { instructionsFor } from './instructions';
import { Tiles } from './tiles';
import { paramsOf, type HeatProps } from './with-heat';

export function ReadyHeat(props: HeatProps): ReactElement {
  const { group, heat: stored, heats } = props;
  const navigation = useNav();
  const actions = useHeatActions();
  const trackMetres = useTrack()?.metres;
  const { members, memberIds } = useLineUp(group, stored, heats);
  const heat = useMemo(() => ({ ...stored, memberIds, trackMetres }), [stored, memberIds, trackMetres]);
  const lanes = useLanes(group, heat);
  const [tapped, setTapped] = useState<string | null>(null);
  const frame = { title: heatTitle(heat), actions: <EarlierHeats {...props} /> };
  const setUp = (): void => navigation.navigate('HeatLineUp', paramsOf(heat));

  if (trackMetres === undefined)
    return (
      <Screen {...frame}>
        <Loading />
      </Screen>
    );
  if (lanes.length === 0) {
    const anyone = members.some(({ form }) => eventIn(heat.event, form));
    return (
      <Screen {...frame}>
        <EmptyState
          icon={anyone ? Flag : Users}
          title={anyone ? 'Nobody is waiting' : 'Nobody is down for this event'}
          text={
            anyone
              ? 'Everyone in this event has a result or is exempt.'
              : 'Those you choose move to it when the heat starts.'
          }
        >
          <Button kind={anyone ? 'secondary' : 'primary'} label="Choose members" onPress={setUp} />
        </EmptyState>
      </Screen>
    );
  }

  const details = {
    run: heat.finishOnly ? 'Finish only' : `Laps of ${trackName(trackMetres)}`,
    hamr: 'Not the official recording',
    plank: 'It counts them in',
  };
  return (
    <Screen
      list
      wide
      {...frame}
      board={
        <HeatBoard
          figure={formatValue(HEAT_INFO[heat.event].events[0], 0)}
          line={`${plural(lanes.length, 'member')} · ${details[heat.event]}`}
          message={
            tapped
              ? { text: `The clock has not started. Tap Start, then ${tapped}.`, urgent: true }
              : { text: instructionsFor(heat) }
          }
        />
      }
      footer={
        // Start is not where "Next heat" or "Done" was, so a slow second tap on those starts nothing.
        <Row wrap>
          <Button
            kind="primary"
            icon={Play}
            label="Start"
            style={LAYOUT.grow}
            onPress={() => actions.start(group, heat)}
          />
          <Button icon={Users} label="Set up heat" onPress={setUp} />
        </Row>
      }
    >
      <Tiles heat={heat} lanes={lanes} sinceMs={null} onTap={({ name }) => setTapped(name)} />
    </Screen>
  );
}
