import { at } from '@pfra/core/at';
import { formatTime } from '@pfra/core/format';
import { editionOfGroup } from '@pfra/core/groups/group';
import { resultAt } from '@pfra/core/training/programs';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useApp } from '../../state/app';
import { useGroup, useGroupActions, useScoredMembers } from '../../state/groups/use-groups';
import { useElapsed } from '../../state/training/use-elapsed';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { StationRow } from './station-row';
import { markAt, STATIONS } from './stations';
import { withGroup } from '../../ui/group/with-group';

const CARDIO = at(STATIONS, -1);

function Clock({ startedAtMs }: { startedAtMs: number | null }): ReactElement {
  const elapsedMs = useElapsed(startedAtMs) ?? 0;
  return (
    <>
      <Text role="timer" variant="display" tone="accentText" testID="clock" style={LAYOUT.centred}>
        {formatTime(Math.max(0, Math.floor(elapsedMs / 1000)))}
      </Text>
      <Text variant="small" tone="muted" style={LAYOUT.centred}>
        Tap each name at the line. For practice: a phone is not an official timer.
      </Text>
    </>
  );
}

export const FinishLineScreen = withGroup(useGroup, function FinishLine({ group }) {
  const { now } = useApp();
  const groups = useGroupActions();
  const toast = useToast();
  const runners = useScoredMembers(group).filter(
    (member) => member.form.cardioEvent !== 'hamr' && !markAt(CARDIO, member),
  );
  const [taps, setTaps] = useState<string[]>([]);
  const [stopping, setStopping] = useState(false);
  const { startedAtMs } = group;
  // The start is stored, so the clock survives a restart.
  const start = (): void => groups.update(group.id, { startedAtMs: now() });
  const record = (id: string, cardioValue: string): void => groups.edit(id, { form: { cardioValue } });

  function finish(id: string): void {
    if (startedAtMs === null) return;
    const { name, form } = groups.member(id);
    // A second tap must not replace a time.
    if (form.cardioValue)
      return toast({
        message: `${name} already has a time`,
        action: { label: 'Clear it', onPress: () => record(id, '') },
      });
    record(id, formatTime(resultAt('run2mi', now() - startedAtMs, editionOfGroup(group)) ?? 0));
    setTaps([...taps, id]);
  }
  function undo(): void {
    record(at(taps, -1), '');
    setTaps(taps.slice(0, -1));
  }

  return (
    <Screen
      list
      title="Finish line"
      board={<Clock startedAtMs={startedAtMs} />}
      footer={
        <Row wrap>
          <Button label="Undo last" style={LAYOUT.grow} disabled={taps.length === 0} onPress={undo} />
          {startedAtMs === null ? (
            <Button kind="primary" label="Start" style={LAYOUT.grow} onPress={start} />
          ) : (
            <Button label="Stop" onPress={() => setStopping(true)} />
          )}
        </Row>
      }
    >
      <FlatList
        windowSize={5}
        data={runners}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StationRow group={group} id={item.id} station={CARDIO} onPress={finish} />}
      />
      {stopping && (
        <Confirm
          title="Stop the clock?"
          text="It goes back to zero. The times already recorded stay."
          action="Stop the clock"
          onConfirm={() => groups.update(group.id, { startedAtMs: null })}
          onClose={() => setStopping(false)}
        />
      )}
    </Screen>
  );
});
