import { expect, test } from './support/app';

test('each event has its drawings and its own rules, and an address', async ({ app, page }) => {
  await page.goto('/what-counts/no-such-event');
  await expect(app.id('event-name')).toHaveText('1-minute push-ups');
  for (const [event, drawings, panel, rule] of [
    ['Hand-release', 4, 'One repetition', 'hands off the ground'],
    ['Push-ups', 2, 'It ends when', 'rest in the down position'],
    ['Sit-ups', 2, 'How to rest', 'Only in the up position'],
    ['Crunches', 2, 'How to rest', 'In the start position'],
    ['Plank', 2, 'It ends when', 'corrected a third time'],
    ['Run', 2, 'It ends when', 'leave the course'],
    ['Walk', 2, 'What counts', 'at least one foot'],
    ['HAMR', 2, 'It ends when', 'three warnings in a row'],
  ]) {
    await app.choose(event);
    await expect(page.getByRole('group', { name: panel })).toContainText(rule);
    await expect(page.getByRole('img')).toHaveCount(drawings);
  }
  await expect(page.getByText('AFMAN 36-2905').filter({ visible: true })).toHaveCount(1);
  await page.reload();
  await expect(app.id('event-name')).toHaveText('20 m HAMR');
});
