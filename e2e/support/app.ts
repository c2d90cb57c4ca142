import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { ROOT } from '../../scripts/run';
import { serve } from '../../scripts/serve';
import { TYPED_TEST } from './typed-test';

export { expect };
export const newEmail = () => `${crypto.randomUUID()}@example.com`;
export const fixture = (name) => `${ROOT}core/test/fixtures/${name}`;

/** What a person does with one page of the app. Screens that are out of view do not count. */
export function drive(page) {
  const app = {
    page,
    id: (id) => page.getByTestId(id).filter({ visible: true }),
    text: (text) => page.getByText(text).filter({ visible: true }).first(),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    press: (name, role = 'button') =>
      page
        .getByRole(role, { name, exact: typeof name === 'string' })
        .first()
        .click(),
    choose: (name) => app.press(name, 'radio'),
    tab: (name) => app.press(name, 'tab'),
    async select(id, option) {
      await app.id(id).click();
      await page.getByRole('dialog').getByRole('radio', { name: option }).click();
    },
    /** Chooses an event, or ticks "Exempt" or "Did not finish", in a component's sheet on Calculate. */
    async pick(component, name) {
      await app.id(`${component}-picker`).click();
      const sheet = page.getByRole('dialog');
      await sheet.getByRole('radio', { name }).or(sheet.getByRole('checkbox', { name })).first().click();
    },
    async date(date) {
      await app.id('date-tile').click();
      await app.id('date').fill(date);
      await app.press('Done');
    },
    /** By default a male of 27 who scores 85.5. */
    async enter(changes = {}) {
      await app.id('sex-male').click();
      const values = {
        ...TYPED_TEST,
        ...changes,
      };
      for (const [id, text] of Object.entries(values)) if (text !== null) await app.id(id).fill(text);
    },
    async save(changes) {
      await app.tab('Calculate');
      await app.enter(changes);
      await app.press('Score');
      await app.press('Save');
      await expect(page.getByRole('heading', { name: 'Saved test' })).toBeVisible();
      await app.press('Back');
    },
    async import(text, button = /^Import \d/) {
      await app.tab('History');
      await app.press('Import');
      await app.id('paste').fill(text);
      await app.press(button);
      await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
    },
    /** Past tests, one a month from March 2026. */
    seed: (count) =>
      app.import(
        `Date,Score\n${Array.from({ length: count }, (_, index) => `${index + 3}/1/2026,${80 + index}`).join('\n')}`,
      ),
    async download(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.press(name)]);
      return readFileSync(await download.path());
    },
    async export(kind = 'JSON') {
      await app.tab('Settings');
      await app.press(/^Export/);
      const text = String(await app.download(new RegExp(`Export as ${kind}`)));
      await app.press('Back');
      return kind === 'JSON' ? JSON.parse(text).tests : text;
    },
    async subscribe() {
      await app.tab('Settings');
      await app.press(/^Subscription/);
      await app.press('Buy monthly');
      await expect(app.text('You have PFRA Pro')).toBeVisible();
      await app.press('Back');
    },
    async signIn(email, mode = 'Sign in') {
      await app.tab('Settings');
      await app.id('sync-badge').click();
      await app.choose(mode);
      await app.id('email').fill(email);
      await app.id('password').fill('correct horse');
      await app.id('submit').click();
      await expect(app.text('Change password')).toBeVisible();
    },
    async signOut() {
      await app.tab('Settings');
      await app.id('sync-badge').click();
      await app.press(/^Sign out/);
      await expect(app.id('email')).toBeVisible();
      await app.press('Back');
    },
    /** Signs in, waits for the first sync, and returns to Settings. */
    async syncAs(email, mode) {
      await app.signIn(email, mode);
      await expect(app.id('sync-status')).toContainText('Synced');
      await app.press('Back');
    },
    /** Until the next load. */
    failWrites: () =>
      page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('', 'QuotaExceededError');
        };
      }),
    /** As when the app returns to the front. */
    wake: () => page.evaluate(() => window.dispatchEvent(new Event('online'))),
    /** Resolves once every write that the page has begun is on disk. */
    written: () =>
      page.evaluate(async () => {
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        const done = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const db = await done(indexedDB.open('pfra'));
        // A write that waits its turn begins when the one before it ends.
        for (let turn = 0; turn < 5; turn += 1)
          await done(db.transaction('entries').objectStore('entries').count());
        db.close();
      }),
    offlineReady: () =>
      page.waitForFunction(() => navigator.serviceWorker.controller && localStorage.getItem('pfra.host')),
  };
  return app;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const data = mkdtempSync(join(tmpdir(), 'pfra-e2e-'));
      const server = await serve(['--sandbox', '--data', data]);
      await use(server);
      await server.stop();
      rmSync(data, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  /** Opens the app on another device. */
  newDevice: async ({ browser, server }, use) => {
    const contexts = [];
    await use(async () => {
      contexts.push(await browser.newContext({ baseURL: server.url }));
      const page = await contexts.at(-1).newPage();
      await page.goto('/');
      return drive(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  /** Every test also checks that nothing threw, broke the security policy or left this machine. */
  app: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
    );
    page.on(
      'request',
      (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && faults.push(request.url()),
    );
    await page.goto('/');
    await expect(page.locator('html.drawn')).toHaveCount(0);
    await use(drive(page));
    expect(faults).toEqual([]);
  },
});
