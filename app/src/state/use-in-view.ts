import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { Watched } from './watched';

/** As useWatched, but a screen that is out of view catches up only when it returns. */
export function useInView<T>({ get, subscribe }: Watched<T>): T {
  const navigation = useNavigation();
  const whileInView = useCallback(
    (listener: () => void) => {
      const stops = [
        subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(whileInView, get);
}
