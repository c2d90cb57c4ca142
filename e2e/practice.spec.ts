import { expect, test } from './support/app';

const WEAK = { height: '69', waist: '38', 'cardio-value': '1704' };
const PARTIAL = { waist: null, 'core-value': null, 'cardio-value': null };

async function open(app, path = '/practice') {
  await app.written();
  await app.page.goto(path);
}

test('a result is logged, corrected, deleted and brought back, and today’s score follows', async ({
  app,
  page,
}) => {
  await app.save(WEAK);
  await open(app);
  await expect(app.id('today')).toContainText(/Your last test74\.0.*As saved/);

  await app.id('latest-cardio').click();
  await app.press('Log it');
  await expect(app.text('Enter the result for Run')).toBeVisible();
  await app.id('practice-value').fill('1530');
  await app.written();
  await page.reload();
  await expect(app.id('mark')).toContainText('New best: 1:34 faster');
  await app.id('practice-date').fill('2099-01-01');
  await app.press('Log it');
  await expect(app.text('Practice cannot have a future date')).toBeVisible();
  await app.id('practice-date').fill('');
  await app.press('Log it');
  await expect(app.id('toast')).toContainText('Logged: Run, 15:30');

  await open(app);
  await expect(app.id('today')).toContainText(/If you tested today.*SatisfactoryEstimate from practice/);
  await expect(app.id('latest-cardio')).toContainText('Practice, today15:30');
  await expect(app.id('best-run2mi')).toContainText('15:30');

  await app.id('practice-row').click();
  await app.id('practice-value').fill('1800');
  await app.press('Save correction');
  await expect(app.id('practice-row')).toContainText('18:00');
  await expect(app.id('best-run2mi')).toContainText('17:04Test');

  await app.id('practice-row').click();
  await app.press('Delete entry');
  await expect(app.id('toast')).toContainText('Deleted: Run, 18:00');
  await expect(app.id('today-composite')).toHaveText('74.0');
  await app.press('Undo');
  await expect(app.id('practice-row')).toContainText('18:00');

  await app.press('Log a result');
  await app.choose('HAMR by level');
  await app.id('practice-level').fill('2');
  await app.id('practice-shuttle').fill('3');
  await expect(app.text('10 shuttles in all')).toBeVisible();
  await app.choose('Waist');
  await app.id('practice-value').fill('89');
  await app.press('89 cm? Use 35 in for the waist');
  await app.press('Log it');
  await expect(app.id('latest-bodyComp')).toContainText('35.0 in');
  await app.press('Charts in Progress');
  await expect(page.getByRole('button', { name: /^Buy/ }).first()).toBeVisible();
  await app.tab('History');
  await expect(app.id('history-row')).toHaveCount(1);
});

test('a partial test is offered as practice, and takes no place in History', async ({ app, page }) => {
  await app.enter(PARTIAL);
  await app.press('Score');
  await expect(app.id('still-missing')).toContainText('Still missing: waist, core and cardio');
  await expect(page.getByRole('radio', { name: 'Diagnostic' })).toHaveCount(0);
  await app.press('Log as practice');
  await expect(app.id('practice-row')).toContainText(/50 reps\s[\d.]+ points/);
  await app.press('Undo');
  await expect(app.id('practice-row')).toHaveCount(0);
  await app.press('Back');
  await expect(app.id('strength-value')).toHaveValue('50');

  await app.press('Score');
  await app.press('Save to History');
  await app.press('Move to practice log');
  await expect(app.text('No tests yet')).toBeVisible();
  await app.press('Undo');
  await app.id('history-row').click();
  await app.press('Move to practice log');
  await expect(app.text('No tests yet')).toBeVisible();
  await open(app);
  await expect(app.id('practice-row')).toHaveCount(1);
});

test('Progress charts practice without a test, and then beside one, told apart', async ({ app }) => {
  await app.subscribe();
  for (const reps of ['40', '44']) {
    await app.tab('Calculate');
    await app.enter({ ...PARTIAL, 'strength-value': reps });
    await app.press('Score');
    await app.press('Log as practice');
    await expect(app.id('latest-strength')).toContainText(`${reps} reps`);
    await app.press('Charts in Progress');
  }
  const panel = app.id('trend-strength');
  await expect(panel.getByTestId('touched')).toContainText(/44 reps.*Practice log/);
  await app.save();
  await app.tab('Progress');
  await expect(panel.getByTestId('chart')).toHaveAccessibleName(/1 test and 2 practice results/);
  await expect(panel.getByTestId('key')).toHaveText('TestPractice log');
  await app.choose('Official');
  await expect(panel).toHaveCount(0);
});
