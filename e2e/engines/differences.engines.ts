// What the engines do differently from Chromium, or might.
import { test } from './fixtures';

test('keys typed before the code comes all count, and a tap selects a figure', async ({ app, host }) => {
  const arrive = host.holdCode();
  await app.goto(host.url);
  await app.enter({ 'cardio-value': '15' });
  arrive();
  await app.expect(() => document.documentElement.className).not.toMatch(/drawn/);
  await app.type('30');
  await app.shown('composite').toBe('85.5');
  await app.tap('waist');
  await app.type('42\n');
  await app.shown('composite').toBe('65.5');
});

test('what a tab gained while out of view is there when it is shown', async ({ app, server }) => {
  await app.goto(server.url);
  await app.expect(() => document.body.textContent).toContain('Buy monthly');
  await app.tab('Progress');
  await app.screen().toMatch(/Excellent 90.*Buy monthly/s);
});

test('an empty date field does not show today', async ({ app, host }) => {
  await app.goto(`${host.url}/settings`);
  const cover = () => {
    const field = document.querySelector('input[type=date]');
    return field && getComputedStyle(field).webkitTextFillColor;
  };
  await app.expect(cover).toBe('rgba(0, 0, 0, 0)');
  await app.screen().toMatch(/Birth date\s+Not set/);
});

test('the share card is drawn, and downloaded if the share sheet refuses a late call', async ({
  app,
  host,
}) => {
  await app.goto(host.url);
  await app.enter();
  await app.tap('score');
  await app.press('Share card');
  await app.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    HTMLAnchorElement.prototype.click = function () {
      window.picture = Object.assign(new Image(), { src: this.href });
    };
  });
  await app.tap('share');
  /** The share of the picture that is in the green of "Satisfactory". */
  const green = () => {
    const { naturalWidth: width, naturalHeight: height, complete } = window.picture ?? {};
    if (!complete) return 0;
    const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
    context.drawImage(window.picture, 0, 0);
    const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
    return pixels.filter((pixel) => pixel === 0xff8bd662).length / pixels.length;
  };
  await app.expect(green).toBeGreaterThan(0.001);
});

test('a page that is left in mid-write does not hold up the next', async ({ app, host }) => {
  await app.goto(host.url);
  await app.enter({ 'cardio-value': '153' });
  await app.expect(() => document.documentElement.className).not.toMatch(/drawn/);
  // The next write lasts until the page is left. Safari then keeps the page, frozen, for Back.
  await app.evaluate(() => {
    const begin = IDBDatabase.prototype.transaction;
    IDBDatabase.prototype.transaction = function (...given) {
      IDBDatabase.prototype.transaction = begin;
      const transaction = begin.apply(this, given);
      const stayBusy = () => window.left || (transaction.objectStore('entries').count().onsuccess = stayBusy);
      stayBusy();
      window.writing = true;
      return transaction;
    };
    addEventListener('pagehide', () => (window.left = true));
  });
  await app.type('0');
  await app.expect(() => window.writing).toBe(true);
  await app.goto(`${host.url}/history`);
  await app.screen().toContain('No tests yet');

  await app.evaluate(() => history.back());
  await app.shown('composite').toBe('85.5');
  await app.tap('score');
  await app.screen().toContain('Result');
  await app.press('Back');
  await app.shown('cardio-value').toBe('1530');
  await app.tap('score');
  await app.press('Save');
  await app.screen().toContain('Saved test');
});
