import { v5 } from 'uuid';
import type { Stamp } from '../../records/stamp';
import type { TestFacts, TestLabels, TestRecord } from '../../records/types';
import { LIMITS, type Limit } from '../../scoring/limits';
import type { EventId } from '../../terms';

/** Ours alone. Changing it would make every file import again as new tests. */
const NAMESPACE = '5f0c1d9e-8a47-4b53-9c2e-7d61b0a3e4f8';

/** Earlier standards had a shorter run, so a time may be faster than today's limit. */
export const legacyLimit = (event: EventId): Limit =>
  event === 'run2mi' ? { ...LIMITS.run2mi, min: 300 } : LIMITS[event];

/** The id comes from `identity` and the stamp is old, so importing again adds nothing and undoes no edit. */
export function legacyRecord(
  identity: string,
  content: TestFacts & TestLabels,
  stamp: Stamp = `${content.date}T00:00:00.000Z`,
): TestRecord {
  return { id: v5(identity, NAMESPACE), ...content, createdAt: stamp, updatedAt: stamp, deleted: false };
}
