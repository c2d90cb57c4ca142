import { NOT_AFFILIATED } from '@pfra/core/standards/notices';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, Row } from '../controls/layout';
import { Text } from '../controls/text';
import { OnSlab } from '../controls/theme';
import { DARK, RADIUS, SLAB, SPACE } from '../controls/tokens';

export interface CardProps {
  ref: Ref<View>;
  /** The person's, or empty. */
  name: string;
}

/** The frame of a picture that is shared. It is the same in both themes. */
export function Card({
  ref,
  name,
  title,
  testID,
  children,
}: CardProps & { title: string; testID: string; children: ReactNode }): ReactElement {
  return (
    <OnSlab>
      <View ref={ref} collapsable={false} testID={testID} style={styles.card}>
        <Row wrap style={styles.band}>
          <Text variant="heading" tone="onAccent" style={LAYOUT.grow}>
            {title}
          </Text>
          <Text variant="heading" tone="onAccent">
            Unofficial
          </Text>
        </Row>
        <View style={styles.body}>
          {name ? (
            <Text variant="title" style={LAYOUT.centred}>
              {name}
            </Text>
          ) : null}
          {children}
          <Text variant="caption" tone="muted" style={LAYOUT.centred}>
            <Text variant="label">PFRA Calculator</Text>
            {`\n${NOT_AFFILIATED}`}
          </Text>
        </View>
      </View>
    </OnSlab>
  );
}

/** The one figure that a card is about. */
export function Hero({ children }: { children: string }): ReactElement {
  return (
    <Text variant="display" tone="accentText" style={styles.hero}>
      {children}
    </Text>
  );
}

export const CARD = StyleSheet.create({
  middle: { alignItems: 'center', gap: SPACE.xs },
  tile: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS, backgroundColor: DARK.panel },
});

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: SLAB.line, backgroundColor: SLAB.ground },
  band: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, backgroundColor: SLAB.accent },
  body: { gap: SPACE.lg, padding: SPACE.lg },
  hero: { fontSize: 96, lineHeight: 104, letterSpacing: -7, paddingRight: 7 },
});
