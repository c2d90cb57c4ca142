import { drive, expect, test } from './support/app';

async function scored(app, composite, category) {
  await app.press('Score');
  await expect(app.id('result-composite')).toHaveText(composite);
  await expect(app.id('result-category')).toHaveText(category);
}

test('check 1: a fresh install has an empty History and no records', async ({ app }) => {
  await app.tab('History');
  await expect(app.text('No tests yet – score one on Calculate.')).toBeVisible();
  expect(await app.export()).toEqual([]);
});

test('check 2: every maximum is 100 and Excellent', async ({ app }) => {
  await app.select('altitude', '5,250–5,499 ft');
  await app.enter({
    age: '30',
    waist: '32',
    'strength-value': '60',
    'core-value': '54',
    'cardio-value': '1342',
  });
  await scored(app, '100.0', 'Excellent');
});

test('check 3: 80 with a missed minimum is Unsatisfactory', async ({ app }) => {
  await app.enter({ age: '22', 'strength-value': '52', 'core-value': '32', 'cardio-value': '1325' });
  await scored(app, '80.0', 'Unsatisfactory');
  await expect(app.id('result-core')).toContainText('Minimum failed');
  await expect(app.text('Minimum missed: Sit-ups')).toBeVisible();
});

test('check 4: cardio exempt gives an estimate of 100.0', async ({ app }) => {
  await app.enter({ 'strength-value': '67', 'core-value': '58', 'cardio-value': null });
  await app.pick('cardio', 'Exempt');
  await scored(app, '100.0', 'Excellent');
  await expect(app.text('Prorated estimate')).toBeVisible();
  await expect(app.text('PFRA Hold')).toBeVisible();
});

test('check 5: the same run scores by its altitude group', async ({ app }) => {
  await app.enter({ age: '22', 'cardio-value': '1515' });
  for (const [range, points] of [
    ['5,250–5,499 ft', '45.0'],
    ['6,600 ft and up', '46.0'],
  ]) {
    await app.select('altitude', range);
    await expect(app.id('cardio-points')).toHaveText(points);
  }
});

test('check 6: 39 over 70 is 0.55, and a failing test needs Tier 2', async ({ app }) => {
  await app.enter({
    age: '22',
    waist: '39',
    'strength-value': '20',
    'core-value': '58',
    'cardio-value': '1325',
  });
  await scored(app, '77.5', 'Unsatisfactory');
  await expect(app.id('result-bodyComp')).toContainText('Ratio 0.55 · High risk');
  await expect(app.id('tier2')).toContainText('Tier 2 body fat assessment needed');
});

test('check 7: a waist of 33.3 is stored as 33.0', async ({ app }) => {
  await app.save({ waist: '33.3' });
  expect(await app.export()).toMatchObject([{ waistIn: 33 }]);
});

test('check 8: a free member sees 5 of 7 tests and exports all 7', async ({ app }) => {
  await app.seed(7);
  await expect(app.id('paywall-banner')).toContainText('2 older tests hidden');
  await expect(app.id('history-row')).toHaveCount(5);
  expect(await app.export()).toHaveLength(7);
  expect((await app.export('CSV')).trim().split('\r\n')).toHaveLength(8);
});

test('check 9: buying monthly shows all 7 and the charts; a lapse hides them again', async ({ app }) => {
  await app.seed(7);
  await app.tab('Progress');
  await expect(app.text('Sandbox')).toBeVisible();
  await app.press('Buy monthly');
  await expect(app.id('chart').locator('path').first()).toHaveAttribute('d', /^M([^L]+L){6}[^L]+$/);
  await app.tab('History');
  await expect(app.id('history-row')).toHaveCount(7);

  await app.tab('Settings');
  await app.press(/^Subscription/);
  await app.press('Turn off the sandbox subscription');
  await app.press('Back');
  await app.tab('History');
  await expect(app.id('history-row')).toHaveCount(5);
  expect(await app.export()).toHaveLength(7);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });
  for (const launched of ['online', 'offline']) {
    test(`check 10: a test saved offline reaches a second device, launched ${launched}`, async ({
      app,
      page,
      context,
      browser,
      baseURL,
    }) => {
      const email = `${crypto.randomUUID()}@example.com`;
      await app.subscribe();
      await app.signIn(email, 'Create account');
      await expect(app.id('sync-status')).toContainText('Synced');
      await app.press('Back');
      await app.offlineReady();
      await context.setOffline(true);
      if (launched === 'offline') await page.reload();
      await app.save();
      await app.tab('History');
      await expect(app.id('sync-badge')).toContainText(/Offline – will sync.*1 change pending/);
      await context.setOffline(false);
      await expect(app.id('sync-badge')).toHaveText('Synced');

      const second = drive(await browser.newPage({ baseURL }));
      await second.page.goto('/');
      await second.signIn(email);
      await second.press('Back');
      await second.tab('History');
      await expect(second.id('history-row')).toContainText('85.5');
      await second.page.close();
    });
  }
});

test('check 11: a swiped test leaves History, the charts and the export', async ({ app, page }) => {
  await app.subscribe();
  await app.seed(3);
  await expect(app.id('history-row')).toHaveCount(3);
  await app
    .id('history-row')
    .first()
    .hover({ position: { x: 280, y: 20 } });
  const { y } = await app.id('history-row').first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(app.id('history-row')).toHaveCount(2);
  await app.tab('Progress');
  await expect(app.id('chart')).toHaveAccessibleName(/2 tests.*Best: 81.0/);
  expect((await app.export()).map(({ composite }) => composite)).toEqual([81, 80]);
});

test('check 12: the manual opens, and offline says "No connection"', async ({ app, page, context }) => {
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await app.tab('Standards');
  await app.press('Official manual');
  await expect.poll(() => page.evaluate('window.opened')).toMatch(/e-publishing\.af\.mil.*36-2905\.pdf$/);
  await context.setOffline(true);
  await app.press('Official manual');
  await expect(app.text('No connection')).toBeVisible();
});
