import { GOAL } from '@pfra/core/training/goal';
import { SCHEDULE } from '@pfra/core/training/schedule';
import { act, screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { phone, requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { Root } from '../../src/shell/root';
import { deleteFromDevice } from '../../src/state/account/deleting';
import { enter } from '../../src/state/account/ownership';
import { launch, pass, press, pressId, sees, shows } from './drive';

const app = () => screen.UNSAFE_getByType(Root).props.app;
const change = (kind, patch) => act(async () => app().database.change(kind, kind.name, patch));
const pending = (count) => waitFor(() => expect(phone.scheduled.size).toBe(count));
const first = () => [...phone.scheduled.values()][0];

async function start() {
  await launch();
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url: 'pfra://sessions' });
  });
  await screen.findByRole('radio', { name: '2-mile run', checked: true });
  await press('Start week 1 today');
  await shows('sessions-today', 'Today: Bodyweight day');
}
async function remindAt(time) {
  await pressId('reminder');
  await press(time, 'radio');
}

beforeEach(() => Object.assign(phone, { scheduled: new Map(), granted: false, agrees: true }));

test('reminders ask only when chosen, and follow ticks, the date, a hold and a delete', async () => {
  await start();
  await press('Print the plan');
  expect(printAsync.mock.calls[0][0].html).toContain('Fitness training plan');
  // A share sheet cannot add events to a calendar.
  expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
  await press('Send a calendar file');
  expect(files.get('cache/Sent/pfra-sessions.ics')).toContain('SUMMARY:Bodyweight day');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await remindAt('17:00');
  await pending(36);
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
  expect(first()).toMatchObject({
    content: { title: 'Bodyweight day, week 1' },
    trigger: { date: new Date(2027, 0, 6, 17).getTime(), channelId: 'sessions' },
  });
  await press('Bodyweight day done', 'checkbox');
  await shows('sessions-done', '1/3');
  await pending(35);

  const goal = { tenths: 750, setOn: '2027-01-06', start: {}, targets: {} };
  await change(GOAL, { goal: { ...goal, date: '2027-12-01' } });
  await pending(64);
  expect(first().content.title).toBe('Interval day, week 1');
  await change(GOAL, { goal: { ...goal, date: '2027-01-20' } });
  await pending(5);
  await change(SCHEDULE, { status: { kind: 'hold', date: '2027-01-10', setOn: '2027-01-06' } });
  await sees("Follow your provider's plan");
  await pending(0);
  await change(SCHEDULE, { status: null });
  await pending(5);
  await act(() => deleteFromDevice(app()));
  await pending(0);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a refusal is said, and reminders go when turned off or when the owner changes', async () => {
  phone.agrees = false;
  await start();
  await remindAt('06:00');
  await sees(/does not allow the app's notifications/);
  await shows('reminder', 'Off');
  await pass(100);
  expect(phone.scheduled.size).toBe(0);

  phone.agrees = true;
  await remindAt('06:00');
  await pending(35);
  expect(screen.queryByText(/does not allow/)).toBeNull();
  await remindAt('Off');
  await pending(0);
  await remindAt('06:00');
  await pending(35);
  await act(() =>
    app().database.transact((space) => enter(space, { account: { id: 'other' }, isNew: true, deleted: [] })),
  );
  await pending(0);
  await shows('reminder', 'Off');
});
