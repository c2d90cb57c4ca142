import { DRAFT } from '../entry/draft';
import { GOAL_DRAFT } from '../entry/goal-draft';
import { PAST_DRAFT } from '../entry/past-draft';
import { PRACTICE_CORRECTION, PRACTICE_DRAFT } from '../entry/practice-draft';
import { HEAT } from '../groups/heat';
import { GROUP, MEMBER, NEWCOMERS, PERSON } from '../groups/kinds';
import { LEDGER } from '../hand-over/ledger';
import { CLOCKS } from '../training/clock';
import { GOAL } from '../training/goal';
import { PRACTICE } from '../training/practice';
import { PROGRAMME, REMINDERS, SESSION } from '../training/programme';
import { SCHEDULE } from '../training/schedule';
import { TIMER_DRAFT } from '../training/timer-draft';
import { asEnvelope, type Envelope } from './envelope';
import { isValid, type AnyKind } from './kind';
import { PROFILE } from './profile';
import { TEST, testId } from './schema';

export const KINDS: AnyKind[] = [
  TEST,
  PROFILE,
  DRAFT,
  PAST_DRAFT,
  CLOCKS,
  TIMER_DRAFT,
  GROUP,
  MEMBER,
  PERSON,
  NEWCOMERS,
  HEAT,
  LEDGER,
  PRACTICE,
  PRACTICE_DRAFT,
  PRACTICE_CORRECTION,
  SCHEDULE,
  GOAL,
  GOAL_DRAFT,
  PROGRAMME,
  SESSION,
  REMINDERS,
];

/** Undefined for a kind that a later version added. */
export const kindNamed = (name: string): AnyKind | undefined => KINDS.find((kind) => kind.name === name);

/** A kind that this version does not know came from the backup, and goes back there. */
export const isSynced = (name: string): boolean => kindNamed(name)?.synced ?? true;

export const isPassing = (name: string): boolean => kindNamed(name)?.passing ?? false;

/** A record from outside, or undefined if it is not valid. Kinds and fields that this version does not know pass. */
export function checkedEnvelope(candidate: unknown): Envelope | undefined {
  const record = asEnvelope(candidate);
  const kind = record && kindNamed(record.kind);
  if (!kind) return record;
  if (kind.single && (record.deleted || record.id !== kind.name)) return undefined;
  if (kind === TEST && !testId.safeParse(record.id).success) return undefined;
  return record.deleted || isValid(kind, record) ? record : undefined;
}
