import { expect, test } from './support/app';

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

test('training is not in the first load, and sounds and workbooks load only when used', async ({
  app,
  page,
}) => {
  const get = async (path) => (await page.request.get(path)).text();
  const first = (await Promise.all((await get('/')).match(/\/assets\/[^"]+\.js/g).map(get))).join();
  expect(first).toContain('Start with sex and age');
  expect(first).not.toMatch(/If you tested today|Keep this goal|Bodyweight day|Undo lap|I have a day booked/);
  await app.tab('Settings');
  await expect(app.text('Usual events')).toBeVisible();
  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(loaded.join()).not.toMatch(/tape-form|\.wav|workbook/);
});
