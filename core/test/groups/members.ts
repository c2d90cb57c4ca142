import { scoreMember } from '../../src/groups/group';

export const GROUP = {
  id: 'g',
  name: 'Squadron',
  date: '2026-07-14',
  altitudeGroup: 0,
  standardsVersion: '2026-03',
};

/** A man of 27 who scores 85.5. */
export const FORM = {
  sex: 'male',
  age: '27',
  height: '70',
  waist: '34.5',
  strengthValue: '50',
  coreValue: '48',
  cardioValue: '1530',
};

export const NEAR = { cardioValue: '1830' };
export const LOW = { cardioValue: '1950', strengthValue: '35' };
export const MISSED = { strengthValue: '10' };
export const TIER_2 = { waist: '42' };
export const UNFINISHED = { cardioValue: '' };

export const entryWith = (form = {}, person = {}) => ({
  name: 'Member 1',
  birthDate: null,
  ...person,
  form: { ...FORM, ...form },
});

export const memberWith = (form = {}, person = {}) => scoreMember(GROUP, entryWith(form, person));
