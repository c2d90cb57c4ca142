import { SAMPLES } from '../core/test/files/samples';
import { expect, fixture, test } from './support/app';

async function pick(app, name) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose a file')]);
  await chooser.setFiles(fixture(name));
}

async function startGroup(app) {
  await app.press('Group test');
  await app.press('Start group test');
}

for (const [name, members] of Object.entries(SAMPLES))
  test(`${name} gives its results in a group`, async ({ app }) => {
    await startGroup(app);
    await pick(app, `rosters/${name}`);
    const [scored, refused] = [
      members.filter(Array.isArray),
      members.filter((member) => !Array.isArray(member)),
    ];
    await expect(app.id('preview-row')).toHaveCount(scored.length);
    await expect(app.id('problems')).toHaveText(refused);
    await app.press(/^Add \d/);
    await app.press(/^Results and members/);
    await expect(app.id('member-row')).toHaveText(
      scored.map(([score, category]) => new RegExp(`${score}.*${category}`)),
    );
  });

test('a column in doubt holds the roster back until it is named, and any column can be changed', async ({
  app,
}) => {
  await startGroup(app);
  await app.id('paste').fill('Name,DOB,When,Sit-ups,Phone\nA,2001-11-15,10/5/2026,48,555');
  await expect(app.id('doubt')).toContainText('test date');
  await expect(app.page.getByRole('button', { name: /^Add \d/ })).toHaveCount(0);
  await app.press('When: Choose');
  await app.choose('Test date');
  await expect(app.id('preview-row')).toContainText('Age 24 · Sit-ups 48');
  await app.press(/^Sit-ups: /);
  await app.choose('Crunches');
  await expect(app.id('preview-row')).toContainText('Crunches 48');
  await expect(app.id('columns')).toContainText('PhoneNot read');
});

test('a roster pasted twice is matched, and a correction is listed and applied', async ({ app }) => {
  const paste = (height) => app.id('paste').fill(`Adams, John\tM\t22\t${height}\nBaker, Ann\tF\t30\t64`);
  await startGroup(app);
  await paste(70);
  await app.press('Add 2 members');
  await app.press(/^Add members/);
  await paste(70);
  await expect(app.text('with nothing new: 2 members')).toBeVisible();
  await paste(71);
  await expect(app.id('updates')).toContainText('Height: 70 → 71');
  await app.press('Update 1 member');
  await app.press(/^Results and members/);
  await expect(app.id('member-row')).toHaveCount(2);
  await app.press(/Adams/);
  await expect(app.field('Height')).toHaveValue('71');
});

test('a log imported again lists what changed, and erases nothing', async ({ app }) => {
  await app.import('Date,Score,Type,Notes,Waist\n7/14/2026,72,Official,sick,33');
  await app.press('Import');
  await app.id('paste').fill('Date,Score\n7/14/2026,72');
  await expect(app.text('You already have this test')).toBeVisible();
  await app.id('paste').fill('Date,Score,Notes\n7/14/2026,72,flu\n12/5/2077,80,');
  await expect(app.id('updates')).toContainText('Note: sick → flu');
  await expect(app.id('problems')).toContainText('Line 3');
  await app.press('Import 1 change');
  await expect(app.id('history-row')).toHaveText([/flu/]);
  expect(await app.export()).toMatchObject([{ tag: 'official', note: 'flu', waistIn: 33 }]);
});

test('our own export opens with no word about its columns', async ({ app }) => {
  await app.tab('History');
  await app.press('Import');
  await pick(app, 'export-v2.csv');
  await expect(app.id('preview-row')).toHaveCount(5);
  await expect(app.text(/not read|left out/i)).toHaveCount(0);
});
