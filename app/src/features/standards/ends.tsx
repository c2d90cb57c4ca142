import { formatHalves, formatTime, formatValue } from '@pfra/core/format';
import { endNames } from '@pfra/core/scoring/end-names';
import { walkLimit } from '@pfra/core/scoring/event';
import { eventLadder, maximumOf, minimumOf, waistLadder } from '@pfra/core/scoring/targets';
import type { Member } from '@pfra/core/scoring/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import type { Subject } from './tables';

type End = [name: string, figure: string];

function endsOf(subject: Subject, member: Member, heightIn: number | null): End[] {
  if (subject === 'whtr') {
    const ladder = heightIn === null ? [] : waistLadder(heightIn, member.edition);
    return [['Largest waist for full points', ladder[0] ? formatHalves(ladder[0].value) : '–']];
  }
  const { min, max } = endNames(subject);
  if (subject === 'walk2km') {
    const limit = walkLimit(member);
    return limit === null ? [] : [[min, formatTime(limit)]];
  }
  const ladder = eventLadder(subject, member);
  if (!ladder) return [];
  return [
    [min, formatValue(subject, minimumOf(ladder).value)],
    [max, formatValue(subject, maximumOf(ladder).value)],
  ];
}

interface EndsProps {
  subject: Subject;
  member: Member;
  heightIn: number | null;
}

/** What it takes to pass and to earn full points, for the slab. */
export function Ends({ subject, member, heightIn }: EndsProps): ReactElement {
  return (
    <Row wrap top testID="standards-ends" style={styles.row}>
      {endsOf(subject, member, heightIn).map(([name, figure]) => (
        <View key={name} accessible style={styles.end}>
          <Text variant="label">{name}</Text>
          <Text variant="display" tone="accentText" style={styles.figure}>
            {figure}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.lg, maxWidth: 420 },
  end: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  // Two times stand side by side at 320 px.
  figure: { fontSize: 46, lineHeight: 52 },
});
