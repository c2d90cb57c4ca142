import axe from 'axe-core';
import { expect, test } from './support/app';
import { rosterOf, startGroup } from './support/group';
import { startHeat, tileOf } from './support/heats';

const members = (count) => Array.from({ length: count }, (_, index) => `Member ${index + 1}`);
const [ONE, TWO, THREE] = members(3);
const WEAK = { Waist: 38, 'Push-ups': 40, 'Sit-ups': 40 };

async function open(app, count, event = 'run', columns = WEAK) {
  const group = await startGroup(app, rosterOf(members(count), columns));
  await app.written();
  await app.page.goto(`${group}/heats/${event}`);
  return group;
}

async function finishOnly(app, count) {
  const group = await open(app, count);
  await app.press('Set up heat');
  await app.choose('Finish only');
  await app.press('Done');
  return { group, at: await startHeat(app) };
}

async function everyoneOn(app, count, event) {
  const group = await open(app, count, event, {});
  await app.press('Choose members');
  await app.press('Next 12');
  await app.press('Done');
  return { group, at: await startHeat(app, 5) };
}

async function visit(app, address) {
  await app.written();
  await app.page.goto(address);
}

const places = (app) =>
  app.id('tile').evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().toJSON()));

test('twelve runners do eight laps on tiles that stay put, and the next heat follows', async ({
  app,
  page,
}) => {
  const group = await open(app, 14);
  await expect(app.id('tile')).toHaveCount(12);
  await expect(tileOf(app, ONE)).toContainText(/Needs 14:51.*8left/);
  const before = await places(app);
  const start = await page.getByRole('button', { name: 'Start' }).boundingBox();
  expect(Math.max(...before.map(({ bottom }) => bottom))).toBeLessThan(start.y);

  await tileOf(app, TWO).click();
  await expect(app.id('heat-message')).toHaveText('The clock has not started. Tap Start, then Member 2.');

  const at = await startHeat(app);
  const others = members(12).slice(1);
  for (let lap = 1; lap <= 8; lap += 1) {
    await at(lap * 100, ONE);
    await expect(tileOf(app, ONE)).toContainText(lap < 8 ? `ahead${8 - lap}left` : '13:20');
    await at(lap * 100 + 95, ...others);
    if (lap > 1) continue;
    await expect(tileOf(app, TWO)).toContainText(/behind7left/);
    expect(await places(app)).toEqual(before);
  }
  await expect(tileOf(app, ONE)).toContainText('13:20Made it');
  await expect(tileOf(app, TWO)).toContainText('14:55Missed by 0:04');
  expect(await places(app)).toEqual(before);

  await app.press('Next heat');
  await expect(app.id('tile')).toHaveText([/Member 13/, /Member 14/]);
  await app.press('Earlier');
  await app.press(/Run heat 1 · 12 results/);
  await expect(tileOf(app, ONE)).toContainText('13:20');
  await visit(app, `${group}/enter/cardio`);
  await expect(app.id('member-row').filter({ hasText: 'Member 12' })).toContainText('14:55');
});

test('a second leader takes other runners, and a thirteenth is refused', async ({ app, page }) => {
  await open(app, 30);
  await app.press('Set up heat');
  await app.press('Next 12');
  await app.press(/^Member 1 /, 'checkbox');
  await expect(app.id('toast')).toHaveText('A heat holds 12. Take someone out to add Member 1.');
  await app.choose('Finish only');
  await visit(app, page.url());
  await app.press('Done');
  await expect(app.id('tile').first()).toContainText('Member 13');
  const at = await startHeat(app);
  await at(800, 'Member 13');
  await app.press('End heat');
  await app.press('End with no result for them');
  await at(810, 'Member 14');
  await expect(app.id('heat-message')).toContainText('This heat has ended');
  await app.press('Resume');
  await at(820, 'Member 14');
  await expect(tileOf(app, 'Member 14')).toContainText('13:40');
  await app.press('End heat');
  await app.press('End with no result for them');
  await app.press('Next heat');
  await expect(app.id('tile').first()).toContainText('Member 25');
  await expect(app.id('clock-line')).toHaveText('6 members · Finish only');
});

test('a double tap on a name or on Undo counts once, and quick taps on neighbours all count', async ({
  app,
  page,
}) => {
  await open(app, 3);
  const at = await startHeat(app);
  await at(100);
  const [one, two] = await places(app);
  await page.mouse.click(one.right - 3, one.top + 30);
  await page.mouse.click(two.left + 3, two.top + 30);
  await tileOf(app, THREE).dblclick();
  await at(101, THREE);
  await expect(app.id('tile')).toHaveText([/7left/, /7left/, /7left/]);

  const undo = await page.getByRole('button', { name: 'Undo last' }).boundingBox();
  for (const pauseMs of [0, 50, 700]) {
    await page.waitForTimeout(pauseMs);
    await page.mouse.click(undo.x + 20, undo.y + 20);
  }
  await expect(app.id('heat-message')).toHaveText('Undone: the tap on Member 3 at 1:40');
  await expect(app.id('tile')).toHaveText([/7left/, /7left/, /8left/]);
  await app.press('Redo');
  await expect(tileOf(app, THREE)).toContainText('15 s ahead7left');
  await at(240);
  await expect(tileOf(app, THREE)).toContainText('14 s behind7left');
});

test('a runner tapped by mistake keeps the real time', async ({ app }) => {
  const { at } = await finishOnly(app, 2);
  await at(40, ONE);
  await expect(app.id('heat-message')).toContainText('Member 1: Too soon for a finish');
  await at(600, TWO);
  await at(840, ONE);
  await expect(tileOf(app, ONE)).toContainText('14:00');
  await at(900, TWO);
  await expect(tileOf(app, TWO)).toContainText('10:00Or 15:00?');
  await app.press('Choose');
  await app.press('Use 15:00');
  await app.press('Back');
  await expect(tileOf(app, TWO)).toContainText('15:00Missed by 0:09');
});

test('after a restart the clock runs on, and a tap is undone, redone and given away', async ({
  app,
  page,
}) => {
  const { group, at } = await finishOnly(app, 3);
  await at(799.2, ONE);
  await at(830, THREE);
  await visit(app, page.url());
  await expect(app.id('clock')).toHaveText('13:50');
  await app.press('Log');
  for (const [action, row] of [
    ['Undo this tap', 'Member 1Undone13:20'],
    ['Redo this tap', 'Member 1Finished with 13:2013:20'],
    ['Give it to Member 2', 'Member 2Finished with 13:2013:20'],
  ]) {
    await app.id('member-row').last().click();
    await app.press(action);
    await expect(app.id('member-row').last()).toHaveText(row);
  }
  await visit(app, `${group}/enter/cardio`);
  await expect(app.id('member-row')).toHaveText([/^(?!.*13:20)/, /13:20/, /13:50/]);
});

test('a walker who was timed on Run keeps their taps and time', async ({ app }) => {
  await open(app, 2);
  const at = await startHeat(app);
  for (let lap = 1; lap <= 5; lap += 1) await at(lap * 186, ONE);
  await expect(tileOf(app, ONE)).toContainText('3left');
  await app.press('Log');
  await app.id('member-row').first().click();
  await app.press('Change Member 1 to Walk');
  await app.press('Back');
  await expect(tileOf(app, ONE)).toContainText(/Walk.*15:30/);
});

test('a clock that was left for two days shows no time, and keeps its results', async ({ app, page }) => {
  const { at } = await finishOnly(app, 2);
  await at(840, ONE);
  await at(2880 * 60);
  await expect(app.id('clock')).toHaveText('–');
  await visit(app, page.url());
  await expect(app.id('clock-line')).toHaveText('Left running past 40:00 · 1 result');
  await tileOf(app, TWO).click();
  await expect(app.id('tile')).toHaveText([/14:00/, /No result$/]);
  await app.press('Next heat');
  await expect(app.id('tile')).toHaveText([/Member 2/]);
});

test('taps and results stay on screen while writes fail', async ({ app, page }) => {
  const { at } = await finishOnly(app, 2);
  await app.written();
  await app.failWrites();
  await at(840, ONE);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await at(850, TWO);
  await expect(app.id('tile-result')).toHaveText(['14:00', '14:10']);
});

// The first level's beeps are 9 seconds apart.
test('the HAMR ends at a third warning in a row, and scores the last shuttle made', async ({ app }) => {
  const { group, at } = await everyoneOn(app, 3, 'hamr');
  await at(-2, ONE);
  await expect(app.id('heat-message')).toContainText('still counting in');
  await at(28, ONE, TWO);
  await at(37, ONE, TWO);
  await expect(tileOf(app, TWO)).toContainText('2 warnings');
  await at(46, ONE);
  await expect(app.id('heat-message')).toHaveText('Member 1: Third warning, out with 2 shuttles');
  await at(55);
  await expect(tileOf(app, TWO)).not.toContainText('warning');
  await at(55, TWO);
  await expect(tileOf(app, TWO)).toContainText('1 warning');
  await app.press('Stop Member 2');
  await app.press('Stop Member 3');
  await expect(app.id('tile-result')).toHaveText(['2', '5', '6']);
  await visit(app, `${group}/enter/cardio`);
  await expect(app.id('member-row').first()).toContainText('HAMR');
});

test('one clock times every plank, and stops those who are left together', async ({ app }) => {
  const { group, at } = await everyoneOn(app, 3, 'plank');
  await at(125.9, ONE);
  await at(230);
  await expect(tileOf(app, TWO)).toContainText('Full points');
  await app.press('End heat');
  await at(240);
  await app.press('Stop them at 3:50');
  await visit(app, `${group}/enter/core`);
  await expect(app.id('member-row')).toHaveText([/2:05/, /3:50/, /3:50/]);
});

test('a second plank heat is filled as the first was', async ({ app }) => {
  const { at } = await everyoneOn(app, 14, 'plank');
  await at(230);
  await app.press('End heat');
  await app.press('Stop them at 3:50');
  await app.press('Next heat');
  await app.press('Choose members');
  await app.press('Next 12');
  await app.press('Done');
  await expect(app.id('tile')).toHaveText([/Member 13/, /Member 14/]);
});

test('a heat’s members are searched as every other list is', async ({ app, page }) => {
  const group = await startGroup(app, rosterOf(['Peña, José', 'Member 2']));
  await visit(app, `${group}/heats/run`);
  await app.press('Set up heat');
  await page.getByRole('textbox').fill('jose pena');
  await expect(page.getByRole('checkbox')).toHaveText([/Peña, José/]);
});

for (const [colorScheme, width, height] of [
  ['light', 390, 844],
  ['dark', 390, 844],
  ['light', 320, 568],
])
  test(`the screens pass axe and fit, ${colorScheme} at ${width} px`, async ({ app, page }) => {
    async function look() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run()');
      expect(violations.map(({ id, nodes }) => `${id} ${nodes[0].html}`)).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    }
    const group = await open(app, 14);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await app.press('Set up heat');
    await expect(app.id('chosen-count')).toBeVisible();
    await look();
    await app.press('Done');
    await expect(app.id('tile')).toHaveCount(12);
    await look();
    const at = await startHeat(app);
    for (let lap = 1; lap <= 8; lap += 1) {
      await at(lap * 100, ...members(9 - lap), 'Member 11');
      await at(lap * 100 + 95, 'Member 12');
    }
    await at(899, 'Member 11');
    await look();
    await app.press('Log');
    await expect(app.id('member-row').first()).toBeVisible();
    await look();
    await app.id('member-row').first().click();
    await look();

    await visit(app, group);
    await expect(page.getByText(/still going/)).toBeVisible();
    await look();
    await app.press('Go to Run heat 1');
    await app.press('End heat');
    await app.press('End with no result for them');

    await visit(app, `${group}/heats/hamr`);
    await app.press('Choose members');
    await app.press('Next 12');
    await app.press('Done');
    const during = await startHeat(app, 5);
    await during(30);
    await app.press('Stop Member 3');
    await during(37, TWO);
    await during(46, TWO);
    await look();
    await app.press('End heat');
    await look();
  });
