import { AppState, Keyboard } from 'react-native';

export function onLeave(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state !== 'active' && listener()),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
