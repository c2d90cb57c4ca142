import type { Group } from '@pfra/core/groups/group';
import { HEAT_EVENTS, heatId, type HeatFields, type HeatKey } from '@pfra/core/groups/heat';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useGroup } from '../../state/groups/use-groups';
import { useHeatActions, useHeats } from '../../state/heats/use-heats';
import { Button } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Notice } from '../../ui/controls/notice';
import { messageOf } from '../../ui/controls/use-action';
import { withGroup } from '../../ui/group/with-group';
import { useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import type { HeatParams } from './routes';

export interface HeatProps {
  group: Group;
  heat: HeatFields;
  /** All of the group's heats in this event. */
  heats: HeatFields[];
}

export const paramsOf = ({ groupId, event, number }: HeatKey): HeatParams => ({
  groupId,
  event,
  heat: String(number),
});

/** The record is made on arrival, so that Start and every tap after it wait for no write. */
function OpenFirstHeat({ groupId, event }: Omit<HeatKey, 'number'>): ReactElement {
  const actions = useHeatActions();
  const [error, setError] = useState<string | null>(null);
  const open = useCallback(
    () => void actions.open({ groupId, event, number: 1 }).catch((cause) => setError(messageOf(cause))),
    [actions, groupId, event],
  );
  useEffect(open, [open]);
  if (!error) return <Loading />;
  return (
    <Notice kind="error" title="The heat could not be set up" text={error}>
      <Button label="Try again" onPress={open} />
    </Notice>
  );
}

/** A screen of the heat that its address names, or of the latest where it names none. */
export const withHeat = (Content: ComponentType<HeatProps>): (() => ReactElement) =>
  withGroup(useGroup, function HeatRoute({ group }) {
    const { event, heat: wanted } = useParams<'Heat'>();
    const heats = useHeats(group.id, event);
    const heat = wanted ? heats?.find(({ number }) => String(number) === wanted) : heats?.at(-1);
    if (heats && heat) return <Content key={heatId(heat)} {...{ group, heat, heats }} />;
    return (
      <Screen title="Heats">
        {!heats ? (
          <Loading />
        ) : wanted || !HEAT_EVENTS.includes(event) ? (
          <EmptyState
            icon={Timer}
            title="This heat is not on this device"
            text="A heat stays on the device that timed it. Its results are with the group’s members."
          />
        ) : (
          <OpenFirstHeat groupId={group.id} event={event} />
        )}
      </Screen>
    );
  });
