import { expect, test } from './support/app';
import { rosterOf, startGroup } from './support/group';
import { startHeat, tileOf } from './support/heats';

const [ONE, TWO] = ['Member 1', 'Member 2'];
const RESULTS = { Waist: 38, 'Push-ups': 40, 'Sit-ups': 40 };

async function openRun(app, roster = rosterOf([ONE, TWO], RESULTS)) {
  await startGroup(app, roster);
  await app.press('Heats');
  await app.press('Set up heat');
  await app.choose('Finish only');
  await app.press('Done');
}

async function startPlank(app) {
  await startGroup(app, rosterOf([ONE, TWO], RESULTS));
  await app.press('Plank');
  await app.press('Choose members');
  for (const name of [ONE, TWO]) await app.page.getByRole('checkbox', { name }).click();
  await app.press('Done');
  return startHeat(app, 5);
}

test('a runner with two possible times has no verdict until one is chosen', async ({ app, page }) => {
  await openRun(app);
  const at = await startHeat(app);
  await at(600, ONE);
  await at(840, TWO);
  await at(900, ONE);
  await app.press('Back');
  await expect(app.id('scored-count')).toHaveText('1');
  await expect(page.getByText('Member 1: 10:00 or 15:00?', { exact: true })).toBeVisible();
  await app.press('Results and members');
  await app.press('Choose in Run heat 1');
  await app.press('Use 15:00');
  await app.press('Back');
  await expect(app.id('member-row').first()).toContainText('Unsatisfactory');
});

test('those who are still running are not taken into another heat', async ({ app, page }) => {
  await openRun(app);
  const at = await startHeat(app);
  await at(300);
  await app.press('Back');
  await app.press('HAMR');
  await app.press('Choose members');
  await app.press('Next 12');
  await page.getByRole('checkbox', { name: ONE }).click();
  await expect(app.id('toast')).toContainText('Member 1 is still in Run heat 1.');
  await expect(app.id('chosen-count')).toHaveText('0 of 12 chosen');
  await app.press('Back');
  await app.press('Back');
  await app.press('Go to Run heat 1');
  await at(840, ONE);
  await expect(tileOf(app, ONE)).toContainText('14:00');
});

test('a false start gives members their own events and results back', async ({ app }) => {
  const at = await startPlank(app);
  await at(3);
  await app.press('End heat');
  await app.press(/^False start/);
  await app.press('Back');
  await app.press(/^Core/);
  await expect(app.id('member-row')).toHaveText([/Sit-ups.*40/, /Sit-ups.*40/]);
});

test('stopping everyone at once is undone at once', async ({ app }) => {
  const at = await startPlank(app);
  await at(100);
  await app.press('End heat');
  await app.press('Stop them at 1:40');
  await expect(app.id('tile-result')).toHaveCount(2);
  await app.press('Undo last');
  await expect(app.id('tile-result')).toHaveCount(0);
  await app.press('Redo');
  await expect(app.id('tile-result')).toHaveText(['1:40', '1:40']);
});

test('namesakes, and long names that start alike, differ at the start of their tiles', async ({ app }) => {
  const roster = [
    'Name\tRank\tSex\tAge',
    'Smith, John\tSSgt\tM\t31',
    'Smith, John\tA1C\tM\t22',
    'Hernandez-Villanueva, Maria\tSrA\tF\t24',
    'Hernandez-Villanueva, Mario\tSrA\tM\t24',
  ];
  await openRun(app, roster.join('\n'));
  await expect(app.id('tile')).toHaveText([/^SSgt Smith/, /^A1C Smith/, /^Maria Hern/, /^Mario Hern/]);
  await app.press('Back');
  await app.press(/^Height/);
  await expect(app.id('member-row').nth(1)).toContainText('A1C');
});
