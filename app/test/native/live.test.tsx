import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FeedContext, fixedFeed, LiveText } from '../../src/ui/controls/live';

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
