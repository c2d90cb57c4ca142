import Papa from 'papaparse';
import { workbookOf } from '../core/test/files/workbook';
import { expect, fixture, test } from './support/app';

const NAMES = ['=1+1', '<b>bold</b>', ...Array.from({ length: 28 }, (_, index) => `Member ${index + 3}`)];

async function startGroup(app, names = NAMES) {
  await app.press('Group test');
  await app.press('Start group test');
  await app
    .id('paste')
    .fill(`Name\tSex\tAge\tHeight\n${names.map((name) => `${name}\tM\t27\t5'10"`).join('\n')}`);
  await app.press(/^Add \d/);
}

test('30 pasted members reach an export in about 16 actions each, through a reload half-way', async ({
  app,
  page,
}) => {
  await startGroup(app);
  let actions = 0;
  const press = (name) => ((actions += 1), app.press(name));
  const type = (keys) => ((actions += keys.length), page.keyboard.type(keys));

  await press(/^Waist/);
  await expect(app.id('station-value')).toBeFocused();
  await type(`${'34.5\n'.repeat(29)}42\n${'50\n'.repeat(15)}`);
  await app.written();
  await page.reload();
  await expect(app.id('current-member')).toHaveText('Member 16');
  await expect(app.id('station-value')).toBeFocused();
  await expect(app.id('member-row').filter({ hasText: 'Member 15' })).toHaveText(
    /Min 28 · Max 63.*50.*10.5 points/,
  );
  await type(`${'50\n'.repeat(15)}30\n${'48\n'.repeat(29)}${'1530\n'.repeat(30)}`);

  await expect(app.id('summary')).toHaveText(/84.5.*Satisfactory28.*Unsatisfactory2/);
  for (const name of ['Failed (2)', 'Tier 2 (1)', 'Incomplete (0)'])
    await expect(page.getByRole('radio', { name })).toBeVisible();
  await page.goto(page.url().replace('/results', '/export'));
  const csv = String(await app.download(/^Results as CSV/));
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(data.map(({ name }) => name)).toEqual(["'=1+1", ...NAMES.slice(1)]);
  expect(data.map(({ composite }) => composite)).toEqual(['74.5', ...Array(28).fill('85.5'), '65.5']);
  // Two more for the way back from the summary and the export itself.
  expect((actions + 2) / 30).toBeLessThan(16.2);

  await app.press(/^Print results/);
  await expect(page.frameLocator('#printout').locator('tbody tr').nth(1)).toContainText('<b>bold</b>');
  await page.goto('/history');
  await expect(app.text('No tests yet')).toBeVisible();
});

test('a slow Next skips nobody, and a tapped member’s result is replaced by typing', async ({
  app,
  page,
}) => {
  await startGroup(app, ['A', 'B', 'C', 'D']);
  await app.press(/^Strength/);
  await expect(app.id('station-value')).toBeFocused();
  await page.clock.install();
  for (const reps of ['50', '51', '52']) {
    await page.keyboard.type(reps);
    await page.clock.fastForward(2000);
    await page.keyboard.press('Enter');
  }
  await app.id('member-row').first().click();
  await page.keyboard.type('55');
  await expect(app.id('member-row')).toHaveText([/^A.*55/, /^B.*51/, /^C.*52/, /^D(?!.*points)/]);
  await app.choose('Hand-release');
  await app.choose('Push-ups');
  await expect(app.id('station-value')).toHaveValue('55');
});

test('a roster file names its bad cell; members have their own events and open to a Result', async ({
  app,
  page,
}) => {
  await app.press('Group test');
  await app.press('Start group test');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose a file')]);
  await chooser.setFiles(fixture('roster-from-excel.csv'));
  await expect(app.id('problems')).toContainText('Line 8, column "Push-ups"');
  await app.press('Add 4 members');
  await app.press(/^Strength/);
  await expect(app.id('current-member')).toHaveText('Member D');
  await app.choose('Hand-release');
  await app.press('Did not finish', 'checkbox');
  await app.press('Back');
  await app.press(/^Results and members/);
  await app.choose('Failed (2)');
  await app.press(/Member D.*Did not finish: Hand-release/);
  await expect(app.id('result-category')).toHaveText('Unsatisfactory');
});

test('a typed member joins, a roster is reused, and a group is deleted', async ({ app }) => {
  await app.press('Group test');
  await app.field('Group name').fill('July');
  await app.press('Start group test');
  await app.field('Name').fill('A');
  await app.choose('Female');
  await app.field('Age').fill('30');
  await app.field('Height').fill('64');
  await app.press('Add member');
  await app.press('Done: 1 member');
  await app.press('Back');
  await app.press(/^Roster/);
  await app.choose(/^July/);
  await app.press('Start group test');
  await expect(app.text('1 of 1 entered')).toBeVisible();
  await app.press('Delete group');
  await app.id('confirm').click();
  await expect(app.page.getByRole('button', { name: /1 member/ })).toHaveText([/July/]);
});

test('a workbook of 2,000 members is read, and one more is refused', async ({ app, page }) => {
  await app.press('Group test');
  await app.press('Start group test');
  for (const [members, message] of [
    [2001, 'more than 2,000 members'],
    [2000, '2,000 new members'],
  ]) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(/^Choose a/)]);
    await chooser.setFiles({
      name: 'flight.xlsx',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(workbookOf(members)),
    });
    await expect(app.text(message)).toBeVisible();
  }
  await app.press('Add 2,000 members');
  await expect(app.text('2,000 of 2,000 entered')).toBeVisible();
});

test('Next passes over an exempt member', async ({ app, page }) => {
  await startGroup(app, ['A', 'B', 'C']);
  await app.press(/^Waist/);
  await app.id('member-row').nth(1).click();
  await app.press('Exempt', 'checkbox');
  await app.id('member-row').first().click();
  await page.keyboard.type('34');
  await app.press('Next');
  await expect(app.id('current-member')).toHaveText('C');
  await expect(app.id('station-value')).toBeFocused();
});
