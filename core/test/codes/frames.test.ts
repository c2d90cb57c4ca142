import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFrameReader, framesOf } from '../../src/codes/frames';

/** Text that hardly compresses. */
const noise = (lines, seed = '') =>
  Array.from({ length: lines }, (_, line) =>
    createHash('sha256')
      .update(seed + line)
      .digest('base64'),
  ).join('Ñ');

test('any text is read back from its frames, in any order and with repeats', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(60), fc.nat(20), (words, lines, from) => {
      const text = words + noise(lines);
      const frames = framesOf(text);
      const seen = frames.map((_, index) => frames[(index + from) % frames.length]).reverse();
      const read = createFrameReader();
      for (const frame of seen.slice(1))
        expect([read(frame).kind, read(frame).kind]).toEqual(['partial', 'partial']);
      expect(read(seen[0])).toEqual({ kind: 'whole', text });
    }),
    { seed: 16, numRuns: 40 },
  );
});

test('two phones in view do not mix', () => {
  const [one, other] = [framesOf(noise(12, 'a')), framesOf(noise(12, 'b'))];
  expect([one[0], other[1], one[1]].map(createFrameReader())).toEqual([
    { kind: 'partial', read: 1, count: 2 },
    { kind: 'partial', read: 1, count: 2 },
    { kind: 'whole', text: noise(12, 'a') },
  ]);
});

test('another app’s code, a changed frame and too long a text are refused', () => {
  const [frame] = framesOf('85.5');
  const changed = frame.slice(0, -3) + (frame.at(-3) === 'A' ? 'B' : 'A') + frame.slice(-2);
  expect(['https://example.com', changed].map(createFrameReader())).toEqual(
    Array(2).fill({ kind: 'foreign' }),
  );
  expect(framesOf(noise(2000))).toBeNull();
});
