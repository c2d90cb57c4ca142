import { GROUP, MEMBER, PERSON } from '../../../core/src/groups/kinds';
import { readReceived } from '../../../core/src/hand-over/read-received';
import { unanswered } from '../../../core/src/hand-over/review';
import { isLive, valuesOf } from '../../../core/src/records/envelope';
import { editionOn } from '../../../core/src/standards/editions';
import { acceptParcel, packTest, previewParcel } from '../../src/state/groups/hand-over';
import { launch } from './launch';
import { memoryStorage } from './memory';

export const DATE = '2027-01-06';

export const parcelIn = async (text) => (await readReceived(text, DATE)).parcel;

/** A leader's phone, without its screens. Its clock stands still, in the given year. */
export async function leader(year = 2027) {
  const storage = memoryStorage();
  const { app } = await launch(storage, { now: () => Date.UTC(year, 0, 6) });
  const { update, read } = app.database;
  const all = async ({ name }) =>
    (await read((space) => space.all(name)))
      .filter(isLive)
      .map((live) => ({ id: live.id, ...valuesOf(live) }));
  const phone = {
    app,
    storage,
    groupId: 'test',
    put: (kind, id, values) => update((space) => space.patch(kind, id, values, true)),
    start: () =>
      phone.put(GROUP, phone.groupId, {
        name: 'Flight test',
        date: DATE,
        altitudeGroup: 0,
        standardsVersion: editionOn(DATE).version,
      }),
    async add(id, name, { personId = `person-${id}`, ...more } = {}) {
      const person = { name, sex: 'male', birthDate: '1999-05-01', height: '70', ...more };
      await phone.put(PERSON, personId, person);
      await phone.put(MEMBER, id, { ...person, groupId: phone.groupId, personId, position: 0 });
    },
    edit: (id, patch) => update((space) => space.patch(MEMBER, id, patch)),
    remove: (id) => update((space) => space.remove(MEMBER, id)),
    members: async () => (await all(MEMBER)).filter(({ groupId }) => groupId === phone.groupId),
    member: async (id) => (await phone.members()).find((member) => member.id === id),
    people: () => all(PERSON),
    pack: () => packTest(app, phone.groupId),
    /** From a phone or its text. It returns what was shown. Without an `answer`, any question fails the test. */
    async take(from, answer) {
      const parcel = await parcelIn(typeof from === 'string' ? from : await from.pack());
      const { reviewWith } = await previewParcel(app, parcel);
      const choices = new Map();
      while (unanswered(reviewWith(choices), choices) > 0)
        for (const key of reviewWith(choices).questions.keys()) {
          if (!answer) throw new Error(`It asked about ${key}`);
          choices.set(key, answer);
        }
      const { questions, corrections, filled, ...rest } = await acceptParcel(app, parcel, choices);
      return {
        ...rest,
        filled: [...filled.values()],
        questions: [...questions.values()],
        corrections: [...corrections.values()],
      };
    },
  };
  return phone;
}

/** Three phones with one test of two members. Their clocks are years apart. */
export async function threeLeaders() {
  const [a, b, c] = await Promise.all([2027, 2020, 2035].map(leader));
  await a.start();
  await a.add('m1', 'Member 1');
  await a.add('m2', 'Member 2');
  await b.take(a);
  await c.take(a);
  return [a, b, c];
}

export const NOTHING = { added: [], removed: [], filled: [], corrections: [], questions: [] };
