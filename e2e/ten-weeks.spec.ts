import { addDays } from '../core/src/dates';
import { expect, newEmail, test } from './support/app';

const START = '2027-01-11';
const TEST_DAY = addDays(START, 70);
const FAILED = { height: '69', waist: '38', 'cardio-value': '1704' };

test('a member goes from a failed test to a pass in ten weeks, with a second device in step', async ({
  app,
  page,
  newDevice,
}) => {
  test.slow();
  const other = await newDevice();
  /** Both devices open Train on that morning. */
  async function on(date) {
    await app.written();
    for (const device of [app, other]) await device.page.clock.setFixedTime(`${date}T08:00`);
    await page.goto('/train');
  }
  async function inStep(id, text) {
    await expect(app.id(id)).toContainText(text);
    await expect(async () => {
      await other.page.goto('/train');
      await expect(other.id(id)).toContainText(text, { timeout: 3000 });
    }).toPass();
  }
  async function log(component, value) {
    await app.press('Log a result');
    await app.choose(component);
    await app.id('practice-value').fill(value);
    await app.press('Log it');
  }
  async function takeTest(results) {
    await page.goto('/');
    await app.enter(results);
    await app.press('Score');
    await app.choose('Official');
    await app.press('Save');
    await expect(app.id('toast')).toHaveText('Saved');
  }

  const email = newEmail();
  await app.subscribe();
  await app.syncAs(email, 'Create account');
  await other.syncAs(email);
  await on(START);
  await takeTest(FAILED);
  await page.goto('/train');
  await inStep('today-composite', '74.0');
  await expect(app.id('train-when')).toContainText('due in April 2027');

  await app.id('train-when').click();
  await app.id('said-booked').click();
  await app.id('booked-date').fill(TEST_DAY);
  await app.press('Done');
  await app.press('Back');
  await app.id('train-goal').click();
  await app.choose('Other');
  await app.id('goal').fill('80');
  await app.press('Keep this goal');
  await expect(app.id('checkpoints')).toBeVisible();
  await app.press('Back');
  await app.press('Choose my sessions');
  await app.press('Start week 1 today');
  await app.press('Back');
  await inStep('train-when', '70 days');
  await inStep('train-goal', '80.0 by 22 Mar 2027');

  const paces = [];
  for (let week = 0; week < 10; week += 1) {
    await on(addDays(START, week * 7));
    await expect(app.id('train-when')).toContainText(`${70 - week * 7} days`);
    await app.press('Mark as done');
    await expect(page.getByRole('button', { name: 'Not done yet' })).toBeVisible();
    // Nothing is logged for a month, and then the run comes down by 25 seconds a week.
    const seconds = 17 * 60 + 4 - (week - 3) * 25;
    if (week > 3) await log('Cardio', `${Math.floor(seconds / 60)}${String(seconds % 60).padStart(2, '0')}`);
    if (week === 3 || week === 9) paces.push(await app.id('train-goal').textContent());
  }
  expect(paces).toEqual([expect.stringContaining('Behind'), expect.stringContaining('Reached')]);
  await inStep('today', /If you tested today.*Satisfactory/s);
  await inStep('train-today', /done/i);

  await page.goto('/');
  await app.enter({ ...FAILED, 'strength-value': '60', 'cardio-value': null });
  await on(TEST_DAY);
  await app.press('Open Test day');
  await expect(app.id('day-stale')).toContainText('typed on 15 Mar 2027');
  await app.press('Start afresh');
  for (const [name, text] of Object.entries({ age: '27', waist: '38', strengthValue: '50', coreValue: '48' }))
    await app.id(`day-${name}`).fill(text);
  await app.id('day-coreValue').press('Enter');
  await expect(app.id('need-pass')).toContainText('16:45');
  await takeTest({ ...FAILED, 'cardio-value': '1440' });
  await page.goto('/train');
  await inStep('today-category', 'Satisfactory');
  await inStep('train-when', 'due in September 2027');
  await other.page.goto('/history');
  await expect(other.id('history-row')).toHaveCount(2);
  await other.page.goto('/practice');
  await expect(other.id('practice-row')).toHaveCount(6);
});
