// Fixed places whose content follows the nearest feed, for what changes on every key.
import { createContext, useContext, type ReactElement } from 'react';
import * as live from '../../platform/live';
import type { Feed, LiveTextProps, LiveViewProps, Readout, Slot } from '../../platform/live-types';
import { typeOf, type TextProps } from './text';
import { useTheme } from './theme';

export const fixedFeed = (readout: Readout): Feed => ({
  read: () => readout,
  subscribe: () => () => undefined,
});

export const FeedContext = createContext(fixedFeed({}));

type Fed<P> = Omit<P, 'feed' | 'colours'>;

const useFed = (): Omit<Slot, 'slot'> => ({ feed: useContext(FeedContext), colours: useTheme() });

export function LiveText({
  variant,
  style,
  ...props
}: Fed<LiveTextProps> & Required<Pick<TextProps, 'variant'>>): ReactElement {
  return <live.LiveText {...useFed()} {...typeOf(variant, style)} {...props} />;
}

export function LiveView(props: Fed<LiveViewProps>): ReactElement {
  return <live.LiveView {...useFed()} {...props} />;
}
