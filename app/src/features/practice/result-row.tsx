import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { scalable } from '../../platform/fonts';
import type { Glyph } from '../../ui/controls/icon';
import { Icon } from '../../ui/controls/icon';
import { useRowStyles } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import { Touchable } from '../../ui/controls/touchable';

interface ResultRowProps {
  name: string;
  /** Follows the name, in amber. */
  badge?: string;
  detail: string;
  /** The result, and under it what it earns. */
  figure?: string;
  earns?: string | null;
  failed?: boolean;
  /** What a press does, as an icon and in words for screen readers. */
  action: { icon: Glyph; name: string };
  first?: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function ResultRow({
  name,
  badge,
  detail,
  figure,
  earns,
  failed,
  action,
  first,
  style,
  ...touchable
}: ResultRowProps): ReactElement {
  const rows = useRowStyles();
  return (
    <Touchable
      aria-label={[name, badge, detail, figure, earns, action.name].filter(Boolean).join(', ')}
      style={[rows.row, styles.row, !first && rows.ruled, style]}
      {...touchable}
    >
      <View style={styles.words}>
        <Text variant="strong">
          {name}
          {badge && <Text variant="overline" tone="accentText">{`  ${badge}`}</Text>}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      {figure && (
        <Text variant="small" tone={failed ? 'bad' : 'muted'} style={styles.figure}>
          <Text variant="figure">{figure}</Text>
          {earns && `\n${earns}`}
        </Text>
      )}
      <Icon glyph={action.icon} tone="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110) },
  figure: { textAlign: 'right', maxWidth: '100%' },
});
