import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { addDays } from '../core/src/dates';
import { factsOf } from '../core/src/records/facts';
import { LEVELS } from '../core/src/training/programme';
import { trainingOf } from '../core/src/training/sessions/plan';
import { planPage } from '../core/src/training/sessions/printout';
import { traineeOf } from '../core/src/training/trainee';
import { recordWith, testWith } from '../core/test/support';
import { BROWSER } from '../scripts/tools';

test('the fullest plan prints on one Letter page at every level', async () => {
  const browser = await chromium.launch(BROWSER);
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const today = '2027-01-06';
  const marks = {
    bodyComp: ['waist', 34],
    strength: ['hrpushup2m', 40],
    core: ['clrc2m', 45],
    cardio: ['hamr', 55],
  };
  const targets = Object.fromEntries(
    Object.entries(marks).map(([component, [exercise, value]]) => [component, { exercise, value }]),
  );
  const practice = Object.values(targets).map((mark) => ({ ...mark, date: today, createdAt: '' }));
  const trainee = traineeOf({
    today,
    profile: {},
    tests: [recordWith(factsOf(testWith({ strengthValue: 5, coreValue: 5 }), '2026-12-20'))],
    practice,
    form: testWith(),
  });
  for (const level of LEVELS)
    for (const running of ['run2mi', 'hamr'])
      for (const weeks of [12, 30]) {
        const goal = { date: addDays(today, weeks * 7), tenths: 900, targets };
        const checkpoints = Array.from({ length: weeks + 1 }, (_, week) => ({
          date: addDays(today, week * 7),
          text: 'Waist 34.5 in, Hand-release 38 reps, Crunches 44 reps, HAMR 52 shuttles',
        }));
        const training = trainingOf({ today, goal, programme: { level, running, startedOn: today } });
        await page.setContent(
          planPage({
            ...training,
            trainee,
            goal,
            checkpoints,
            ticks: new Map(),
            test: { date: goal.date, booked: true },
          }),
        );
        const pdf = await page.pdf({ format: 'Letter' });
        expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), `${level} ${running} ${weeks}`).toHaveLength(
          1,
        );
      }
}, 120_000);
