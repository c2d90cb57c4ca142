// Nothing is lost, and nothing ends up in the wrong account.
import { expect, newEmail, test } from './support/app';

/** A subscriber with one synced test of 85.5. */
async function subscriber(app) {
  const email = newEmail();
  await app.subscribe();
  await app.save();
  await app.syncAs(email, 'Create account');
  return email;
}

/** Calls the server as this account. */
async function callerFor({ request }, email) {
  const { token } = await (
    await request.post('/auth/sign-in', { data: { email, password: 'correct horse' } })
  ).json();
  return async (method, path, data) =>
    (await request.fetch(path, { method, data, headers: { authorization: `Bearer ${token}` } })).json();
}
async function backupOf(page, email) {
  const call = await callerFor(page, email);
  const [{ tests }, { sex, heightIn }] = [
    await call('GET', '/sync/tests'),
    await call('GET', '/sync/profile'),
  ];
  const scores = tests.filter(({ deleted }) => !deleted).map(({ composite }) => composite);
  return { scores: scores.sort(), sex: sex?.value, height: heightIn?.value };
}
async function askToDelete(app, where) {
  await app.tab('Settings');
  await app.press('Delete all data');
  await app.press(where);
}
async function scoresIn(app, ...scores) {
  await app.tab('History');
  await expect(app.id('history-row')).toHaveText(scores.map((score) => new RegExp(`^${score}`)));
}

test('two accounts on one device each keep their own', async ({ app, page, newDevice }) => {
  const a = await subscriber(app);
  const b = newEmail();
  await (await newDevice()).signIn(b, 'Create account');
  await app.signOut();
  await app.signIn(b);
  await app.press('Back');
  await scoresIn(app);
  await app.save({ 'core-value': '56' });
  await app.tab('Settings');
  await app.choose('Female');
  await app.id('profile-height').fill('64');
  await expect.poll(() => backupOf(page, b)).toEqual({ scores: [89.5], sex: 'female', height: 64 });
  await app.signOut();
  await scoresIn(app);
  await expect(app.id('waiting')).toContainText(`${a}: 1 test`);
  await app.syncAs(a);
  await scoresIn(app, 85.5);
  expect(await backupOf(page, a)).toEqual({ scores: [85.5], sex: 'male', height: 70 });
});

test('an existing account is asked about a device’s tests, and not on an empty device', async ({
  app,
  page,
  newDevice,
}) => {
  const email = await subscriber(app);
  const [empty, used] = [await newDevice(), await newDevice()];
  await empty.signIn(email);
  await expect(empty.id('sync-status')).toContainText('Synced');
  await expect(empty.text('Whose tests')).toHaveCount(0);

  await used.save({ height: '72', 'core-value': '56' });
  await used.signIn(email);
  await expect(used.id('sync-status')).toContainText('Synced');
  expect(await backupOf(page, email)).toEqual({ scores: [85.5], sex: 'male', height: 70 });
  await expect(used.id('whose-tests')).toContainText(
    `1 test and a profile from before you signed in. Add them to ${email}?`,
  );
  await used.press('Not mine: keep them apart');
  await used.press('Back');
  await scoresIn(used, 85.5);
  await used.signOut();
  await scoresIn(used, 89.5);
  await used.signIn(email);
  await used.press('Add them to this account');
  await expect.poll(() => backupOf(page, email)).toEqual({ scores: [85.5, 89.5], sex: 'male', height: 70 });
});

/** Holds every sync request, and returns the function that lets them through. */
async function hang(page, path = '**/sync/**') {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(path, (route) => released.then(() => route.continue()));
  return release;
}

test('with the server hanging, Cancel cancels Delete everywhere', async ({ app, page }) => {
  const email = await subscriber(app);
  const release = await hang(page);
  await askToDelete(app, 'Delete everywhere');
  await app.id('confirm').click();
  await app.press('Cancel');
  await app.press('Back');
  await app.save({ 'core-value': '56' });
  release();
  await expect.poll(async () => (await backupOf(page, email)).scores).toEqual([85.5, 89.5]);
  await scoresIn(app, 89.5, 85.5);
});

test('once the erase has been sent, Cancel is not offered', async ({ app, page }) => {
  await subscriber(app);
  const release = await hang(page, '**/sync/erase');
  await askToDelete(app, 'Delete everywhere');
  await expect(page.getByRole('dialog')).toContainText('1 test and a profile');
  await app.id('confirm').click();
  for (const name of ['Cancel', 'Close']) await expect(page.getByRole('button', { name })).toBeDisabled();
  release();
  await expect(app.id('toast')).toHaveText('All data deleted');
});

test('with the server hanging, Delete from this device is done at once, and spares a later test', async ({
  app,
  page,
}) => {
  await subscriber(app);
  const release = await hang(page);
  await app.wake();
  await askToDelete(app, 'Delete from this device');
  await expect(page.getByRole('dialog')).toContainText('Your backup stays');
  await app.id('confirm').click();
  await expect(app.id('toast')).toHaveText('All data deleted');
  await app.save({ 'core-value': '56' });
  const answered = page.waitForResponse('**/sync/**');
  release();
  await answered;
  await app.written();
  await scoresIn(app, 89.5);
});

test('a file restored after Delete everywhere stays', async ({ app, page }) => {
  const email = await subscriber(app);
  await app.press(/^Export/);
  const file = String(await app.download(/Export as JSON/));
  await app.press('Back');
  await askToDelete(app, 'Delete everywhere');
  await app.id('confirm').click();
  await expect(app.id('toast')).toHaveText('All data deleted');
  await app.import(file);
  await app.signIn(email);
  await app.press('Add them to this account');
  await expect.poll(() => backupOf(page, email)).toEqual({ scores: [85.5], sex: 'male', height: 70 });
  await app.press('Back');
  await scoresIn(app, 85.5);
});

test('Delete everywhere empties the other device after a lapse', async ({ app, newDevice }) => {
  const email = await subscriber(app);
  const other = await newDevice();
  await other.syncAs(email);
  await scoresIn(other, 85.5);
  await app.press(/^Subscription/);
  await app.press('Turn off the sandbox subscription');
  await expect(app.text('Buy monthly')).toBeVisible();
  await app.press('Back');
  await askToDelete(app, 'Delete everywhere');
  await app.id('confirm').click();
  await expect(app.id('toast')).toHaveText('All data deleted');
  await other.wake();
  await scoresIn(other);
  await other.tab('Settings');
  await expect(other.id('profile-height')).toHaveValue('');
});

test('after deleting the account and making a new one, deleting warns of the only copies', async ({
  app,
  page,
}) => {
  await subscriber(app);
  await app.press(/^Subscription/);
  await app.press('Turn off the sandbox subscription');
  await app.press('Back');
  await app.id('sync-badge').click();
  await app.press('Delete account');
  await app.id('password').fill('correct horse');
  await app.id('submit').click();
  await expect(app.id('toast')).toHaveText('Account deleted');
  await app.press('Back');
  await app.signIn(newEmail(), 'Create account');
  await app.press('Back');
  await askToDelete(app, 'Delete from this device');
  await expect(page.getByRole('dialog')).toContainText('These are the only copies of 1 test');
});

test('a note from one device and a tag from another are both kept', async ({ app, newDevice }) => {
  const email = await subscriber(app);
  const other = await newDevice();
  await other.syncAs(email);
  for (const device of [app, other]) {
    await device.tab('History');
    await device.id('history-row').click();
    await device.id('note').waitFor();
    await device.page.context().setOffline(true);
  }
  await app.id('note').fill('windy');
  await other.choose('Official');
  for (const device of [app, other]) {
    await device.press('Back');
    await expect(device.id('sync-badge')).toContainText('1 change pending');
    await device.page.context().setOffline(false);
    await expect(device.id('sync-badge')).toContainText('Synced');
  }
  await app.wake();
  for (const device of [app, other]) await expect(device.id('history-row')).toHaveText(/Official.*windy/s);
});

test('a profile field that the app does not know stops nothing', async ({ app, page }) => {
  const email = await subscriber(app);
  const call = await callerFor(page, email);
  expect(
    await call('PUT', '/sync/profile', { rank: { value: 'E-4', updatedAt: new Date().toISOString() } }),
  ).not.toHaveProperty('code');
  await app.save({ 'core-value': '56' });
  await expect.poll(async () => (await backupOf(page, email)).scores).toEqual([85.5, 89.5]);
  await app.tab('History');
  await expect(app.id('sync-badge')).toContainText('Synced');
});

test('when the password changes elsewhere, the app says that backup has stopped, and goes on after a sign-in', async ({
  app,
  page,
  newDevice,
}) => {
  const email = await subscriber(app);
  const web = await newDevice();
  await web.syncAs(email);
  const call = await callerFor(page, email);
  await call('POST', '/auth/change-password', { password: 'correct horse', newPassword: 'correct horse' });
  await web.save({ 'core-value': '56' });
  await scoresIn(web, 89.5, 85.5);
  await expect(web.id('sync-badge')).toHaveText(/Signed out: sign in to back up.*1 test not backed up/);
  await web.page.goto('/settings');
  await expect(web.id('sync-badge')).toContainText('Signed out');
  await expect(web.text(/Upgrade/)).toHaveCount(0);
  await web.syncAs(email);
  expect((await backupOf(page, email)).scores).toEqual([85.5, 89.5]);
});
