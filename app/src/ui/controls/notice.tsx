import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { SpokenAlert } from '../../platform/announcer';
import { Icon, type Glyph } from './icon';
import { LAYOUT, Row, Stack } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { RADIUS, SPACE, type Tone } from './tokens';

const KINDS = {
  info: { glyph: Info, tone: 'muted' },
  warning: { glyph: TriangleAlert, tone: 'accentText' },
  error: { glyph: CircleX, tone: 'bad' },
  success: { glyph: CircleCheck, tone: 'good' },
} satisfies Record<string, { glyph: Glyph; tone: Tone }>;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  title?: string;
  text?: string;
  testID?: string;
  /** What to do about it. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', icon, title, text, testID, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { glyph, tone } = KINDS[kind];
  return (
    <Row
      top
      role={kind === 'error' ? 'alert' : undefined}
      testID={testID}
      style={[styles.notice, styles[kind]]}
    >
      {kind === 'error' && <SpokenAlert message={[title, text].filter(Boolean).join('. ')} />}
      <Icon glyph={icon ?? glyph} tone={tone} size={18} />
      <Stack gap="xs" style={LAYOUT.fill}>
        {title ? <Text variant="label">{title}</Text> : null}
        {text ? <Text variant="small">{text}</Text> : null}
        {children ? (
          <Stack gap="xs" style={styles.actions}>
            {children}
          </Stack>
        ) : null}
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { padding: SPACE.md, borderRadius: RADIUS },
  actions: { paddingTop: SPACE.xs },
  info: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.panel },
  warning: { backgroundColor: palette.accentSoft },
  error: { backgroundColor: palette.badSoft },
  success: { backgroundColor: palette.goodSoft },
}));
