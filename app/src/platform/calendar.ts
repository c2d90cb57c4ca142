import type { CalendarDate } from '@pfra/core/dates';
// The newer API opens its editor only with access to the calendars.
import {
  Availability,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { AddToCalendar } from './interfaces';

const DAY_MINUTES = 24 * 60;

/** Some editors read a whole day in the phone's zone and some in UTC. Halfway between their noons suits both. */
function instantOn(date: CalendarDate): Date {
  const noon = new Date(`${date}T12:00:00Z`);
  return new Date(noon.getTime() + (noon.getTimezoneOffset() * 60_000) / 2);
}

/** Android's editor takes no reminder. */
export const addToCalendar: AddToCalendar = async ({ date, title, description, remindDaysBefore }) => {
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version) < 17;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted)
    throw new Error('The calendar is not allowed for this app. Allow it in the device’s settings.');
  await createEventInCalendarAsync({
    title,
    notes: description ?? '',
    allDay: true,
    startDate: instantOn(date),
    endDate: instantOn(date),
    availability: Availability.FREE,
    alarms: remindDaysBefore ? [{ relativeOffset: -remindDaysBefore * DAY_MINUTES }] : [],
  });
};

/** A share sheet does not offer the calendar. */
export const FILES_OPEN_IN_CALENDAR: boolean = false;
