// The heats' code and records are loaded only when something needs them.
import { MEMBER } from '@pfra/core/groups/kinds';
import type { App } from '../app';
import type { Heats } from './heats';

export async function loadHeats(app: App): Promise<Heats> {
  const heats = (await import('./heats')).heatsFor(app);
  await heats.load();
  return heats;
}

/** Reads a member's taps again when their event changes, on whichever screen: five laps of a run are a whole walk. */
export function followEvents(app: App): void {
  for (const field of ['cardioEvent', 'coreEvent'])
    app.database.store.addCellListener(
      MEMBER.name,
      null,
      field,
      (_store, table, id, _field, _now, _was, changeOf) => {
        const [cameOrWent] = changeOf?.(table, id, 'groupId') ?? [];
        // After a failure here, the heat's own screen settles it.
        if (!cameOrWent)
          loadHeats(app).then(
            (heats) => heats.settleMember(id),
            () => undefined,
          );
      },
    );
}
