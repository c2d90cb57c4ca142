import { isLive, keyOf, type Envelope } from '@pfra/core/records/envelope';
import { isSynced } from '@pfra/core/records/kinds';
import { sameContent } from '@pfra/core/records/merge';
import { PROFILE } from '@pfra/core/records/profile';
import { TEST } from '@pfra/core/records/schema';
import type { App } from '../app';
import { contentsOf } from '../storage/contents';
import type { Space } from '../storage/space';
import { syncFor } from './sync';

/** What a download did to this device. The numbers are of tests. */
export interface Download {
  added: number;
  updated: number;
  removed: number;
  profileChanged: boolean;
  trainingChanged: boolean;
  inBackup: number;
}

const syncedIn = async (space: Space): Promise<Map<string, Envelope>> =>
  new Map((await space.all()).filter(({ kind }) => isSynced(kind)).map((record) => [keyOf(record), record]));

export function downloadBackup(app: App): Promise<Download> {
  const { database } = app;
  return syncFor(app).withRound(async (round) => {
    const before = await database.update(syncedIn);
    await round.pull();
    const changed = [...(await database.read(syncedIn))].filter(
      ([key, record]) => !sameContent(before.get(key), record),
    );
    const count = (wasLive: boolean, nowLive: boolean): number =>
      changed.filter(
        ([key, record]) =>
          record.kind === TEST.name && isLive(before.get(key)) === wasLive && isLive(record) === nowLive,
      ).length;
    const { tests, unbacked } = await database.read(contentsOf);
    return {
      added: count(false, true),
      updated: count(true, true),
      removed: count(true, false),
      profileChanged: changed.some(([, { kind }]) => kind === PROFILE.name),
      trainingChanged: changed.some(([, { kind }]) => kind !== PROFILE.name && kind !== TEST.name),
      inBackup: tests - unbacked,
    };
  });
}
