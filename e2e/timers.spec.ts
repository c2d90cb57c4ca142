import { expect, test } from './support/app';

test('test day gives the time to run, and the pacer keeps to it through a reload and a slip', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.goto('/test-day');
  await expect(app.id('need-pass')).toContainText('sex, age, height, waist, push-ups and sit-ups');
  await app.choose('Male');
  const typed = { age: '27', height: '70', waist: '34', coreValue: '50', strengthValue: '5' };
  for (const [field, text] of Object.entries(typed)) await app.id(`day-${field}`).fill(text);
  await expect(app.id('need-pass')).toContainText('Still to enter: push-ups');
  await page.keyboard.press('Enter');
  await expect(app.id('need-pass')).toContainText('Minimum missed');
  await app.id('day-strengthValue').fill('55');
  await expect(app.id('need-pass')).toContainText('Need 19:55');
  await expect(app.id('need-excellent')).toContainText('Need 15:10');
  await app.choose('HAMR');
  await expect(app.id('need-pass')).toContainText(/Need \d+Level \d+, shuttle \d+/);
  await app.choose('Walk');
  await expect(app.id('need-excellent')).toContainText('Not with the walk');
  await app.choose('Run');
  await app.choose('Other');
  await app.id('track-length').fill('1500');
  await expect(app.id('course')).toHaveText('2 laps of 1500 m, then 219 m more');

  await app.press('Pace 19:55');
  await expect(app.id('clock-headline')).toHaveText('Goal 19:55');
  const startMs = Date.now() + 600_000;
  const at = (seconds) => page.clock.setFixedTime(startMs + seconds * 1000);
  await at(0);
  await app.press('Start');
  await at(556 - 4);
  await app.press('Lap');
  await at(556 - 3);
  await app.press('Lap');
  await expect(app.id('clock-headline')).toHaveText('4 s ahead');
  await page.reload();
  await expect(app.id('clock-above')).toHaveText('Lap 2 of 2');
  await app.press('Stop');
  await at(1113 + 7);
  await app.press('Resume');
  await app.press('Lap');
  await expect(app.id('clock-headline')).toHaveText('7 s behind');
  await expect(app.id('clock-above')).toHaveText('Last 219 m');
  await at(1200);
  await app.press('Finish');
  await expect(app.id('clock')).toHaveText('20:00');
  await app.press('Reset');
  await app.press('Undo');
  await app.press('Use in Calculate');
  await expect(app.id('cardio-value')).toHaveValue('20:00');
  await expect(app.id('strength-value')).toHaveValue('55');
});

test('a second timer leaves the first alone, a result can be taken back from Calculate, and a forgotten clock says so', async ({
  app,
  page,
}) => {
  await app.enter({ 'strength-value': '52' });
  await page.clock.install();
  await page.goto('/timers');
  await app.press(/Forearm plank/);
  await app.press('Start');
  await app.press('Back');
  await app.press(/1-minute push-ups/);
  await app.press('Start');
  await expect(app.text('Forearm plank is still running')).toBeVisible();
  await page.clock.fastForward(700_000);
  await app.id('practice-result').fill('41');
  await app.press('Use in Calculate');
  await expect(app.id('toast')).toContainText('Push-ups: 41 replaced 52');
  await app.press('Undo');
  await expect(app.id('strength-value')).toHaveValue('52');

  await page.goto('/timers');
  await expect(app.id('open-clocks')).toContainText('1-minute push-upsResult not saved yet');
  await app.press(/Left running/);
  await expect(app.text('This clock was left running')).toBeVisible();
  await expect(app.id('practice-result')).toHaveValue('');
});

test("a guest's pacer scores the guest, and stays out of the member's log", async ({ app, page }) => {
  await app.enter({ 'cardio-value': null });
  await page.getByLabel('Don’t save: score someone else').click();
  await app.id('sex-female').click();
  await app.written();
  await page.clock.install();
  await page.goto('/test-day');
  await app.press(/^Pace /);
  await app.press('Start');
  await page.clock.fastForward(900_000);
  await app.press('Stop');
  await expect(app.id('clock-headline')).toHaveText('50.0 points');
  await expect(page.getByRole('button', { name: 'Save to practice log' })).toHaveCount(0);
  await app.press("Use in the guest's test");
  await expect(app.id('cardio-value')).toHaveValue(/^15:0/);
});

test('HAMR beeps fall on their times, also behind another screen', async ({ app, page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    window.buzzes = [];
    navigator.vibrate = () => window.buzzes.push(Date.now());
  });
  await page.goto('/timers');
  await app.press(/HAMR/);
  await expect(app.id('clock')).toHaveText('0');
  await page.clock.pauseAt(Date.now() + 600_000);
  await app.press('Start');
  await page.clock.runFor(5000 + 20_000);
  await expect(app.id('clock-above')).toHaveText('Level 1, shuttle 3');
  await app.press('Back');
  await page.clock.runFor(51_000);
  expect(await page.evaluate(() => window.buzzes.map((time) => (time - window.buzzes[3]) / 1000))).toEqual([
    -3, -2, -1, 0, 9, 18, 27, 36, 45, 54, 63, 71,
  ]);
});

test('Test day offers the age at the last test, but not for someone else', async ({ app, page }) => {
  await app.save();
  await app.press('Train');
  await app.press(/^Test day/);
  await app.press('Use 27 as the age');
  await expect(app.id('day-age')).toHaveValue('27');
  await app.id('day-age').fill('');
  await page.goto('/');
  await app.id('dont-save').click();
  await app.press('Train');
  await app.press(/^Test day/);
  await expect(app.id('day-age')).toHaveValue('');
  await expect(app.text('Use 27')).toHaveCount(0);
});

test('with a guest on Calculate, a timer says whose minimum it shows', async ({ app }) => {
  await app.save();
  await app.id('dont-save').click();
  await app.enter({ age: '19' });
  await app.press('Train');
  await app.press(/^Timers/);
  await app.press(/^1-minute push-ups/);
  await expect(app.text('Min 28')).toBeVisible();
  await expect(app.text('This is on your own chart')).toBeVisible();
  await app.press('Time the guest instead');
  await expect(app.text('Min 30')).toBeVisible();
  await expect(app.text('stays out of your practice log')).toBeVisible();
});
