import { patched } from '../../records/changes';
import { isLive, valuesOf, type Envelope, type Live } from '../../records/envelope';
import { readValues, type AnyKind } from '../../records/kind';
import { kindNamed } from '../../records/kinds';
import { PROFILE } from '../../records/profile';
import { GOAL } from '../../training/goal';
import { PROGRAMME } from '../../training/programme';
import { SCHEDULE } from '../../training/schedule';
import { differences, type Described, type Update } from '../updates';
import { describeProfile } from './describe';
import { describeGoal, describeProgramme, describeSchedule } from './describe-training';

interface Single {
  name: string;
  describe(values: object): Described;
}

/** The records of which a member has one. The profile is first, since it tells whose the file is. */
export const SINGLES = new Map<string, Single>([
  [PROFILE.name, { name: 'profile', describe: describeProfile }],
  [GOAL.name, { name: 'goal', describe: describeGoal }],
  [SCHEDULE.name, { name: 'next test', describe: describeSchedule }],
  [PROGRAMME.name, { name: 'training settings', describe: describeProgramme }],
]);

type Change = Pick<Update<Live>, 'change' | 'differences'>;

/** What a copy of a single record would fill in, and what it would replace. */
export function changesOf(
  copy: Live,
  stored: Envelope | undefined,
  nowMs: number,
): { fill: Change; replace: Change } {
  const held = isLive(stored) ? stored : undefined;
  const [mine, given] = [held ? valuesOf(held) : {}, Object.entries(valuesOf(copy))];
  const described = (values: Record<string, unknown>): Described =>
    SINGLES.get(copy.kind)?.describe(readValues(kindNamed(copy.kind) as AnyKind, values) ?? {}) ?? {};
  const changeOf = (replace: boolean): Change => {
    const values = Object.fromEntries(given.filter(([name]) => name in mine === replace));
    const fields = Object.fromEntries(Object.entries(copy.fields).filter(([name]) => name in values));
    return {
      differences: differences(described(mine), described({ ...mine, ...values })),
      change: (replace && patched(copy, held, values, nowMs)) || { ...copy, fields },
    };
  };
  return { fill: changeOf(false), replace: changeOf(true) };
}
