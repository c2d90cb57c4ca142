import { readFileSync } from 'node:fs';
import { drive, expect, fixture, test } from './support/app';

test('a half-typed test survives a reload', async ({ app, page }) => {
  await app.enter({ 'cardio-value': '15' });
  await page.reload();
  await expect(app.id('cardio-value')).toHaveValue('15');
});

/** Stops the transaction that writes a test, at `point`, and resolves when it has got there. */
function holdSave(point) {
  const { put } = IDBObjectStore.prototype;
  window.held = new Promise((reached) => {
    IDBObjectStore.prototype.put = function (entry) {
      if (!entry.table.endsWith('/test')) return put.call(this, entry);
      if (point === 'after the commit') {
        this.transaction.addEventListener('complete', reached);
        const request = put.call(this, entry);
        // The app never hears that it was written.
        request.addEventListener('success', (event) => event.stopImmediatePropagation());
        return request;
      }
      const request = put.call(this, entry);
      // A transaction stays open while it has a request under way.
      const keepOpen = () => (this.count().onsuccess = () => (reached(), keepOpen()));
      keepOpen();
      return request;
    };
  });
}

for (const [point, waist, tests] of [
  ['before the commit', '34.5', 0],
  ['after the commit', '', 1],
]) {
  test(`a reload in mid-save, ${point}, leaves the draft or the test, never both or neither`, async ({
    app,
    page,
  }) => {
    await app.enter();
    await app.press('Score');
    await app.written();
    await page.evaluate(holdSave, point);
    await app.press('Save');
    await page.evaluate('window.held.then(() => true)');
    await expect(app.id('toast')).toHaveCount(0);
    await page.goto('/');
    await expect(app.id('waist')).toHaveValue(waist);
    expect(await app.export()).toHaveLength(tests);
  });
}

test('keys that could not be written yet survive a reload', async ({ app, page }) => {
  await app.id('age').waitFor();
  await app.failWrites();
  await app.enter();
  await page.reload();
  await expect(app.id('composite')).toHaveText('85.5');
});

test('with writes failing, a group’s export has what the screen has', async ({ app }) => {
  await app.press('Group test');
  await app.press('Start group test');
  await app.id('paste').fill('Name,Sex,Age,Height,Waist,Sit-ups,Run\nA,M,27,70,34.5,48,15:30');
  await app.press(/^Add \d/);
  await app.press(/^Strength/);
  await app.press('Back');
  await app.failWrites();
  await app.press(/^Strength/);
  await app.id('station-value').fill('50');
  await expect(app.text('The latest entries are not saved')).toBeVisible();
  await app.press('Back');
  await app.press('Print and export');
  expect(String(await app.download(/Results as CSV/))).toContain('85.5');
});

test('a draft is shared by two tabs, and saving in both makes one test', async ({ app, context }) => {
  const other = drive(await context.newPage());
  await other.page.goto('/');
  await other.id('strength-value').fill('50');
  await other.written();
  await app.enter({ 'strength-value': null });
  for (const tab of [app, other]) {
    await expect(tab.id('composite')).toHaveText('85.5');
    await tab.press('Score');
    await tab.id('save').waitFor();
  }
  // Neither tab hears of the other's save in time.
  for (const tab of [app, other])
    await tab.page.evaluate(() => (BroadcastChannel.prototype.postMessage = () => undefined));
  for (const tab of [app, other]) {
    await tab.press('Save');
    await expect(tab.id('toast')).toHaveText('Saved');
  }
  await app.page.goto('/history');
  await expect(app.id('history-row')).toHaveCount(1);
});

test('a correction keeps a note that was changed meanwhile, and asks about a test that was deleted', async ({
  app,
  context,
}) => {
  await app.save();
  const other = drive(await context.newPage());
  await other.page.goto('/history');
  await other.id('history-row').click();
  async function correct(reps, meanwhile) {
    await app.press('Correct');
    await app.id('core-value').fill(reps);
    await meanwhile();
    await other.written();
    await app.press('Score');
    await app.press('Save correction');
  }
  await app.tab('History');
  await app.id('history-row').click();
  await correct('56', () => other.id('note').fill('windy'));
  await expect(other.id('result-composite')).toHaveText('89.5');
  await expect(app.id('note')).toHaveValue('windy');

  await correct('48', () => other.press('Delete test'));
  await expect(app.text('This test was deleted')).toBeVisible();
  await expect(other.id('history-row')).toHaveCount(0);
  await app.press('Bring it back, corrected');
  await expect(other.id('history-row')).toHaveText(/85.5.*windy/s);
});

test('where the browser may erase the data, a save leads to a safe copy, which restores groups too', async ({
  app,
  page,
  newDevice,
}) => {
  await page.evaluate(() => (navigator.storage.persist = async () => false));
  await app.press('Group test');
  await app.press('Start group test');
  await app.id('paste').fill('Name,Sex,Age\nMember A,M,27');
  await app.press(/^Add \d/);
  await app.text('Results and members').waitFor();
  await page.goto('/');
  await app.enter();
  await app.press('Score');
  await app.press('Save');
  await expect(app.id('safe-copy')).toContainText(/may erase.*install the app/);
  const copy = String(await app.download('Download a copy'));
  await expect(app.id('safe-copy')).toContainText('Last copy');
  await app.press('Back');
  await app.save();
  await app.tab('History');
  await expect(app.id('last-copy')).toContainText(/Last copy exported .* · 1 test not in it/);

  const installed = await newDevice();
  await installed.import(copy);
  await expect(installed.id('toast')).toHaveText('1 test, 1 group, 1 person and your profile imported');
  await installed.page.goto('/groups');
  await expect(installed.text('1 member')).toBeVisible();
});

test('where the browser promises to keep the data, a save asks for nothing', async ({ app, page }) => {
  await page.addInitScript(
    () => (navigator.storage.persist = navigator.storage.persisted = async () => true),
  );
  await page.reload();
  await app.enter();
  await app.press('Score');
  await app.press('Save');
  await expect(app.text('Delete test')).toBeVisible();
  await expect(app.id('safe-copy')).toHaveCount(0);
});

test('a full disk says so and keeps the form', async ({ app, page }) => {
  await app.enter();
  await app.press('Score');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (entry) {
      if (!window.freed && entry.table.endsWith('pending')) throw new DOMException('', 'QuotaExceededError');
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

test('after a failed load it still scores, and a retry finds the tests and the draft', async ({
  app,
  page,
}) => {
  await app.save();
  await app.id('waist').fill('31');
  await app.written();
  await page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    IDBFactory.prototype.open = function (...args) {
      if (!sessionStorage.mended) throw new DOMException('', 'UnknownError');
      return open.apply(this, args);
    };
  });
  await page.reload();
  await app.enter({ waist: null });
  await expect(app.id('composite')).toHaveText('65.5');
  await app.tab('History');
  await page.evaluate('sessionStorage.mended = true');
  await app.press('Try again');
  await expect(app.id('history-row')).toHaveCount(1);
  await app.tab('Calculate');
  await app.id('age').fill('28');
  await app.written();
  await page.reload();
  await expect(app.id('waist')).toHaveValue('31');
  await expect(app.id('composite')).toHaveText('85.5');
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
  await expect(app.id('history-row')).toHaveText(/89.5.*Diagnostic.*windy/s);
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
  await app.import(csv, 'Done');
  await expect(app.id('toast')).toContainText('Nothing new');
  // Restoring is a new change, and each field keeps the stamp that it had.
  const stamps = ({ updatedAt, resultChangedAt = updatedAt, ...test }) => ({
    ...test,
    resultChangedAt,
    tagChangedAt: 0,
    noteChangedAt: 0,
  });
  expect((await app.export()).map(stamps)).toEqual(before.map(stamps));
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
  await app.id('history-row').click();
  await app.press('Delete test');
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
