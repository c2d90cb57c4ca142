import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type TextStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { RADIUS, SPACE, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'bad',
  link: 'accentText',
  quiet: 'text',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has at most one primary button. */
  kind?: keyof typeof TONES;
  icon?: Glyph;
  busy?: boolean;
}

/** Whether something has been so for a moment. Work that is over at once shows no spinner. */
function useLasting(on: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!on) return;
    const timer = setTimeout(() => setLasted(true), 200);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [on]);
  return on && lasted;
}

export function Button({
  label,
  kind = 'secondary',
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = TONES[kind];
  const palette = useTheme();
  const slow = useLasting(busy ?? false);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {slow ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={18} />
      )}
      <Text
        variant={kind === 'link' || kind === 'quiet' ? 'label' : 'strong'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  /** Shows the label under the icon. Otherwise it is for screen readers alone. */
  captioned?: boolean;
  tone?: Tone;
  captionStyle?: StyleProp<TextStyle>;
}

export function IconButton({
  label,
  icon,
  captioned,
  tone,
  captionStyle,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon glyph={icon} tone={tone} size={captioned ? 19 : 22} />
      {captioned && (
        <Text variant="caption" tone={tone === 'accentText' ? tone : 'muted'} style={captionStyle}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.panel },
  danger: { borderWidth: 1, borderColor: palette.bad, backgroundColor: palette.panel },
  link: { minHeight: 44, paddingHorizontal: 0, gap: 6, justifyContent: 'flex-start' },
  quiet: {
    minHeight: 44,
    paddingHorizontal: SPACE.md,
    gap: 6,
    borderWidth: 3,
    borderColor: palette.ground,
    borderRadius: RADIUS + 3,
    backgroundColor: palette.well,
  },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', gap: 1, paddingHorizontal: SPACE.xs },
}));
