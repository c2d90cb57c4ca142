import { expect, test } from './support/app';

test('a first-time member sees 85.5 after 19 taps and keys, under the notice', async ({ app, page }) => {
  await expect(app.text(/Not affiliated.*AFMAN 36-2905, 24 March 2026/s)).toBeInViewport();
  const keys = '2770\n34.5\n50481530';
  await app.id('sex-male').click();
  await page.keyboard.type(keys);
  await expect(app.id('composite')).toHaveText('85.5');
  await expect(app.id('composite')).toBeInViewport();
  await expect(page.getByRole('status').filter({ hasText: 'Composite 85.5. Satisfactory' })).toBeAttached();
  expect(1 + keys.length).toBe(19);
});

test('a returning member with a profile needs 14', async ({ app, page }) => {
  await app.tab('Settings');
  await app.choose('Male');
  await app.id('profile-height').fill('70');
  await app.id('birth-date').fill(`${new Date().getFullYear() - 27}-01-01`);
  await app.written();
  await page.goto('/');
  const keys = '34.5\n50481530';
  await app.id('waist').click();
  await page.keyboard.type(keys);
  await expect(app.id('composite')).toHaveText('85.5');
  expect(1 + keys.length).toBe(14);
});

test('a Next pressed out of habit skips no field, and a half-typed value is not scolded', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(Date.now());
  await app.id('sex-male').click();
  await page.keyboard.type('27\n7');
  await expect(app.id('height')).toHaveValue('7');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.keyboard.type('0\n34\n5');
  await expect(app.text('Minimum missed')).toHaveCount(0);
  await expect(app.id('category')).toHaveText('Pending');
});

test('an inline error blocks scoring', async ({ app }) => {
  await app.enter({ 'cardio-value': '759' });
  await expect(app.id('cardio-panel')).toContainText('Run time must be 8:00 to 40:00');
  await app.press('Score');
  await expect(app.text('Fix this to see the result')).toBeVisible();
  await expect(app.id('category')).toHaveText('Pending');
});

test('chips and hints give the targets, the next step and the run still needed', async ({ app }) => {
  await app.enter({ 'strength-value': '44', 'core-value': '42', 'cardio-value': null });
  const texts = {
    'waist-max': 'Waist for 20 points: 34.5 in',
    'strength-min': 'Min: 28',
    'strength-max': 'Max: 63',
    'strength-hint': '1 more rep: +0.5',
    'cardio-hint': 'To pass: run 17:23 or faster',
  };
  for (const [id, text] of Object.entries(texts)) await expect(app.id(id)).toHaveText(text);
  await app.choose('HAMR');
  await app.choose('Level and shuttle');
  await app.id('hamr-level').fill('7');
  await app.id('hamr-shuttle').fill('5');
  await expect(app.id('composite')).toHaveText('75.0');
  await app.choose('Total shuttles');
  await expect(app.id('cardio-value')).toHaveValue('55');
});

test('a time in an altitude gap is told, and so is how the test was scored', async ({ app }) => {
  await app.select('altitude', '6,600 ft and up');
  await app.enter({ age: '42', 'cardio-value': '2245' });
  await expect(app.id('cardio-min')).toHaveText('Min: 22:44');
  await app.press('Score');
  await expect(app.text('22:45 earns 0.0 but 22:46 earns 35.0')).toBeVisible();
  await app.press('How this was scored');
  await expect(app.id('how-scored')).toContainText('takes 40 seconds off');
});

test('someone else is scored and cleared without touching the draft', async ({ app }) => {
  await app.enter();
  await app.id('dont-save').click();
  await app.enter({ 'core-value': '10' });
  await app.press('Score');
  await expect(app.id('save')).toHaveCount(0);
  await app.press('Next person');
  await expect(app.id('age')).toHaveValue('');
  await expect(app.id('age')).toBeInViewport();
  await app.id('dont-save').click();
  await expect(app.id('composite')).toHaveText('85.5');
});

test('the measure guide asks for a fourth reading and returns the rounded values', async ({ app, page }) => {
  await app.press('How to measure');
  await app.field('Height').fill('70.3');
  await app.press('Next');
  await app.field('Reading 1').click();
  await page.keyboard.type('33.2\n34\n35.4\n36\n');
  await expect(app.text('the larger result is used')).toBeVisible();
  await app.press('Use these values');
  await expect(app.id('height')).toHaveValue('70.5');
  await expect(app.id('waist')).toHaveValue('35');
});

test('Standards opens on the member’s chart with their row marked, and has the others', async ({
  app,
  page,
}) => {
  await app.enter();
  await app.tab('Standards');
  await expect(app.id('marked-row')).toHaveText(/15:48.*44.0/);
  await app.select('standards-band', 'AFSPECWAR/EOD');
  await expect(app.text(/chart of 18 Feb 2026/)).toBeVisible();
  await app.select('standards-event', '2 km walk');
  await app.select('standards-altitude', '6,600 ft and up');
  await expect(app.id('marked-row')).toHaveText(/Under 30.*16:31.*17:42/);
  await app.select('standards-event', 'Waist-to-height ratio');
  await expect(page.getByRole('row').nth(2)).toHaveText('0.5035.5Moderate19.0');
});

test('Clear can be undone until something else is typed', async ({ app, page }) => {
  await app.enter();
  await app.press('Clear');
  await app.press('Undo');
  await expect(app.id('composite')).toHaveText('85.5');
  await app.press('Clear');
  await app.id('age').fill('30');
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);
});
