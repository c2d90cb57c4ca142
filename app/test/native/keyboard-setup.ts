// Gives every test the fake TextInput, and joins the keyboard's APIs to it.
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { keyboard, moveFocus } from './fake-text-input';

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('./fake-text-input'),
);

Keyboard.dismiss = () => moveFocus(null);
KeyboardEvents.addListener.mockImplementation((name, listener) =>
  DeviceEventEmitter.addListener(name, listener),
);
KeyboardController.isVisible.mockImplementation(() => keyboard.shown);
KeyboardController.setFocusTo.mockImplementation((to) => to === 'current' && moveFocus(keyboard.field));

beforeEach(() => void Object.assign(keyboard, { field: null, shown: false, events: [] }));
