import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Heading } from './text';
import { themedStyles, useIsWide } from './theme';
import { RADIUS, SPACE, TOUCH } from './tokens';

interface GroupProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Stack({ gap = 'sm', style, ...props }: GroupProps): ReactElement {
  return <View style={[gaps[gap], style]} {...props} />;
}

interface RowProps extends GroupProps {
  /** Items go to a new line when they do not fit. */
  wrap?: boolean;
  /** Items line up at the top, not in the middle. */
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, top, style, ...props }: RowProps): ReactElement {
  return <View style={[LAYOUT.row, gaps[gap], wrap && LAYOUT.wrap, top && LAYOUT.top, style]} {...props} />;
}

interface PanelProps {
  title?: string;
  /** Small controls beside the title. */
  actions?: ReactNode;
  /** For rows that bring their own padding. */
  flush?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Panel({ title, actions, flush, testID, children }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={title ? 'group' : undefined} aria-label={title} testID={testID} style={styles.panel}>
      {title && (
        <View style={styles.header}>
          <Heading style={LAYOUT.grow}>{title}</Heading>
          {actions}
        </View>
      )}
      <View style={!flush && [styles.body, !title && styles.untitled]}>{children}</View>
    </View>
  );
}

/** Its children stand side by side in a wide window, and one under the other on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <View style={[gaps.sm, wide && styles.columns]}>
      {Children.map(
        children,
        (child) => child && <View style={[gaps.sm, wide && LAYOUT.fill]}>{child}</View>,
      )}
    </View>
  );
}

export const LAYOUT = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  top: { alignItems: 'flex-start' },
  /** An equal share of the free space. */
  fill: { flex: 1, minWidth: 0 },
  /** Its own size and then the free space; in a wrapping row it moves down before it is squeezed. */
  grow: { flexGrow: 1, flexShrink: 1 },
  /** One of two fields in a wrapping row. They stack on a small phone or with large text. */
  half: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(150) },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])) as Record<
    keyof typeof SPACE,
    { gap: number }
  >,
);

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'flex-start' } });

const useStyles = themedStyles((palette) => ({
  panel: { backgroundColor: palette.panel, borderRadius: RADIUS },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
  },
  body: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  untitled: { paddingTop: SPACE.md },
}));
