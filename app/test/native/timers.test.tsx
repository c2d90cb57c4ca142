import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { PRACTICE } from '@pfra/core/training/practice';
import { secrets } from '../../src/platform/secrets';
import { createStorage } from '../../src/platform/storage';
import { createApp } from '../../src/state/app';
import { startIntervals } from '../../src/state/training/intervals';
import { enter, launch, pass, press, sees, shows, type } from './drive';

/** The same storage, without a screen. */
async function behind(name) {
  const app = createApp({
    storage: createStorage(name),
    secrets,
    now: () => Date.now(),
    loadServices: jest.fn(),
  });
  await pass(100);
  return app;
}

async function restart(name) {
  await pass(100);
  screen.unmount();
  jest.clearAllTimers();
  await launch({ name });
}

async function openTimer(name) {
  await press('Train');
  await press(/^Timers/);
  await press(name);
}

test('a run outlives a restart, beeps behind Calculate, and is logged once for the day that it began', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 23, 55));
  const name = await launch();
  await enter();
  await openTimer(/2-mile run/);
  await type('goal-time', '1600');
  const startMs = Date.now() + 1000;
  jest.setSystemTime(startMs);
  await press('Start');
  jest.setSystemTime(startMs + 115_000);
  await press('Lap');
  await shows('clock-headline', '4 s ahead');

  await restart(name);
  await pass(500);
  jest.setSystemTime(startMs + 236_000);
  impactAsync.mockClear();
  await pass(3000);
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await openTimer(/Running/);
  await shows('clock-above', 'Lap 2 of 8');
  await press('Stop');
  await press('Resume');
  jest.setSystemTime(startMs + 929_500);
  await press('Stop');
  await shows('clock', '15:30');
  await press('Save to practice log');
  await type('practice-result', '1531');
  await press('Save to practice log');
  await sees(/Saved to your practice log/);
  const { database } = await behind(name);
  await database.load(PRACTICE);
  expect(Object.values(database.store.getTable(PRACTICE.name))).toMatchObject([
    { result: { exercise: 'run2mi', value: 931, date: '2027-01-06' } },
  ]);
});

test('intervals run step by step and pause, and other intervals do not replace them unasked', async () => {
  const name = randomUUID();
  const app = await behind(name);
  const steps = [
    { label: 'Run hard', seconds: 60 },
    { label: 'Walk', seconds: 90 },
  ];
  startIntervals(app, 'Tuesday', steps);
  await pass(100);
  startIntervals(app, 'Thursday', steps);
  await pass(100);
  await launch({ name });
  await openTimer(/Tuesday/);
  await sees('Start Thursday in its place?');
  await press('Keep Tuesday');
  await act(async () => jest.setSystemTime(Date.now() + 70_000));
  await pass(200);
  await shows('clock-above', 'Walk');
  await press('Pause');
  const left = screen.getByTestId('clock').props.children;
  jest.setSystemTime(Date.now() + 600_000);
  await press('Resume');
  expect(screen.getByTestId('clock')).toHaveTextContent(left);
  jest.setSystemTime(Date.now() + 90_000);
  await pass(200);
  await sees('All done');
});
