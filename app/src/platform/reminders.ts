import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifier } from './interfaces';

const CHANNEL = 'sessions';
/** iOS keeps no more than this many for an app. */
const MOST_PENDING = 64;

/** It does nothing on iOS. */
const openChannel = (): Promise<unknown> =>
  setNotificationChannelAsync(CHANNEL, {
    name: 'Training sessions',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });

// Without a handler, one that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier | null = {
  isAllowed: async () => (await getPermissionsAsync()).granted,
  async ask() {
    // Android 13 shows its question only once a channel exists.
    await openChannel();
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },
  async replace(reminders) {
    await cancelAllScheduledNotificationsAsync();
    if (reminders.length > 0) await openChannel();
    for (const { id, atMs, title, body } of reminders.slice(0, MOST_PENDING))
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: atMs, channelId: CHANNEL },
      });
  },
};
