import { expect, test } from 'vitest';
import { EVERYONE, findMembers, flightsOf } from '../../src/groups/find-members';
import { LOW, memberWith, MISSED, NEAR, TIER_2, UNFINISHED } from './members';

const ITEMS = [
  ['Member 10', 'SSgt', 'Bravo', {}],
  ['Mémber 2', 'SrA', 'alpha ', NEAR],
  ['Member 3', 'SMSgt', 'Flight Alpha', LOW],
  ['Member 4', 'MSgt', 'Bravo', TIER_2],
  ['Member 5', '', '', { ...MISSED, ...UNFINISHED }],
  ['Member 6'],
].map(([name, rank, flight, form]) => ({ name, rank, flight, scored: form && memberWith(form) }));

const find = (query) => findMembers(ITEMS, { ...EVERYONE, ...query });

test.each([
  [{}, [10, 2, 3, 4, 5, 6]],
  [{ text: ' MEMBER, 2' }, [2]],
  [{ text: 'msgt' }, [4]],
  [{ text: 'bra ssgt' }, [10]],
  [{ text: '.*' }, []],
  [{ flight: 'flight alpha' }, [2, 3]],
  [{ flight: '' }, [5, 6]],
  [{ filter: 'failed' }, [3, 4, 5]],
  [{ filter: 'near' }, [2]],
  [{ filter: 'tier2' }, [4]],
  [{ filter: 'incomplete' }, [5]],
  [{ order: 'name' }, [2, 3, 4, 5, 6, 10]],
  [{ order: 'flight' }, [2, 3, 10, 4, 5, 6]],
  [{ order: 'lowest' }, [4, 3, 2, 10, 5, 6]],
  [{ order: 'highest' }, [10, 2, 3, 4, 5, 6]],
])('%j finds %j', (query, numbers) => {
  expect(find(query).found.map(({ name }) => Number(name.slice(7)))).toEqual(numbers);
});

test('the counts follow the flight, but not the filter', () => {
  expect(find({ flight: 'flight alpha', filter: 'near' }).counts).toEqual({
    all: 2,
    failed: 1,
    near: 1,
    tier2: 0,
    incomplete: 0,
  });
});

test('a flight is one flight however it was typed', () => {
  expect(flightsOf(ITEMS).map(({ name, members }) => `${name} ${members.length}`)).toEqual([
    'Flight alpha 2',
    'Flight Bravo 2',
    'No flight 2',
  ]);
});

test('a flight is found by the name that the screens give it', () => {
  const people = [
    { name: 'Member 1', flight: 'C' },
    { name: 'Member 2', flight: 'D' },
  ];
  expect(findMembers(people, { ...EVERYONE, text: 'Flight C' }).found).toEqual([people[0]]);
});
