import { expect, test } from './support/app';
import { rosterOf, startGroup } from './support/group';

const RESULTS = { Waist: 34.5, 'Push-ups': 50, 'Sit-ups': 48, Run: '15:30' };

async function openMember(app, group, name) {
  await app.written();
  await app.page.goto(`${group}/results`);
  await app.id('member-row').filter({ hasText: name }).click();
}

async function typeLatecomer(app) {
  await app.field('Name').fill('Member 2');
  await app.choose('Female');
  await app.field('Age').fill('30');
}

test('a latecomer who is filled in is added by Done', async ({ app, page }) => {
  const group = await startGroup(app, rosterOf(['Member 1']));
  await app.press(/^Add members/);
  await typeLatecomer(app);
  await app.press(/^Done/);
  await expect(page).toHaveURL(group);
  await page.goto(`${group}/results`);
  await expect(app.id('member-row')).toHaveText([/Member 1/, /Member 2/]);
});

test('a half-typed latecomer outlives Back and a reload, and Done says what is missing', async ({
  app,
  page,
}) => {
  await startGroup(app, rosterOf(['Member 1']));
  await app.press(/^Add members/);
  await typeLatecomer(app);
  await app.press('Back');
  await app.press(/^Add members/);
  await expect(app.field('Name')).toHaveValue('Member 2');
  await app.field('Name').fill('');
  await app.written();
  await page.reload();
  await expect(app.field('Age')).toHaveValue('30');
  await app.press(/^Done/);
  await expect(app.text(/Enter a name/)).toBeVisible();
});

test('a member’s own altitude is shown, and can be changed', async ({ app }) => {
  const group = await startGroup(app, rosterOf(['Member 1'], { ...RESULTS, 'Altitude (ft)': 7000 }));
  await openMember(app, group, 'Member 1');
  await expect(app.id('result-composite')).toHaveText('87.5');
  await app.press('Altitude: 6,600 ft and up');
  await app.choose('Below 5,250 ft');
  await expect(app.id('result-composite')).toHaveText('85.5');
});

test('a birth date can be changed, removed, brought back and entered again', async ({ app, page }) => {
  const group = await startGroup(app, 'Name,Sex,DOB\nMember 1,M,1999-05-02');
  await openMember(app, group, 'Member 1');
  const born = page.getByLabel('Birth date', { exact: true });
  await expect(born).toHaveValue('1999-05-02');
  await app.press('Type an age instead');
  await expect(born).toHaveValue('');
  await app.press('Undo');
  await expect(born).toHaveValue('1999-05-02');
  await app.press('Type an age instead');
  await born.fill('1984-05-02');
  await app.written();
  await page.reload();
  await expect(born).toHaveValue('1984-05-02');
});

test('a name cannot be emptied, even a letter at a time', async ({ app, page }) => {
  await openMember(app, await startGroup(app, rosterOf(['Member 1'])), 'Member 1');
  await app.field('Name').press('End');
  for (let key = 0; key < 'Member 1'.length; key += 1) await page.keyboard.press('Backspace');
  await expect(app.text(/A name cannot be empty/)).toBeVisible();
  await app.press('Back');
  await expect(app.id('member-row')).toHaveText([/^Member 1/]);
});

test('the dialog names who is removed', async ({ app, page }) => {
  await openMember(app, await startGroup(app, rosterOf(['Member 1', 'Member 2'])), 'Member 2');
  await app.press(/^Remove from/);
  await expect(page.getByRole('dialog')).toContainText('Remove Member 2');
  await app.id('confirm').click();
  await expect(app.id('member-row')).toHaveText([/^Member 1/]);
});

test('a group’s own CSV adds nobody, namesakes included', async ({ app }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Member ${(index % 57) + 1}`);
  await startGroup(app, rosterOf(names, RESULTS));
  await app.press('Print and export');
  const csv = String(await app.download(/Results as CSV/));
  await app.press('Back');
  await app.press(/^Add members/);
  await app.id('paste').fill(csv);
  await expect(app.text('with nothing new: 60 members')).toBeVisible();
  await expect(app.text('Done: 60 members')).toBeVisible();
});

test('an earlier test’s sheet can give its people without its results', async ({ app, page }) => {
  await app.press('Group test');
  await app.press('Start group test');
  await app
    .id('paste')
    .fill(
      'Name,Sex,DOB,Height,Waist,Push-ups,Plank,Run,Date\nMember 1,M,1999-05-01,70,34,50,3:00,15:30,2026-04-06',
    );
  await expect(page.getByText(/results of another day for 1 member, such as 6 Apr 2026/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Take only the people' }).click();
  await expect(page.getByText(/Tested/)).toBeHidden();
  await app.press('Add 1 member');
  await expect(app.id('scored-count')).toHaveText('0');
  await expect(page.getByRole('button', { name: /^Height/ })).toContainText('1 of 1');
  await app.press(/^Core/);
  await expect(app.id('member-row')).toHaveText(/Plank.*–$/);
});

test('a group’s new name is still there when Back has closed its sheet', async ({ app, page }) => {
  await startGroup(app, rosterOf(['Member 1']));
  await app.press('Edit');
  const name = page.getByRole('dialog').getByRole('textbox').first();
  await name.fill('Spring test');
  await page.goBack();
  await expect(name).toBeHidden();
  await app.press('Edit');
  await expect(name).toHaveValue('Spring test');
});
