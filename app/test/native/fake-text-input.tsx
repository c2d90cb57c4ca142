// A TextInput with the focus, selection and keyboard of React Native's own: TextInput.js, TextInputState.js,
// RCTTextInputComponentView.mm and ReactEditText.kt. Where an order of events is not certain, it is the worse one.
import { Component, createElement } from 'react';
import Platform from 'react-native/Libraries/Utilities/Platform';

const IOS = Platform.OS === 'ios';

/** `events` have happened on the phone, and have yet to reach JavaScript. */
export const keyboard = { field: null, shown: false, hides: 0, events: [] };

export function showKeyboard(shown) {
  if (keyboard.shown !== shown) keyboard.events.push({ keyboard: shown ? 'Show' : 'Hide' });
  if (keyboard.shown && !shown) keyboard.hides++;
  keyboard.shown = shown;
}

export function moveFocus(field) {
  if (keyboard.field !== field) {
    if (keyboard.field) keyboard.events.push({ field: keyboard.field, handler: 'onBlur' });
    if (field) keyboard.events.push({ field, handler: 'onFocus' });
  }
  keyboard.field = field;
  showKeyboard(field !== null);
}

export default class FakeTextInput extends Component {
  text = this.props.value ?? '';
  selection = [this.text.length, this.text.length];
  /** Android selects the text at the first layout of the focused field, whenever that comes. */
  selectsAtLayout = !IOS && Boolean(this.props.selectTextOnFocus);

  componentDidMount() {
    if (!this.props.autoFocus) return;
    moveFocus(this);
    // What its owner selects in the same commit comes before the field has its text and its window, and is lost.
    void Promise.resolve().then(() => {
      this.setSelection(this.text.length, this.text.length);
      this.layOut();
    });
  }

  componentDidUpdate() {
    const { value = this.text } = this.props;
    if (value === this.text) return;
    this.text = value;
    this.setSelection(value.length, value.length);
  }

  componentWillUnmount() {
    this.blur();
  }

  render() {
    return createElement('TextInput', this.props);
  }

  isFocused() {
    return keyboard.field === this;
  }

  /** It does nothing for the field that has the focus, even if the keyboard has gone. */
  focus() {
    if (this.isFocused()) return;
    moveFocus(this);
    if (this.props.selectTextOnFocus) this.setSelection(0, this.text.length);
  }

  blur() {
    if (this.isFocused()) moveFocus(null);
  }

  setSelection(start, end) {
    if (!IOS || end <= this.text.length) this.selection = [start, Math.min(end, this.text.length)];
  }

  /** Nothing is laid out under Jest, so a test says where the field is. */
  measureLayout(_within, onMeasured) {
    if (this.top !== undefined) onMeasured(0, this.top, 200, 48);
  }

  layOut() {
    if (!this.selectsAtLayout || !this.isFocused()) return;
    this.selectsAtLayout = false;
    this.setSelection(0, this.text.length);
  }

  /** A finger puts the caret at the end. iOS heeds selectTextOnFocus only in `focus`. */
  touch() {
    const selects = !IOS && !this.isFocused() && this.props.selectTextOnFocus;
    moveFocus(this);
    this.setSelection(selects ? 0 : this.text.length, this.text.length);
  }

  /** An empty key is Backspace. */
  insert(key) {
    const [start, end] = this.selection;
    const from = key === '' && start === end ? Math.max(start - 1, 0) : start;
    const text = this.text.slice(0, from) + key + this.text.slice(end);
    if (text.length > (this.props.maxLength ?? Infinity)) return;
    this.text = text;
    this.setSelection(from + key.length, from + key.length);
    this.props.onChangeText?.(text);
    // A text that its owner refuses is put back.
    this.forceUpdate();
  }

  hasKey(key) {
    const keys = { numeric: /^\d?$/, decimal: /^[\d.]?$/ }[this.props.inputMode];
    return keys?.test(key) ?? true;
  }

  /** An iPhone's number pad has none. React Native adds a bar with one, if the key is named. */
  hasReturnKey() {
    return !IOS || this.hasKey('a') || Boolean(this.props.enterKeyHint ?? this.props.returnKeyType);
  }

  /** The phone takes the focus away before JavaScript hears of the key. */
  pressReturn() {
    const { multiline, blurOnSubmit } = this.props;
    const usual = multiline ? 'newline' : blurOnSubmit === false ? 'submit' : 'blurAndSubmit';
    const behavior = this.props.submitBehavior ?? usual;
    if (behavior === 'newline') return this.insert('\n');
    if (behavior === 'blurAndSubmit') this.blur();
    this.props.onSubmitEditing?.({ nativeEvent: { text: this.text } });
  }
}
