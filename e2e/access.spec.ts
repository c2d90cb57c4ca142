import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { expect, fixture, test } from './support/app';

/** Opens every screen with something on it, and calls `look` at each. */
async function tour(app, look) {
  const { page } = app;
  const visit = async (path) => {
    await app.written();
    await page.goto(path);
    await look(path);
  };
  const open = async (name) => {
    await app.press(name);
    await look(String(name));
  };
  await look('empty');
  await app.save();
  await app.import(readFileSync(fixture('export-v1.json'), 'utf8'));
  await look('history');
  await open(/85\.5/);
  await open('Share card');
  await visit('/progress');
  await app.press('Buy monthly');
  await expect(app.id('chart').first()).toBeVisible();
  await look('charts');
  await app.tab('Calculate');
  await app.enter({ age: null, waist: '42', 'strength-value': '10', 'cardio-value': '9999' });
  await look('errors');
  await open(/^Test date/);
  await app.press('Done');
  await open(/^Cardio: /);
  await app.choose(/total shuttles/);
  await app.id('cardio-value').fill('50');
  await open(/^Altitude/);
  await app.press('Close');
  await app.press('Score');
  await open('How this was scored');
  for (const path of [
    'standards',
    'settings',
    'goal',
    'body-fat',
    'measure',
    'next-test',
    'train',
    'practice',
    'practice/log',
    'sessions',
    'test-day',
    'what-counts',
    'timers',
    'timers/hamr',
    'timers/run2mi',
    'export',
    'safe-copy',
    'import',
    'past-test',
    'subscription',
    'account',
    'delete-data',
    'privacy',
    'terms',
    'delete-account',
    'groups',
  ])
    await visit(`/${path}`);
  await open('Start group test');
  await app
    .id('paste')
    .fill('Name,Sex,Age,Height,Waist,Push-ups\nA member with a rather long name,F,30,64,30,5\nB,M,22,70,,');
  await open(/^Add \d/);
  for (const name of [/^Core/, 'Heats', 'HAMR', /^Two phones/, /^Commander/, /^Print and export/]) {
    await open(name);
    await app.press('Back');
  }
  await open(/^Results and members/);
  await open(/long name/);
  await visit('/people');
  await open(/long name/);
  await visit('/receive');
  await visit('/account');
  await app.press('Back');
  await app.signIn(`${crypto.randomUUID()}@example.com`, 'Create account');
  await look('signed in');
}

async function settled(page) {
  await expect(
    page.getByRole('heading', { level: 1, includeHidden: true }).filter({ visible: true }).first(),
  ).not.toHaveText('Loading');
  await expect(page.locator('[aria-busy=true], [aria-label=Loading]').filter({ visible: true })).toHaveCount(
    0,
  );
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    test('no screen has an axe violation', async ({ app, page }) => {
      test.slow();
      const found = [];
      await tour(app, async (name) => {
        await settled(page);
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate('axe.run()');
        found.push(
          ...violations.map(
            ({ id, nodes }) =>
              `${name}: ${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 150)}`,
          ),
        );
      });
      expect(found).toEqual([]);
    });
  });
}

for (const [width, percent] of [
  [320, 100],
  [390, 200],
]) {
  test.describe(`${width} px at ${percent}% text`, () => {
    test.use({ viewport: { width, height: 844 } });
    test('nothing is cut off, and every control is 44 px or more', async ({ app, page }) => {
      test.slow();
      const found = [];
      await tour(app, async (name) => {
        await settled(page);
        const faults = await page.evaluate((size) => {
          document.documentElement.style.fontSize = `${size}%`;
          return [
            ...document.querySelectorAll(
              '[dir=auto], input, [role=button], button, [role=radio], [role=checkbox], [role=tab]',
            ),
          ].flatMap((node) => {
            const { left, right, width: across, height } = node.getBoundingClientRect();
            if (across === 0) return [];
            const label = node.ariaLabel ?? node.textContent.slice(0, 30);
            // A heat's tile must keep its size, so it ends a long name with an ellipsis.
            if (node.matches('[data-testid=tile] > :first-child > :first-child')) return [];
            if (
              left < -1 ||
              right > innerWidth + 1 ||
              (!node.matches('input, textarea') && node.scrollWidth > node.clientWidth + 4)
            )
              return [`cut: ${label}`];
            return node.matches(
              'input, button, [role]:not([role=heading], [role=cell], [role=columnheader], [role=alert], [role=timer])',
            ) && Math.min(across, height) < 43.5
              ? [`small: ${label}`]
              : [];
          });
        }, percent);
        found.push(...faults.map((fault) => `${name}: ${fault}`));
      });
      expect(found).toEqual([]);
    });
  });
}

test('a test is entered, saved and deleted by keyboard alone, in a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  async function reach(target, key) {
    await target.waitFor();
    for (
      let presses = 0;
      presses < 60 && !(await target.evaluate((node) => node === document.activeElement));
      presses += 1
    )
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }
  await reach(app.id('altitude'), 'Enter');
  await reach(page.getByRole('radio', { name: '6,600 ft and up' }), 'Space');
  await reach(app.id('sex-male'), 'Space');
  await page.keyboard.type('27\n70\n34.5\n50\n48\n1530\n');
  await reach(app.id('save'), 'Enter');
  await expect(app.id('toast')).toHaveText('Saved');
  await expect(app.id('result-composite')).toHaveText('87.5');
  await reach(page.getByRole('button', { name: 'Delete test' }), 'Enter');
  await reach(page.getByRole('button', { name: 'Undo' }), 'Enter');
  await expect(app.id('history-row')).toHaveCount(1);
  await reach(page.getByRole('tab', { name: 'Settings' }), 'Enter');
  await expect(page).toHaveURL(/settings$/);
});
