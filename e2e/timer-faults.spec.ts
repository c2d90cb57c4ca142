import { expect, test } from './support/app';

async function open(app, event, changes = {}) {
  await app.enter(changes);
  await app.written();
  await app.page.clock.install();
  await app.page.goto(`/timers/${event}`);
  await expect(app.id('clock')).toBeVisible();
}

async function runFor(app, ms) {
  await app.press('Start');
  await expect(app.page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await app.page.clock.fastForward(ms);
}

for (const [event, field, typed] of [
  ['plank', 'core-value', '52'],
  ['run2mi', 'cardio-value', '1530'],
])
  test(`a slow second tap on Stop keeps the ${event} and leaves Calculate alone`, async ({ app, page }) => {
    await open(app, event, { [field]: typed });
    await runFor(app, event === 'plank' ? 125_000 : 960_000);
    const { x, y, width, height } = await page.getByRole('button', { name: 'Stop' }).boundingBox();
    await app.press('Stop');
    const result = await app.id('practice-result').inputValue();
    for (const across of [0.1, 0.9])
      for (const down of [0.1, 0.9]) {
        await page.waitForTimeout(600);
        await page.mouse.click(x + width * across, y + height * down);
        await expect(app.id('practice-result')).toHaveValue(result);
      }
    await page.goto('/');
    await expect(app.id(field)).toHaveValue(typed);
  });

test('a HAMR corrected from 51 to 40 shows the figures for 40', async ({ app }) => {
  await open(app, 'hamr');
  await runFor(app, 5000 + 386_000);
  await app.press('Stop');
  await app.id('practice-result').fill('51');
  await expect(app.id('clock')).toHaveText('51');
  await expect(app.page.getByRole('timer')).toContainText('points');
  await app.id('practice-result').fill('40');
  await expect(app.id('clock')).toHaveText('40');
  await expect(app.page.getByRole('timer')).toContainText('Level 5, shuttle 8');
});

test('a run stopped at 3:21 earns no points, and says why', async ({ app }) => {
  await open(app, 'run2mi');
  await runFor(app, 200_200);
  await app.press('Stop');
  await expect(app.id('clock')).toHaveText(/3:2\d/);
  await expect(app.page.getByRole('timer')).not.toContainText('points');
  await expect(app.page.getByRole('timer')).toContainText('Too short for the whole 2-mile run');
});

test('a goal time of 1675 says why there are no targets', async ({ app, page }) => {
  await open(app, 'run2mi');
  await app.id('goal-time').fill('1675');
  await app.press('Start');
  await expect(app.text(/seconds from 00 to 59/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
});
