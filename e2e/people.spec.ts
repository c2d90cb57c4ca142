import axe from 'axe-core';
import { expect, test } from './support/app';
import { startGroup } from './support/group';

/** A pass, a narrow pass at 29, a missed minimum, Tier 2, and one without a run or an age. */
const OCTOBER = `Name,Rank,Flight,Sex,Age,Height,Waist,Push-ups,Sit-ups,Run
Member 1,SSgt,A,M,27,70,34.5,50,48,15:30
Member 2,SrA,A,M,29,70,34.5,40,42,15:30
Member 3,A1C,B,F,22,64,28,5,48,18:00
Member 4,TSgt,B,M,22,70,42,55,50,15:38
Member 5,Amn,B,M,,70,34.5,50,48,`;

async function onDay(app, date, path) {
  await app.written();
  await app.page.clock.setSystemTime(new Date(`${date}T09:00:00`));
  await app.page.goto(path);
}

async function octoberTest(app) {
  await onDay(app, '2026-10-06', '/');
  return startGroup(app, OCTOBER);
}

/** It returns the new test's address. */
async function januaryTest(app, roster) {
  await onDay(app, '2027-01-06', '/groups');
  await app.field('Group name').fill('January');
  await app.press(/^Roster/);
  await app.choose(roster);
  await app.press('Start group test');
  await expect(app.page).toHaveURL(/groups\/./);
  return app.page.url().replace(/\/add$/, '');
}

const listed = (app, ...numbers) =>
  expect(app.id('member-row')).toHaveText(numbers.map((number) => new RegExp(`Member ${number}`)));
const open = (app, text) => app.id('member-row').filter({ hasText: text }).click();

test('the roster is searched, sorted and filtered by each person’s latest test', async ({ app }) => {
  await octoberTest(app);
  await app.press('Back');
  await expect(app.id('today-group')).toContainText('5 members · 4 scored');
  await app.press(/^People/);
  for (const [filter, ...numbers] of [
    ['Failed', 3, 4],
    ['Near', 2],
    ['Tier 2', 4],
    ['Incomplete', 5],
    ['All', 1, 2, 3, 4, 5],
  ]) {
    await app.choose(new RegExp(`^${filter}`));
    await listed(app, ...numbers);
  }
  await app.press(/^Flight:/);
  await app.choose('Flight A (2)');
  await app.press(/^Sort:/);
  await app.choose('Lowest score');
  await listed(app, 2, 1);
  await app.page.getByPlaceholder('Search').fill('ssgt');
  await listed(app, 1);
});

test('a quarter later the ages in doubt are asked for, and a person’s page shows the change', async ({
  app,
  page,
}) => {
  await octoberTest(app);
  const group = await januaryTest(app, 'The whole roster (5)');
  await page.goto(`${group}/ages`);
  await expect(app.id('age-row')).toHaveText([/Member 2.*Was 29 on 6 Oct 2026/s, /Member 5.*No age given/s]);
  await app.choose('30');
  await expect(app.id('ages-left')).toHaveText('1');
  await app.field('Age of Member 5').fill('19');
  await expect(app.id('ages-left')).toHaveText('0');
  await expect(app.id('age-row')).toHaveCount(2);
  await app.press('Done');
  await app.press(/^Add members/);
  await app.id('paste').fill('Name,Waist,Push-ups,Sit-ups,Run\nMember 1,34.5,63,48,15:30');
  await app.press('Update 1 member');
  await expect(page).toHaveURL(group);

  await page.goto('/people');
  await open(app, 'Member 2');
  await expect(app.id('person-details')).toContainText('30 on 6 Jan 2027');
  await app.press('Back');
  await open(app, 'Member 1');
  await expect(app.id('person-composite')).toHaveText('90.0');
  await expect(app.id('person-change')).toContainText(/Since 6 Oct 2026\+4\.5.*Strength10\.5 → 15\.0\+4\.5/);
  await open(app, '6 Oct 2026');
  await expect(app.id('result-composite')).toHaveText('85.5');
  await app.press(/^All their tests/);
  await expect(app.id('member-row')).toHaveCount(2);
});

test('an edit of a person rescores today’s test only when that is asked for', async ({ app, page }) => {
  await octoberTest(app);
  await page.goto('/people');
  await open(app, 'Member 1');
  await app.press('Edit');
  await app.field('Age').fill('47');
  await app.press('Done');
  await expect(app.id('follow-offer')).toContainText('Age: 27 → 47');
  await expect(app.id('person-composite')).toHaveText('85.5');
  await app.press(/^Use the roster’s/);
  await expect(app.id('follow-offer')).toHaveCount(0);
  await expect(app.id('person-category')).toHaveText('Excellent');
});

test('a change of date says whose age it puts in doubt', async ({ app, page }) => {
  const group = await octoberTest(app);
  await app.press('Edit');
  await page.getByRole('dialog').getByLabel('Test date').fill('2026-10-13');
  await expect(page.getByRole('dialog')).toContainText('could change the chart for 1 member');
  await app.press('Save');
  await app.written();
  await page.goto(`${group}/results`);
  await open(app, 'Member 2');
  await expect(app.field('Age')).toHaveValue('');
  await expect(app.text('Given as 29 on 6 Oct 2026. Ask again.')).toBeInViewport();
  await expect(app.id('result-category')).toHaveText('Pending');
});

test('a flight is joined by members who are picked or typed, and nobody is on the roster twice', async ({
  app,
  page,
}) => {
  await octoberTest(app);
  const group = await januaryTest(app, 'Flight A (2)');
  await app.press(/^Add members/);
  await app.field('Name').fill('Member 5');
  await expect(app.text(/On your roster.*Amn · Flight B/)).toBeVisible();
  await app.press('Add member');
  await app.press(/^Pick from your roster.*2 people/);
  await app.press(/^Member 4/, 'checkbox');
  await app.press('Add 1 member');
  await expect(page).toHaveURL(group);
  await page.goto(`${group}/results`);
  await listed(app, 1, 2, 5, 4);
  await open(app, 'Member 5');
  await expect(app.field('Height')).toHaveValue('70');
  await page.goto('/people');
  await listed(app, 1, 2, 3, 4, 5);
});

test('ticks on the roster outlive Back and a reload', async ({ app, page }) => {
  await octoberTest(app);
  await januaryTest(app, 'Flight A (2)');
  await app.press(/^Add members/);
  await app.press(/^Pick from/);
  await app.press(/^Member 4/, 'checkbox');
  await app.press('Back');
  await app.press(/^Pick from/);
  await expect(page.getByRole('checkbox', { name: /^Member 4/ })).toBeChecked();
  await app.press(/^Member 5/, 'checkbox');
  await app.written();
  await page.reload();
  await app.press('Add 2 members');
  await expect(app.id('toast')).toHaveText('2 members added');
});

test('a person is typed in through a failed write and a reload, then removed and brought back', async ({
  app,
  page,
}) => {
  await page.goto('/people');
  await app.press('Add a person');
  await app.press('Add to roster');
  await expect(app.text('Enter a name')).toBeVisible();
  await app.field('Name').fill('Member 1');
  await app.press('Cardio', 'checkbox');
  await app.written();
  await app.failWrites();
  await app.press('Add to roster');
  await expect(app.text(/out of space/)).toBeVisible();
  await page.reload();
  await app.press('Add to roster');
  await open(app, 'Member 1');
  await expect(app.id('person-details')).toContainText('ExemptionsCardio');
  await app.press('Edit');
  await app.press('Remove from roster');
  await expect(page.getByRole('dialog')).toContainText('Remove Member 1?');
  await app.id('confirm').click();
  await expect(app.text('Nobody is on your roster yet')).toBeVisible();
  await app.press('Undo');
  await listed(app, 1);
  await page.goto('/history');
  await expect(app.id('last-copy')).toContainText('No copy made yet');
  await app.export();
  await app.tab('History');
  await expect(app.id('last-copy')).toContainText('1 person not in it');
});

test('the tape guide gives a member in Tier 2 their figure, and leaves the user’s own test alone', async ({
  app,
  page,
}) => {
  await page.goto(`${await octoberTest(app)}/results`);
  await open(app, 'Member 4');
  await app.press('Measure by tape');
  await app.field('Neck').fill('19');
  await app.field('Abdomen').fill('40');
  await app.press(/^Use \d+%/);
  await expect(app.id('tier2')).toContainText('Tier 2 met');
  await app.field('Height').fill('69');
  await expect(app.id('tier2')).toContainText('assessment needed');
  await page.goto('/body-fat');
  await expect(app.text('The tape needs your height')).toBeVisible();
});

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 390],
  ['light', 320],
])
  test.describe(`${colorScheme}, ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });
    test('the roster’s screens have no axe violation', async ({ app, page }) => {
      async function look(text) {
        await expect(app.text(text)).toBeVisible();
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate('axe.run()');
        expect.soft(violations.map(({ id, nodes }) => `${text}: ${id} ${nodes[0].html}`)).toEqual([]);
      }
      await octoberTest(app);
      const group = await januaryTest(app, 'Flight A (2)');
      await app.press(/^Add members/);
      await look('Pick from your roster');
      await app.press(/^Pick from/);
      await app.press(/^Member 5/, 'checkbox');
      await look('All 3 shown');
      await app.press('Add 1 member');
      await app.press(/^Add members/);
      await app
        .id('paste')
        .fill('Name,Waist,Push-ups,Sit-ups,Run,Altitude (ft)\nMember 4,42,50,52,16:00,7000');
      await look('Found on your roster');
      await app.press('Add 1 member');
      await expect(page).toHaveURL(group);
      await page.goto(`${group}/ages`);
      await look('Was 29');
      await page.goto('/groups');
      await look('Continue today’s test');
      await app.press(/^People/);
      await look('6 Oct 2026');
      await open(app, 'Member 4');
      await look('Since 6 Oct');
      await app.press('Edit');
      await look('Usual events');
      await app.press('Done');
      await open(app, 'January');
      await look('their own altitude');
      await app.text('Remove from group').scrollIntoViewIfNeeded();
      await look('Details');
    });
  });
