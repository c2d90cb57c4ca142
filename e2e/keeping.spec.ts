import { readFileSync } from 'node:fs';
import { drive, expect, fixture, test } from './support/app';

test('a half-typed test survives a reload', async ({ app, page }) => {
  await app.enter({ 'cardio-value': '15' });
  await app.written();
  await page.reload();
  await expect(app.id('cardio-value')).toHaveValue('15');
});

test('a reload in mid-save leaves the test or the draft, never both or neither', async ({ app, page }) => {
  await app.enter();
  await app.press('Score');
  await app.written();
  await Promise.all([
    page.waitForEvent('load'),
    app.id('save').evaluate((button) => (button.click(), setTimeout(() => location.assign('/')))),
  ]);
  const drafts = (await app.id('waist').inputValue()) === '34.5' ? 1 : 0;
  expect(drafts + (await app.export()).length).toBe(1);
});

test('a full disk says so and keeps the form', async ({ app, page }) => {
  await app.enter();
  await app.press('Score');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (entry) {
      if (!window.freed && entry.table === 'pending') throw new DOMException('', 'QuotaExceededError');
      return put.call(this, entry);
    };
  });
  await app.press('Save');
  await expect(app.text('out of space')).toBeVisible();
  await page.evaluate('window.freed = true');
  await app.press('Save');
  await expect(app.id('toast')).toHaveText('Saved');
  await app.press('Back');
  expect(await app.export()).toHaveLength(1);
});

test('after a failed load it still scores, and a retry finds the tests', async ({ app, page }) => {
  await app.save();
  await page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    IDBFactory.prototype.open = function (...args) {
      if (!window.mended) throw new DOMException('', 'UnknownError');
      return open.apply(this, args);
    };
  });
  await page.reload();
  await app.enter();
  await expect(app.id('composite')).toHaveText('85.5');
  await app.tab('History');
  await page.evaluate('window.mended = true');
  await app.press('Try again');
  await expect(app.id('history-row')).toHaveCount(1);
});

test('two tabs see each other’s saves', async ({ app, context }) => {
  const other = drive(await context.newPage());
  await other.page.goto('/');
  await Promise.all([app.import('Date,Score\n1/2/2025,80'), other.import('Date,Score\n1/3/2025,81')]);
  for (const tab of [app, other]) await expect(tab.id('history-row')).toHaveCount(2);
});

test('a saved test is relabelled, corrected, deleted and brought back', async ({ app }) => {
  await app.save();
  await app.tab('History');
  await app.id('history-row').click();
  await app.choose('Diagnostic');
  await app.id('note').pressSequentially('windy');
  await app.written();
  await app.press('Correct');
  await app.id('core-value').fill('56');
  await app.press('Score');
  await app.press('Save correction');
  await app.press('Delete test');
  await app.press('Undo');
  await expect(app.id('history-row')).toHaveText(/89.5.*Diagnostic.*windy/);
});

test('an export restores everything after all data was deleted, and adds nothing twice', async ({ app }) => {
  await app.save();
  await app.import(readFileSync(fixture('own-log.csv'), 'utf8'));
  const [before, csv] = [await app.export(), await app.export('CSV')];
  await app.press('Delete all data');
  await app.press('Delete from this device');
  await app.id('confirm').click();
  expect(await app.export()).toEqual([]);
  await app.import(csv);
  await app.import(csv);
  await expect(app.id('toast')).toContainText('Nothing new');
  expect(await app.export()).toEqual(before);
});

for (const [timezoneId, day] of [
  ['Pacific/Honolulu', '2026-07-14'],
  ['Asia/Tokyo', '2026-07-15'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('saved, typed and imported dates are the local day', async ({ app, page }) => {
      await page.clock.setFixedTime(timezoneId === 'Asia/Tokyo' ? '2026-07-14T16:00Z' : '2026-07-15T09:00Z');
      await app.save();
      await app.tab('History');
      await app.press('Past test');
      await app.id('past-date').fill('2025-01-01');
      await app.id('past-score').fill('77.7');
      await app.press('Save');
      await app.press('Import');
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose a file')]);
      await chooser.setFiles(fixture('earlier-app-export.csv'));
      await expect(app.id('preview-row').first()).toContainText('14 July 2026');
      await app.press('Import 2 tests');
      expect((await app.export()).map(({ date, source }) => `${date} ${source}`)).toEqual([
        `${day} app`,
        '2026-07-14 legacy',
        '2026-04-02 legacy',
        '2025-01-01 legacy',
      ]);
    });
  });
}

test('the first launch imports an earlier app’s store once, and leaves it', async ({ page }) => {
  const stored = JSON.stringify([
    {
      savedAt: '2026-07-14T12:00:00.000Z',
      gender: 'male',
      ageGroup: '<25',
      compositeScore: 82,
      passed: true,
      whtrValue: 0,
    },
  ]);
  await page.addInitScript(
    (value) => sessionStorage.seeded ?? (localStorage['pfra-history'] = sessionStorage.seeded = value),
    stored,
  );
  await page.goto('/history');
  const app = drive(page);
  await expect(app.id('history-row')).toContainText('Imported');
  await app.press(/^Delete the test/);
  await expect(app.id('toast')).toContainText('deleted');
  await page.reload();
  expect([await app.export(), await page.evaluate(() => localStorage['pfra-history'])]).toEqual([[], stored]);
});

test('Progress has a true time axis, touch values and a filter, and keeps earlier tests apart', async ({
  app,
}) => {
  await app.subscribe();
  await app.import(
    'Date,Score,Type\n1/1/2025,95,official\n3/1/2026,80,official\n3/11/2026,85,\n6/9/2026,90,official',
  );
  await app.tab('Progress');
  const xs = (await app.id('chart').locator('path').first().getAttribute('d'))
    .split('L')
    .map((point) => parseFloat(point.replace('M', '')));
  expect(xs.map((x) => Math.round((x / xs[2]) * 100))).toEqual([0, 10, 100]);
  await app.id('chart').click({ position: { x: 150, y: 60 } });
  await expect(app.id('touched').first()).toHaveText('85.011 Mar 2026');
  await expect(app.text('Before the 2026 test')).toBeVisible();
  await app.choose('Diagnostic');
  await expect(app.text('two or more scored tests')).toBeVisible();
});

test('the share card is an unofficial picture without a name or a waist', async ({ app }) => {
  await app.enter();
  await app.press('Score');
  await app.press('Share card');
  await expect(app.id('score-card')).toContainText(/Unofficial.*85.5.*Satisfactory/);
  await expect(app.id('score-card')).not.toContainText('34.5');
  const picture = await app.download('Share');
  expect([picture.toString('latin1', 1, 4), picture.readUInt32BE(16)]).toEqual(['PNG', 374 * 3]);
});
