import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { EDITIONS } from '../../../core/src/standards/bundled';
import { MADE_UP } from '../../../core/test/made-up-edition';
import { enter, launch, press, pressId, sees, shows, tab, type } from './drive';

jest.mock('../../../core/src/standards/bundled', () => ({ EDITIONS: [] }));
const [REAL] = jest.requireActual('../../../core/src/standards/bundled').EDITIONS;

/** Starts a build that has these editions. The made-up one is in force today wherever it is bundled. */
function launchWith(editions, name = undefined) {
  if (name) screen.unmount();
  EDITIONS.splice(0, Infinity, ...editions);
  return launch({ name });
}

async function saveWalk(time) {
  await pressId('cardio-picker');
  await press('2 km walk', 'radio');
  await enter({ 'cardio-value': time });
  await press('Score');
  await press('Save');
  await sees('Saved test');
}

async function openFailedWalk() {
  await tab('History');
  await press(/Minimum missed: Walk/);
  await sees('Saved test');
  await shows('result-cardio', /Minimum failed/);
}

async function startGroup() {
  await press('Group test');
  await press('Start group test');
  await type('paste', 'Name,Sex,Age,Height,Waist,Push-ups,Sit-ups,Run\nA,M,27,70,34.5,50,48,15:30');
  await press(/^Add \d/);
}

async function printsAverage(average) {
  await press('Print and export');
  await press(/Print results/);
  await waitFor(() => expect(printAsync.mock.lastCall?.[0].html).toContain(`Average: ${average}`));
  await press('Back');
}

test('a saved walk failure keeps its verdict, its explanation and Correct under a new edition', async () => {
  const name = await launchWith([REAL]);
  await saveWalk('1820');

  await launchWith([REAL, MADE_UP], name);
  await openFailedWalk();
  await press('How this was scored');
  await sees(/18:20 is over the limit of 16:16/);
  await press('Correct');
  await sees('Correct a saved test');
  await shows('cardio-min', /16:16/);
  await shows('category', 'Unsatisfactory');
});

test('an old group keeps its scores, and a new test and a new group take the new edition', async () => {
  const name = await launchWith([REAL]);
  await startGroup();
  await printsAverage('85.5');

  await launchWith([REAL, MADE_UP], name);
  await sees(/15 December 2026/);
  await enter();
  await shows('composite', '83.0');
  await press('Group test');
  await press(/1 member/);
  await press('Edit');
  await press('Save');
  await printsAverage('85.5');
  await press('Back');
  await press('Back');
  await startGroup();
  await printsAverage('83.0');
});

test('a build that lacks an edition shows its test as saved, and scores neither it nor its group', async () => {
  const name = await launchWith([REAL, MADE_UP]);
  await startGroup();
  await launchWith([REAL, MADE_UP], name);
  await saveWalk('2300');

  await launchWith([REAL], name);
  await press('Group test');
  await press(/1 member/);
  await sees('Update the app to open this group');
  await press('Back');
  await press('Back');
  await openFailedWalk();
  await shows('result-strength', /^Strength8\.0Push-ups/);
  await sees(/shown as it was saved/);
  expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
});
