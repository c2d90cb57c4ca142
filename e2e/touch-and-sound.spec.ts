import { expect, test } from './support/app';
import { rosterOf, startGroup } from './support/group';
import { startHeat, tileOf } from './support/heats';

test.use({ hasTouch: true });

test('two fingers on two tiles count a lap each, and one finger counts once', async ({ app, page }) => {
  const names = ['Member 1', 'Member 2', 'Member 3'];
  const group = await startGroup(app, rosterOf(names, { Waist: 38, 'Push-ups': 40, 'Sit-ups': 40 }));
  await app.written();
  await page.goto(`${group}/heats/run`);
  const at = await startHeat(app);
  await at(110);
  const touchPoints = await Promise.all(
    names.slice(0, 2).map(async (name, id) => {
      const { x, y, width, height } = await tileOf(app, name).boundingBox();
      return { id, x: x + width / 2, y: y + height / 2 };
    }),
  );
  const glass = await page.context().newCDPSession(page);
  await glass.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await glass.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await tileOf(app, 'Member 3').tap();
  for (const name of names) await expect(tileOf(app, name)).toContainText('7left');
  await app.press('Log');
  await expect(page.getByRole('button', { name: /Lap 1 of 8/ })).toHaveCount(3);
  await expect(page.getByText('Second tap, not counted')).toHaveCount(0);
});

test('Safari is told to sound through silent mode only while a clock runs', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.audioSession = { type: 'auto' }));
  await page.clock.install();
  await page.goto('/timers/plank');
  const type = () => page.evaluate(() => navigator.audioSession.type);
  await expect(app.id('clock')).toBeVisible();
  await page.clock.runFor(1000);
  // Playback stops the member's music, which looking at a timer must not do.
  expect(await type()).toBe('auto');
  await app.press('Start');
  await expect.poll(type).toBe('playback');
  await page.clock.fastForward(60_000);
  await app.press('Stop');
  await expect(app.id('practice-result')).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect.poll(type).toBe('auto');
});
