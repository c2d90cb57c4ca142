import axe from 'axe-core';
import { expect, test } from './support/app';

async function expectAccessible(page) {
  await page.evaluate(axe.source);
  expect((await page.evaluate('axe.run()')).violations).toEqual([]);
}

test('a member starts the sessions, ticks them off over a week, and takes the plan away', async ({
  app,
  page,
}) => {
  const openOn = async (day) => {
    await app.written();
    await page.clock.setFixedTime(new Date(2027, 0, day, 12));
    await page.goto('/sessions');
  };
  await page.clock.setFixedTime(new Date(2027, 0, 6, 11));
  await page.reload();
  await app.save();
  await openOn(6);
  await app.choose('Level 2');
  await expect(app.text(/Split squats 10–15 reps/)).toBeVisible();
  await expectAccessible(page);
  await app.press('Start week 1 today');
  await expect(app.id('sessions-today')).toHaveText('Today: Bodyweight day');
  await expect(app.id('reminder')).toHaveCount(0);
  await expectAccessible(page);

  await app.id('session-1').click();
  await expect(app.id('own-events')).toHaveText('For your test: Push-ups');
  await expectAccessible(page);
  await app.press('Time the running');
  await expect(app.text('Get ready')).toBeVisible();
  await page.clock.setFixedTime(new Date(2027, 0, 6, 12, 1));
  await expect(app.text(/Jog 1 of 7/)).toBeVisible();
  await app.press('Back');
  await app.press('Mark as done');
  await expect(app.id('session-done')).toHaveText('Done on Wed 6 Jan');

  await openOn(7);
  await expect(app.id('sessions-today')).toHaveText('Rest day');
  await app.choose('HAMR');
  await expect(app.id('session-1')).toContainText('Track repeats');
  await expect(app.id('other-event')).toContainText('2-mile run');
  await expect(app.id('sessions-done')).toHaveText('1/3');
  await app.press('Bodyweight day done', 'checkbox');
  await expect(app.id('sessions-done')).toHaveText('0/3');
  await app.choose('2-mile run');
  await app.press('Bodyweight day done', 'checkbox');
  await expect(app.id('sessions-done')).toHaveText('1/3');

  await openOn(13);
  await expect(app.id('sessions-board')).toContainText('Week 2 of');
  await expect(app.id('sessions-done')).toHaveText('0/3');
  await app.press('Earlier week');
  await expect(page.getByRole('checkbox', { name: 'Bodyweight day done' })).toBeChecked();
  expect(String(await app.download('Add to calendar'))).toContain('DTSTART;VALUE=DATE:20270113');
  await app.press('Print the plan');
  await expect(page.frameLocator('#printout').locator('body')).toContainText('85.5');

  await app.press('I am on a medical profile', 'checkbox');
  await expect(app.text("Follow your provider's plan")).toBeVisible();
  await expect(app.id('week')).toHaveCount(0);
  await app.press('My profile has ended');
  await expect(app.id('sessions-board')).toContainText('Week 2 of');

  await openOn(6 + 12 * 7);
  await expect(app.text('This plan has ended')).toBeVisible();
  await app.press('Start a new plan');
  await app.press('Start week 1 today');
  await expect(app.id('sessions-board')).toContainText('Week 1 of 12 · Level 2');
});
