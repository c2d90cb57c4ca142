// Gives every test the fake TextInput, and joins the keyboard's APIs to it.
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { keyboard, moveFocus } from './fake-text-input';

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('./fake-text-input'),
);

Keyboard.dismiss = () => moveFocus(null);
KeyboardController.isVisible.mockImplementation(() => keyboard.shown);
KeyboardController.setFocusTo.mockImplementation((to) => to === 'current' && moveFocus(keyboard.field));

beforeEach(() => void Object.assign(keyboard, { field: null, shown: false, events: [] }));
