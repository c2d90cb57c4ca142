import { expect, test } from './support/app';

const IDS = ['age', 'height', 'waist', 'strength-value', 'core-value', 'cardio-value'];
const valuesOf = (app) => Promise.all(IDS.map((id) => app.id(id).inputValue()));

async function setProfile(app, birthDate = `${new Date().getFullYear() - 27}-01-01`) {
  await app.tab('Settings');
  await app.choose('Male');
  await app.id('profile-height').fill('70');
  await app.id('birth-date').fill(birthDate);
  await app.tab('Calculate');
}

test('a first-time member sees 85.5 after 22 taps and keys, with the whole test on one screen', async ({
  app,
  page,
}) => {
  const keys = '27\n70\n34.5\n50\n48\n1530';
  await app.id('sex-male').click();
  await page.keyboard.type(keys);
  await expect(app.id('composite')).toHaveText('85.5');
  await expect(page.getByRole('status').filter({ hasText: 'Composite 85.5. Satisfactory' })).toBeAttached();
  expect(1 + keys.length).toBe(22);

  const figures = ['strength', 'core', 'cardio'].flatMap((part) => [
    `${part}-min`,
    `${part}-max`,
    `${part}-points`,
  ]);
  for (const id of ['composite', 'sex-male', ...IDS, ...figures, 'score'])
    await expect(app.id(id)).toBeInViewport({ ratio: 1 });
  await expect(app.text(/Not affiliated.*AFMAN 36-2905, 24 March 2026/s)).toBeInViewport({ ratio: 1 });
});

test('a returning member with a profile needs 16', async ({ app, page }) => {
  await setProfile(app);
  await app.written();
  await page.goto('/');
  const keys = '34.5\n50\n48\n1530';
  await app.id('waist').click();
  await page.keyboard.type(keys);
  await expect(app.id('composite')).toHaveText('85.5');
  expect(1 + keys.length).toBe(16);
});

test('the focus never moves by itself, Next always moves it, and typing replaces a value', async ({
  app,
  page,
}) => {
  await app.enter({ 'strength-value': null, 'core-value': null, 'cardio-value': null });
  await app.id('strength-value').click();
  await page.keyboard.type('18351530');
  expect((await valuesOf(app)).slice(3)).toEqual(['18351530', '', '']);
  await app.id('strength-value').click();
  await page.keyboard.type('18\n35\n1530');
  await app.id('age').click();
  await page.keyboard.type('31\n68');
  expect(await valuesOf(app)).toEqual(['31', '68', '34.5', '18', '35', '1530']);
});

test('a value that is still being typed gets no error and no verdict', async ({ app, page }) => {
  await app.enter({
    height: '7',
    waist: null,
    'strength-value': null,
    'core-value': null,
    'cardio-value': null,
  });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.enter({ 'strength-value': null });
  await app.id('strength-value').click();
  await page.keyboard.type('5');
  await expect(app.id('category')).toHaveText('Pending');
  await expect(app.text('Minimum missed')).toHaveCount(0);
  await page.keyboard.press('Enter');
  await expect(app.id('category')).toHaveText('Unsatisfactory');
  await expect(app.text('Minimum missed: Push-ups')).toBeVisible();
});

test('Score says what stands in the way, in its place, until that is mended', async ({ app, page }) => {
  await app.id('age').fill('27');
  await app.id('strength-value').fill('50');
  await app.press('Score');
  await expect(page.getByRole('alert')).toHaveText('Choose Male or Female');
  await app.enter({ 'cardio-value': '759' });
  await app.press('Score');
  await expect(page.getByRole('alert')).toHaveText('Run time must be 8:00 to 40:00');
  await expect(app.id('category')).toHaveText('Pending');
  await app.id('cardio-value').fill('1530');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.press('Score');
  await expect(app.id('result-composite')).toHaveText('85.5');
});

test('chips and hints give the targets, the next step and the run still needed', async ({ app }) => {
  await app.enter({ 'strength-value': '44', 'core-value': '42', 'cardio-value': null });
  const texts = {
    'waist-max': 'Waist for 20: 34.5 in',
    'strength-min': 'Min: 28',
    'strength-max': 'Max: 63',
    'strength-hint': '1 more rep: +0.5',
    'cardio-min': 'Slowest pass: 19:55',
    'cardio-max': 'Full points: 13:35',
    'cardio-hint': 'To pass: 17:23 or faster',
  };
  for (const [id, text] of Object.entries(texts)) await expect(app.id(id)).toHaveText(text);
  await app.pick('cardio', 'level and shuttle');
  await app.id('hamr-level').fill('7');
  await app.id('hamr-shuttle').fill('5');
  await expect(app.id('composite')).toHaveText('75.0');
  await app.pick('cardio', 'total shuttles');
  await expect(app.id('cardio-value')).toHaveValue('55');
});

test('each event keeps its own result, through a reload and a change of the usual event', async ({
  app,
  page,
}) => {
  await app.enter();
  await app.pick('core', 'plank');
  await expect(app.id('core-value')).toHaveValue('');
  await app.id('core-value').fill('230');
  await app.pick('core', 'Did not finish');
  await expect(app.id('core-panel')).toContainText('Did not finish');
  await app.pick('core', 'Did not finish');
  await page.reload();
  await expect(app.id('core-value')).toHaveValue('230');
  await app.pick('core', 'sit-ups');
  await app.tab('Settings');
  await app.choose('Hand-release');
  await app.tab('Calculate');
  await expect(app.id('composite')).toHaveText('85.5');
});

test('altitude is found by base or by feet, and a time in its gap is told', async ({ app, page }) => {
  await app.id('altitude').click();
  await app.id('altitude-search').fill('peterson afb');
  await app.press(/^Peterson SFB/);
  await expect(app.id('altitude')).toHaveText('6,000–6,599 ft');
  await app.id('altitude').click();
  await app.id('altitude-search').fill('6,600');
  await page.keyboard.press('Enter');
  await expect(app.id('altitude')).toHaveText('6,600 ft and up');
  await app.enter({ age: '42', 'cardio-value': '2245' });
  await expect(app.id('cardio-min')).toHaveText('Slowest pass: 22:44');
  await app.press('Score');
  await expect(app.text('22:45 earns 0.0 but 22:46 earns 35.0')).toBeVisible();
  await app.press('How this was scored');
  await expect(app.id('how-scored')).toContainText('takes 40 seconds off');
});

test('centimetres are offered as inches', async ({ app }) => {
  await app.enter({ height: '178', waist: '88' });
  await app.press('178 cm? Use 70 in for the height');
  await app.press('88 cm? Use 34.5 in for the waist');
  await expect(app.id('composite')).toHaveText('85.5');
});

test('a returning member’s empty form shows the last test and offers the last age', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 6, 12));
  await app.enter({ 'core-value': '21' });
  await app.press('Score');
  await app.choose('Official');
  await app.press('Save');
  await expect(app.id('toast')).toHaveText('Saved');
  await page.goto('/');
  await expect(app.id('last-composite')).toHaveText('74.5');
  await expect(app.text(/Last test, 6 Jan 2027.Next test due in April 2027/s)).toBeVisible();
  await expect(app.text('plan your way to a pass')).toBeVisible();
  await app.press('Use 27 as the age');
  await expect(app.id('strength-min')).toHaveText('Min: 28');
  await app.id('waist').fill('34');
  await expect(app.id('composite')).toHaveText('20.0');
});

test('a corrected date takes the age with it across a birthday, also after a reload', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date(2027, 0, 6, 12));
  await setProfile(app, '1996-12-01');
  await app.save({ age: null });
  await app.tab('History');
  await app.id('history-row').click();
  await expect(app.id('result-composite')).toHaveText('88.0');
  await app.press(/^Correct/);
  await app.date('2026-11-30');
  await page.reload();
  await expect(app.id('known-age')).toHaveText('29');
  await expect(app.id('composite')).toHaveText('85.5');
});

test('Don’t save moves what was typed to the guest, and Next person keeps the events', async ({
  app,
  page,
}) => {
  await app.pick('strength', 'hand-release');
  await app.enter();
  const score = await app.id('composite').textContent();
  await app.id('dont-save').click();
  await page.reload();
  await expect(app.id('composite')).toHaveText(score);
  await app.press('Score');
  await expect(app.id('save')).toHaveCount(0);
  await app.press('Next person');
  await expect(app.id('strength-picker')).toContainText('Hand-release');
  expect(await valuesOf(app)).toEqual(Array(6).fill(''));
  await app.id('dont-save').click();
  await expect(page.getByRole('heading', { name: 'PFRA' })).toBeVisible();
  expect(await valuesOf(app)).toEqual(Array(6).fill(''));
});

test('Don’t save, ticked or unticked by mistake, loses nothing', async ({ app, page }) => {
  await app.enter();
  await app.id('dont-save').click();
  await app.press('They’re mine');
  await expect(page.getByRole('heading', { name: 'PFRA' })).toBeVisible();
  await app.id('dont-save').click();
  await expect(app.id('age')).toHaveValue('');
  await app.enter({ 'core-value': '21' });
  await app.id('dont-save').click();
  await expect(app.id('composite')).toHaveText('85.5');
  await app.press('Undo');
  await expect(app.id('composite')).toHaveText('74.5');
  await app.id('dont-save').click();

  await app.press('Clear');
  await app.enter();
  await app.id('dont-save').click();
  await app.id('dont-save').click();
  await expect(app.id('age')).toHaveValue('');
  await app.press('Keep as mine');
  await app.press('Score');
  await expect(app.id('result-composite')).toHaveText('85.5');
  await expect(app.id('save')).toBeVisible();
});

test('Undo gives back a guest whom Correct put away, and is withdrawn once something else is typed', async ({
  app,
  page,
}) => {
  await app.save();
  await app.id('dont-save').click();
  await app.enter({ 'core-value': '21' });
  await app.tab('History');
  await app.id('history-row').click();
  await app.press(/^Correct/);
  await app.press('Undo');
  await expect(app.id('composite')).toHaveText('74.5');
  await app.id('dont-save').click();
  await expect(page.getByRole('button', { name: 'Keep as mine' })).toBeVisible();
  await app.id('waist').fill('33');
  await expect(app.id('toast')).toHaveCount(0, { timeout: 2000 });
});

test('a test scored before midnight keeps its date through a reload after it', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 5, 23, 55));
  await app.enter();
  await app.press('Score');
  await expect(app.id('save')).toBeVisible();
  await page.clock.setFixedTime(new Date(2027, 0, 6, 0, 5));
  await page.goto('/');
  await expect(app.id('date-tile')).toHaveText('5 Jan 2027');
  await app.id('cardio-value').fill('1500');
  await expect(app.id('date-tile')).toHaveText('Today');
});

test('a half-typed past test is kept until it is saved', async ({ app, page }) => {
  await page.goto('/past-test');
  await app.id('past-date').fill('2026-06-01');
  await app.id('past-score').fill('88');
  await page.reload();
  await app.press('Save');
  await expect(app.id('history-row')).toContainText('88.0');
  await app.press('Past test');
  await expect(app.id('past-score')).toHaveValue('');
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

test('a double tap on Clear clears once, and that can be undone until something else is typed', async ({
  app,
  page,
}) => {
  await app.enter();
  await page.getByRole('button', { name: 'Clear' }).dblclick();
  await expect(app.id('age')).toHaveValue('');
  await app.press('Undo clear');
  await expect(app.id('composite')).toHaveText('85.5');
  await app.press('Clear');
  await app.id('age').fill('30');
  await expect(page.getByRole('button', { name: 'Undo clear' })).toHaveCount(0);
});

test('Next in the same instant as the last key opens the result', async ({ app, page }) => {
  await app.enter({ 'cardio-value': '153' });
  await page.evaluate(() => {
    document.execCommand('insertText', false, '0');
    document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });
  await expect(app.id('result-composite')).toHaveText('85.5');
});
