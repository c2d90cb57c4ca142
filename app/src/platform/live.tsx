import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { SpokenAlert } from './announcer';
import type { FieldRef, LiveValue } from './interfaces';
import { colourOf, type Feed, type LiveTextProps, type LiveViewProps, type Shown } from './live-types';

/** As JSON a place's content compares by value, so only the places that changed are drawn again. */
function useShown(feed: Feed, slot: string): Shown {
  const json = useSyncExternalStore(feed.subscribe, () => JSON.stringify(feed.read()[slot] ?? {}));
  return useMemo(() => JSON.parse(json) as Shown, [json]);
}

export function LiveText({
  feed,
  slot,
  colours,
  style,
  testID,
  allowFontScaling,
}: LiveTextProps): ReactElement | null {
  const shown = useShown(feed, slot);
  return shown.hidden ? null : (
    <Text
      role={shown.alert ? 'alert' : undefined}
      style={[style, { color: colourOf(colours, shown) }]}
      {...{ testID, allowFontScaling }}
    >
      {shown.text}
      {shown.alert && <SpokenAlert message={shown.text ?? ''} />}
    </Text>
  );
}

export function LiveView({ feed, slot, colours, style, children }: LiveViewProps): ReactElement | null {
  const shown = useShown(feed, slot);
  const fill = shown.share !== undefined && {
    backgroundColor: colourOf(colours, shown),
    transform: [{ scaleX: shown.share }],
  };
  return shown.hidden ? null : <View style={[style, fill]}>{children}</View>;
}

export const useLiveValue = (feed: Feed, slot: string, ref: FieldRef): LiveValue => ({
  ref,
  value: useShown(feed, slot).text,
});
