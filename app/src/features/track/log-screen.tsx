import { plural } from '@pfra/core/format';
import { heatTitle } from '@pfra/core/groups/heats/heat-clock';
import { doubtsOf } from '@pfra/core/groups/heats/results';
import { describeTap, tapTime } from '@pfra/core/groups/heats/words';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '../../platform/long-list';
import { useLanes } from '../../state/heats/use-heats';
import { EmptyState } from '../../ui/controls/empty-state';
import { Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { MemberRow } from '../../ui/group/member-row';
import { Screen } from '../../ui/navigation/screen';
import { DoubtNotice } from './doubt-notice';
import { TapDialog, type LoggedTap } from './tap-dialog';
import { withHeat } from './with-heat';

export const LogScreen = withHeat(function Log({ group, heat }) {
  const lanes = useLanes(group, heat);
  const [chosen, setChosen] = useState<number | null>(null);
  const log = (heat.taps ?? []).flatMap((tap, index): LoggedTap[] => {
    const lane = lanes[tap.lane];
    return lane ? [{ index, tap, lane }] : [];
  });
  const open = log.find(({ index }) => index === chosen);
  const doubts = doubtsOf(heat, lanes);
  return (
    <Screen
      list
      title={`${heatTitle(heat)} log`}
      board={
        log.length > 0 && (
          <Text variant="small" tone="muted">
            {`${plural(log.length, 'tap')}, latest first. Choose one to undo it, redo it or give it to someone else.`}
          </Text>
        )
      }
    >
      <LongList
        items={[...log].reverse()}
        keyOf={({ index }) => String(index)}
        first={20}
        style={styles.list}
        header={
          <Stack style={doubts.length > 0 && styles.doubts}>
            {doubts.map((doubt) => (
              <DoubtNotice key={doubt.lane.index} heat={heat} doubt={doubt} />
            ))}
            {log.length === 0 && (
              <EmptyState
                icon={ListOrdered}
                title="No taps yet"
                text="Every tap on a name is kept here, with its time."
              />
            )}
          </Stack>
        }
        row={({ index, tap, lane }) => (
          <MemberRow name={lane.name} detail={describeTap(tap, lane)} onPress={() => setChosen(index)}>
            <Text variant="number" tone={tap.off ? 'muted' : 'text'} style={tap.off && styles.off}>
              {tapTime(tap, lane)}
            </Text>
          </MemberRow>
        )}
      />
      {open && <TapDialog {...open} heat={heat} lanes={lanes} onClose={() => setChosen(null)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: { padding: SPACE.sm },
  doubts: { paddingBottom: SPACE.sm },
  off: { textDecorationLine: 'line-through' },
});
