import { expect } from './app';

/** A roster of men of 27 and 70 in. `more` gives further columns, the same for all. */
export const rosterOf = (names, more = {}) =>
  [
    ['Name', 'Sex', 'Age', 'Height', ...Object.keys(more)],
    ...names.map((name) => [name, 'M', 27, 70, ...Object.values(more)]),
  ]
    .map((row) => row.join('\t'))
    .join('\n');

/** From Calculate, starts a group test with a pasted roster. It returns the group's address. */
export async function startGroup(app, roster) {
  await app.press('Group test');
  await app.press('Start group test');
  await app.id('paste').fill(roster);
  await app.press(/^Add \d/);
  await expect(app.page).toHaveURL(/groups\/[^/]+$/);
  return app.page.url();
}
