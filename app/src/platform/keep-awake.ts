import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  const tag = `timer-${(holds += 1)}`;
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
