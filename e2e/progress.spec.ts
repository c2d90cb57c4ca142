import { expect, test } from './support/app';

const LOG =
  'Date,Score,Type\n3/1/2026,80,official\n4/11/2026,85,\n6/9/2026,90,official\n8/9/2026,82,official';

const panel = (app, part = 'composite') => app.id(`trend-${part}`).first();
const chart = (app, part) => panel(app, part).getByTestId('chart');
const reading = (app, part) => panel(app, part).getByTestId('touched');

/** The corners of the line as it is drawn. */
async function drawn(app, part) {
  const path = await chart(app, part).locator('path').first().getAttribute('d');
  return (path ?? '').split('L').map((corner) => corner.replace('M', '').split(',').map(Number));
}
const corners = (app, part) => expect.poll(async () => (await drawn(app, part)).length);

async function progressOf(app, log) {
  await app.subscribe();
  await app.import(log);
  await app.tab('Progress');
}

test('the line follows the filter, a save, a delete and a resize', async ({ app, page }) => {
  await progressOf(app, LOG);
  await corners(app).toBe(4);
  await app.choose('Official');
  await corners(app).toBe(3);
  await app.choose('All');
  await corners(app).toBe(4);

  await app.save();
  await app.tab('Progress');
  await corners(app).toBe(5);

  await app.tab('History');
  await app.id('history-row').first().click();
  await app.press('Delete test');
  await app.tab('Progress');
  await corners(app).toBe(4);

  const end = async () => (await drawn(app)).at(-1)[0];
  const before = await end();
  await page.setViewportSize({ width: 590, height: 844 });
  await expect.poll(end).toBe(before + 200);
});

test('a 100.0 with a failed walk is marked, and is not the best', async ({ app }) => {
  await progressOf(app, LOG);
  await expect(panel(app)).not.toContainText(/Failed|Estimate/);
  await app.tab('Settings');
  await app.choose('Walk');
  const perfect = { age: '22', waist: '32', 'strength-value': '67', 'core-value': '58' };
  await app.save({ ...perfect, 'cardio-value': '2500' });
  await app.tab('Progress');
  await expect(reading(app)).toContainText('100.0');
  await expect(panel(app).getByText(/^Best/)).toHaveText(/: 90.0$/);
  await expect(chart(app)).toHaveAccessibleName(/Best: 90.0/);
  await expect(reading(app)).toContainText(/Failed.*Estimate/);
  await expect(panel(app).getByTestId('key')).toContainText('failed test');
  await expect(app.id('headline')).toContainText('Last test failed');
  await expect(chart(app).getByTestId('marks-cross')).toHaveCount(1);

  await app.save({ ...perfect, 'cardio-value': '1500' });
  await app.tab('Progress');
  await expect(panel(app).getByText(/^Best/)).toHaveText(/estimate: 100.0$/);
  await expect(panel(app).getByTestId('key')).toContainText('Estimate');
  await expect(chart(app).getByTestId('marks-diamond')).toHaveCount(1);
  await expect(app.id('headline')).toContainText('Passing again');
});

test('two tests on one day are both reached, by touch and by keyboard', async ({ app, page }) => {
  await progressOf(app, 'Date,Score\n3/1/2026,80\n6/9/2026,85\n6/9/2026,88\n9/9/2026,91');
  await corners(app).toBe(4);
  const { width } = await chart(app).boundingBox();
  const scores = new Set();
  const note = async () => scores.add((await reading(app).textContent()).slice(0, 4));
  for (let x = 4; x < width; x += 12) {
    await chart(app).click({ position: { x, y: 60 } });
    await note();
  }
  expect([...scores].sort()).toEqual(['80.0', '85.0', '88.0', '91.0']);

  scores.clear();
  await panel(app).getByRole('button', { name: 'Earlier' }).focus();
  for (let presses = 0; presses < 3; presses += 1) {
    await page.keyboard.press('Enter');
    await note();
  }
  expect([...scores].sort()).toEqual(['80.0', '85.0', '88.0']);
});

test('the slab says whether the member is getting better, under each filter', async ({ app }) => {
  await progressOf(app, `${LOG}\n9/9/2026,86.5,`);
  await expect(app.id('headline')).toContainText(/\+4.5.*Getting better.*82.0.*86.5.*\+6.5 since/s);
  await app.choose('Official');
  await expect(app.id('headline')).toContainText(/−8.0.*Slipping.*\+2.0 since/s);
});

test('results are charted one event at a time, and better is up', async ({ app }) => {
  await app.subscribe();
  await app.save({ waist: '36', 'cardio-value': '1630' });
  await app.save();
  await app.tab('Settings');
  await app.choose('HAMR');
  await app.save({ 'cardio-value': '60' });
  await app.tab('Progress');
  await expect(reading(app, 'cardio')).toContainText('60 shuttles');

  await app.choose('Run');
  await expect(panel(app, 'cardio')).toContainText('1:00 faster since');
  await expect(reading(app, 'cardio')).toContainText('15:30');
  await corners(app, 'cardio').toBe(2);
  for (const part of ['cardio', 'bodyComp']) {
    const [[, first], [, second]] = await drawn(app, part);
    expect(second).toBeLessThan(first);
  }
  await expect(panel(app, 'bodyComp')).toContainText('1.5 in smaller since');

  await panel(app, 'cardio').getByRole('radio', { name: 'Points' }).click();
  await corners(app, 'cardio').toBe(3);
});

test('the paywall shows a marked example and the saving, without the chart library', async ({
  app,
  page,
}) => {
  await app.tab('Progress');
  await expect(page.getByRole('img', { name: /^Example/ })).toBeVisible();
  await expect(app.text('Example, not your tests')).toBeVisible();
  // 14.99 against 12 × 1.99.
  await expect(app.text('Save 37%')).toBeVisible();
  const scripts = await page.evaluate(() =>
    Promise.all(
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(async ({ name }) => (await fetch(name)).text()),
    ),
  );
  expect(scripts.some((code) => code.includes('Example, not your tests'))).toBe(true);
  expect(scripts.some((code) => code.includes('LineChartProvider'))).toBe(false);
});
