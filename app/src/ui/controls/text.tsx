import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { NUMERAL_FONT, scalable } from '../../platform/fonts';
import { themedStyles } from './theme';
import type { Tone } from './tokens';

const sized = (size: number, line: number): TextStyle => ({
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

const TYPE = StyleSheet.create({
  /** The scoreboard's numerals are large already and do not grow with the text setting. */
  display: { fontFamily: NUMERAL_FONT, fontSize: 56, lineHeight: 62, letterSpacing: -3 },
  number: { fontFamily: NUMERAL_FONT, ...sized(22, 28), letterSpacing: -0.5 },
  figure: { fontFamily: NUMERAL_FONT, ...sized(15, 20) },
  title: { ...sized(20, 26), fontWeight: '700' },
  heading: { ...sized(13, 18), fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  body: sized(16, 22),
  strong: { ...sized(16, 22), fontWeight: '600' },
  small: sized(14, 19),
  label: { ...sized(14, 19), fontWeight: '600' },
  hint: sized(13, 17),
  caption: sized(12, 16),
  overline: { ...sized(11, 15), fontWeight: '700', letterSpacing: 0.7, textTransform: 'uppercase' },
});

const useTones = themedStyles((palette) => {
  const tones: Tone[] = ['text', 'muted', 'accentText', 'onAccent', 'good', 'bad', 'panel'];
  return Object.fromEntries(tones.map((tone) => [tone, { color: palette[tone] }])) as Record<Tone, TextStyle>;
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

/** The props that set text in a variant. */
export const typeOf = (variant: keyof typeof TYPE, ...styles: StyleProp<TextStyle>[]): NativeTextProps => ({
  allowFontScaling: variant !== 'display',
  style: [TYPE[variant], ...styles],
});

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps): ReactElement {
  return <NativeText {...typeOf(variant, useTones()[tone], style)} {...props} />;
}

/** A screen's title is level 1 and a panel's is level 2. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}
