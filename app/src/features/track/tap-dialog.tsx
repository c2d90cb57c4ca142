import { chooseMemberEvent } from '@pfra/core/entry/choose-event';
import { formatResult } from '@pfra/core/format';
import type { HeatFields, Tap } from '@pfra/core/groups/heat';
import { finishedAt, type Lane } from '@pfra/core/groups/heats/lanes';
import { countedAs, givenTo, redone, undone } from '@pfra/core/groups/heats/taps';
import { describeTap, tapTime } from '@pfra/core/groups/heats/words';
import { EVENT_INFO } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGroupActions } from '../../state/groups/use-groups';
import { useHeatActions } from '../../state/heats/use-heats';
import { Button } from '../../ui/controls/button';
import { Dialog } from '../../ui/controls/dialog';
import { Row } from '../../ui/controls/layout';
import { Heading, Text } from '../../ui/controls/text';

export interface LoggedTap {
  /** Its place in the log. */
  index: number;
  tap: Tap;
  lane: Lane;
}

interface TapDialogProps extends LoggedTap {
  heat: HeatFields;
  lanes: Lane[];
  onClose(): void;
}

export function TapDialog({ heat, lanes, index, tap, lane, onClose }: TapDialogProps): ReactElement {
  const [actions, groups] = [useHeatActions(), useGroupActions()];
  const { member, marks, lapsMs } = lane;
  const kind = lane.meanings.get(tap)?.kind;
  const finish = kind === 'finish' ? null : finishedAt(heat.taps ?? [], index, lane);
  const couldBeLap = (kind === 'early' || tap.off === 'repeat') && lapsMs.length < marks.length - 1;
  const otherEvent = lane.event === 'run2mi' ? 'walk2km' : 'run2mi';

  const change = (edit: (taps: Tap[], index: number) => Tap[]) => (): void => {
    actions.changeLog(heat, (taps) => edit(taps, index));
    onClose();
  };
  function changeEvent(): void {
    if (member) groups.edit(lane.memberId, { form: chooseMemberEvent(member.form, 'cardio', otherEvent) });
    actions.settle(heat);
    onClose();
  }

  return (
    <Dialog title={`${lane.name} at ${tapTime(tap, lane)}`} onClose={onClose}>
      <Text tone="muted">{describeTap(tap, lane)}</Text>
      {!tap.off && <Button label="Undo this tap" onPress={change(undone)} />}
      {tap.off === 'undone' && <Button label="Redo this tap" onPress={change(redone)} />}
      {couldBeLap && (
        <Button label="Count it as a lap" onPress={change((taps) => countedAs(taps, index, 'lap'))} />
      )}
      {finish && (
        <Button
          label={`Make it the finish: ${formatResult(lane.event, finish.result)}`}
          onPress={change(() => finish.taps)}
        />
      )}
      {heat.event === 'run' && !lane.absence && (
        <Button label={`Change ${lane.name} to ${EVENT_INFO[otherEvent].shortName}`} onPress={changeEvent} />
      )}
      {lanes.length > 1 && <Heading level={3}>Give it to</Heading>}
      <Row wrap>
        {lanes
          .filter((other) => other !== lane && other.member)
          .map((other) => (
            <Button
              key={other.index}
              label={other.name}
              aria-label={`Give it to ${other.name}`}
              style={styles.name}
              onPress={change((taps) => givenTo(taps, index, other.index))}
            />
          ))}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: '40%' } });
