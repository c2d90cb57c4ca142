import { formatHalves, formatResult, formatTenths } from '@pfra/core/format';
import { adviceFor, type Advice } from '@pfra/core/planning/advice';
import type { Change, Route } from '@pfra/core/planning/goal';
import { describeGain } from '@pfra/core/planning/needed';
import type { TestFacts } from '@pfra/core/records/types';
import type { TestInput } from '@pfra/core/scoring/types';
import { EVENT_INFO } from '@pfra/core/terms';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../controls/layout';
import { Text } from '../controls/text';
import { themedStyles } from '../controls/theme';
import { RADIUS, SPACE } from '../controls/tokens';
import { MostRoom, mostRoomLine } from './most-room';

/** "Run 14:36". */
function targetOf(input: TestInput, { component, to }: Change): string {
  if (component === 'bodyComp') return `Waist ${formatHalves(to)}`;
  const event = input[`${component}Event`];
  return `${EVENT_INFO[event].shortName} ${formatResult(event, to)}`;
}

function gainOf(input: TestInput, { component, from, to }: Change, mends: Change[] = []): string {
  if (from === null) return 'finish it';
  const gain = describeGain(input, component, Math.abs(to - from));
  return mends.some((mend) => mend.component === component) ? `${gain} on top` : gain;
}

const totalOf = ({ score }: Route): string => formatTenths(score.compositeTenths ?? 0);

function headlineOf({ goal, goalTenths, shortTenths, mends }: Advice): [figure: string, words: string] {
  const points = `points from ${goal === 'pass' ? 'a pass' : 'Excellent'} (${goalTenths / 10})`;
  if (mends.length === 0) return [formatTenths(shortTenths), points];
  const minimums = mends.length === 1 ? 'minimum' : 'minimums';
  return [
    String(mends.length),
    shortTenths === 0 ? `${minimums} from a pass` : `${minimums} and ${formatTenths(shortTenths)} ${points}`,
  ];
}

interface StepsProps {
  title: string;
  input: TestInput;
  changes: Change[];
  /** The mends that these steps start from. */
  after?: Change[];
}

function Steps({ title, input, changes, after }: StepsProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text variant="heading" tone="muted">
        {title}
      </Text>
      {changes.map((change) => (
        <View key={change.component} style={styles.step}>
          <Text variant="strong" style={LAYOUT.grow}>
            {targetOf(input, change)}
          </Text>
          <Text variant="label" tone="accentText">
            {gainOf(input, change, after)}
          </Text>
        </View>
      ))}
    </>
  );
}

interface AdvicePanelProps {
  facts: TestFacts;
  input: TestInput;
}

/** How far the next category is, and the easiest way there. At the top there is only "Most room to improve". */
export function AdvicePanel({ facts, input }: AdvicePanelProps): ReactElement {
  const styles = useStyles();
  const advice = useMemo(() => adviceFor(input), [input]);
  if (!advice) return <MostRoom facts={facts} />;
  const { mends, easiest, alone, tier2, leavesTier2 } = advice;
  const [figure, words] = headlineOf(advice);
  const [other] = alone?.changes ?? [];
  return (
    <View testID="advice" style={styles.panel}>
      <Text variant="title">
        <Text variant="number" tone="accentText">
          {figure}
        </Text>
        {` ${words}`}
      </Text>
      <View testID="advice-steps" style={styles.steps}>
        {mends.length > 0 && (
          <Steps
            title={mends.length === 1 ? 'First, the minimum' : 'First, the minimums'}
            input={input}
            changes={mends}
          />
        )}
        {easiest && easiest.changes.length > 0 && (
          <Steps
            title={mends.length > 0 ? 'Then the easiest way' : 'The easiest way'}
            input={input}
            changes={easiest.changes}
            after={mends}
          />
        )}
      </View>
      {easiest && (
        <Text variant="small">
          {mends.length + easiest.changes.length > 1 ? 'Together they make ' : 'That makes '}
          <Text variant="figure" testID="advice-total">
            {totalOf(easiest)}
          </Text>
          .
          {alone &&
            other &&
            ` Or${mends.length > 0 ? ', after the minimum,' : ''} one change: ${targetOf(input, other)}, ${gainOf(input, other, mends)}, makes ${totalOf(alone)}.`}
        </Text>
      )}
      {tier2 && (
        <Text variant="small" testID="advice-tier2">
          {`Or Tier 2: ${mends.length > 0 ? 'with every minimum met and ' : 'with '}body fat at or under ${tier2.maxBodyFatPct}%, this test passes at ${formatTenths(tier2.compositeTenths)}.`}
        </Text>
      )}
      {leavesTier2 && (
        <Text variant="small" testID="advice-tier2">
          This does not count on Tier 2, which ends once you pass without it. On the way, a better result can
          give a lower total.
        </Text>
      )}
      <Text variant="small" tone="muted" testID="most-room">
        {mostRoomLine(facts)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS, backgroundColor: palette.panel },
  steps: { gap: SPACE.xs },
  step: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
}));
