import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createFrameReader, framesOf } from '../../src/codes/frames';
import { writeParcel } from '../../src/hand-over/format';
import { readReceived } from '../../src/hand-over/read-received';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');
const FILE = JSON.stringify(JSON.parse(fixture('hand-over-v1.json')));
const read = (text) => readReceived(text, '2027-01-06');

test('format 1 is read in full, and written back the same', async () => {
  const { parcel } = await read(FILE);
  expect(parcel.members.map(({ cells }) => cells)).toMatchObject([
    { name: 'Member 1', waist: '34.5', strengthValue: '50', coreValue: '48', cardioValue: '1530' },
    { name: 'Member 2', strengthEvent: 'hrpushup2m', 'exempt.cardio': true },
    { removed: 'unasked' },
  ]);
  expect(JSON.parse(writeParcel(parcel))).toEqual(JSON.parse(FILE));
});

const crowd = Array.from({ length: 2001 }, (_, id) => ({ ids: [`m${id}`], seen: [], marks: {}, values: {} }));

test.each([
  ['nothing', '', /not a group test/],
  ['other JSON', '[null]', /not a group test/],
  ['a safe copy', fixture('export-v2.json'), /safe copy/],
  ['a newer format', FILE.replace('"format":1', '"format":2'), /newer version/],
  ['unknown charts', FILE.replace(/(standardsVersion":")[^"]+/, '$1later'), /newer version/],
  ['half a file', FILE.slice(0, 500), /damaged/],
  ['an unknown event', FILE.replace('hrpushup2m', 'pullup'), /damaged/],
  ['an impossible date', FILE.replace('2027-01-06', '2027-02-30'), /damaged/],
  ['one id twice', FILE.replace('["m2"]', '["m1"]'), /damaged/],
  ['a mark that is not listed', FILE.replace('[0]', '[9]'), /damaged/],
  ['too many members', JSON.stringify({ ...JSON.parse(FILE), members: crowd }), /at most 2,000/],
])('%s is refused', (_name, text, message) => expect(read(text)).rejects.toThrow(message));

test('a code of a newer format is told from a foreign one', () => {
  expect(createFrameReader()(framesOf(FILE)[0].replace('PFRA1', 'PFRA2'))).toEqual({ kind: 'newer' });
});
