import { expect, test } from './support/app';

const heading = ({ page }, name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
const sheets = ({ page }, count) => expect(page.getByRole('dialog')).toHaveCount(count);
/** The browser's history follows the screen a moment later. */
async function back({ page }) {
  await page.waitForTimeout(300);
  await page.evaluate(() => void setTimeout(() => history.back()));
}

test('Back closes a sheet on the first screen, each time, and then leaves', async ({ app, page }) => {
  await app.enter();
  for (const opener of ['altitude', 'cardio-picker']) {
    await app.id(opener).click();
    await sheets(app, 1);
    await back(app);
    await sheets(app, 0);
    await expect(app.id('composite')).toHaveText('85.5');
  }
  await app.id('altitude').click();
  await app.press('Close');
  await back(app);
  await expect(page).toHaveURL('about:blank');
});

test('Back closes a sheet and keeps its screen, and Forward does not leave a dead step', async ({
  app,
  page,
}) => {
  await app.press('Train');
  await app.id('train-when').click();
  await app.id('said-booked').click();
  await sheets(app, 1);
  await back(app);
  await sheets(app, 0);
  await heading(app, 'Next test');
  await page.evaluate(() => history.forward());
  await back(app);
  await heading(app, 'Train');
  await back(app);
  await heading(app, 'PFRA');
});

test('Back from a correction goes to History, and the correction waits', async ({ app }) => {
  await app.save();
  await app.tab('History');
  await app.id('history-row').click();
  await app.press('Correct');
  await app.id('strength-value').fill('55');
  await app.id('altitude').click();
  await sheets(app, 1);
  await back(app);
  await sheets(app, 0);
  await app.press('Score');
  await heading(app, 'Result');
  await back(app);
  await heading(app, 'Correct a saved test');
  await back(app);
  await heading(app, 'History');
  await app.tab('Calculate');
  await expect(app.id('strength-value')).toHaveValue('55');
});

test('Back from correcting a test that was just saved goes to History, and is no trap', async ({
  app,
  page,
}) => {
  await app.enter();
  await app.press('Score');
  await app.press('Save');
  await app.press('Correct');
  await back(app);
  await heading(app, 'History');
  await back(app);
  await expect(page).toHaveURL('about:blank');
});
