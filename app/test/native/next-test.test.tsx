import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { actOn, enter, launch, pass, press, pressId, sees, shows, tab } from './drive';

test('a status and a month from myFitness move the due month, and survive a restart', async () => {
  const name = await launch();
  await enter();
  await press('Score');
  await press('Official', 'radio');
  await press('Save');
  await sees('Saved test');
  await press('Back');
  await tab('History');
  await pressId('next-test');
  await shows('due-month', 'July 2027');

  await pressId('said-status');
  await press('Pregnant, or after a birth', 'radio');
  await pressId('status-date');
  await actOn(screen.findByTestId('status-date-picker'), 'valueChange', {}, new Date(2027, 8, 20, 12));
  if (Platform.OS === 'ios') await press('Choose');
  await press('Done');
  await shows('due-month', 'October 2028');
  await pressId('said-month');
  await press('November 2028', 'radio');
  await shows('due-month', 'November 2028');

  await pass(1000);
  screen.unmount();
  await launch({ name });
  await tab('History');
  await sees('Next test due in November 2028');
});
