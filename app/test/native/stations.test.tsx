import { screen } from '@testing-library/react-native';
import { launch, press, sees, shows, startGroup, typeIn } from './drive';

test('three readings give a member’s waist', async () => {
  await launch();
  await startGroup('Name,Sex,Age,Height\nMember 1,M,27,70\nMember 2,M,27,70');
  await press(/^Waist/);
  await press('Three readings', 'checkbox');
  for (const [index, inches] of ['34.75', '34.5', '35'].entries())
    await typeIn(`Reading ${index + 1}`, inches);
  await sees('20.0 points');
  await press(/^Member 2/);
  await shows('current-member', 'Member 2');
  expect(screen.queryByDisplayValue('34.75')).toBeNull();
  await sees(/Readings 34.75, 34.5, 35$/);
});
