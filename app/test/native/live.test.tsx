import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from '../../src/ui/controls/field';
import { FeedContext, fixedFeed, LiveText } from '../../src/ui/controls/live';
import { Notice } from '../../src/ui/controls/notice';

const place = (shown) => (
  <FeedContext value={fixedFeed({ hint: shown })}>
    <LiveText slot="hint" variant="hint" />
  </FeedContext>
);

test('a screen reader says an alert, and no other text', () => {
  const say = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const { rerender } = render(place({ text: '12.0 points', tone: 'muted' }));
  rerender(place({ text: 'Enter a whole number', tone: 'bad', alert: true }));
  expect(say.mock.calls.map(([text]) => text)).toEqual(['Enter a whole number']);
});

test('a screen reader says a field’s error and a failure, but not a remark', () => {
  const say = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  render(<FieldError>Enter a name</FieldError>);
  render(<Notice text="A remark" />);
  render(<Notice kind="error" title="Not saved" text="The disk is full" />);
  expect(say.mock.calls.map(([text]) => text)).toEqual(['Enter a name', 'Not saved. The disk is full']);
});
