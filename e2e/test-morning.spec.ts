import { drive, expect, test } from './support/app';
import { startGroup } from './support/group';
import { chooseFile, scanFrom } from './support/hand-over';
import { startHeat, tileOf } from './support/heats';

test.use({ serviceWorkers: 'allow' });
test.setTimeout(600_000);

const NAMES = Array.from({ length: 60 }, (_, index) => `Member ${index + 1}`);
/** Men of 27 and 70 in, in two flights. The last is 29, so his chart may have changed a quarter later. */
const ROSTER = [
  'Name,Flight,Sex,Age,Height',
  ...NAMES.map((name, index) => `${name},${index < 30 ? 'Alpha' : 'Bravo'},M,${index === 59 ? 29 : 27},70`),
].join('\n');

/** Types down a station's list. The last Next opens the following station. */
async function typeDown(app, station, valueOf) {
  await app.press(new RegExp(`^${station}`));
  await expect(app.id('station-value')).toBeFocused();
  await app.page.keyboard.type(NAMES.map((_, index) => valueOf(index)).join('\n'));
  await app.press('Back');
  await expect(app.page.getByRole('button', { name: new RegExp(`^${station}`) })).toContainText('60 of 60');
}

/** Five heats of twelve, who all run 15:30. The first counts its eight laps. */
async function runHeats(app) {
  await app.press('Heats');
  for (let heat = 0; heat < 5; heat += 1) {
    const runners = NAMES.slice(heat * 12, heat * 12 + 12);
    await expect(tileOf(app, runners[0])).toBeVisible();
    if (heat < 2) {
      await app.press('Set up heat');
      await app.choose(heat === 0 ? 'Count laps' : 'Finish only');
      await app.press('Done');
    }
    const at = await startHeat(app);
    if (heat === 0) for (let lap = 1; lap < 8; lap += 1) await at(lap * 116, ...runners);
    await at(930, ...runners);
    await expect(app.id('tile')).toHaveText(Array(12).fill(/15:30/));
    await at(1000);
    if (heat < 4) await app.press('Next heat');
  }
}

/** The leader measures and counts push-ups; the helper counts sit-ups and times the run. */
async function morning(leader, helper, address, pushUps) {
  await leader.press(/^Two phones/);
  await helper.page.goto('/groups');
  await helper.press(/^Receive/);
  await scanFrom(helper, leader);
  await helper.press('Add this test');
  await leader.press('Back');

  await typeDown(leader, 'Waist', () => '34.5');
  await typeDown(leader, 'Strength', pushUps);
  await typeDown(helper, 'Core', () => '48');
  await runHeats(helper);

  await helper.written();
  await helper.page.goto(`${address}/hand-over`);
  await leader.page.goto(`${address}/receive`);
  await scanFrom(leader, helper);
  await leader.press(/^Merge/);
  await expect(leader.id('scored-count')).toHaveText('60');

  await leader.page.goto(`${address}/receive`);
  await chooseFile(leader, await helper.download('Send as a file'));
  await expect(leader.id('change-count')).toHaveText('0');
  await leader.page.goto(address);
  await expect(leader.text('of 60 members scored')).toBeVisible();
  await leader.press(/^Commander/);
}

test('60 members on two phones, offline, from the stations to the summary, and again a quarter later', async ({
  app: leader,
  browser,
  server,
}) => {
  const second = await browser.newContext({ baseURL: server.url });
  const helper = drive(await second.newPage());
  await helper.page.goto('/');
  async function comeOn(day) {
    for (const phone of [leader, helper]) {
      await phone.offlineReady();
      await phone.page.context().setOffline(true);
      await phone.page.clock.setFixedTime(day);
      await phone.page.goto('/');
    }
  }
  const panel = (name) => leader.page.getByRole('group', { name });

  await comeOn(new Date(2027, 0, 7, 7));
  const january = await startGroup(leader, ROSTER);
  await morning(leader, helper, january, (index) => (index < 6 ? '20' : '50'));
  await expect(leader.id('passed')).toHaveText('54 of 60 passed');
  await expect(panel('Pass rate by flight')).toContainText(/Alpha24 of 30 passed.*Bravo30 of 30 passed/);
  await expect(panel('At risk')).toContainText(/6 failed.*Member 1.*Minimum missed: Push-ups/);

  await comeOn(new Date(2027, 3, 8, 7));
  await leader.press('Group test');
  await leader.press(/^Roster/);
  await leader.choose('The whole roster (60)');
  await leader.press('Start group test');
  await leader.press('Ask the ages');
  await expect(leader.id('age-row')).toHaveText([/Member 60.*Was 29 on 7 Jan 2027/s]);
  await leader.choose('30');
  await leader.press('Done');
  await expect(leader.page).toHaveURL(/groups\/[^/]+$/);
  const april = leader.page.url();
  await morning(leader, helper, april, () => '50');
  await expect(leader.id('pass-rate')).toHaveText('100%');
  await expect(panel('Pass rate over tests')).toContainText(
    /7 Jan 202754 of 60 passed.*This test60 of 60 passed/,
  );

  for (const phone of [helper, leader]) {
    await phone.page.goto('/groups');
    await expect(phone.text('60 people on your roster')).toBeVisible();
  }
  await leader.press(/^People/);
  await leader.press(/^Member 1\b/);
  await expect(leader.page.getByRole('main')).toContainText(/\+10\.5.*85\.5.*7 Jan 2027.*75\.0/s);

  // The same results are worth 88.0 at 30.
  await leader.page.goto(`${april}/results`);
  await leader.field('Search by name, rank or flight').fill('Member 60');
  await leader.press(/^Member 60/);
  await leader.press(/^Private slip/);
  await leader.press('Show only the code');
  await helper.page.goto('/history');
  await helper.press('Scan a result');
  await scanFrom(helper, leader);
  await helper.press('Add to my History');
  await expect(helper.id('history-row')).toHaveText([/88\.0/]);
  await second.close();
});
