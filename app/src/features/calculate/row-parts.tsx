// What the four components' rows have in common. Each part keeps its size whatever it says.
import { formatTenths } from '@pfra/core/format';
import { COMPONENT_NAMES, type Component } from '@pfra/core/terms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTAINED } from '../../platform/containment';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { ComponentSheet } from './component-sheet';

export function ComponentRow({
  component,
  first,
  children,
}: {
  component: Component;
  first?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useRowStyles();
  return (
    <View
      role="group"
      aria-label={COMPONENT_NAMES[component]}
      testID={`${component}-panel`}
      style={[styles.row, !first && styles.ruled]}
    >
      {children}
    </View>
  );
}

/** Names the row, and opens its rare choices. */
export const Picker = memo(function Picker({
  component,
  name,
  narrow,
}: {
  component: Component;
  name: string;
  /** It stands beside two fields. */
  narrow?: boolean;
}): ReactElement {
  const styles = useRowStyles();
  const [open, setOpen] = useState(false);
  const title = component === 'bodyComp' ? 'Body' : COMPONENT_NAMES[component];
  return (
    <>
      <Touchable
        aria-label={`${title}: ${name}. Change`}
        aria-haspopup="dialog"
        testID={`${component}-picker`}
        style={[styles.picker, narrow && styles.narrowPicker]}
        onPress={() => setOpen(true)}
      >
        <Text variant="overline" tone="muted">
          {title}
        </Text>
        <View style={[styles.name, FROM_STORE]}>
          <Text variant="strong" style={LAYOUT.shrink}>
            {name}
          </Text>
          <Icon glyph={ChevronDown} tone="accentText" size={16} />
        </View>
      </Touchable>
      {open && <ComponentSheet component={component} onClose={() => setOpen(false)} />}
    </>
  );
});

export const RowPoints = memo(function RowPoints({
  component,
  tenths,
  maxTenths,
  missed,
}: {
  component: Component;
  tenths: number | null;
  maxTenths: number;
  missed?: boolean;
}): ReactElement {
  const styles = useRowStyles();
  return (
    <View style={[styles.points, styles.tall, FROM_STORE]}>
      <View style={styles.contained}>
        <Text
          variant="number"
          tone={missed ? 'bad' : tenths === null ? 'muted' : 'text'}
          testID={`${component}-points`}
          style={styles.right}
        >
          {tenths === null ? '–' : formatTenths(tenths)}
        </Text>
        <Text variant="caption" tone="muted" style={styles.right}>{`of ${maxTenths / 10}`}</Text>
      </View>
    </View>
  );
});

/** The last line of a row: what is wrong with it, or else what to aim for. */
export const Hint = memo(function Hint({
  text,
  problem,
  bad,
  testID,
}: {
  text: string;
  problem?: string;
  bad?: boolean;
  testID?: string;
}): ReactElement {
  return (
    <Text
      role={problem ? 'alert' : undefined}
      variant="hint"
      tone={problem || bad ? 'bad' : 'muted'}
      testID={testID}
      style={FROM_STORE}
    >
      {problem ?? text}
    </Text>
  );
});

/** Stands in place of a field: "Exempt", "Did not finish". */
export function Mark({ text, bad }: { text: string; bad?: boolean }): ReactElement {
  const styles = useRowStyles();
  return (
    <View style={[styles.mark, bad && styles.badMark]}>
      <Text variant="strong" tone={bad ? 'bad' : 'accentText'}>
        {text}
      </Text>
    </View>
  );
}

export const useRowStyles = themedStyles((palette) => ({
  row: { gap: 3, paddingHorizontal: SPACE.md, paddingTop: 7, paddingBottom: 5 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(96), justifyContent: 'center' },
  narrowPicker: { flexBasis: scalable(68) },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(118) },
  narrowField: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(68) },
  points: { width: scalable(54) },
  tall: { height: scalable(44) },
  contained: { ...StyleSheet.absoluteFill, ...CONTAINED },
  right: { textAlign: 'right' },
  mark: {
    flexGrow: 3,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: SPACE.sm,
    borderRadius: 6,
    backgroundColor: palette.accentSoft,
  },
  badMark: { backgroundColor: palette.badSoft },
}));
