import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { briefingPage } from '../core/src/groups/briefing-page';
import { MAX_EARLIER_TESTS } from '../core/src/groups/tally';
import { GROUP, LOW, memberWith, MISSED, NEAR, TIER_2, UNFINISHED } from '../core/test/groups/members';
import { BROWSER } from '../scripts/tools';

const FORMS = [
  { altitudeGroup: 4, date: '2026-09-30' },
  NEAR,
  LOW,
  TIER_2,
  UNFINISHED,
  { ...TIER_2, bodyFat: '24' },
  { ...MISSED, ...UNFINISHED, coreValue: '1' },
];

test('the fullest summary prints on one page, for 60 members or 2,000', async () => {
  const browser = await chromium.launch(BROWSER);
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  for (const [size, flights, tail] of [
    [60, 4, ''],
    [60, 8, ''],
    [2000, 500, ' long'.repeat(40)],
  ]) {
    const members = Array.from({ length: size }, (_, index) =>
      memberWith(FORMS[index % FORMS.length], {
        personId: String(index),
        name: `Member ${index + 1}${tail}`,
        rank: `SSgt${tail}`,
        flight: `${(index % flights) + 1}${tail}`,
      }),
    );
    const earlier = Array(MAX_EARLIER_TESTS).fill({ date: GROUP.date, members });
    await page.setContent(briefingPage({ ...GROUP, name: `Squadron${tail}` }, members, earlier));
    for (const format of ['Letter', 'A4']) {
      const pdf = await page.pdf({ format });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), `${size} ${flights} ${format}`).toHaveLength(
        1,
      );
    }
  }
}, 120_000);
