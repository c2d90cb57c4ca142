import { expect, test } from './support/app';

test('after a saved test, Standards shows the chart behind Calculate’s chips', async ({ app, page }) => {
  await app.save();
  await app.tab('Standards');
  await expect(app.id('marked-row')).toHaveText(/15:48.*44.0/);

  await app.tab('Settings');
  await app.select('profile-altitude', '6,600 ft and up');
  await app.tab('Standards');
  await expect(app.id('standards-altitude')).toHaveText('6,600 ft and up');
  await expect(app.id('marked-row')).toHaveCount(0);

  await app.select('standards-event', 'Forearm plank');
  await app.tab('Settings');
  await app.choose('HAMR');
  await app.choose('AFSPECWAR/EOD');
  await app.tab('Standards');
  await expect(page.getByRole('table', { name: '20 m HAMR' })).toBeVisible();
  await expect(app.id('standards-band')).toHaveText('AFSPECWAR/EOD');
});

test('the ends of a timed chart are named for the way that it runs', async ({ app, page }) => {
  await app.enter({ age: '22' });
  await app.tab('Standards');
  await expect(app.id('standards-ends')).toHaveText(/Slowest pass19:45.*Full points13:25/);
  await expect(page.getByRole('row', { name: /Slowest pass/ })).toContainText('19:45');
  await app.select('standards-event', 'Forearm plank');
  await expect(app.id('standards-ends')).toHaveText(/Shortest pass1:35.*Full points3:40/);
  await expect(page.getByRole('row', { name: /Full points/ })).toContainText('3:40');
});
