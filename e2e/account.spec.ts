import { expect, newEmail, test } from './support/app';

test('signed out, nothing but the app itself is asked for', async ({ app, page }) => {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await app.subscribe();
  await app.save();
  await page.reload();
  await app.export();
  expect(paths.filter((path) => /^\/(sync|auth|session|billing|sandbox)/.test(path))).toEqual([]);
});

test('without a subscription sync asks for an upgrade, and goes on after one', async ({ app }) => {
  await app.save();
  await app.signIn(newEmail(), 'Create account');
  await expect(app.id('sync-status')).toContainText('Upgrade or sign in');
  await app.press('Upgrade');
  await app.press('Buy yearly');
  await app.press('Back');
  await expect(app.id('sync-status')).toContainText('Synced');
});

test('a reset link from the sandbox’s email sets a new password and signs the app out', async ({
  app,
  page,
  server,
}) => {
  const email = newEmail();
  await app.save();
  await app.signIn(email, 'Create account');
  await page.request.post('/auth/request-reset', { data: { email } });
  await expect.poll(server.output).toContain(email);
  await page.goto(/http\S+/.exec(server.output().split(email)[1])[0]);
  await page.getByLabel('New password').fill('a new password');
  await app.press('Change password');
  await expect(app.text('Password changed')).toBeVisible();

  await page.goto('/account');
  await app.id('email').fill(email);
  await app.id('password').fill('correct horse');
  await app.id('submit').click();
  await expect(app.text('The email or password is wrong.')).toBeVisible();
  await app.id('password').fill('a new password');
  await app.id('submit').click();
  await app.press('Change password');
  await app.id('password').fill('a new password');
  await app.id('newPassword').fill('a third password');
  await app.id('submit').click();
  await app.press('Delete account');
  await app.id('password').fill('a third password');
  await app.id('submit').click();
  await expect(app.id('toast')).toHaveText('Account deleted');
  await app.press('Back');
  expect(await app.export()).toHaveLength(1);
});
