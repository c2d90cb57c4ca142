import { plural } from '@pfra/core/format';
import type { Trainee } from '@pfra/core/training/trainee';
import type { ReactElement } from 'react';
import { scalable } from '../../platform/fonts';
import { useGoalLine } from '../../state/training/use-goal';
import { useNextTest } from '../../state/training/use-next-test';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE, type Tone } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { useNav } from '../../ui/navigation/routes';

interface TileProps {
  name: string;
  /** Blank while the records load. */
  figure: string;
  detail: string;
  tone?: Tone;
  testID: string;
  onPress(): void;
}

function Tile({ name, figure, detail, tone, testID, onPress }: TileProps): ReactElement {
  return (
    <Touchable testID={testID} style={useStyles().tile} onPress={onPress}>
      <Text variant="overline" tone="muted">
        {name}
      </Text>
      <Text variant={/^\d/.test(figure) ? 'number' : 'title'} tone={tone}>
        {figure}
      </Text>
      <Text variant="hint" tone="muted">
        {detail}
      </Text>
    </Touchable>
  );
}

export function WhenTile(): ReactElement {
  const navigation = useNav();
  const next = useNextTest();
  const days = next?.daysLeft ?? null;
  const count =
    days === null
      ? next
        ? 'None'
        : 'Set a date'
      : days < 0
        ? 'Overdue'
        : days === 0
          ? 'Today'
          : plural(days, 'day');
  const until = days !== null && days > 0 && !next?.booked ? ', by its last day' : '';
  return (
    <Tile
      name="When"
      testID="train-when"
      figure={next === undefined ? '' : count}
      tone={next?.overdue ? 'bad' : next === null ? 'accentText' : 'text'}
      detail={next === null ? 'A month, or a booked day' : `${next?.phrase ?? ''}${until}`}
      onPress={() => navigation.navigate('NextTest')}
    />
  );
}

export function GoalTile({ trainee }: { trainee: Trainee | null }): ReactElement {
  const navigation = useNav();
  const line = useGoalLine(trainee);
  const good = line?.status === 'ahead' || line?.status === 'reached';
  return (
    <Tile
      name="Goal"
      testID="train-goal"
      figure={line === null ? 'Set a goal' : (line?.words ?? '')}
      tone={good ? 'good' : line?.status === 'on course' ? 'text' : 'accentText'}
      detail={line === null ? 'A score and a date' : (line?.title ?? '')}
      onPress={() => navigation.navigate('Goal')}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(140),
    gap: 2,
    minHeight: scalable(104),
    padding: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: palette.panel,
  },
}));
