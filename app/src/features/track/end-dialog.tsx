import { formatResult, listOf } from '@pfra/core/format';
import type { HeatFields } from '@pfra/core/groups/heat';
import { isGoing, type Lane } from '@pfra/core/groups/heats/lanes';
import { resultAt } from '@pfra/core/training/programs';
import type { ReactElement } from 'react';
import { useHeatActions } from '../../state/heats/use-heats';
import { Button } from '../../ui/controls/button';
import { Dialog } from '../../ui/controls/dialog';
import { Text } from '../../ui/controls/text';

interface EndDialogProps {
  heat: HeatFields;
  lanes: Lane[];
  /** The clock when End was pressed. The time taken to answer counts for nobody. */
  atMs: number;
  onClose(): void;
}

export function EndDialog({ heat, lanes, atMs, onClose }: EndDialogProps): ReactElement {
  const actions = useHeatActions();
  const going = lanes.filter(isGoing);
  const [first] = going;
  const reached =
    heat.event !== 'run' &&
    first &&
    atMs > 0 &&
    formatResult(first.event, resultAt(first.event, atMs, first.edition) ?? 0);

  function end(): void {
    actions.change(heat, { stoppedMs: atMs });
    onClose();
  }
  function stopAll(): void {
    for (const { index } of going) actions.tap(heat, { lane: index, atMs, as: 'finish' });
    onClose();
  }
  function reset(): void {
    actions.reset(heat);
    onClose();
  }

  return (
    <Dialog title="End this heat?" onClose={onClose}>
      <Text>{`Still going: ${listOf(going.map(({ name }) => name))}. The results so far stay.`}</Text>
      {reached && <Button kind="primary" label={`Stop them at ${reached}`} onPress={stopAll} />}
      {!heat.taps?.length && <Button label="False start: reset the clock" onPress={reset} />}
      {atMs >= 0 && <Button kind="danger" label="End with no result for them" onPress={end} />}
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
