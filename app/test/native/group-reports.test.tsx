import { randomUUID } from 'node:crypto';
import { GROUP, MEMBER } from '@pfra/core/groups/kinds';
import { act, screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { FORM, GROUP as DETAILS, TIER_2 } from '../../../core/test/groups/members';
import { createStorage } from '../../src/platform/storage';
import { createDatabase } from '../../src/state/storage/database';
import { launch, press, sees, shows } from './drive';

async function open(path) {
  const name = randomUUID();
  const database = createDatabase({
    storage: createStorage(name),
    now: Date.now,
    afterPaint: setTimeout,
    kinds: [],
  });
  await database.open();
  await database.update(async (space) => {
    await space.patch(GROUP, 'g', DETAILS, true);
    for (const [position, form] of [FORM, { ...FORM, ...TIER_2 }].entries())
      await space.patch(
        MEMBER,
        `m${position}`,
        { ...form, groupId: 'g', position, name: `Member ${position + 1}` },
        true,
      );
  });
  await launch({ name });
  const [, follow] = Linking.addEventListener.mock.lastCall;
  await act(async () => follow({ url: `pfra://groups/g/${path}` }));
}

const printed = (text) => waitFor(() => expect(printAsync.mock.lastCall?.[0].html).toContain(text));

test('the results are filtered', async () => {
  await open('results');
  await press('Failed (1)', 'radio');
  await shows('member-row', /Member 2.*Needs Tier 2/);
});

test('the summary is shown and printed', async () => {
  await open('summary');
  await shows('pass-rate', '50%');
  await press('Print on one page');
  await printed('1 of 2 passed');
});

test('a slip is covered until asked for, and is sent as a file', async () => {
  await open('export');
  await press(/Print all slips/);
  await printed('Waist 42.0 in');
  await press(/Show results one by one/);
  await press('Show result');
  await shows('score-card', /85\.5/);
  await press('Next member');
  await sees('For Member 2 only');
  expect(screen.queryByTestId('score-card')).toBeNull();
  await press('Show only the code');
  await press('Send as a file');
  await waitFor(() =>
    expect(files.get('cache/Sent/pfra-result-Member-2-2026-07-14.json')).toContain('"composite":65.5'),
  );
});
