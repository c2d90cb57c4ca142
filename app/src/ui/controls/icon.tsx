import { memo, type ComponentType, type ReactElement } from 'react';
import { useTheme } from './theme';
import type { Tone } from './tokens';

/** Import each glyph from `lucide-react-native/icons/NAME`: the package's index would put all of them in the phone bundle. */
export type Glyph = ComponentType<{ color: string; size: number; 'aria-hidden': boolean }>;

/** An icon is decoration; the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  tone = 'text',
  size = 20,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Drawing aria-hidden color={useTheme()[tone]} size={size} />;
});
