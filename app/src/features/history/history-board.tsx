import { formatDate } from '@pfra/core/dates';
import { formatChange } from '@pfra/core/format';
import { changeIn } from '@pfra/core/records/compare';
import { recordedTenths } from '@pfra/core/records/facts';
import { canBeLatest, type HistoryEntry } from '@pfra/core/records/history';
import { failureLine } from '@pfra/core/records/summary';
import type { SavedTest } from '@pfra/core/records/types';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app';
import { useNextTest } from '../../state/training/use-next-test';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { useNav } from '../../ui/navigation/routes';
import { Scoreboard } from '../../ui/score/scoreboard';

function Latest({ test, before }: HistoryEntry<SavedTest>): ReactElement {
  const change = before ? changeIn('composite', test, before) : null;
  return (
    <View testID="latest" style={useStyles().latest}>
      <Scoreboard
        idPrefix="latest-"
        tenths={recordedTenths(test, 'composite')}
        category={test.category}
        failure={failureLine(test)}
        note={`${test.prorated ? 'Latest, an estimate' : 'Latest'} · ${formatDate(test.date)}`}
        foot={null}
      >
        {before && change !== null && (
          <Text variant="small" tone="muted">
            <Text variant="figure">{formatChange(change)}</Text> since {formatDate(before.date)}
          </Text>
        )}
      </Scoreboard>
    </View>
  );
}

function NextTest(): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const next = useNextTest();
  const late = next?.overdue;
  return (
    <Touchable testID="next-test" style={styles.next} onPress={() => navigation.navigate('NextTest')}>
      <Icon glyph={CalendarClock} tone={late ? 'accentText' : 'muted'} size={18} />
      <Text
        variant={next ? 'label' : 'small'}
        tone={late ? 'accentText' : next ? 'text' : 'muted'}
        style={LAYOUT.fill}
      >
        {next === null ? 'Next test: tag one as Official, or set a date' : (next?.phrase ?? 'Next test')}
      </Text>
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}

interface BoardProps {
  /** The tests that are listed. */
  entries: HistoryEntry<SavedTest>[];
}

/** Where the member stands: the latest score, how it moved, and when the next test is due. */
export function HistoryBoard({ entries }: BoardProps): ReactElement {
  const today = useApp().today();
  const latest = entries.find(({ test }) => canBeLatest(test, today));
  return (
    <>
      {latest && <Latest {...latest} />}
      <NextTest />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  latest: { paddingBottom: SPACE.md },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
}));
