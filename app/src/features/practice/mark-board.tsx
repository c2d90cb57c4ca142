import { formatTenths } from '@pfra/core/format';
import { LIMITS } from '@pfra/core/scoring/limits';
import {
  againstBest,
  describeMark,
  describeScore,
  formatMark,
  type MarkScore,
} from '@pfra/core/training/log';
import { exerciseName } from '@pfra/core/training/practice';
import type { Exercise, Mark } from '@pfra/core/training/practice';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { PointsBar } from '../../ui/controls/points-bar';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';

interface MarkBoardProps {
  exercise: Exercise;
  mark: Mark | null;
  score: MarkScore | null;
  best: Mark | undefined;
  /** More keys may follow, so nothing is said that they could undo. */
  midway: boolean;
}

/** What the result that is being typed earns, and how it stands against the best. */
export function MarkBoard({ exercise, mark, score: given, best, midway }: MarkBoardProps): ReactElement {
  const score = midway && given?.status === 'missed' ? null : given;
  const missed = score?.status === 'missed';
  const tenths = score?.tenths ?? null;
  const standing = mark && !(midway && LIMITS[exercise].kind === 'time') ? againstBest(mark, best) : null;
  const earns =
    score &&
    (missed || tenths === null ? describeScore(exercise, score) : `of ${score.maxTenths / 10} points`);
  return (
    <Stack gap="xs" testID="mark">
      <Row wrap style={styles.row}>
        <Text
          variant="display"
          tone={missed ? 'bad' : tenths === null ? 'muted' : 'accentText'}
          testID="mark-points"
          style={styles.points}
        >
          {tenths === null ? '–' : formatTenths(tenths)}
        </Text>
        <View style={styles.words}>
          <Text variant="strong" tone={missed ? 'bad' : 'text'}>
            {earns ?? (mark ? describeMark(mark) : exerciseName(exercise))}
          </Text>
          <Row gap="xs">
            {standing?.isBest && <Icon glyph={Trophy} tone="accentText" size={16} />}
            <Text
              variant={standing?.isBest ? 'label' : 'small'}
              tone={standing?.isBest ? 'accentText' : 'muted'}
              style={LAYOUT.shrink}
            >
              {standing?.words ?? (best ? `Your best is ${formatMark(best)}` : 'No best yet')}
            </Text>
          </Row>
        </View>
      </Row>
      <PointsBar share={score && tenths ? tenths / score.maxTenths : 0} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.lg, rowGap: 0 },
  points: { minWidth: 124, textAlign: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(136) },
});
