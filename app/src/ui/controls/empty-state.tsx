import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { LAYOUT, Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACE } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="md" style={styles.state}>
      <Icon glyph={icon} tone="muted" size={40} />
      <Text variant="strong" style={LAYOUT.centred}>
        {title}
      </Text>
      {text ? (
        <Text variant="small" tone="muted" style={LAYOUT.centred}>
          {text}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function Loading(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useTheme().muted} style={styles.state} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
});
