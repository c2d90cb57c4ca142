import { expect, test } from './support/app';

test('a due month moves with a status, myFitness and a booked day, alike on every screen, until a test is taken', async ({
  app,
  page,
}) => {
  const saveOfficial = async (changes) => {
    await page.goto('/');
    await app.enter(changes);
    await app.press('Score');
    await app.choose('Official');
    await app.press('Save');
    await expect(app.id('toast')).toHaveText('Saved');
  };
  const everywhere = async (phrase) => {
    await app.written();
    await page.goto('/');
    await expect(app.text(phrase)).toBeVisible();
    await app.tab('History');
    await expect(app.id('next-test')).toHaveText(phrase);
    await app.id('next-test').click();
  };

  await page.clock.setFixedTime('2027-01-06T12:00');
  await saveOfficial({ age: '29', height: '69', waist: '38', 'cardio-value': '1704' });
  await everywhere('Next test due in April 2027');
  await expect(app.id('days-left')).toHaveText('114 days');
  await expect(app.id('after-failing')).toContainText('within 10 duty days');
  await app.choose('Reserve or Guard');
  await expect(app.id('after-failing')).toContainText('by 7 March 2027');

  await app.press(/^A birthday before/);
  await app.id('birth-date').fill('1997-03-10');
  await everywhere('Next test due in April 2027');
  await expect(app.id('chart-before')).toContainText('74.0Unsatisfactory');
  await expect(app.id('chart-after')).toContainText('76.5Satisfactory');

  await app.id('said-status').click();
  await app.choose('Separating or retiring');
  await app.id('status-date').fill('2027-10-01');
  await app.press('Done');
  await expect(app.id('due-month')).toHaveText('No further test');
  await everywhere('No further test is due');

  await app.id('said-status').click();
  await app.choose('PFRA Hold');
  await app.id('status-date').fill('2027-03-31');
  await everywhere('On hold, due in May 2027');
  await app.id('said-month').click();
  await app.choose('June 2027');
  await expect(app.id('due-month')).toHaveText('June 2027');
  await app.id('said-month').click();
  await app.press('Remove the myFitness month');
  await expect(app.id('due-month')).toHaveText('May 2027');
  await app.press('Undo');
  await expect(app.id('due-month')).toHaveText('June 2027');

  await app.id('said-booked').click();
  await app.id('booked-date').fill('2027-06-08');
  await app.id('booked-date').fill('2026-06-08');
  await expect(app.text('That day has passed')).toBeVisible();
  await expect(app.id('said-booked')).toHaveText('I have a day booked');
  await app.id('booked-date').fill('2027-06-08');
  await app.press('Done');
  expect(String(await app.download('Add to calendar'))).toContain('DTSTART;VALUE=DATE:20270608');

  await page.clock.setFixedTime('2027-06-01T12:00');
  await everywhere('Test booked for 8 Jun 2027');
  await expect(app.id('days-left')).toHaveText('7 days');
  await page.clock.setFixedTime('2027-06-09T12:00');
  await everywhere('Next test due in June 2027');
  await expect(app.id('date-warning').first()).toContainText('8 June 2027, has passed');

  await saveOfficial({ age: null });
  await everywhere('Next test due in June 2028');
  await expect(app.id('said-status')).toContainText('Set a status');
  await expect(app.id('date-warning')).toHaveCount(0);
  await expect(app.id('after-failing')).toHaveCount(0);
});

test('more diagnostics than the limit are explained', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-06T12:00');
  await app.import('Date,Score,Type\n10/5/2026,88,diagnostic\n8/1/2026,70,diagnostic');
  await app.id('next-test').click();
  await expect(app.id('diagnostics')).toHaveText('2 of 2');
  await app.choose('Reserve or Guard');
  await expect(app.id('diagnostics')).toHaveText('None left');
  await expect(app.id('diagnostics-note')).toContainText(
    /tagged 2 whole tests.*limit is 1.*before 5 October 2027/,
  );
});

test('an official failure leads to the steps that follow it, and a practice one does not', async ({
  app,
}) => {
  await app.enter({ 'strength-value': '10' });
  await app.press('Score');
  await app.press('Save');
  await expect(app.text('Delete test')).toBeVisible();
  await expect(app.text('What to do now')).toHaveCount(0);
  await app.choose('Official');
  await app.press(/^What to do now/);
  await expect(app.id('after-failing')).toContainText('within 10 duty days');
  await expect(app.id('after-failing')).toBeInViewport({ ratio: 1 });
});
