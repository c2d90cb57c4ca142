import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message` each time it changes. */
export function Announcer({ message }: { message: string }): null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return null;
}

/** A phone's screen reader does not speak for the alert role alone. */
export const SpokenAlert = Announcer;
