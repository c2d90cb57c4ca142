// Jest lays nothing out. So these check what is lifted and by how much, and where a field of a given place is scrolled.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enter, launch, pass, startGroup } from './drive';
import { around, findField, keys, tap, tapField } from './thumb';

const HOME_BAR = 34;
const KEYBOARD = 300;
beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 47, right: 0, bottom: HOME_BAR, left: 0 }));

const { scrollTo } = ScrollView.prototype;
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const isScroller = ({ type }) => type === 'RCTScrollView';

/** The room between the keyboard and the lowest place that an element can have, by the library's own sums. */
function gapOverKeyboard(element) {
  const hosts = around(element);
  const window = hosts.findIndex(({ type }) => type === 'Modal');
  const raised = (window < 0 ? hosts : hosts.slice(0, window)).map((host) => {
    const { behavior, keyboardVerticalOffset = 0, offset } = host.props;
    const { paddingBottom = 0, bottom = 0 } = styleOf(host);
    if (behavior === 'padding') return KEYBOARD + keyboardVerticalOffset;
    return paddingBottom + bottom + (offset ? KEYBOARD - offset.opened : 0);
  });
  return raised.reduce((sum, points) => sum + points) - KEYBOARD;
}

const scrollerOf = (testID) => around(screen.getByTestId(testID)).find(isScroller);
const resize = (scroller, height) =>
  act(() => scroller.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } }));

test('a footer, a form and a dialog end at the keyboard, without the home bar’s room', async () => {
  await launch();
  await enter();
  expect(gapOverKeyboard(scrollerOf('age'))).toBe(0);
  await tap(/^Altitude/);
  expect(gapOverKeyboard(scrollerOf('altitude-search'))).toBe(0);
  await tap('Close');
  await tap('Score');
  expect(gapOverKeyboard(await screen.findByRole('button', { name: 'Save' }))).toBe(0);
});

test('a station’s list ends at the keyboard, and a message stands over a lifted footer', async () => {
  await launch();
  await startGroup('Name,Sex,Age,Height\nBen,M,27,70');
  await tap(/^Strength/);
  const row = await screen.findByRole('button', { name: /^Ben/ });
  expect(gapOverKeyboard(around(row).find(isScroller))).toBe(0);
  expect(gapOverKeyboard(screen.getByTestId('toast'))).toBeGreaterThan(64);
});

test('a station’s current row is brought back into view once the keyboard has shortened the list', async () => {
  await launch();
  await startGroup('Name,Sex,Age,Height\nAda,F,27,64\nBen,M,27,70\nCal,M,27,70');
  await tap(/^Strength/);
  await keys('30⏎45⏎');
  await pass(1000);
  const [toCurrentRow] = scrollTo.mock.lastCall;
  scrollTo.mockClear();
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  expect(scrollTo).toHaveBeenLastCalledWith(toCurrentRow);
});

test('the focused field is kept in view, with its label and its error', async () => {
  await launch();
  await enter();
  const form = scrollerOf('age');
  await resize(form, 600);
  Object.assign(await findField('Waist'), { top: 400 });
  Object.assign(await findField('Age'), { top: 60 });
  await tapField('Waist');
  expect(scrollTo).not.toHaveBeenCalled();
  await resize(form, 300);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 244, animated: false });
  // Where not all of it fits, the label stays.
  await resize(form, 120);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 372, animated: false });
  await act(() => form.props.onScroll({ nativeEvent: { contentOffset: { y: 372 } } }));
  await tapField('Age');
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 32, animated: true });
});

test('a dialog’s field scrolls the dialog, and not the form behind it', async () => {
  await launch();
  await resize(scrollerOf('age'), 300);
  await tap(/^Altitude/);
  await resize(scrollerOf('altitude-search'), 200);
  Object.assign(await findField('Find by base, or by feet'), { top: 400 });
  await tapField('Find by base, or by feet');
  expect(scrollTo.mock.calls).toEqual([[{ y: 344, animated: true }]]);
});
