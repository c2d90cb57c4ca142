import { appendFileSync, cpSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { ROOT } from '../scripts/run';
import { drive, expect, test } from './support/app';

test('Back, reload and links to tabs work', async ({ app, page }) => {
  await app.enter();
  await app.press('Score');
  await app.written();
  await page.reload();
  await expect(app.id('result-composite')).toHaveText('85.5');
  await page.goto('/standards');
  await app.tab('History');
  await app.press('Import');
  await expect(page).toHaveURL(/import$/);
  for (const name of ['History', 'Standards']) {
    await page.goBack();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('a screen that fails shows a way back and a way to export', async ({ app, page }) => {
  await app.save();
  await page.route(/groups-screen/, (route) => route.abort());
  await app.press('Group test');
  expect(JSON.parse(await app.download('Export my tests')).tests).toHaveLength(1);
  await app.press('Back to Calculate');
  await expect(app.id('age')).toBeVisible();
});

test('a screen that cannot load offline names the connection, and Try again does not lose the app', async ({
  app,
  page,
  context,
}) => {
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.press('Group test');
  await expect(app.text('No connection')).toBeVisible();
  await app.press('Try again');
  await expect(app.text(/still no connection/)).toBeVisible();
  await context.setOffline(false);
  await app.press('Try again');
  await expect(app.text('Start group test')).toBeVisible();
});

test('a load that is cut short still scores, and offers to finish', async ({ app, page }) => {
  await page.route('**/assets/background-*', (route) => route.abort());
  await page.reload();
  await expect(app.id('toast')).toContainText('has not finished loading');
  await app.enter();
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await Promise.all([page.waitForResponse('**/assets/background-*'), app.press('Reload')]);
  await expect(app.id('composite')).toHaveText('85.5');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('it is installable, and starts offline after one visit, late screens included', async ({
    app,
    page,
    context,
  }) => {
    await app.offlineReady();
    const manifest = await (await context.newCDPSession(page)).send('Page.getAppManifest');
    expect([manifest.errors, JSON.parse(manifest.data).display]).toEqual([[], 'standalone']);
    await context.setOffline(true);
    await page.goto('/timers/hamr');
    await expect(app.id('clock')).toHaveText('0');
    await page.goto('/');
    await app.save();
    expect(await app.export()).toHaveLength(1);
  });

  test('on plain static hosting it is the free plan, and an update keeps the draft', async ({ page }, {
    outputDir: root,
  }) => {
    cpSync(`${ROOT}app/dist`, root, { recursive: true });
    const host = await Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
      root,
      redirect: true,
    });
    const app = drive(page);
    await page.goto(`${await host.listen({ host: '127.0.0.1', port: 0 })}/progress`);
    await expect(app.text('This copy of the app is the free plan')).toBeVisible();
    await app.tab('Settings');
    await expect(app.text(/Sign in|Sandbox/)).toHaveCount(0);

    await app.tab('Calculate');
    await app.enter();
    await app.offlineReady();
    appendFileSync(`${root}/sw.js`, '\n// a newer build');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await Promise.all([page.waitForEvent('load'), app.press('Update')]);
    await expect(app.id('composite')).toHaveText('85.5');
    await host.close();
  });
});
