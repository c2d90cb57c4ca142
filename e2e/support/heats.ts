import { expect } from './app';

export const tileOf = (app, name) =>
  app.id('tile').filter({ has: app.page.getByText(name, { exact: true }) });

/**
 * Presses Start with the page's clock held still. It returns `at`, which sets the clock to a number of seconds into
 * the heat and then taps each name that it is given. The HAMR and the plank count in for 5 seconds.
 */
export async function startHeat(app, countInSeconds = 0) {
  const pressedMs = await app.page.evaluate(() => Date.now());
  await app.page.clock.setFixedTime(pressedMs);
  await app.press('Start');
  await expect(app.page.getByRole('button', { name: 'End heat' })).toBeVisible();
  return async function at(seconds, ...names) {
    await app.page.clock.setFixedTime(pressedMs + Math.round((countInSeconds + seconds) * 1000));
    for (const name of names) await tileOf(app, name).click();
  };
}
