import { readFileSync } from 'node:fs';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { play } from 'expo-audio';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { files } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { items } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { actOn, enter, launch, pass, press, pressId, sees, shows, tab, type, typeIn } from './drive';

const fixture = (name) => readFileSync(`${__dirname}/../../../core/test/fixtures/${name}`, 'utf8');

test('a test is scored, saved, shared, found after a restart, deleted and brought back', async () => {
  const name = await launch();
  await enter();
  await shows('composite', '85.5');
  await press('Score');
  await press('Official', 'radio');
  await press('Save');
  await sees('Saved test');
  await press('Share card');
  await pressId('share');
  // Where deleting the data finds it.
  const card = 'cache/Sent/pfra-2027-01-06.png';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(card, expect.objectContaining({ mimeType: 'image/png' })),
  );
  expect([...files.get(card)]).toEqual([0x89, 0x50, 0x4e, 0x47]);

  screen.unmount();
  await launch({ name });
  await tab('History');
  await actOn(screen.findByTestId('history-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await sees(/No tests yet/);
  await press('Undo');
  await press(/Next test/);
  await shows('due-month', 'July 2027');
  await press('Add to calendar');
  await waitFor(() =>
    expect(createEventInCalendarAsync.mock.lastCall?.[0].startDate.toDateString()).toBe('Sat Jul 31 2027'),
  );
});

test('the date picker and the measure guide fill in Calculate', async () => {
  await launch();
  await pressId('date-tile');
  const opener = screen.queryByTestId('date');
  if (opener) fireEvent.press(opener);
  await actOn(screen.findByTestId('date-picker'), 'valueChange', {}, new Date(2026, 1, 28, 23));
  await sees(/These charts apply from 1 March 2026/);
  await press('Done');
  await press('How to measure');
  await sees(/Step 1/);
  await typeIn('Height', '70.3');
  await press('Next');
  for (const [index, reading] of ['33.3', '33.4', '33.9'].entries())
    await typeIn(`Reading ${index + 1}`, reading);
  await press('Next');
  await press('Use these values');
  expect([
    (await screen.findByTestId('height')).props.value,
    screen.getByTestId('waist').props.value,
  ]).toEqual(['70.5', '33']);
});

test('Standards opens the manual in the in-app browser, or says there is no connection', async () => {
  await launch();
  await enter();
  await tab('Standards');
  await shows('marked-row', /15:48/);
  await press('Official manual');
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('af.mil')));
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
  await press('Official manual');
  await sees('No connection');
});

test('a failing test passes by Tier 2, measured by tape', async () => {
  await launch();
  await enter({ waist: '42' });
  await press('Score');
  await press('Measure by tape instead');
  await typeIn('Neck', '16.1');
  await typeIn('Abdomen', '39');
  await press('Use 24%');
  await shows('result-composite', '81.9');
});

test.each([
  ['Forearm plank', 125_000, 'core-value', '2:00'],
  ['20 m HAMR', 5000 + 71_500, 'cardio-value', '8'],
  ['2-mile run', 929_500, 'cardio-value', '15:30'],
])(
  'the %s timer stays right through the background, and fills in Calculate',
  async (name, ms, field, value) => {
    await launch();
    await press('Train');
    await press(/^Timers/);
    await press(new RegExp(name));
    await press('Start');
    const end = Date.now() + ms;
    await pass(5000);
    expect(
      [play, notificationAsync, activateKeepAwakeAsync].map(({ mock }) => mock.calls.length > 0),
    ).toEqual([true, true, true]);
    jest.setSystemTime(end);
    await press('Stop');
    await press('Use in Calculate');
    expect((await screen.findByTestId(field)).props.value).toBe(value);
    expect(deactivateKeepAwake).toHaveBeenCalled();
  },
);

test('a countdown ends by itself and asks for the reps', async () => {
  await launch();
  await press('Train');
  await press(/^Timers/);
  await press(/1-minute push-ups/);
  await press('Start');
  await pass(65_000);
  await type('practice-result', '41');
  await press('Use in Calculate');
  expect((await screen.findByTestId('strength-value')).props.value).toBe('41');
});

test('first launch imports an earlier app’s file; an import, the paywall, Progress and an export follow', async () => {
  files.set('documents/legacy-tests.csv', fixture('earlier-app-export.csv'));
  files.set('picked', fixture('export-v1.json'));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'export.json', uri: 'picked' }] });
  await launch();
  await sees(/2 tests from your earlier app/);
  await tab('History');
  await press('Import');
  await press('Choose a file');
  await press(/^Import 6 tests/);
  await sees('3 older tests hidden');
  await tab('Progress');
  await press('Buy monthly');
  for (const chart of await screen.findAllByTestId('chart'))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 350 } } });
  expect(screen.getByLabelText(/^Composite, 6 tests/)).toBeOnTheScreen();
  await tab('Settings');
  await press(/^Export/);
  await press(/Export as JSON/);
  await waitFor(() =>
    expect(JSON.parse(files.get('cache/Sent/pfra-tests-2027-01-06.json')).tests).toHaveLength(8),
  );
  expect(files.get('documents/legacy-tests.csv')).toBe(fixture('earlier-app-export.csv'));
});

test('a group is pasted, entered down the list and printed', async () => {
  await launch();
  await press('Group test');
  await press('Start group test');
  await type(
    'paste',
    'Name,Sex,Age,Height,Waist,Sit-ups,Run\n<b>,M,27,70,34.5,48,15:30\nB,F,30,64,30,40,20:00',
  );
  await press(/^Add \d/);
  await press(/^Strength/);
  await type('station-value', '50');
  await press('Next');
  await shows('current-member', 'B');
  await press('Back');
  await press('Print and export');
  await press(/Print results/);
  await waitFor(() => expect(printAsync.mock.lastCall?.[0].html).toMatch(/&#60;b&#62;.*85\.5/));
});

test('signing in keeps the token in secure storage, and deleting all data removes it', async () => {
  const auth = {
    signIn: async ({ email }) => ({ token: 'secret', user: { id: '1', email } }),
    signOut: jest.fn(),
  };
  await launch({
    backend: { auth, sync: { pull: async () => ({ unchanged: true }) } },
  });
  await tab('Settings');
  await press(/Sign in/);
  await type('email', 'a@example.com');
  await type('password', 'correct horse');
  await pressId('submit');
  await sees(/Upgrade to back up/);
  expect(items.get('session')).toContain('secret');
  await press('Back');
  for (const copy of ['cache/Sent/tests.json', 'cache/DocumentPicker/roster.csv']) files.set(copy, 'results');
  await press('Delete all data');
  await press('Delete from this device');
  await pressId('confirm');
  await sees('All data deleted');
  expect([...files.keys()]).toEqual([]);
  expect([items.has('session'), auth.signOut.mock.calls]).toEqual([false, [['secret']]]);
});
