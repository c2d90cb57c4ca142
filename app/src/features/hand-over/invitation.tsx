import QrCode from 'lucide-react-native/icons/qr-code';
import MoveRight from 'lucide-react-native/icons/move-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { Heading, Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';

/** What Receive shows before a code or a file is given. */
export function Invitation({ groupName }: { groupName?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="md" style={styles.page}>
      <Row gap="lg" style={styles.picture}>
        <View style={styles.phone}>
          <Icon glyph={QrCode} size={56} />
        </View>
        <Icon glyph={MoveRight} tone="muted" size={32} />
        <View style={[styles.phone, styles.own]}>
          <Icon glyph={ScanLine} tone="onAccent" size={56} />
        </View>
      </Row>
      <Heading variant="title" style={LAYOUT.centred}>
        {groupName ? 'Take in the other phone’s results' : 'Take a test from another phone'}
      </Heading>
      <Text tone="muted" style={LAYOUT.centred}>
        {groupName
          ? `On the other phone, open “${groupName}”, then Two phones.`
          : 'A group test from another leader, or your own result.'}{' '}
        No network is needed, and you see a preview first.
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { paddingHorizontal: SPACE.lg },
  picture: { justifyContent: 'center', paddingTop: SPACE.xxl, paddingBottom: SPACE.lg },
  phone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 92,
    height: 168,
    borderRadius: 16,
    borderWidth: 4,
    borderColor: palette.text,
    backgroundColor: palette.panel,
  },
  own: { backgroundColor: palette.accent },
}));
