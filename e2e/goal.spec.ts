import { expect, test } from './support/app';

const FAILING = { waist: '38', 'strength-value': '40', 'core-value': '40', 'cardio-value': '1800' };

async function open(app, path = '/goal') {
  await app.written();
  await app.page.goto(path);
}

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-06T12:00'));

test('the last test is shown as it was saved, whatever height Calculate holds', async ({ app }) => {
  await app.save();
  await app.page.clock.setFixedTime('2027-01-06T13:00');
  await app.save({ height: '69', waist: '38', 'cardio-value': '1704' });
  await app.id('height').fill('70');
  await open(app);
  await expect(app.text(/Your last test/)).toContainText(/Your last test: 74.0 as saved.*25–29 chart: 74.0/s);
  await expect(app.text(/there already/)).toHaveCount(0);
});

test('a walker at 100.0 gets one answer', async ({ app }) => {
  await app.pick('cardio', /walk/);
  await app.save({ 'strength-value': '70', 'core-value': '60' });
  await open(app);
  await expect(app.text(/there already/)).toBeVisible();
  await expect(app.text(/cannot be reached/i)).toHaveCount(0);
});

test('after a birthday, the figure on the new chart says so', async ({ app }) => {
  await app.tab('Settings');
  await app.id('birth-date').fill('1997-02-01');
  await app.save({ age: null, height: '69', waist: '38', 'cardio-value': '1704' });
  await open(app);
  await expect(app.id('goal-standing')).toContainText(/74.0 as saved.*25–29 chart: 74.0/s);
  await app.id('goal-date').fill('2027-03-17');
  await expect(app.id('goal-standing')).toContainText(/74.0 as saved.*30–34 chart: 7[5-9]/s);
  await expect(app.text('These results are there already, on the 30–34 chart')).toBeVisible();
});

test('a goal is traded, kept, followed, replaced and removed, with Undo', async ({ app, page }) => {
  await app.save(FAILING);
  await open(app);
  await app.press('Keep this goal');
  await expect(page.getByRole('alert')).toHaveText('Choose a date');
  await app.id('goal-date').fill('2027-03-17');
  const run = app.id('target-cardio-value');
  const first = await run.innerText();
  await app.press('Run: easier');
  await expect(run).not.toHaveText(first);
  await expect(app.id('goal-total')).toContainText('75.');
  const traded = await run.innerText();
  await open(app);
  await expect(run).toHaveText(traded);
  await app.press('Keep this goal');
  await expect(app.id('goal-board')).toContainText(/75.0On courseBy 17 Mar 2027\s10 weeks to go/);

  await page.clock.setFixedTime('2027-02-10T12:00');
  await open(app);
  await expect(app.id('goal-status')).toHaveText('Behind');
  await expect(run).toHaveText(traded);
  await expect(app.id('marked-row')).toContainText('10 Feb');

  await app.press('Change');
  await app.choose('Excellent: 90');
  await app.press('Replace my goal');
  await expect(app.id('goal-board')).toContainText('90.0On course');
  await app.press('Undo');
  await expect(app.id('goal-board')).toContainText('75.0Behind');
  await app.press('Remove');
  await expect(app.id('goal-status')).toHaveText('Not kept yet');
  await app.press('Undo');
  await expect(run).toHaveText(traded);

  await page.clock.setFixedTime('2027-03-18T12:00');
  await open(app);
  await expect(app.id('goal-status')).toHaveText('The date has passed');
  await open(app, '/');
  await app.save();
  await open(app);
  await expect(app.id('goal-status')).toHaveText('Reached');
});

test('the test on Calculate is planned without Tier 2, and kept though never saved', async ({ app }) => {
  await app.enter({ waist: '42', 'strength-value': '57', 'core-value': '52', 'cardio-value': '1645' });
  await app.press('Score');
  await expect(app.id('advice-tier2')).toContainText('at or under 26%, this test passes');
  await open(app, '/goal?from=form');
  await expect(app.id('goal-tier2')).toContainText('Tier 2 could pass a test like this');
  await expect(app.id('target-strength')).toContainText('Same points: Hand-release');
  await app.choose('Excellent: 90');
  await app.press('Leave my waist as it is', 'checkbox');
  await expect(app.text('the composite is 80.0')).toBeVisible();
  await app.choose('Pass: 75');
  await app.id('goal-date').fill('2027-03-17');
  await app.press('Keep this goal');
  await expect(app.id('goal-status')).toHaveText('On course');
  await open(app, '/');
  await app.press('Clear');
  await open(app);
  await expect(app.id('target-cardio')).toContainText('Today 16:45');
});

test('a guest who walks, with the walk blank, is told the time and keeps nothing', async ({ app, page }) => {
  await app.id('dont-save').click();
  await app.pick('cardio', /walk/);
  await app.enter({ 'cardio-value': null });
  await open(app, '/goal?from=form');
  await expect(app.id('target-cardio-value')).toHaveText('16:16');
  await expect(app.id('goal-status')).toHaveText('A guest’s plan, never kept');
  await expect(page.getByRole('button', { name: /goal/ })).toHaveCount(0);
  await open(app);
  await expect(app.text('A plan starts from your results')).toBeVisible();
});
