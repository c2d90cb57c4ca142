import { expect, test } from './support/app';

test('the planner mends a minimum first, then gives single changes and a mix', async ({ app }) => {
  await app.enter({ 'strength-value': '27' });
  await app.press('Train');
  await app.press(/^Goal/);
  await expect(app.id('change').first()).toContainText(
    /Push-ups: 28 reps or more.*1 more rep.*Same points: Hand-release/,
  );
  await expect(app.text('That alone reaches your goal')).toBeVisible();
  await app.choose('Excellent: 90');
  await expect(app.text('Then a balanced mix')).toBeVisible();
  await expect(app.id('change').last()).toContainText('Push-ups: 63 reps or more');
});

test('it starts from the last test, and says when a goal is out of reach', async ({ app }) => {
  await app.save({ waist: '42' });
  await app.press('Train');
  await app.press(/^Goal/);
  await app.choose('Other');
  await app.id('goal').fill('85');
  await app.press('Leave my waist as it is', 'checkbox');
  await expect(app.text('the composite is 80.0')).toBeVisible();
});

test('Tier 2 takes a figure from a scale or from the tape', async ({ app }) => {
  await app.enter({ waist: '42' });
  await app.press('Score');
  await app.id('body-fat').fill('26.4');
  await expect(app.id('tier2')).toContainText('Tier 2 not met');
  await app.press('Measure by tape instead');
  await app.field('Neck').fill('16.1');
  await app.field('Abdomen').fill('39.2');
  await app.press('Use 24%');
  await expect(app.id('result-composite')).toHaveText('81.9');
  await expect(app.id('result-category')).toHaveText('Satisfactory');
});

test('the next test has a due month, a count of diagnostics, a birthday notice and a calendar event', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-06T12:00');
  await app.tab('Settings');
  await app.id('birth-date').fill('1997-03-10');
  await app.import('Date,Score,Type\n10/5/2026,88,official\n8/1/2026,70,diagnostic');
  await app.press(/^Next test/);
  await expect(app.id('due-month')).toHaveText('April 2027');
  await expect(app.id('diagnostics')).toHaveText('1 of 2');
  await expect(app.text('From 10 March 2027 you are scored as 30–34')).toBeVisible();
  expect(String(await app.download('Add to calendar'))).toContain('DTSTART;VALUE=DATE:20270430');
});

async function startTimer(app, name, before = async () => undefined) {
  await app.press('Train');
  await app.press(name);
  await before();
  await app.page.clock.pauseAt(Date.now() + 600_000);
  await app.press('Start');
}

test.describe('practice', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await page.addInitScript(() => {
      window.buzzes = [];
      navigator.vibrate = () => window.buzzes.push(Date.now());
    });
    await page.reload();
    await app.enter();
  });

  test('HAMR beeps fall on their times, and a spell in the background loses no shuttle', async ({
    app,
    page,
  }) => {
    await startTimer(app, /HAMR/);
    await page.clock.runFor(5000 + 71_000);
    expect(await page.evaluate(() => window.buzzes.slice(3).map((time) => time - window.buzzes[3]))).toEqual(
      [0, 9, 18, 27, 36, 45, 54, 63, 71].map((seconds) => seconds * 1000),
    );
    await page.clock.fastForward(58_000);
    await expect(app.id('clock-line')).toContainText('Level 3, shuttle 1');
    await expect(app.text('not the official recording')).toBeVisible();
    await app.press('Stop');
    await app.press('Use in Calculate');
    await expect(app.id('cardio-value')).toHaveValue('15');
  });

  test('the plank shows points as they are earned', async ({ app, page }) => {
    await startTimer(app, /plank/);
    await page.clock.fastForward(5000 + 120_500);
    await expect(app.id('clock-line')).toHaveText('5.5 points');
  });

  test('the run has lap targets and splits', async ({ app, page }) => {
    await startTimer(app, /2-mile/, () => app.id('goal-time').fill('1600'));
    await page.clock.fastForward(118_000);
    await expect(app.id('clock')).toHaveText('1:58');
    await app.press('Lap');
    await expect(page.getByRole('row').nth(1)).toHaveText('11:591:58');
  });

  test('a countdown ends by itself and takes the reps', async ({ app, page }) => {
    await startTimer(app, /hand-release/);
    await page.clock.fastForward(125_000);
    await app.id('practice-result').fill('37');
    await app.press('Use in Calculate');
    await expect(app.id('strength-points')).toHaveText('8.5');
  });
});

test('these screens and their sounds load only when opened', async ({ app, page }) => {
  const loaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  await app.tab('Settings');
  await expect(app.text('Usual events')).toBeVisible();
  expect(await loaded()).not.toMatch(
    /goal-screen|practice|timer-screen|body-fat|next-test-screen|\.wav|workbook/,
  );
  await page.goto('/timers/plank');
  await expect.poll(loaded).toMatch(/timer-screen.*\.wav/);
});
