import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_FORM } from '../../../core/src/entry/test-form';
import { travelling } from '../../../core/src/hand-over/entry';
import { NOTHING, threeLeaders } from '../support/leaders';

const RUNS = { seed: 2026, numRuns: 150 };
const RESULTS = { waist: 'Waist', strengthValue: 'Strength', coreValue: 'Core' };

const phone = fc.nat(2);
const name = fc.constantFrom('Member 1', 'Member 2', 'Member 3');
const side = fc.constantFrom('mine', 'theirs');
const step = (kind, weight, more = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), on: phone, name, ...more }),
});
const mornings = fc.array(
  fc.oneof(
    step('type', 6, {
      field: fc.constantFrom(...Object.keys(RESULTS)),
      text: fc.constantFrom('', '31', '42', '53'),
    }),
    step('event', 1, { event: fc.constantFrom('pushup1m', 'hrpushup2m') }),
    step('flag', 2, {
      field: fc.constantFrom('exempt', 'didNotFinish'),
      part: fc.constantFrom('strength', 'core'),
    }),
    step('add', 4),
    step('remove', 3),
    step('take', 5, { from: phone, side }),
    step('old file', 1, { which: fc.nat(), side }),
  ),
  { maxLength: 40, size: 'max' },
);

/** `take` makes each exchange. */
async function play(steps, take = (to, text, answer) => to.take(text, answer)) {
  const phones = await threeLeaders();
  const files = [await phones[0].pack()];
  for (const [index, { kind, on, name, field, ...more }] of steps.entries()) {
    const own = phones[on];
    const member = (await own.members()).find((one) => one.name === name);
    if (kind === 'take') files.push(await phones[more.from].pack());
    if (more.side) await take(own, files.at(kind === 'take' ? -1 : more.which % files.length), more.side);
    else if (!member) await (kind === 'add' && own.add(`late-${index}`, name, await onRoster(own, name)));
    else if (kind === 'remove') await own.remove(member.id);
    else if (kind === 'type') await own.edit(member.id, { [field]: more.text });
    else if (kind === 'event') await own.edit(member.id, { strengthEvent: more.event });
    else if (kind === 'flag') {
      const flags = member[field] ?? EMPTY_FORM[field];
      await own.edit(member.id, { [field]: { ...flags, [more.part]: !flags[more.part] } });
    }
  }
  return phones;
}

const onRoster = async (own, name) => ({
  personId: (await own.people()).find((one) => one.name === name)?.id,
});

const contentOf = (records) =>
  records.map((record) => travelling({ ...record, id: '' })).sort((a, b) => a.name.localeCompare(b.name));

/** Each result that counts, as [name, label, text]. */
const resultsOf = (members) =>
  members.flatMap((member) =>
    Object.entries(RESULTS).flatMap(([field, label]) => {
      const part = label.toLowerCase();
      const text = member.exempt?.[part]
        ? 'Exempt'
        : member.didNotFinish?.[part]
          ? 'Did not finish'
          : member[field];
      return text ? [[member.name, label, text]] : [];
    }),
  );

const holds = (title, check) =>
  test(title, () => fc.assert(fc.asyncProperty(mornings, side, check), RUNS), 120_000);

holds('the same text a second time shows nothing and changes nothing', async (steps) => {
  await play(steps, async (to, text, answer) => {
    await to.take(text, answer);
    // Packing brings the roster up to date with the test.
    await to.pack();
    const before = [await to.members(), await to.people()];
    expect(await to.take(text)).toEqual(NOTHING);
    expect([await to.members(), await to.people()]).toEqual(before);
  });
});

holds('two phones end with the same test, and nobody twice', async (steps, answer) => {
  const [a, b] = await play(steps);
  await a.take(b, answer);
  // Only a removal is asked about on the way back, by the phone whose results it would erase.
  expect((await b.take(a, answer)).questions.filter(({ kind }) => kind !== 'removal')).toEqual([]);
  await a.take(b);
  expect(contentOf(await a.members())).toEqual(contentOf(await b.members()));
  for (const list of [await a.members(), await a.people(), await b.people()])
    expect(new Set(list.map((one) => one.name)).size).toBe(list.length);
});

holds('no result goes from a phone without being shown', async (steps) => {
  await play(steps, async (to, text, answer) => {
    const before = resultsOf(await to.members());
    const { questions, corrections, removed } = await to.take(text, answer);
    const after = resultsOf(await to.members()).map(String);
    const unshown = before.filter(
      ([who, label, value]) =>
        !after.includes(String([who, label, value])) &&
        !removed.includes(who) &&
        ![...questions, ...corrections].some(
          (it) => it.who === who && it.label === label && it.mine.includes(value),
        ),
    );
    expect(unshown).toEqual([]);
  });
});

holds(
  'a result that was just typed reaches the other phone, or is asked about there',
  async (steps, answer) => {
    const [a, b] = await play(steps);
    const members = await b.members();
    for (const { id } of members) await b.edit(id, { waist: '39' });
    const { questions } = await a.take(b, answer);
    const reached = [
      ...(await a.members()).filter(({ waist }) => waist === '39').map((member) => member.name),
      ...questions.filter(({ theirs }) => theirs.includes('39 in')).map(({ who }) => who),
    ];
    expect(new Set(reached)).toEqual(new Set(members.map((member) => member.name)));
  },
);
