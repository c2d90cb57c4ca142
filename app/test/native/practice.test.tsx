import { enter, launch, press, pressId, sees, shows, type } from './drive';

test('a partial test is logged, and the last result gives today’s estimate', async () => {
  await launch();
  await enter({ 'cardio-value': '' });
  await press('Score');
  await sees('Still missing: cardio');
  await press('Log as practice');
  await shows('today', /Still missing: cardio/);
  await pressId('latest-cardio');
  await type('practice-value', '1530');
  await press('Log it');
  await shows('today-composite', '85.5');
  await shows('today', /Estimate from practice/);
});
