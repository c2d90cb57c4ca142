import { isCountdown } from '@pfra/core/training/programs';
import { COMPONENT_NAMES, EVENT_COMPONENTS, EVENT_INFO, EVENTS, type EventId } from '@pfra/core/terms';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useOpenClocks } from '../../state/training/use-open-clocks';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';

function kindOf(event: EventId): string {
  if (isCountdown(event)) return 'Countdown';
  if (event === 'hamr') return 'Beeps, with level and shuttle';
  return event === 'plank' ? 'Timer that shows points as you earn them' : 'Pacer, with a target for each lap';
}

export function TimersScreen(): ReactElement {
  const navigation = useNav();
  const open = useOpenClocks();
  return (
    <Screen title="Timers">
      {open.length > 0 && (
        <Panel flush title="Under way" testID="open-clocks">
          {open.map(({ id, title, status, route }) => (
            <ListRow
              key={id}
              icon={Hourglass}
              title={title}
              detail={status}
              onPress={() => navigation.navigate(...route)}
            />
          ))}
        </Panel>
      )}
      {EVENT_COMPONENTS.map((component) => (
        <Panel key={component} flush title={COMPONENT_NAMES[component]}>
          {EVENTS[component].map((event) => (
            <ListRow
              key={event}
              icon={Timer}
              title={EVENT_INFO[event].name}
              detail={kindOf(event)}
              onPress={() => navigation.navigate('Timer', { event })}
            />
          ))}
        </Panel>
      ))}
      <Notice text="For practice only. A phone is not an official timer." />
    </Screen>
  );
}
