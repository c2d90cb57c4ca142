import { screen } from '@testing-library/react-native';
import { enter, launch, press, sees, shows } from './drive';

test('a failed test gets a goal for its due month, which is traded, removed and brought back', async () => {
  await launch();
  await enter({ waist: '38', 'strength-value': '40', 'core-value': '40', 'cardio-value': '1800' });
  await press('Score');
  await press('Official', 'radio');
  await press('Save');
  await sees('Saved test');
  await press('Back');
  await press('Train');
  await press(/^Goal/);
  await shows('goal-board', /75\.0Not kept yetBy 30 Apr 2027/);
  await press('Keep this goal');
  await shows('goal-status', 'On course');
  const run = (await screen.findByTestId('target-cardio-value')).props.children;
  await press('Run: easier');
  expect(screen.getByTestId('target-cardio-value')).not.toHaveTextContent(run);
  await shows('goal-total', /75\./);
  await press('Remove');
  await shows('goal-status', 'Not kept yet');
  await press('Undo');
  await shows('goal-status', 'On course');
});
