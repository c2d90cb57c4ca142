import type { CalendarDate } from '@pfra/core/dates';
import { formatResult, formatTenths, listOf } from '@pfra/core/format';
import { equalResults } from '@pfra/core/planning/goal';
import { describeGain } from '@pfra/core/planning/needed';
import { withoutTier2 } from '@pfra/core/planning/tier2';
import { scoreTest } from '@pfra/core/scoring/score';
import type { TestInput } from '@pfra/core/scoring/types';
import { COMPONENT_NAMES, COMPONENTS, EVENT_INFO } from '@pfra/core/terms';
import { changeAWeek, gainIn, type Leg, type Pace } from '@pfra/core/training/course';
import { formatBareMark, formatWeekly, STATUS_NAMES } from '@pfra/core/training/goal-words';
import { exerciseName } from '@pfra/core/training/practice';
import { canTrade, trade, type Aim } from '@pfra/core/training/targets';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { IconButton } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { LAYOUT, Panel } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';

type PacedLeg = Leg & { pace?: Pace | null };

interface TargetsProps {
  aim: Aim;
  targets: TestInput;
  legs: PacedLeg[];
  /** Today and the goal's date, once it has one. */
  span: [CalendarDate, CalendarDate] | null;
  onTrade(targets: TestInput): void;
}

function changeOf(leg: Leg, { aim, span }: TargetsProps): string {
  const { component, exercise, now, target } = leg;
  if (now === null) return 'No result yet';
  const gain = gainIn(exercise, now, target);
  if (gain <= 0) return exercise === 'waist' ? 'Stay at or under this' : 'Already enough';
  const whole = describeGain(aim.today, component, exercise === 'waist' ? gain * 2 : gain);
  const weekly = span && changeAWeek(leg, ...span);
  return weekly ? `${whole}: ${formatWeekly(exercise, weekly)}` : whole;
}

function TargetRow({ leg, ...props }: TargetsProps & { leg: PacedLeg }): ReactElement {
  const styles = useStyles();
  const { aim, targets, onTrade } = props;
  const { component, exercise, now, target, pace } = leg;
  const name = exerciseName(exercise);
  const { maxTenths } = targets.edition;
  const today = scoreTest(withoutTier2(aim.today)).components[component];
  const wanted = scoreTest(targets).components[component].tenths;
  const share = (tenths: number | null): `${number}%` => `${((tenths ?? 0) / maxTenths[component]) * 100}%`;
  const equals =
    component === 'bodyComp' || wanted === null ? [] : equalResults(targets, component, exercise, wanted);
  // The signs follow the figure between them, so minus on a run is faster.
  const up = gainIn(exercise, 0, 1) > 0 ? 1 : -1;
  const stepper = (sign: 1 | -1): ReactElement => {
    const by = sign === up ? 1 : -1;
    return (
      <IconButton
        repeats
        label={`${name}: ${by === 1 ? 'harder' : 'easier'}`}
        icon={sign === 1 ? Plus : Minus}
        disabled={!canTrade(aim, targets, component, by)}
        style={styles.stepper}
        onPress={() => onTrade(trade(aim, targets, component, by) ?? targets)}
      />
    );
  };
  const moves = wanted !== null && !(component === 'bodyComp' && aim.waistFixed);
  return (
    <View testID={`target-${component}`} style={styles.row}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.name}>
          {name}
          {pace && pace !== 'on course' && (
            <Text
              variant="label"
              tone={pace === 'behind' ? 'accentText' : 'muted'}
            >{`  ${STATUS_NAMES[pace]}`}</Text>
          )}
          <Text variant="small" tone={today.status === 'missed' ? 'bad' : 'muted'} style={styles.plain}>
            {now === null ? '' : `\nToday ${formatBareMark({ exercise, value: now })}`}
            {today.status === 'missed' && ', minimum missed'}
          </Text>
        </Text>
        <View style={LAYOUT.row}>
          {moves && stepper(-1)}
          <Text variant="number" aria-live="polite" testID={`target-${component}-value`} style={styles.value}>
            {formatBareMark({ exercise, value: target })}
          </Text>
          {moves && stepper(1)}
        </View>
      </View>
      {wanted !== null && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.bar, styles.wanted, { width: share(wanted) }]} />
          <View style={[styles.bar, styles.earned, { width: share(today.tenths) }]} />
          <View style={[styles.flag, { left: share(wanted) }]} />
        </View>
      )}
      <View style={styles.head}>
        <Text variant="small" style={LAYOUT.grow}>
          {changeOf(leg, props)}
        </Text>
        <Text variant="hint" tone="muted">
          {wanted === null
            ? 'Or faster. The walk earns no points.'
            : `${today.tenths === null ? '' : `${formatTenths(today.tenths)} → `}${formatTenths(wanted)} of ${maxTenths[component] / 10}`}
        </Text>
      </View>
      {equals.length > 0 && (
        <Text variant="hint" tone="muted">
          {`Same points: ${equals.map(({ event, value }) => `${EVENT_INFO[event].shortName} ${formatResult(event, value)}`).join(', ')}`}
        </Text>
      )}
    </View>
  );
}

/** Today against the target in each component, with steppers that trade between them. */
export function TargetsPanel({ children, ...props }: TargetsProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { targets, legs } = props;
  const exempt = COMPONENTS.filter((component) => targets.exempt[component]);
  const total = formatTenths(scoreTest(targets).compositeTenths ?? 0);
  return (
    <Panel flush title="Targets" actions={<Chip testID="goal-total" label="Together" value={total} />}>
      <View style={styles.lead}>{children}</View>
      {legs.map((leg) => (
        <TargetRow key={leg.component} leg={leg} {...props} />
      ))}
      <Text variant="hint" tone="muted" style={styles.row}>
        {exempt.length > 0 &&
          `Exempt: ${listOf(exempt.map((name) => COMPONENT_NAMES[name].toLowerCase()))}, so the total is an estimate. `}
        Grey is today and amber is still to gain. Move one target and the others follow, so the total holds.
        The weekly change is arithmetic, not a promise.
      </Text>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  lead: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  row: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(96) },
  plain: { fontWeight: '400' },
  value: { minWidth: scalable(78), textAlign: 'center' },
  stepper: {
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  track: { height: 10, marginVertical: SPACE.xs, backgroundColor: palette.line },
  bar: { position: 'absolute', top: 0, bottom: 0 },
  wanted: { backgroundColor: palette.accent },
  earned: { backgroundColor: palette.outline },
  flag: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    marginLeft: -3,
    backgroundColor: palette.text,
  },
}));
