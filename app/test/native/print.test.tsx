import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printHtml } from '../../src/platform/print';

const PAGE = '<!doctype html><style>@page{margin:.45in}</style><p>Plan</p>';

test('a printout has margins, and as much room as a browser gives the fullest page', async () => {
  await printHtml(PAGE);
  const [{ html, margins }] = printAsync.mock.lastCall;
  if (Platform.OS === 'android') return expect(html).toBe(PAGE);
  expect(margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
  // WebKit would take the page's own margins off the room as well.
  expect(html.match(/@page\{.*?\}/g).at(-1)).toBe('@page{margin:0}');
  const width = Number(/min-width:([\d.]+)in/.exec(html)[1]);
  expect(width).toBeGreaterThanOrEqual(8.5 - 2 * 0.45);
  expect((width * (792 - 72)) / (612 - 72)).toBeGreaterThanOrEqual(11 - 2 * 0.45);
});
