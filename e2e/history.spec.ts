import { expect, test } from './support/app';

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-06T12:00'));

const rows = (app) => app.id('history-row');

async function swipe(app, row) {
  const { x, y, width } = await row.boundingBox();
  await app.page.mouse.move(x + width - 80, y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 30, y + 20, { steps: 8 });
  await app.page.mouse.up();
}

async function addPast(app, date, score) {
  await app.tab('History');
  await app.press('Past test');
  await app.id('past-date').fill(date);
  await app.id('past-score').fill(score);
}

async function chooseCategory(app, name) {
  await app.press(/^Category/);
  await app.choose(name);
}

test('History leads with the latest score, and a row has the events and what changed', async ({ app }) => {
  await app.save();
  await app.save({ 'core-value': '56' });
  await app.tab('History');
  await expect(app.id('latest')).toHaveText(/^89\.5Satisfactory.*\+4\.0 since 6 Jan 2027/);
  await expect(rows(app)).toHaveText([
    /^89\.5.*Practice.*\+4\.0.*Waist\s34\.5.*Push-ups\s50.*Sit-ups\s56\s\+8.*Run\s15:30/,
    /^85\.5[^+]*$/,
  ]);
  await expect(app.page.getByRole('button', { name: /Delete/ })).toHaveCount(0);

  await rows(app).first().click();
  await expect(app.page.getByRole('radio', { name: 'Practice' })).toBeChecked();
  await app.choose('Official');
  await app.press('Back');
  await expect(app.id('next-test')).toContainText('July 2027');
  await swipe(app, rows(app).first());
  await expect(app.id('latest')).toHaveText(/^85\.5[^+]*$/);
});

test('a long history scrolls to its first test', async ({ app, page }) => {
  await app.subscribe();
  await app.import(
    `Date,Score\n${Array.from({ length: 28 }, (_, day) => `4/${day + 1}/2026,80`).join('\n')}`,
  );
  await rows(app).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows(app).last()).toContainText(/80\.01 Apr 2026/, { timeout: 500 });
  }).toPass();
});

test('a double tap on Delete deletes one test, and Undo names it', async ({ app }) => {
  await app.seed(3);
  await rows(app).first().click();
  await app.page.getByRole('button', { name: 'Delete test' }).dblclick({ delay: 60 });
  await expect(app.id('toast')).toContainText('Test deleted: 82.0 of 1 May 2026');
  await expect(rows(app)).toHaveText([/^81/, /^80/]);
  await app.press('Undo');
  await expect(rows(app)).toHaveText([/^82/, /^81/, /^80/]);
});

test('two deletes in a row are undone together, and a later one by itself', async ({ app, page }) => {
  await app.seed(3);
  await swipe(app, rows(app).first());
  await expect(rows(app)).toHaveCount(2);
  await swipe(app, rows(app).first());
  await expect(rows(app)).toHaveCount(1);
  const said = await app.id('toast').textContent();
  await app.press('Undo');
  await expect(rows(app)).toHaveText([/^82/, /^81/, /^80/]);
  expect(said).toContain('2 tests deleted: 82.0 of 1 May 2026 and 81.0 of 1 Apr 2026');

  await rows(app).last().focus();
  await page.keyboard.press('Delete');
  await expect(app.id('toast')).toContainText('Test deleted: 80.0 of 1 Mar 2026');
  await page.clock.setSystemTime('2027-01-06T12:30');
  await swipe(app, rows(app).first());
  await expect(app.id('toast')).toContainText('Test deleted: 82.0');
  await app.press('Undo');
  await expect(rows(app)).toHaveText([/^82/, /^81/]);
});

test('on the free plan, an older test just saved can be checked, fixed and deleted', async ({
  app,
  page,
}) => {
  await app.seed(6);
  await addPast(app, '2025-06-01', '67');
  await app.press('Save');
  await expect(app.id('paywall-banner')).toContainText('2 older tests hidden');
  await expect(page).toHaveURL(/history$/);
  await page.reload();
  await expect(rows(app)).toHaveCount(5);
  // A change from a hidden test would give its score away.
  await expect(rows(app).last()).not.toContainText('+');
  await app.press(/^Last saved.*1 Jun 2025/);
  await expect(app.id('result-composite')).toHaveText('67.0');
  await app.press('Correct');
  await app.id('past-score').fill('76');
  await app.press('Save');
  await app.press(/^Last saved/);
  await expect(app.id('result-composite')).toHaveText('76.0');
  await app.press('Delete test');
  await expect(app.id('paywall-banner')).toContainText('1 older test hidden');
  await expect(page.getByRole('button', { name: /^Last saved/ })).toHaveCount(0);

  const { id } = (await app.export()).at(-1);
  for (const path of [`/history/test/${id}`, `/past-test?id=${id}`]) {
    await page.goto(path);
    await expect(app.id('paywall-banner')).toBeVisible();
  }
});

test('a note of 210 characters costs neither the tag nor what fits of the note', async ({ app }) => {
  await app.seed(1);
  await rows(app).click();
  await app.id('note').fill('n'.repeat(210));
  await app.choose('Official');
  await expect(app.id('note')).toHaveValue('n'.repeat(210));
  const warning = await app.page.getByRole('alert').filter({ hasText: 'A note holds' }).textContent();
  await app.press('Back');
  expect(await app.export()).toMatchObject([{ tag: 'official', note: 'n'.repeat(200) }]);
  expect(warning).toContain('Only the first 200 are saved');
});

test('a new test keeps its tag and its long note until the note is shortened', async ({ app }) => {
  await app.enter();
  await app.press('Score');
  await app.id('note').fill('n'.repeat(210));
  await app.choose('Official');
  await app.press('Save');
  await expect(app.text('Not saved')).toBeVisible();
  await expect(app.id('note')).toHaveValue('n'.repeat(210));
  await app.id('note').fill('short');
  await app.press('Save');
  await expect(app.page.getByRole('heading', { name: 'Saved test' })).toBeVisible();
  await app.press('Back');
  expect(await app.export()).toMatchObject([{ tag: 'official', note: 'short' }]);
});

test('a past test of 60.0 cannot be Excellent, and one of 95.0 can be Unsatisfactory', async ({ app }) => {
  await addPast(app, '2025-06-01', '');
  await chooseCategory(app, 'Excellent');
  await app.id('past-score').fill('60');
  await app.press('Save');
  await expect(app.text('A score of 60.0 cannot be Excellent')).toBeVisible();
  await app.id('past-score').fill('95');
  await chooseCategory(app, 'Unsatisfactory');
  await expect(app.text(/only if a minimum was missed/)).toBeVisible();
  await app.press('Save');
  await expect(rows(app)).toHaveText([/^95\.0.*Unsatisfactory/]);
});

test('a past test corrected from 82 to 72 does not stay Satisfactory', async ({ app, page }) => {
  await addPast(app, '2025-06-01', '82');
  await chooseCategory(app, 'Satisfactory');
  await app.press('Save');
  await rows(app).click();
  await app.press('Correct');
  await app.id('past-score').fill('72');
  await app.press('Save');
  await expect(app.text('A score of 72.0 cannot be Satisfactory')).toBeVisible();
  await app.press(/^Category/);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(['Not recorded', 'Unsatisfactory']);
  await app.choose('Unsatisfactory');
  await app.press('Save');
  await expect(rows(app)).toHaveText([/^72\.0.*Unsatisfactory/]);
});

test('a past test cannot be dated tomorrow', async ({ app }) => {
  await addPast(app, '2027-01-07', '82');
  await app.press('Save');
  await expect(app.text('That date is still ahead')).toBeVisible();
  await app.press('Back');
  await expect(rows(app)).toHaveCount(0);
});

test('a stored test dated in the future sets no due month and is not the latest', async ({ app, page }) => {
  await app.import('Date,Score,Type\n12/5/2026,95,official\n8/1/2026,80,official');
  await page.clock.setSystemTime('2026-10-01T12:00');
  await page.reload();
  await expect(page.getByRole('button', { name: /^Next test/ })).toContainText('February 2027');
  await expect(app.id('latest')).toHaveText(/^80\.0/);
  await expect(rows(app).first()).toContainText('Dated in the future');
});

test.describe('the birth date', () => {
  /** Saves a test of a member of 27, and opens it at the address that a save leads to. */
  async function saveAndOpen(app) {
    await app.save();
    await app.tab('History');
    await rows(app).first().click();
    await expect(app.id('result-composite')).toBeVisible();
    await expect(app.id('birth-date-offer')).toHaveCount(0);
    await app.page.goto(`${new URL(app.page.url()).pathname}?fresh=true`);
    await expect(app.id('result-composite')).toBeVisible();
  }

  test('is offered after a save, checked against the age, and added to the profile', async ({ app }) => {
    await saveAndOpen(app);
    await app.press('Add to profile');
    await expect(app.id('birth-date-offer')).toContainText('Choose your birth date');
    await app.id('offered-birth-date').fill('1999-01-06');
    await app.press('Add to profile');
    await expect(app.id('birth-date-offer')).toContainText(/makes you 28 on 6 Jan 2027.*age 27/);
    await app.id('offered-birth-date').fill('1999-01-07');
    await app.press('Add to profile');
    await expect(app.id('birth-date-offer')).toContainText('Birth date added');
    await app.page.reload();
    await expect(app.id('result-composite')).toBeVisible();
    await expect(app.id('birth-date-offer')).toHaveCount(0);
    await app.page.goto('/settings');
    await expect(app.id('birth-date')).toHaveValue('1999-01-07');
  });

  test('can be kept when it was the age that was wrong, and the test is left as saved', async ({ app }) => {
    await saveAndOpen(app);
    await app.id('offered-birth-date').fill('1995-01-01');
    await app.press('Add to profile');
    await app.press('The birth date is right');
    await expect(app.id('birth-date-offer')).toContainText(/still has age 27.*Correct/);
    await expect(app.id('result-composite')).toHaveText('85.5');
  });

  test('is offered at each save until "Not now"', async ({ app }) => {
    await saveAndOpen(app);
    await expect(app.id('birth-date-offer')).toBeVisible();
    await app.press('Back');
    await saveAndOpen(app);
    await app.press('Not now');
    await expect(app.id('birth-date-offer')).toHaveCount(0);
    await app.press('Back');
    await saveAndOpen(app);
    await expect(app.id('birth-date-offer')).toHaveCount(0);
  });
});

test('a birth date that contradicts the test says which age to correct it to', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-11T09:00'));
  await page.reload();
  await app.enter();
  await app.press('Score');
  await app.press('Save');
  await app.id('offered-birth-date').fill('1996-05-01');
  await app.press('Add to profile');
  await app.press('The birth date is right');
  await expect(app.id('birth-date-offer')).toContainText('Use Correct to make it 30');
});
