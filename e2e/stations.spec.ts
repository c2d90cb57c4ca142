import axe from 'axe-core';
import { drive, expect, test } from './support/app';
import { rosterOf, startGroup } from './support/group';

const names = (count) => Array.from({ length: count }, (_, index) => `Member ${index + 1}`);
const row = (app, number) =>
  app.id('member-row').filter({ has: app.page.getByText(`Member ${number}`, { exact: true }) });

/** Returns the group's address. */
async function openStation(app, station, roster = rosterOf(names(3))) {
  const address = await startGroup(app, roster);
  await app.press(new RegExp(`^${station}`));
  await expect(app.id('station-value')).toBeFocused();
  return address;
}

test('each runner is shown what they need, which follows their other results and their event', async ({
  app,
  page,
}) => {
  const address = await openStation(
    app,
    'Cardio',
    [
      'Name,Sex,Age,Height,Waist,Push-ups,Sit-ups',
      'Member 1,M,27,70,38,40,40',
      'Member 2,M,27,70,34.5,10,48',
      'Member 3,M,27,70,34.5,50,',
    ].join('\n'),
  );
  await expect(app.id('member-row')).toHaveText([
    /Run · Needs 14:51 to pass/,
    /Cannot pass: Push-ups minimum missed/,
    /Minimum 19:55; a pass depends/,
  ]);
  await expect(app.id('station-targets')).toHaveText(/Needs 14:51 to pass/);
  await page.keyboard.type('1900\n');
  await expect(row(app, 1)).toContainText('Not enough to pass');
  await row(app, 1).click();
  await app.choose('HAMR');
  await expect(row(app, 1)).toHaveText(/Needs \d+ shuttles to pass/);
  const before = await row(app, 1).textContent();
  await app.written();
  await page.goto(`${address}/enter/strength`);
  await app.id('station-value').fill('50');
  await app.written();
  await page.goto(`${address}/enter/cardio`);
  await expect(row(app, 1)).toHaveText(/Needs \d+ shuttles to pass/);
  await expect(row(app, 1)).not.toHaveText(before);
});

test('41 and then Did not finish fails this member, and unticking brings the 41 back', async ({
  app,
  page,
}) => {
  await openStation(app, 'Strength');
  await page.keyboard.type('41');
  await app.press('Did not finish', 'checkbox');
  await expect(app.id('member-row')).toHaveText([/DNF$/, /–$/, /–$/]);
  await app.press('Did not finish', 'checkbox');
  await expect(app.id('station-value')).toHaveValue('41');
});

test('a value that comes back is replaced by typing, not added to', async ({ app, page }) => {
  await openStation(app, 'Strength');
  await page.keyboard.type('41');
  for (let tick = 0; tick < 2; tick += 1) await app.press('Did not finish', 'checkbox');
  await page.keyboard.type('42');
  await expect(app.id('station-value')).toHaveValue('42');
});

test('a walker who was timed on Run keeps the time', async ({ app, page }) => {
  await openStation(app, 'Cardio');
  await page.keyboard.type('1530');
  await app.choose('Walk');
  await expect(row(app, 1)).toHaveText(/Walk.*15:30Passed/);
  await app.choose('HAMR');
  await expect(app.id('station-value')).toHaveValue('');
  await app.choose('Run');
  await expect(row(app, 1)).toHaveText(/Run.*15:3044.0 points/);
});

test('a tapped member who has 50 gets 52, also as the current one', async ({ app, page }) => {
  await openStation(app, 'Strength');
  await page.keyboard.type('50\n50');
  await row(app, 2).click();
  await page.keyboard.type('52');
  await row(app, 1).click();
  await page.keyboard.type('52');
  await expect(app.id('member-row')).toHaveText([/63521\d\.\d points/, /63521\d\.\d points/, /–$/]);
});

test('a tapped member stays under the finger', async ({ app }) => {
  await openStation(app, 'Strength', rosterOf(names(30)));
  const before = await row(app, 5).boundingBox();
  await row(app, 5).dblclick();
  await expect(app.id('current-member')).toHaveText('Member 5');
  await app.written();
  expect(await row(app, 5).boundingBox()).toEqual(before);
});

test('a member’s own altitude and date are said beside their points', async ({ app }) => {
  await openStation(
    app,
    'Cardio',
    'Name,Sex,Age,Run,Altitude,Date\nMember 1,M,27,15:30,7000,\nMember 2,M,27,15:30,,\nMember 3,M,27,15:30,,2026-07-14',
  );
  await expect(app.id('member-row')).toHaveText([
    /Scored for 6,600 ft and up.*46.0 points/,
    /^(?!.*Own).*44.0 points/,
    /Scored for 14 Jul 2026.*44.0 points/,
  ]);
});

test('a double Next on the last member skips nobody at the next station', async ({ app, page }) => {
  await openStation(app, 'Waist', rosterOf(names(2)));
  await page.keyboard.type('34\n35\n\n');
  await expect(page.getByRole('heading', { name: 'Strength: 1 of 2' })).toBeVisible();
  await page.keyboard.type('50\n51');
  await page.getByRole('button', { name: 'Next' }).dblclick();
  await page.keyboard.type('48');
  await expect(page.getByRole('heading', { name: 'Core: 1 of 2' })).toBeVisible();
  await expect(app.id('member-row')).toHaveText([/48.*points/, /–$/]);
});

test('within the list every Next counts, so two of them pass someone who is absent', async ({
  app,
  page,
}) => {
  await openStation(app, 'Strength');
  await page.keyboard.type('50\n\n51');
  await expect(app.id('member-row')).toHaveText([/50.*points/, /–$/, /51.*points/]);
});

test('keys for an exempt member are refused by name, and change nothing', async ({ app, page }) => {
  await openStation(app, 'Strength');
  await page.keyboard.type('41');
  await app.press('Exempt', 'checkbox');
  await page.keyboard.type('52');
  await expect(page.getByRole('alert').filter({ hasText: 'Member 1 is exempt' })).toBeVisible();
  await app.press('Exempt', 'checkbox');
  await expect(app.id('station-value')).toHaveValue('41');
  await expect(app.text('is exempt')).toHaveCount(0);
});

test('keys for a member who was removed in another tab reach nobody else', async ({ app, page, context }) => {
  const address = await openStation(app, 'Strength');
  await page.keyboard.type('50\n4');
  await app.written();
  const other = drive(await context.newPage());
  await other.page.goto(`${address}/results`);
  await other.press(/Member 2/);
  await other.press(/^Remove/);
  await other.id('confirm').click();
  await expect(app.text('Member 2 was removed from this group')).toBeVisible();
  await page.keyboard.type('1');
  await expect(app.id('member-row')).toHaveText([/50.*points/, /–$/]);
  await app.press('Go on with Member 3');
  await expect(app.id('station-value')).toBeFocused();
  await page.keyboard.type('45');
  await expect(app.id('member-row')).toHaveText([/50.*points/, /45.*points/]);
});

test('a reload returns to the same member, past one who is absent', async ({ app, page }) => {
  await openStation(app, 'Strength', rosterOf(names(4)));
  await row(app, 2).click();
  await page.keyboard.type('50\n4');
  await app.written();
  await page.reload();
  await expect(app.id('current-member')).toHaveText('Member 3');
  await expect(app.id('station-value')).toHaveValue('4');
  await page.keyboard.type('45');
  await expect(row(app, 3)).toHaveText(/63458.5 points/);
  await expect(row(app, 1)).toHaveText(/–$/);
});

test('three waist readings give the waist, a fourth is asked for, and all are kept', async ({
  app,
  page,
}) => {
  await openStation(app, 'Waist');
  await app.press('Three readings', 'checkbox');
  await page.keyboard.type('34.75\n34.5\n35\n');
  await expect(row(app, 1)).toHaveText(/Readings 34.75, 34.5, 3534.520.0 points/);
  await page.keyboard.type('33\n35\n35.5\n');
  await expect(app.field('Reading 4')).toBeFocused();
  await expect(app.text('Take a fourth')).toBeVisible();
  await app.press('Next');
  await expect(row(app, 2)).toHaveText(/\(needs a fourth\)–$/);
  await row(app, 2).click();
  await page.keyboard.type('\n\n\n35\n');
  await expect(app.id('current-member')).toHaveText('Member 3');
  await app.written();
  await page.reload();
  await row(app, 2).click();
  await expect(app.field('Reading 1')).toHaveValue('33');
  await expect(app.field('Reading 4')).toHaveValue('35');
  await expect(row(app, 2)).toHaveText(/Readings 33, 35, 35.5, 353519.0 points/);
});

test('a single waist outlasts unfinished readings, and readings outlast a single waist', async ({
  app,
  page,
}) => {
  await openStation(app, 'Waist');
  await page.keyboard.type('36');
  await app.press('Three readings', 'checkbox');
  await page.keyboard.type('34\n34\n');
  await expect(row(app, 1)).toHaveText(/361\d\.\d points/);
  await page.keyboard.type('34');
  await expect(row(app, 1)).toHaveText(/3420.0 points/);
  await app.press('Three readings', 'checkbox');
  await page.keyboard.type('35');
  await expect(row(app, 1)).toHaveText(/Readings 34, 34, 34 \(not used\)3519.0 points/);
});

for (const colorScheme of ['light', 'dark'])
  test(`a station has no axe violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await openStation(app, 'Waist', rosterOf(names(1)));
    await app.press('Three readings', 'checkbox');
    await page.evaluate(axe.source);
    for (const keys of ['33\n35\n36\n', '35\n30\n35\n2030']) {
      await page.keyboard.type(keys);
      expect((await page.evaluate('axe.run()')).violations.map(({ id }) => id)).toEqual([]);
    }
  });
