import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/platform/date-picker';

const onChange = jest.fn();
const picker = () => screen.queryByTestId('born-picker');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const ios = Platform.OS === 'ios';

beforeEach(() => {
  render(<DatePicker label="Born" testID="born" value={null} opensOn="2000-01-01" onChange={onChange} />);
  press('Born: Choose a date');
});

test('the date on which the picker opens can be chosen as it is', () => {
  if (ios) press('Choose');
  else fireEvent(picker(), 'valueChange', {}, picker().props.value);
  expect(onChange.mock.calls).toEqual([['2000-01-01']]);
});

test('a cancelled picker stores no date, and shows none', () => {
  if (ios) {
    fireEvent(picker(), 'valueChange', {}, new Date(1999, 0, 1, 12));
    press('Cancel');
  } else fireEvent(picker(), 'dismiss');
  expect(onChange).not.toHaveBeenCalled();
  expect(picker()).toBeNull();
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});
