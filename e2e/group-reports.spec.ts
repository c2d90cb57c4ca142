import axe from 'axe-core';
import { patched } from '../core/src/records/changes';
import { expect, test } from './support/app';
import { startGroup } from './support/group';

const ROSTER = `Name,Rank,Flight,Sex,Age,Height,Waist,Push-ups,Sit-ups,Run,Altitude group
Member 1,SSgt,Alpha,M,27,70,34.5,50,48,15:30,
Member 2,SrA,Alpha,M,27,70,34.5,50,48,15:30,4
Member 3,A1C,Alpha,M,27,70,34.5,50,48,18:30,
Member 4,TSgt,Alpha,M,27,70,34.5,10,48,15:30,
Member 5,SrA,Bravo,M,27,70,42,50,48,15:30,
Member 6,SrA,Bravo,M,27,70,34.5,35,48,19:50,
Member 7,Capt,Bravo,M,27,70,34.5,30,48,19:50,
Member 8,SrA,Bravo,M,27,70,34.5,35,40,19:50,
Member 9,MSgt,Bravo,M,27,70,34.5,65,60,13:00,
Member 10,Amn,Bravo,M,27,70,34.5,50,48,,`;

const RESULTS = { waist: '34.5', strengthValue: '50', coreValue: '48', cardioValue: '1530' };
const FORM = { sex: 'male', age: '27', height: '70', ...RESULTS };
const TIER_2 = { waist: '42' };

async function open(app, screen, roster = ROSTER) {
  const address = await startGroup(app, roster);
  await app.page.goto(`${address}/${screen}`);
}

const printout = ({ page }) => page.frameLocator('#printout').locator('body');

/** Imports records as from a safe copy. Each is `[kind, id, fields]`, changed on that day of July 2026. */
async function restore(app, records, day = 14) {
  const envelopes = records.map(([kind, id, fields]) =>
    patched({ kind, id }, undefined, fields, Date.UTC(2026, 6, day)),
  );
  await app.page.goto('/');
  await app.import(
    JSON.stringify({ app: 'pfra-calculator', format: 2, profile: {}, tests: [], records: envelopes }),
    /^Import ./,
  );
}
const group = (id, date) => ['group', id, { name: id, date, altitudeGroup: 0, standardsVersion: '2026-03' }];
const member = (groupId, number, form = {}) => [
  'member',
  `${groupId}-${number}`,
  { ...FORM, ...form, groupId, position: number, personId: `person-${number}`, name: `Member ${number}` },
];

test('the results show all five who failed, and are searched, sorted and filtered', async ({ app }) => {
  await open(app, 'results');
  const rows = app.id('member-row');
  const listed = (...numbers) =>
    expect(rows).toHaveText(numbers.map((number) => new RegExp(`^Member ${number}\\D`)));
  await expect(app.id('summary')).toContainText('Unsatisfactory5');
  await expect(rows.nth(0)).toHaveText('Member 1SSgt · Flight Alpha85.5Satisfactory');
  await expect(rows.nth(1)).toContainText('Scored for 6,600 ft and up87.5');
  await app.choose('Failed (5)');
  await listed(4, 5, 6, 7, 8);
  await app.choose('Near fail (1)');
  await listed(3);

  await app.press('Flight: All flights');
  await app.choose('Flight Bravo (6)');
  await expect(app.text('Nobody matches')).toBeVisible();
  await app.choose('Incomplete (1)');
  await listed(10);
  await app.choose('Tier 2 (1)');
  await rows.click();
  await app.press('Back');
  await listed(5);

  await app.choose('All (6)');
  await app.press(/^Sort/);
  await app.choose('Highest score');
  await expect(rows.first()).toContainText('Member 9');
  await app.field('Search by name, rank or flight').pressSequentially('capt');
  await listed(7);
  await app.page.keyboard.type('x');
  await app.press('Show everyone');
  await expect(rows).toHaveCount(10);
});

test('the summary has the same figures on screen and on paper', async ({ app, page }) => {
  await open(app, 'summary');
  await expect(app.id('pass-rate')).toHaveText('44%');
  await app.press('Print on one page');
  for (const place of [page.getByRole('main'), printout(app)])
    for (const text of [
      '4 of 9 passed',
      'Left out: 1 test with no verdict yet.',
      '1 test that Tier 2 could still pass',
      /Flight Alpha3 of 4 passed.*75%\s*Flight Bravo1 of 5 passed.*20%/,
      'Weakest: Strength',
      '5 failed, 1 within 5 points of failing',
      'Minimum missed: Push-ups',
    ])
      await expect(place).toContainText(text);
});

test('the trend compares the same people, and follows a correction of the earlier test', async ({
  app,
  page,
}) => {
  const trend = page.getByRole('group', { name: 'Pass rate over tests' });
  await restore(app, [
    group('april', '2026-04-14'),
    member('april', 1, TIER_2),
    member('april', 2),
    member('april', 3),
    group('july', '2026-07-14'),
    member('july', 1),
    member('july', 2),
  ]);
  await page.goto('/groups/july/summary');
  await expect(trend).toContainText(/\+10\.0 points.*14 Apr 20261 of 2 passed.*50%This test2 of 2 passed/);
  await page.goto('/groups/april/summary');
  await expect(trend).toContainText('None of these people has an earlier group test.');
  await restore(app, [member('april', 1)], 15);
  await page.goto('/groups/july/summary');
  await expect(trend).toContainText(/±0\.0 points.*14 Apr 20262 of 2 passed/);
});

test('the results print without body measurements until asked, and every member has a slip', async ({
  app,
}) => {
  await open(app, 'export');
  await app.press(/^Print results/);
  await expect(printout(app)).toContainText('Needs Tier 2');
  await expect(printout(app)).not.toContainText('42.0');
  await app.press('Include body measurements', 'checkbox');
  await app.press(/^Print results/);
  await expect(printout(app)).toContainText('Waist 42.0 in');
  await app.press(/^Print a blank sheet/);
  await expect(printout(app)).toContainText('NameHeightWaist');
  await app.press(/^Print all slips/);
  await expect(printout(app).locator('section')).toHaveCount(10);
  expect(String(await app.download(/^Results as CSV/))).toContain('Missing: Cardio');
});

test('"Bravo" and "Flight Bravo" are one flight in the filter', async ({ app }) => {
  await open(app, 'results', ROSTER.replace('SrA,Bravo', 'SrA,Flight Bravo'));
  await app.press('Flight: All flights');
  await app.choose(/Bravo \(6\)/);
  await expect(app.id('member-row')).toHaveCount(6);
});

test('a private result can be printed and shared without scrolling', async ({ app, page }) => {
  await open(app, 'export');
  await app.press(/^Show results one by one/);
  await app.press('Show result');
  for (const face of ['Result', 'Targets']) {
    await app.choose(face);
    for (const name of ['Print slip', 'Share card'])
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('stepping between members shows no result unasked', async ({ app, page }) => {
  const covered = async (name) => {
    await expect(app.id('slip-name')).toHaveText(name);
    await expect(page.getByRole('main')).not.toContainText(/\d\.\d|Satisfactory/i);
    await expect(app.id('code')).toHaveCount(0);
  };
  await open(app, 'export');
  await app.press(/^Show results one by one/);
  await covered('Member 1');
  await app.press('Show result');
  await expect(app.id('score-card')).toContainText('85.5');
  await app.press('Print slip');
  await expect(printout(app).locator('h1')).toHaveText(['Member 1']);
  expect(String((await app.download('Share card')).subarray(1, 4))).toBe('PNG');
  await app.choose('To their phone');
  await expect(app.id('code')).toBeVisible();
  await page.getByRole('button', { name: 'Next member' }).dblclick();
  await covered('Member 2');
  await app.press('Previous');
  await covered('Member 1');

  await app.press('Find');
  await app.field('Search by name, rank or flight').fill('tsgt');
  await app.press(/^Member 4/);
  await covered('Member 4');
  await app.press('Show result');
  await app.choose('Targets');
  await expect(app.id('advice')).toContainText('Push-ups 28 reps');
  await page.reload();
  await covered('Member 4');
});

test('a member’s file goes into their History once, and a correction updates it', async ({
  app,
  page,
  newDevice,
}) => {
  const fileAfter = async (form, day) => {
    await restore(
      app,
      [group('july', '2026-07-14'), member('july', 1, form), member('july', 2, { coreValue: '480' })],
      day,
    );
    await page.goto('/groups/july/member/july-1/slip');
    await app.press('Show only the code');
    return String(await app.download('Send as a file'));
  };
  const own = await newDevice();
  const tests = own.page.getByRole('button', { name: /14 Jul.*\d\.\d|\d\.\d.*14 Jul/ });
  const file = await fileAfter(TIER_2, 14);
  await own.import(file);
  await expect(tests).toHaveText([/65\.5/]);
  await own.press('Import');
  await own.id('paste').fill(file);
  await expect(own.text(/already/)).toBeVisible();
  await own.press('Back');

  await own.import(await fileAfter({ ...TIER_2, bodyFat: '24' }, 15));
  await expect(tests).toHaveText([/81\.9/]);
  await app.choose('Result');
  await expect(app.id('score-card')).toContainText('Body compositionTier 2 pass');

  await app.press('Next member');
  await app.press('Show only the code');
  await expect(app.id('slip')).toContainText('No code for Member 2 yetCore: Reps must be 0 to 200.');
  await expect(app.id('code')).toHaveCount(0);
  await page.goto('/groups/july/member/nobody/slip');
  await expect(app.text('This member is no longer in the test')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'])
  test(`the reports have no axe violation in the ${colorScheme} theme`, async ({ app, page }) => {
    const check = async (text) => {
      await expect(app.text(text)).toBeVisible();
      await page.evaluate(axe.source);
      expect(
        (await page.evaluate('axe.run()')).violations.map(({ id }) => id),
        text,
      ).toEqual([]);
    };
    await page.emulateMedia({ colorScheme });
    const address = await startGroup(app, ROSTER);
    for (const [screen, text] of Object.entries({
      results: 'Near fail',
      summary: 'At risk',
      export: 'Print all slips',
    })) {
      await page.goto(`${address}/${screen}`);
      await check(text);
    }
    await app.press(/^Show results one by one/);
    await check('For Member 1 only');
    await app.press('Show result');
    await check('Print slip');
    await app.choose('To their phone');
    await check('Send as a file');
    await app.press('Find');
    await check('Whose result?');
  });
