import { expect, test } from './support/app';

/** Loads an address with the app's code held back, and returns the function that lets it through. */
async function loadWithoutCode(page, path = '/', held = /assets\/.*\.js/) {
  const { promise, resolve } = withResolvers();
  await page.route(held, (route) => promise.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
  return resolve;
}

function withResolvers() {
  let resolve;
  return { promise: new Promise((given) => (resolve = given)), resolve };
}

const loadWithoutScreens = (page) => loadWithoutCode(page, '/', /assets\/screens-.*\.js/);

const asNew = (page) => page.addInitScript(() => localStorage.clear());

test('keys and taps that come before the code all count, in the same fields', async ({ app, page }) => {
  await asNew(page);
  const arrive = await loadWithoutCode(page);
  await expect(app.text('Start with sex and age')).toBeVisible();
  await app.id('sex-male').click();
  await page.keyboard.type('27\n70\n34.5\n50\n48\n15');
  const field = await app.id('cardio-value').elementHandle();
  arrive();
  await expect(app.id('strength-points')).toHaveText('10.5');
  await page.keyboard.type('30');
  await expect(app.id('composite')).toHaveText('85.5');
  expect(await field.evaluate((input) => input === document.activeElement)).toBe(true);
  await page.reload();
  await expect(app.id('composite')).toHaveText('85.5');
});

test('a tick before the code is kept, with the Score that follows it', async ({ app, page }) => {
  await asNew(page);
  const arrive = await loadWithoutCode(page);
  await app.id('dont-save').click();
  await app.enter();
  await app.press('Score');
  arrive();
  await expect(page.getByRole('button', { name: 'Next person' })).toBeVisible();
});

test('early keys do not rewrite a saved test whose correction was left open', async ({ app, page }) => {
  await app.save();
  await app.tab('History');
  await app.id('history-row').click();
  await app.press(/^Correct/);
  await app.written();
  const arrive = await loadWithoutCode(page);
  await app.id('waist').fill('40');
  arrive();
  await expect(app.id('composite')).toHaveText('85.5');
  await app.press('Cancel');
  await app.tab('Calculate');
  await expect(app.id('waist')).toHaveValue('40');
});

test('Next in the last field, before the code, opens the result', async ({ app, page }) => {
  const arrive = await loadWithoutCode(page);
  await app.enter();
  await page.keyboard.press('Enter');
  arrive();
  await expect(app.id('result-composite')).toHaveText('85.5');
});

test('a returning member sees no wrong event or score first, and early keys go to their own event', async ({
  app,
  page,
}) => {
  await app.save();
  await app.tab('Settings');
  await app.choose('Hand-release');
  await app.written();
  const arrive = await loadWithoutCode(page);
  await app.id('strength-value').fill('40');
  await expect(app.text(/Push-ups|Pending|Start with/)).toHaveCount(0);
  arrive();
  await expect(app.id('strength-picker')).toContainText('Hand-release');
  await expect(app.id('strength-value')).toHaveValue('40');
});

test('the page is in the system’s theme before the code, and another address shows no Calculate', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await loadWithoutCode(page);
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 14)');
  const arrive = await loadWithoutCode(page, '/history');
  await expect(app.id('age')).toHaveCount(0);
  arrive();
  await expect(app.text('No tests yet')).toBeVisible();
});

test('the drawn form scores before the screens’ code has come, and React adopts it as it stands', async ({
  app,
  page,
}) => {
  const arrive = await loadWithoutScreens(page);
  await app.enter({ 'core-value': null });
  await app.id('core-value').fill('2');
  await expect(app.text('Type on, or press Next')).toBeVisible();
  await page.keyboard.type('1\n');
  await expect(app.id('category')).toHaveText('Unsatisfactory');
  await expect(app.text('Minimum missed: Sit-ups')).toBeVisible();
  arrive();
  await expect(page.locator('html.drawn')).toHaveCount(0);
  await expect(app.id('composite')).toHaveText('74.5');
  await expect(app.id('sex-male')).toBeChecked();
  await app.id('core-value').fill('48');
  await expect(app.id('category')).toHaveText('Satisfactory');
  await expect(app.text('Minimum missed')).toHaveCount(0);
});

test('the drawn form scores by what is stored, and shows no score that a waiting tap would change', async ({
  app,
  page,
}) => {
  await app.pick('strength', 'hand-release');
  await app.enter({ age: '45' });
  const score = await app.id('composite').textContent();
  await app.written();
  const arrive = await loadWithoutScreens(page);
  await expect(app.id('composite')).toHaveText(score);
  await expect(app.id('age')).toHaveValue('45');
  await page.getByTestId('specwar').dispatchEvent('click');
  await expect(app.id('composite')).toHaveCount(0);
  arrive();
  await expect(app.id('specwar')).toBeChecked();
  await expect(app.id('composite')).not.toHaveText(score);
});

test('keys between the scorer and the screens do not rewrite a correction that was left open', async ({
  app,
  page,
}) => {
  await app.save();
  await app.tab('History');
  await app.id('history-row').click();
  await app.press(/^Correct/);
  await app.written();
  const arrive = await loadWithoutScreens(page);
  await page.waitForLoadState('load');
  await app.written();
  await app.id('sex-female').click();
  await expect(app.id('strength-value')).toBeDisabled();
  await expect(app.id('composite')).toHaveCount(0);
  arrive();
  await expect(app.id('composite')).toHaveText('85.5');
  await page.keyboard.type('0');
  await expect(app.id('strength-value')).toHaveValue('50');
});

test('a line that wraps makes room for itself', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  const foot = async (id) =>
    app
      .id(id)
      .boundingBox()
      .then(({ y, height }) => y + height);
  await app.enter({ 'strength-value': '1', 'core-value': '1', 'cardio-value': '1599' });
  await page.keyboard.press('Enter');
  await expect(app.id('cardio-hint')).toContainText('then seconds from 00 to 59');
  await expect
    .poll(async () => (await foot('cardio-panel')) - (await foot('cardio-hint')))
    .toBeGreaterThan(0);
});

test('the drawn form has the member’s captions, and gives no verdict on a test that it cannot show', async ({
  app,
  page,
}) => {
  await app.pick('core', 'plank');
  await app.enter({ 'core-value': '230' });
  await app.pick('strength', /^Exempt/);
  await app.written();
  const arrive = await loadWithoutScreens(page);
  await expect(app.id('core-panel').getByText('Time', { exact: true })).toBeVisible();
  await expect(app.id('strength-value')).toBeDisabled();
  await expect(app.id('category')).toHaveCount(0);
  arrive();
  await expect(app.text('Prorated estimate')).toBeVisible();
});

test('a stored value that arrives in the field under the thumb is replaced by the next keys', async ({
  app,
  page,
}) => {
  await app.enter();
  await app.written();
  const arrive = await loadWithoutCode(page);
  await app.id('waist').click();
  arrive();
  await expect(app.id('waist')).toHaveValue('34.5');
  await page.keyboard.type('42\n');
  await expect(app.id('composite')).toHaveText('65.5');
});

test('no frame shows the standard chart’s score while a tick on AFSPECWAR/EOD waits', async ({
  app,
  page,
}) => {
  await asNew(page);
  const arrive = await loadWithoutCode(page);
  await app.id('specwar').click();
  await app.enter({ age: '45', 'strength-value': '28', 'core-value': '35', 'cardio-value': '1730' });
  await page.evaluate(() => {
    window.seen = new Set();
    (function look() {
      window.seen.add(document.querySelector('[data-testid=composite]').textContent);
      requestAnimationFrame(look);
    })();
  });
  arrive();
  await expect.poll(() => page.evaluate(() => [...window.seen])).toEqual(['–', '62.0']);
});

test('a Clear that waits for the screens does not erase what is typed after it', async ({ app, page }) => {
  await asNew(page);
  const arrive = await loadWithoutScreens(page);
  await app.press('Clear');
  await app.enter();
  arrive();
  await expect(page.locator('html.drawn')).toHaveCount(0);
  await app.written();
  await expect(app.id('composite')).toHaveText('85.5');
});

test('a guest’s stored values are in sight in the drawn form', async ({ app, page }) => {
  await app.id('dont-save').click();
  await app.enter();
  await app.written();
  await loadWithoutScreens(page);
  await expect(app.id('waist')).toHaveValue('34.5');
});

test('screens that fail to load say so, and a reload has what was typed', async ({ app, page }) => {
  await page.route(/assets\/screens-/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Check the connection');
  await app.enter();
  await page.unrouteAll();
  await app.press('reload', 'link');
  await expect(app.id('sex-male')).toBeChecked();
  await expect(app.id('composite')).toHaveText('85.5');
});
