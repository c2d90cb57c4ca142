import { formatDate } from '@pfra/core/dates';
import { describeScore, formatMark, scoreMark } from '@pfra/core/training/log';
import { exerciseName } from '@pfra/core/training/practice';
import type { Practice } from '@pfra/core/training/practice';
import type { Trainee } from '@pfra/core/training/trainee';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS } from '../../ui/controls/tokens';
import { useNav } from '../../ui/navigation/routes';
import { ResultRow } from './result-row';

const CORRECT = { icon: Pencil, name: 'correct or delete' };

interface EntryRowProps {
  trainee: Trainee;
  entry: Practice;
  isBest: boolean;
  first: boolean;
  last: boolean;
}

export const EntryRow = memo(function EntryRow({
  trainee,
  entry,
  isBest,
  first,
  last,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const score = scoreMark(trainee, entry);
  return (
    <ResultRow
      testID="practice-row"
      name={exerciseName(entry.exercise)}
      badge={isBest ? 'Best' : undefined}
      detail={`${formatDate(entry.date)}${entry.altitudeGroup > 0 ? ' · At altitude' : ''}`}
      figure={formatMark(entry)}
      earns={describeScore(entry.exercise, score)}
      failed={score.status === 'missed'}
      action={CORRECT}
      first={first}
      style={[styles.row, first && styles.first, last && styles.last]}
      onPress={() => navigation.navigate('LogPractice', { id: entry.id })}
    />
  );
});

const useStyles = themedStyles((palette) => ({
  row: { backgroundColor: palette.panel },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));
