import { expect, test } from './support/app';

async function score(app, changes) {
  await app.enter(changes);
  await app.press('Score');
  await app.id('result-composite').waitFor();
}
async function visit(app, path) {
  await app.written();
  await app.page.goto(path);
}
async function useTape(app) {
  await score(app, { waist: '42' });
  await app.press('Measure by tape instead');
  await app.field('Neck').fill('16.1');
  await app.field('Abdomen').fill('39.2');
  await app.press('Use 24%');
}
const fillResults = async (app, waist) => {
  const values = { height: '70', waist, 'strength-value': '50', 'core-value': '48', 'cardio-value': '1530' };
  for (const [id, text] of Object.entries(values)) await app.id(id).fill(text);
};

test('Result says how far Excellent is, and its advice scores what it promises', async ({ app }) => {
  await score(app);
  await expect(app.id('moment')).toContainText('That’s a pass10.5 points above 75');
  await expect(app.id('advice')).toContainText('4.5 points from Excellent');
  await expect(app.id('most-room')).toContainText('Most room to improve');
  const [, reps] = /Sit-ups (\d+) reps/.exec(await app.id('advice').innerText());
  const [, pushUps] = /Push-ups (\d+) reps/.exec(await app.id('advice').innerText());
  const [, run = '15:30'] = /Run (\d+:\d\d)/.exec(await app.id('advice-steps').innerText()) ?? [];
  const promised = await app.id('advice-total').innerText();
  await app.press('Edit');
  await score(app, { 'core-value': reps, 'strength-value': pushUps, 'cardio-value': run });
  await expect(app.id('result-composite')).toHaveText(promised);
  await expect(app.id('result-category')).toHaveText('Excellent');
});

test('a missed minimum is the first advice, and gets no cheer', async ({ app }) => {
  await score(app, { age: '22', 'strength-value': '52', 'core-value': '32', 'cardio-value': '1325' });
  await expect(app.id('advice')).toContainText(/^1 minimum from a pass.*Sit-ups 33 reps1 more rep/);
  await expect(app.id('moment')).toHaveCount(0);
});

test('Result shows the change since the last test and a best; a correction looks past itself', async ({
  app,
}) => {
  await app.save();
  await score(app, { 'core-value': '56' });
  await expect(app.id('moment')).toContainText(/Personal best.*85\.5/);
  await expect(app.id('since-last')).toContainText(/85\.5.*\+4\.0/);
  await expect(app.id('result-core')).toContainText(/\+4\.0.*was 48 reps/);
  await app.press('Save');
  await app.press('Correct');
  await app.id('core-value').fill('46');
  await app.press('Score');
  await expect(app.id('since-last')).toContainText(/85\.5.*−1\.0/);
  await expect(app.id('moment')).not.toContainText('Personal best');
});

test('without a sex, Result asks for it and offers no Save', async ({ app }) => {
  await app.id('age').fill('27');
  await fillResults(app, '34.5');
  await visit(app, '/result');
  await expect(app.text('Which chart is yours?')).toBeVisible();
  await expect(app.id('save')).toHaveCount(0);
  await app.choose('Male');
  await expect(app.id('result-composite')).toHaveText('85.5');
});

test('body fat on the AFSPECWAR/EOD chart asks for the sex', async ({ app }) => {
  await app.tab('Settings');
  await app.choose(/AFSPECWAR/);
  await app.tab('Calculate');
  await fillResults(app, '42');
  await visit(app, '/body-fat');
  await expect(app.page.getByRole('radio', { name: 'Female' })).toBeVisible();
  await visit(app, '/result');
  await app.id('body-fat').fill('30.5');
  await app.press('Save');
  await expect(app.text(/Choose the sex/)).toBeVisible();
  await app.choose('Female');
  await expect(app.id('tier2')).toContainText('Tier 2 met');
  await app.choose('Male');
  await expect(app.id('tier2')).toContainText('Tier 2 not met');
});

test('a future date is a what-if that cannot be saved', async ({ app, page }) => {
  await page.clock.setFixedTime('2072-01-06T12:00');
  await score(app);
  await app.press('Save');
  await app.text('Saved test').waitFor();
  await page.clock.setFixedTime('2027-01-06T12:00');
  await app.press('Correct');
  await app.press('Score');
  await expect(app.id('what-if')).toContainText('6 January 2072');
  await expect(app.id('result-composite')).toHaveText('85.5');
  await expect(app.id('save')).toHaveCount(0);
});

test('a test scored before midnight keeps its date after it', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-05T23:55');
  await score(app);
  await page.clock.setFixedTime('2027-01-06T00:05');
  await app.id('note').fill('late');
  await app.press('Share card');
  await expect(app.id('score-card')).toContainText('5 Jan 2027');
  await app.press('Back');
  await app.press('Save');
  await app.text('Saved test').waitFor();
  await app.press('Back');
  expect(await app.export()).toMatchObject([{ date: '2027-01-05' }]);
});

test('a body fat figure gets no verdict while more keys could change it', async ({ app, page }) => {
  await score(app, { waist: '42' });
  const field = app.id('body-fat');
  await field.pressSequentially('3');
  await expect(app.id('tier2')).toContainText('assessment needed');
  await expect(app.id('result-composite')).toHaveText('65.5');
  await page.keyboard.type('0');
  await expect(app.id('tier2')).toContainText('Tier 2 not met');
  await field.fill('26');
  await expect(app.id('tier2')).toContainText('assessment needed');
  await field.blur();
  await expect(app.id('tier2')).toContainText('Tier 2 met');
  await field.fill('7');
  await app.press('Save');
  await app.text('Saved test').waitFor();
  await expect(app.id('tier2')).toContainText('7% body fat is within');
});

test('the tape’s measurements are kept, and its figure is labelled', async ({ app }) => {
  await useTape(app);
  await visit(app, '/result');
  await expect(app.field('Body fat by tape')).toHaveValue('24');
  await app.press('Change the tape measurements');
  await expect(app.field('Abdomen')).toHaveValue('39.2');
  await app.press('Back');
  await app.id('body-fat').fill('25');
  await expect(app.field('Body fat from a scale')).toHaveValue('25');
});

test('a tape figure follows the height and the sex', async ({ app }) => {
  await useTape(app);
  await app.press('Edit');
  await score(app, { waist: '42', height: '62' });
  await expect(app.id('tier2')).toContainText('Tier 2 not met');
  await app.press('Edit');
  await app.id('sex-female').click();
  await app.id('strength-value').fill('5');
  await app.press('Score');
  await expect(app.id('body-fat')).toHaveValue('');
  await app.press('Measure by tape instead');
  await expect(app.text('below the larynx')).toBeVisible();
  await expect(app.text('Adam')).toHaveCount(0);
});

test('the measure guide keeps its readings through Back and a reload', async ({ app }) => {
  await visit(app, '/measure');
  await app.field('Height').fill('70.3');
  await app.press('Next');
  await app.field('Reading 1').fill('33.2');
  await app.press('Back');
  await visit(app, '/measure');
  await expect(app.field('Height')).toHaveValue('70.3');
  await app.press('Next');
  await expect(app.field('Reading 1')).toHaveValue('33.2');
});

test('a note that is too long does not cost the tag', async ({ app }) => {
  await score(app);
  await app.id('note').fill('x'.repeat(210));
  await app.choose('Official');
  await app.press('Save');
  await expect(app.text('Not saved')).toBeVisible();
  await app.id('note').fill('windy');
  await expect(app.text('Not saved')).toHaveCount(0);
  await app.press('Save');
  await app.text('Saved test').waitFor();
  await app.press('Back');
  expect(await app.export()).toMatchObject([{ tag: 'official', note: 'windy' }]);
});

test('a past test and its card show only what it has', async ({ app }) => {
  await app.import('Date,Score,Run\n7/14/2026,82,15:30');
  await app.id('history-row').click();
  await expect(app.id('result-cardio')).toContainText('15:30');
  await expect(app.text('Not entered')).toHaveCount(0);
  await app.press('Share card');
  await expect(app.id('score-card')).toContainText(/82\.0.*15:30/);
  await expect(app.id('score-card')).not.toContainText(/Not entered|Strength|Core/);
});

test('targets can be shared before any result is typed', async ({ app }) => {
  await app.enter({ waist: null, 'strength-value': null, 'core-value': null, 'cardio-value': null });
  await visit(app, '/result');
  await app.press('Share targets');
  await expect(app.id('targets-card')).toContainText(/Male, 25–29.*75.*28minimum63full points/);
  await expect(app.id('targets-card')).toContainText(/\d\d:\d\dslowest pass\d\d:\d\dfull points/);
  expect(String((await app.download('Share')).subarray(1, 4))).toBe('PNG');
});

test('a guest is not compared with the member, and Next person can be undone', async ({ app }) => {
  await app.save();
  await app.id('dont-save').click();
  await score(app, { 'core-value': '56' });
  await expect(app.id('moment')).toContainText('That’s a pass');
  await expect(app.id('since-last')).toHaveCount(0);
  await app.press('Next person');
  await expect(app.id('core-value')).toHaveValue('');
  await app.id('toast').getByRole('button', { name: 'Undo' }).click();
  await expect(app.id('core-value')).toHaveValue('56');
});
