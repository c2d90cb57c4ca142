import { dueEvent } from '@pfra/core/planning/next-test';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addToCalendar } from '../../src/platform/calendar';

const add = () => addToCalendar(dueEvent({ by: '2027-07-31' }), 'due.ics', 0);
const runs = (ios, android) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? ios : android);

test('the editor opens on the whole day, and no permission is asked for', async () => {
  runs('17.0', 36);
  await add();
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync.mock.lastCall[0]).toMatchObject({
    title: 'PFRA due by today',
    allDay: true,
    alarms: [{ relativeOffset: -30 * 24 * 60 }],
  });
});

test.each([-12, -10, -5, 0, 5.5, 10, 14])('at UTC%d the day is the same there and in UTC', async (hours) => {
  runs('26.1', 36);
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);
  await add();
  zone.mockRestore();
  const [{ startDate, endDate }] = createEventInCalendarAsync.mock.lastCall;
  for (const date of [startDate, endDate])
    for (const shift of [0, hours])
      expect(new Date(date.getTime() + shift * 3_600_000).toISOString()).toMatch(/^2027-07-31/);
});

test('only iOS 16, whose editor needs it, asks for permission, and a refusal says what to do', async () => {
  runs('16.7.2', 24);
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  if (Platform.OS === 'ios') await expect(add()).rejects.toThrow(/Allow it in the device’s settings/);
  else await add();
  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});
