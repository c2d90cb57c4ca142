import { plural } from '@pfra/core/format';
import { heatTitle } from '@pfra/core/groups/heats/heat-clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement } from 'react';
import { useGroupActions } from '../../state/groups/use-groups';
import { IconButton } from '../../ui/controls/button';
import { Dialog } from '../../ui/controls/dialog';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { paramsOf, type HeatProps } from './with-heat';

/** Leads from the latest heat to those before it, whose taps can still be corrected. */
export function EarlierHeats({ heat, heats }: HeatProps): ReactElement | null {
  const navigation = useNav();
  const { member } = useGroupActions();
  const [open, setOpen] = useState(false);
  if (heats.length < 2 || heat.number !== heats.at(-1)?.number) return null;
  return (
    <>
      <IconButton captioned label="Earlier" icon={ListOrdered} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Earlier heats" onClose={() => setOpen(false)}>
          <Panel flush>
            {heats.slice(0, -1).map((earlier, index) => (
              <ListRow
                key={earlier.number}
                first={index === 0}
                title={`${heatTitle(earlier)} · ${plural(Object.keys(earlier.settled ?? {}).length, 'result')}`}
                detail={earlier.memberIds?.flatMap((id) => member(id).name || []).join(' · ')}
                onPress={() => {
                  setOpen(false);
                  navigation.navigate('Heat', paramsOf(earlier));
                }}
              />
            ))}
          </Panel>
        </Dialog>
      )}
    </>
  );
}
