// Uses the phone as a thumb does: a key goes to whichever field has the focus, if the keyboard is up and has that key.
import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';
import { press } from './drive';
import { keyboard, moveFocus, showKeyboard } from './fake-text-input';

const watchers = new Set();
beforeEach(() => {
  watchers.clear();
  AppState.addEventListener.mockImplementation((_event, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
});

const nodeOf = (field) => screen.UNSAFE_queryAllByType(TextInput).find((node) => node.instance === field);

/** The host elements around a node, nearest first. */
export function around(node) {
  const hosts = [];
  for (let at = node?.parent; at; at = at.parent) if (typeof at.type === 'string') hosts.push(at);
  return hosts;
}

function deliver({ keyboard: change, field, handler }) {
  if (change) return DeviceEventEmitter.emit(`keyboardDid${change}`, { endCoordinates: {} });
  let stopped = false;
  const event = { target: field, nativeEvent: {}, stopPropagation: () => (stopped = true) };
  const node = nodeOf(field);
  for (const at of node ? [node, ...around(node)] : [])
    if (!stopped) at.props[handler]?.({ ...event, currentTarget: at.instance });
}

/** Does something, then hands JavaScript the events that follow from it. No time passes. */
async function happen(action) {
  await act(async () => void action?.());
  // A screen that is covered loses the focus.
  if (keyboard.field && isHiddenFromAccessibility(nodeOf(keyboard.field))) moveFocus(null);
  if (keyboard.events.length > 0) await happen(() => keyboard.events.splice(0).forEach(deliver));
}

export async function tap(name, role) {
  await press(name, role);
  await happen();
}

export async function findField(label) {
  const nodes = await screen.findAllByLabelText(label);
  return nodes.find(({ type }) => type === 'TextInput').parent.instance;
}

export async function tapField(label) {
  const field = await findField(label);
  await happen(() => field.touch());
  await happen(() => field.props.onPress?.({ currentTarget: field }));
}

/** The label of the field that the keyboard is up for, or null. */
export const typingIn = () => (keyboard.shown ? keyboard.field.props['aria-label'] : null);

export const textIn = async (label) => (await findField(label)).text;

function fieldWith(key, has) {
  if (!keyboard.shown) throw new Error(`No keyboard is up for ${key}`);
  if (!has(keyboard.field)) throw new Error(`The keyboard of ${typingIn()} has no ${key}`);
  return keyboard.field;
}

/** One at a time: ⌫ is Backspace, and ⏎ is Next, Done or Go. */
export async function keys(typed) {
  await happen();
  for (const key of typed) {
    const text = key === '⌫' ? '' : key;
    const field = fieldWith(key, (of) => (key === '⏎' ? of.hasReturnKey() : of.hasKey(text)));
    await happen(() => (key === '⏎' ? field.pressReturn() : field.insert(text)));
    // A key can change the field's width, as when the reading beside a time grows.
    if (key !== '⏎') field.layOut();
  }
}

/** Android's Back. It goes to the keyboard, which leaves the focus where it is, then to a dialog, then to the app. */
export const systemBack = () =>
  happen(() => {
    const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (keyboard.shown) showKeyboard(false);
    else if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

/** Leaves a screen or a dialog in the platform's own way. An iPhone has only the button. */
export async function goBack(button = 'Back') {
  if (Platform.OS === 'ios') return tap(button);
  if (keyboard.shown) await systemBack();
  await systemBack();
}

async function become(...states) {
  for (const state of states) await happen(() => [...watchers].forEach((watcher) => watcher(state)));
}

export const goToBackground = () => become(...(Platform.OS === 'ios' ? ['inactive'] : []), 'background');

/** The clock moves on meanwhile, and no timer fires. */
export async function stayAway(ms) {
  await goToBackground();
  jest.setSystemTime(Date.now() + ms);
  await become('active');
}
