// What the four components' rows have in common. Each part keeps its size whatever it says.
import { COMPONENT_NAMES, type Component } from '@pfra/core/terms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTAINED, Contained } from '../../platform/containment';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT } from '../../ui/controls/layout';
import { LiveText } from '../../ui/controls/live';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { ComponentSheet } from './component-sheet';
import { useLive } from './use-live';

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

export function RowPoints({ component }: { component: Component }): ReactElement {
  const styles = useRowStyles();
  const { full } = useLive(({ input }) => ({ full: input.edition.maxTenths[component] / 10 }));
  const slot = `${component}-points`;
  return (
    <View style={[styles.points, styles.tall, FROM_STORE]}>
      <View style={styles.contained}>
        <LiveText slot={slot} testID={slot} variant="number" style={styles.right} />
        <Text variant="caption" tone="muted" style={styles.right}>{`of ${full}`}</Text>
      </View>
    </View>
  );
}

export function Hint({ component }: { component: Component }): ReactElement {
  const slot = `${component}-hint`;
  return (
    <Contained style={FROM_STORE}>
      <LiveText slot={slot} testID={slot} variant="hint" />
    </Contained>
  );
}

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
  field: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(124) },
  narrowField: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(68) },
  points: { width: scalable(54) },
  tall: { position: 'relative', height: scalable(44) },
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
