import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GROUP, MEMBER } from '@pfra/core/groups/kinds';
import { secrets } from '../../src/platform/secrets';
import { createStorage } from '../../src/platform/storage';
import { createApp } from '../../src/state/app';
import { heatsFor } from '../../src/state/heats/heats';
import { launch, pass, press, pressId, shows, type } from './drive';

test('a heat is set up, timed and undone', async () => {
  await launch();
  await press('Group test');
  await press('Start group test');
  await type('paste', 'Name,Sex,Age,Height,Waist,Push-ups,Sit-ups\nMember 1,M,27,70,38,40,40');
  await press(/^Add \d/);
  await press('Heats');
  await press('Set up heat');
  await press('Finish only', 'radio');
  await press('Done');
  await shows('tile', /Needs 14:51/);
  // React Native's own buttons share one responder, which drops a second finger.
  expect(screen.UNSAFE_getByType(GestureHandlerRootView).findByType('RectButton').props.exclusive).toBe(
    false,
  );
  await press('Start');
  jest.setSystemTime(Date.now() + 839_300);
  await pressId('tile');
  await shows('tile', /14:00Made it/);
  await press('Undo last');
  await shows('tile', /0:5\d left/);
});

test('a HAMR heat beeps on behind Calculate after a restart', async () => {
  const name = 'hamr-heat';
  const app = createApp({
    storage: createStorage(name),
    secrets,
    now: () => Date.now(),
    loadServices: jest.fn(),
  });
  await pass(100);
  const group = { name: 'Group', date: '2027-01-06', altitudeGroup: 0, standardsVersion: '2026-03' };
  const heat = { groupId: 'g', event: 'hamr', number: 1, memberIds: ['m'] };
  await app.database.update(async (space) => {
    await space.patch(GROUP, 'g', group, true);
    await space.patch(MEMBER, 'm', { groupId: 'g', name: 'Member 1' }, true);
  });
  const heats = heatsFor(app);
  await heats.load();
  await heats.open(heat);
  const startMs = Date.now() + 5000;
  heats.start(group, heat);
  await app.database.flush();
  jest.clearAllTimers();

  await launch({ name });
  await pass(500);
  jest.setSystemTime(startMs + 16_000);
  impactAsync.mockClear();
  await pass(3000);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('tile')).toBeNull();
});
