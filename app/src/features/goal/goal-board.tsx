import { dayNumber, formatDate, type CalendarDate } from '@pfra/core/dates';
import { formatTenths, plural } from '@pfra/core/format';
import type { GoalStatus } from '@pfra/core/training/course';
import { STATUS_NAMES } from '@pfra/core/training/goal-words';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Icon, type Glyph } from '../../ui/controls/icon';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import type { Tone } from '../../ui/controls/tokens';

const LOOKS: Record<GoalStatus, { glyph: Glyph; tone: Tone }> = {
  ahead: { glyph: TrendingUp, tone: 'text' },
  'on course': { glyph: MoveRight, tone: 'text' },
  behind: { glyph: TrendingDown, tone: 'accentText' },
  reached: { glyph: CircleCheck, tone: 'good' },
  'date passed': { glyph: CalendarX, tone: 'accentText' },
  'no plan': { glyph: TriangleAlert, tone: 'accentText' },
};

function timeLeft(days: number): string {
  if (days <= 0) return days === 0 ? 'Today' : `${plural(-days, 'day')} ago`;
  return `${days < 14 ? plural(days, 'day') : plural(Math.floor(days / 7), 'week')} to go`;
}

interface GoalBoardProps {
  tenths: number | null;
  date: CalendarDate | null;
  today: CalendarDate;
  /** A kept goal has a status, and a plan has a word in its place. */
  status?: GoalStatus;
  label?: string;
}

export function GoalBoard({ tenths, date, today, status, label }: GoalBoardProps): ReactElement {
  return (
    <Row wrap gap="lg" testID="goal-board">
      <View>
        <Text variant="overline" tone="muted">
          Aiming for
        </Text>
        <Text variant="display">{tenths === null ? '--.-' : formatTenths(tenths)}</Text>
      </View>
      <View style={styles.words}>
        <Row gap="xs">
          {status && <Icon {...LOOKS[status]} size={20} />}
          <Text
            variant="strong"
            tone={status && LOOKS[status].tone}
            testID="goal-status"
            style={LAYOUT.shrink}
          >
            {status ? STATUS_NAMES[status] : label}
          </Text>
        </Row>
        <Text variant="small" tone="muted">
          {date ? `By ${formatDate(date)}\n${timeLeft(dayNumber(date) - dayNumber(today))}` : 'No date yet'}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(112) } });
