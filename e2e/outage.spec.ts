import { expect, newEmail, test } from './support/app';

test('"No connection" ends with the outage', async ({ app, context }) => {
  await app.tab('Standards');
  await expect(app.text('Official manual')).toBeVisible();
  await context.setOffline(true);
  await app.press('Official manual');
  await expect(app.text('No connection')).toBeVisible();
  await context.setOffline(false);
  await expect(app.text('No connection')).toHaveCount(0);
});

test('so does "cannot be reached", while a refusal stays', async ({ app, page, context }) => {
  await app.tab('Settings');
  await app.id('sync-badge').click();
  await app.choose('Sign in');
  await app.id('email').fill(newEmail());
  await app.id('password').fill('correct horse');
  await app.id('submit').click();
  const alert = page.getByRole('alert').filter({ hasText: /\w/ });
  await expect(alert).toContainText(/password/i);
  await context.setOffline(true);
  await context.setOffline(false);
  await app.wake();
  await expect(alert).toContainText(/password/i);

  await context.setOffline(true);
  await app.id('submit').click();
  await expect(alert).toContainText('cannot be reached');
  await context.setOffline(false);
  await expect(alert).toHaveCount(0);
});
