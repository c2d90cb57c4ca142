import { readFileSync } from 'node:fs';
import { expect, fixture, newEmail, test } from './support/app';
import { mailingServer } from './support/mailing-server';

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
  await expect(app.id('sync-status')).toContainText('Upgrade to back up');
  await expect(app.id('sync-status')).not.toContainText(/sign in/i);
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

test('forms keep the typed email, and an error goes when it no longer applies', async ({ app, page }) => {
  const email = newEmail();
  const error = page.getByText('The email or password is wrong.');
  await page.goto('/account');
  await app.id('email').fill(email);
  for (const moveOn of [
    () => app.id('password').fill('another password'),
    () => app.choose('Create account').then(() => app.choose('Sign in')),
    async () => {
      await app.press('Forgot your password?');
      await expect(page.getByRole('dialog').getByTestId('email')).toHaveValue(email);
      await app.press('Send a reset link');
      await expect(app.text(`If ${email} has an account`)).toBeVisible();
    },
  ]) {
    await app.id('password').fill('wrong');
    await app.id('submit').click();
    await expect(error).toBeVisible();
    await moveOn();
    await expect(error).toBeHidden();
    await expect(app.id('email')).toHaveValue(email);
  }
});

test('a sign-in that a busy server turns away is sent again', async ({ app, page }) => {
  const json = { code: 'unavailable', message: 'The server is busy.' };
  await page.addInitScript((json) => {
    const send = window.fetch;
    let refusals = 2;
    window.fetch = async (url, init) =>
      url.endsWith('/auth/register') && refusals-- > 0
        ? Response.json(json, { status: 503, headers: { 'retry-after': '1' } })
        : send(url, init);
  }, json);
  await page.goto('/account');
  await app.choose('Create account');
  await app.id('email').fill(newEmail());
  await app.id('password').fill('correct horse');
  await app.id('submit').click();
  await expect(app.text('Change password')).toBeVisible({ timeout: 20_000 });
});

test('“Download my backup” says what it did', async ({ app, page }) => {
  const email = newEmail();
  await app.signIn(email, 'Create account');
  await app.press('Download my backup');
  await expect(app.id('toast')).toHaveText('Your backup has no tests to download.');

  const signIn = await page.request.post('/auth/sign-in', { data: { email, password: 'correct horse' } });
  const headers = { authorization: `Bearer ${(await signIn.json()).token}` };
  const put = (path, data) => page.request.put(path, { headers, data });
  await put('/sandbox/subscription', { plan: 'monthly' });
  await put('/sync/tests', {
    tests: JSON.parse(readFileSync(fixture('export-v1.json'), 'utf8')).tests.slice(0, 2),
  });
  await put('/sandbox/subscription', { plan: null });
  for (const said of [
    'Downloaded: 2 tests added.',
    'Nothing new. This device already has the 2 tests in your backup.',
  ]) {
    await app.press('Download my backup');
    await expect(app.id('toast')).toHaveText(said);
  }
});

test('a mistyped email is corrected and confirmed, and a refused code is admitted', async ({ app, page }) => {
  const server = await mailingServer();
  try {
    const [mistyped, email] = [newEmail(), newEmail()];
    await page.goto(server.url);
    await app.signIn(mistyped, 'Create account');
    await expect(app.id('confirm-email')).toContainText(mistyped);
    await expect.poll(() => server.lastTo(mistyped)).toContain('Your code');

    server.mailbox.refusing = true;
    await app.press('Email me a code');
    await expect(app.text('The server cannot send email just now')).toBeVisible();
    await expect.poll(server.output).toMatch(/"smtpStatus":451.*Check SMTP_URL/);
    server.mailbox.refusing = false;

    await app.press('Wrong address? Correct it');
    await app.id('email').fill(email);
    await app.id('password').fill('correct horse');
    await app.press('Use this email');
    await expect(app.id('confirm-email')).toContainText(email);
    await expect.poll(() => server.lastTo(email)).toContain('Your code');
    const enterCodeOf = async (address) => {
      await app.id('code').fill(/code is (\d+ \d+)/.exec(server.lastTo(address))[1]);
      await app.press('Confirm email');
    };
    await enterCodeOf(mistyped);
    await expect(app.text('That code is wrong')).toBeVisible();
    await enterCodeOf(email);
    await expect(app.id('toast')).toHaveText('Email confirmed');
    await expect(app.id('confirm-email')).toBeHidden();
  } finally {
    await server.stop();
  }
});
