// Format 2 had groups and their members, but no roster. Each member gets a person, and nothing else of theirs changes.
import { spaceOf } from './space';
import { NOBODY, readOwner, WAITING } from './tables';
import type { Transaction } from './transaction';
import { currentUnit } from './unit';

export async function fromFormat2(tx: Transaction): Promise<void> {
  const waiting = (await tx.getAll(WAITING)).map(({ key }) => key);
  for (const owner of new Set([NOBODY, await readOwner(tx), ...waiting]))
    await currentUnit(spaceOf(tx, owner, 0));
}
