import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { LAYOUT, Row } from '../controls/layout';
import { useRowStyles } from '../controls/list-row';
import { Text } from '../controls/text';
import { themedStyles } from '../controls/theme';
import { Touchable } from '../controls/touchable';

interface MemberRowProps {
  name: string;
  /** Who they are, such as rank and flight. */
  about?: string;
  detail: string;
  /** The detail is about something that failed. */
  bad?: boolean;
  current?: boolean;
  onPress(): void;
  /** Figures at the end of the row. */
  children?: ReactNode;
}

export function MemberRow({
  name,
  about,
  detail,
  bad,
  current,
  onPress,
  children,
}: MemberRowProps): ReactElement {
  const rows = useRowStyles();
  const styles = useStyles();
  return (
    <Touchable
      testID="member-row"
      aria-current={current}
      style={[rows.row, rows.ruled, current ? styles.current : styles.plain]}
      onPress={onPress}
    >
      <Row wrap style={LAYOUT.fill}>
        <View style={LAYOUT.half}>
          <Text variant="strong">{name}</Text>
          {about ? (
            <Text variant="hint" tone="muted">
              {about}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="small" tone={bad ? 'bad' : 'muted'}>
              {detail}
            </Text>
          ) : null}
        </View>
        <View style={styles.figures}>{children}</View>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  plain: { backgroundColor: palette.panel },
  current: { backgroundColor: palette.accentSoft },
  // Room for a figure and its points. A row that grew with a key would have a station draw every row again.
  figures: { alignItems: 'flex-end', justifyContent: 'center', flexShrink: 1, minHeight: scalable(44) },
}));
