import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { expect, fixture, test } from './support/app';
import { fakeCamera } from './support/camera';
import { rosterOf, startGroup } from './support/group';
import { chooseFile, handOverFile, scanFrom } from './support/hand-over';

const names = (count) => Array.from({ length: count }, (_, index) => `Member ${index + 1}`);

/** Types down the strength station, from its first member. */
async function countPushUps(app, address, counts) {
  await app.page.goto(`${address}/enter/strength`);
  for (const [index, count] of counts.entries()) {
    if (index > 0) await app.press('Next');
    await app.id('station-value').fill(count);
  }
  await app.written();
}

async function expectAccessible({ page }) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  expect(violations.map(({ id, nodes }) => `${id} ${nodes[0].html}`)).toEqual([]);
}

test.describe('with no network', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a code of 60 members that one device draws is read by another’s camera', async ({
    app,
    context,
    newDevice,
  }) => {
    const leader = await newDevice();
    const address = await startGroup(
      leader,
      rosterOf(names(60), { Waist: 34, 'Push-ups': 50, Run: '15:30' }),
    );
    await leader.page.goto(`${address}/hand-over`);
    await expect(leader.id('code')).toBeVisible();
    await expectAccessible(leader);

    await app.offlineReady();
    await context.setOffline(true);
    const decoders = [];
    app.page.on(
      'response',
      (response) => /decode/.test(response.url()) && decoders.push(response.fromServiceWorker()),
    );
    await app.page.goto('/receive');
    const camera = await fakeCamera(app.page);
    await expect(app.text('Take a test from another phone')).toBeVisible();
    expect([await camera.asked(), decoders]).toEqual([0, []]);
    await app.press('Scan a code');
    await camera.film(leader.page);
    await expect(app.id('change-count')).toHaveText('60');
    expect([await camera.asked(), await camera.on(), decoders]).toEqual([1, 0, [true]]);
    await app.press('Add this test');
    await expect(app.page).toHaveURL(address);
    await expect(app.text('60 members')).toBeVisible();
  });
});

test('blanks are filled, a disagreement is chosen once, and the second time adds nothing', async ({
  app,
  newDevice,
}) => {
  const address = await startGroup(app, rosterOf(names(3)));
  const helper = await newDevice();
  await helper.page.goto('/receive');
  await chooseFile(helper, await handOverFile(app, address));
  await helper.press('Add this test');
  await expect(helper.page).toHaveURL(address);
  await countPushUps(app, address, ['50']);
  await countPushUps(helper, address, ['52', '41']);

  const file = await handOverFile(helper, address);
  await app.page.goto(`${address}/hand-over`);
  await app.press('Receive their results');
  await chooseFile(app, file);
  await expect(app.id('question')).toContainText(/Member 1.*Strength.*Push-ups · 50.*Push-ups · 52/);
  await expect(app.id('filled')).toContainText(/Strength.*1 member/);
  await expect(app.page.getByRole('button', { name: '1 left to choose' })).toBeDisabled();
  await expectAccessible(app);
  await app.choose(/Other phone/);
  await app.press('Cancel');
  await chooseFile(app, file);
  await app.choose(/This phone.*50/);
  await app.press('Merge');
  await expect(app.page).toHaveURL(address);

  await app.page.goto(`${address}/receive`);
  await chooseFile(app, file);
  await expect(app.text('Nothing new')).toBeVisible();

  await app.page.goto(`${address}/hand-over`);
  await helper.press('Receive their results');
  await scanFrom(helper, app);
  await expect(helper.id('corrections')).toContainText('Push-ups · 52 → Push-ups · 50');
  await expect(helper.id('change-count')).toHaveText('1');
  await helper.failWrites();
  await helper.press('Merge');
  await expect(helper.text('Nothing was changed')).toBeVisible();
  await expect(helper.id('corrections')).toBeVisible();
});

test('another test, a newer format, a safe copy and junk are each named, and change nothing', async ({
  app,
}) => {
  const address = await startGroup(app, rosterOf(names(2)));
  const before = String(await handOverFile(app, address));
  const other = readFileSync(fixture('hand-over-v1.json'), 'utf8');
  for (const [content, message] of [
    [other, 'This is another test: “Flight test”'],
    [before.replace('"format":1', '"format":2'), 'from a newer version'],
    [readFileSync(fixture('export-v2.json')), 'This is a safe copy'],
    [before.slice(0, 300), 'damaged or cut short'],
    ['Name,Sex\nMember 1,M', 'not a group test or a result'],
  ]) {
    await app.page.goto(`${address}/receive`);
    await chooseFile(app, content);
    await expect(app.page.getByRole('alert')).toContainText(message);
  }
  expect(String(await handOverFile(app, address))).toBe(before);
});

test('the camera is released on Stop and on leaving, and a refusal says what to do', async ({ app }) => {
  await app.page.goto('/receive');
  const camera = await fakeCamera(app.page);
  const key = (name) => app.page.getByRole('button', { name, exact: true }).press('Enter');
  for (const way of ['Stop scanning', 'Back']) {
    await key('Scan a code');
    await expect.poll(camera.on).toBe(1);
    await expectAccessible(app);
    await key(way);
    await expect.poll(camera.on).toBe(0);
  }
  await app.page.goto('/receive');
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await app.press('Scan a code');
  await expect(app.page.getByRole('alert')).toContainText('The camera is not allowed');
});

test('a member’s own result is added once, and a corrected one updates it', async ({ app, newDevice }) => {
  const leader = await newDevice();
  await leader.save();
  await leader.save({ 'strength-value': '60' });
  const [first, second] = (await leader.export()).sort((a, b) => a.composite - b.composite);
  const receive = async (result, id = first.id) => {
    await app.page.goto('/receive');
    await chooseFile(app, JSON.stringify({ app: 'pfra-calculator', format: 2, tests: [{ ...result, id }] }));
  };
  const scores = async () => (await app.export()).map(({ composite }) => composite);

  await receive(first);
  await expect(app.id('received-composite')).toHaveText('85.5');
  await expect(app.id('received-test')).toContainText(/Male, 25.29/);
  await expectAccessible(app);
  await app.press('Add to my History');
  expect(await scores()).toEqual([85.5]);
  await receive(first);
  await expect(app.text('already in your History')).toBeVisible();
  await receive(first, second.id);
  await expect(app.text('already in your History')).toBeVisible();
  await receive(second, second.id);
  await expect(app.text('a different test on that day')).toBeVisible();
  await receive(second);
  await expect(app.id('corrections')).toContainText('Push-ups 50 → Push-ups 60');
  await app.press('Update my result');
  expect(await scores()).toEqual([second.composite]);
  await receive(first);
  await expect(app.text('seems newer')).toBeVisible();
  await app.press('Replace my result');
  expect(await scores()).toEqual([85.5]);
});
