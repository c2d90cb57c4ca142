import { AppState } from 'react-native';
import { onConnectionChange } from './network';

/** Calls back when the app returns to the front, and when the connection comes or goes. */
export function onWake(listener: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
  onConnectionChange(listener);
}
