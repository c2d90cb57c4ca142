import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { LAYOUT } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { SPACE } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  icon?: Glyph;
  title: string;
  detail?: string;
  /** A few words at the row's end. */
  aside?: string;
  danger?: boolean;
  /** The first row of a panel without a title has no rule above it. */
  first?: boolean;
  testID?: string;
  onPress(): void;
}

/** A row that leads somewhere, inside a flush Panel. */
export function ListRow({
  icon,
  title,
  detail,
  aside,
  danger,
  first,
  testID,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <Touchable testID={testID} style={[styles.row, !first && styles.ruled]} onPress={onPress}>
      {icon && <Icon glyph={icon} tone={danger ? 'bad' : 'muted'} />}
      <View style={LAYOUT.fill}>
        <Text tone={danger ? 'bad' : 'text'}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {aside ? (
        <Text variant="small" tone="muted" style={styles.aside}>
          {aside}
        </Text>
      ) : null}
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}

/** For any row of a flush Panel. */
export const useRowStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  aside: { flex: 1, textAlign: 'right' },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
}));
