import { limitOf, type TypedField } from '@pfra/core/entry/test-form';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTAINED } from '../../platform/containment';
import { scalable } from '../../platform/fonts';
import { useLiveValue } from '../../platform/live';
import { InsetCaption, TextField } from '../../ui/controls/field';
import { FeedContext, LiveText } from '../../ui/controls/live';
import { numberPad } from '../../ui/controls/number-field';
import { SPACE } from '../../ui/controls/tokens';
import { useControls } from './controls';
import { useLive } from './use-live';

const TEST_IDS: Partial<Record<TypedField, string>> = {
  strengthValue: 'strength-value',
  coreValue: 'core-value',
  cardioValue: 'cardio-value',
  hamrLevel: 'hamr-level',
  hamrShuttle: 'hamr-shuttle',
};

interface EntryFieldProps {
  name: TypedField;
  label: string;
  /** An event's field has the one that the feed gives. */
  caption?: string;
  /** Stands after a value that is no time. A time shows how it is read. */
  suffix?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** One of the form's fields. */
export function EntryField({ name, caption, suffix, ...props }: EntryFieldProps): ReactElement {
  const { kind, error } = useLive(({ form, input, problems }) => ({
    kind: limitOf(form, name, input.edition).kind,
    error: problems[name],
  }));
  const { link, leave } = useControls();
  const reading = (
    <View style={styles.reading}>
      <LiveText slot={`${name}-reading`} variant="figure" />
    </View>
  );
  return (
    <TextField
      inset={
        <InsetCaption>
          {caption ?? <LiveText inline slot={`${name}-caption`} variant="caption" />}
        </InsetCaption>
      }
      suffix={kind === 'time' ? reading : suffix}
      testID={TEST_IDS[name] ?? name}
      error={error}
      onBlur={leave}
      {...numberPad(kind)}
      {...props}
      {...link(name)}
      {...useLiveValue(useContext(FeedContext), name, link(name).ref)}
    />
  );
}

const styles = StyleSheet.create({
  reading: {
    ...StyleSheet.absoluteFill,
    ...CONTAINED,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: scalable(16),
    paddingRight: SPACE.sm,
    pointerEvents: 'none',
  },
});
