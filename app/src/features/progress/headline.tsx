import { formatDate } from '@pfra/core/dates';
import { formatChange, formatTenths } from '@pfra/core/format';
import { directionOf, seriesOf, type Direction, type Point } from '@pfra/core/records/series';
import { failureLine } from '@pfra/core/records/summary';
import type { SavedTest } from '@pfra/core/records/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Icon, type Glyph } from '../../ui/controls/icon';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { SPACE, type Tone } from '../../ui/controls/tokens';

const ANSWERS: Record<Direction, { words: string; glyph: Glyph; tone: Tone }> = {
  failed: { words: 'Last test failed', glyph: CircleX, tone: 'bad' },
  recovered: { words: 'Passing again', glyph: CircleCheck, tone: 'good' },
  up: { words: 'Getting better', glyph: TrendingUp, tone: 'text' },
  level: { words: 'Holding steady', glyph: Equal, tone: 'text' },
  down: { words: 'Slipping', glyph: TrendingDown, tone: 'text' },
};

const score = ({ value, estimate }: Point): string =>
  `${formatTenths(value)}${estimate ? ' (estimate)' : ''}`;

/** Whether the member is getting better, from tests that compare, newest first. */
export function Headline({ tests }: { tests: SavedTest[] }): ReactElement | null {
  const series = seriesOf(tests, 'composite');
  const [first, before, latest] = [series[0], series.at(-2), series.at(-1)];
  if (!first || !latest) return null;
  const direction = before ? directionOf(before, latest) : latest.failed ? 'failed' : null;
  const answer = direction && ANSWERS[direction];
  // A rise in points is not the news when the test failed, nor a fall when it passed after a failure.
  const showsChange = before && direction !== 'failed' && direction !== 'recovered';
  const lines = showsChange
    ? [
        `From ${score(before)} to ${score(latest)}`,
        first !== before && `${formatChange(latest.value - first.value)} since ${formatDate(first.date)}`,
      ]
    : [failureLine(latest.test), `${latest.estimate ? 'Estimate, ' : ''}${formatDate(latest.date)}`];
  return (
    <Row wrap testID="headline" style={styles.row}>
      <Text variant="display" tone={latest.failed ? 'bad' : 'accentText'}>
        {showsChange ? formatChange(latest.value - before.value) : formatTenths(latest.value)}
      </Text>
      <View style={styles.words}>
        <Row gap="xs">
          {answer && <Icon glyph={answer.glyph} tone={answer.tone} />}
          <Text variant="strong" tone={answer?.tone} style={LAYOUT.shrink}>
            {answer?.words ?? 'Your starting point'}
          </Text>
        </Row>
        <Text variant="small" tone="muted">
          {lines.filter(Boolean).join('\n')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.lg, rowGap: 0, marginTop: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(136) },
});
