import { formatCount } from '@pfra/core/format';
import { bestsOf, entriesOf } from '@pfra/core/training/log';
import { PRACTICE, type Practice } from '@pfra/core/training/practice';
import type { Trainee } from '@pfra/core/training/trainee';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '../../platform/long-list';
import { useUnreadable } from '../../state/storage/hooks';
import { useTrainee } from '../../state/training/use-trainee';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Heading } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { TodayBoard } from '../../ui/score/today-board';
import { BestsPanel } from './bests-panel';
import { EntryRow } from './entry-row';
import { LatestPanel } from './latest-panel';

const keyOf = ({ id }: Practice): string => id;

function Log({ trainee }: { trainee: Trainee }): ReactElement {
  const navigation = useNav();
  const unreadable = useUnreadable(PRACTICE);
  // The latest results are drawn first. What needs the whole log follows.
  const painted = useDeferredValue(true, false);
  const log = useMemo(
    () => (painted ? { entries: entriesOf(trainee), bests: bestsOf(trainee) } : null),
    [trainee, painted],
  );
  const header = (
    <Stack>
      <LatestPanel trainee={trainee} />
      {log && <BestsPanel bests={log.bests} />}
      {unreadable > 0 && (
        <Notice
          kind="warning"
          title={`${formatCount(unreadable)} of your entries could not be read`}
          text="Nothing was erased. Importing an export, or syncing, brings back a good copy."
        />
      )}
      {log && (
        <Stack style={styles.heading}>
          <Heading>{`Entries (${formatCount(log.entries.length)})`}</Heading>
          <Button
            kind="link"
            icon={ChartLine}
            label="Charts in Progress"
            onPress={() => openTab(navigation, 'Progress')}
          />
        </Stack>
      )}
      {log?.entries.length === 0 && (
        <Notice text="Log one event or your waist at any time. It never takes a place in History." />
      )}
    </Stack>
  );
  return (
    <LongList
      first={1}
      items={log?.entries ?? []}
      keyOf={keyOf}
      header={header}
      style={styles.content}
      row={(item, index) => (
        <EntryRow
          trainee={trainee}
          entry={item}
          isBest={Object.is(log?.bests[item.exercise], item)}
          first={index === 0}
          last={index + 1 === log?.entries.length}
        />
      )}
    />
  );
}

export function PracticeScreen(): ReactElement {
  const navigation = useNav();
  const trainee = useTrainee();
  return (
    <Screen
      list
      boardFirst
      title="Practice log"
      board={trainee && <TodayBoard trainee={trainee} />}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label="Log a result"
          onPress={() => navigation.navigate('LogPractice')}
        />
      }
    >
      {trainee ? <Log trainee={trainee} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.sm, paddingBottom: SPACE.xl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
  },
});
