import { formatDate } from '@pfra/core/dates';
import { formatMonth } from '@pfra/core/planning/months';
import type { NextTest, Outlook } from '@pfra/core/planning/outlook';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';

/** The days that are left, and the day or month that they run to. */
export function Countdown({
  outlook: { due },
  next,
}: {
  outlook: Outlook;
  next: NextTest | null;
}): ReactElement {
  if (!next || next.noFurtherTest)
    return (
      <Text variant="number" tone={next ? 'accentText' : 'muted'} testID="due-month">
        {next ? 'No further test' : 'Not known yet'}
      </Text>
    );
  const { date, daysLeft, booked, overdue, onHold } = next;
  const days = Math.abs(daysLeft);
  const tone = overdue ? 'bad' : 'accentText';
  const caption = booked ? 'Booked for' : `${overdue ? 'Was due' : 'Due'} by the end of`;
  return (
    <Row wrap gap="lg">
      <Text variant="display" tone={tone} testID="days-left">
        {days === 0 ? 'Today' : days}
        {days > 0 && (
          <Text variant="label" tone={tone} style={styles.unit}>
            {` ${days === 1 ? 'day' : 'days'}${daysLeft < 0 ? ' late' : ''}`}
          </Text>
        )}
      </Text>
      <View style={styles.words}>
        {onHold && (
          <Text variant="label" tone="accentText">
            On PFRA Hold
          </Text>
        )}
        <Text variant="small" tone="muted">
          {caption}
        </Text>
        <Text variant="title" testID={booked ? 'booked-day' : 'due-month'}>
          {booked ? formatDate(date) : formatMonth(date)}
        </Text>
        {booked && due && (
          <Text variant="small" tone={overdue ? 'bad' : 'muted'} testID="due-month">
            {`${overdue ? 'Was due' : 'Due'} in ${formatMonth(due.by)}`}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(136) },
});
