import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { launch, press, sees, shows, type, typeIn } from './drive';

// The preset's TextInput lacks this method.
const setSelection = (TextInput.prototype.setSelection = jest.fn());

async function openStation(name) {
  await launch();
  await press('Group test');
  await press('Start group test');
  await type('paste', 'Name,Sex,Age,Height\nMember 1,M,27,70\nMember 2,M,27,70');
  await press(/^Add \d/);
  await press(name);
}

test('a tap on the current member selects their value, though the field has the focus already', async () => {
  await openStation(/^Strength/);
  await type('station-value', '50');
  setSelection.mockClear();
  await press(/^Member 1/);
  expect(setSelection).toHaveBeenLastCalledWith(0, 2);
});

test('three readings give a member’s waist', async () => {
  await openStation(/^Waist/);
  await press('Three readings', 'checkbox');
  for (const [index, inches] of ['34.75', '34.5', '35'].entries())
    await typeIn(`Reading ${index + 1}`, inches);
  await sees('20.0 points');
  await press(/^Member 2/);
  await shows('current-member', 'Member 2');
  expect(screen.queryByDisplayValue('34.75')).toBeNull();
  await sees(/Readings 34.75, 34.5, 35$/);
});
