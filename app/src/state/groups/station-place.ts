import { perApp, useApp } from '../app';
import { valuesIn } from '../storage/cells';
import type { Notes } from '../storage/space';
import { NOTES } from '../storage/tables';

type Place = Notes['station'];

const placeFor = perApp(({ database, afterPaint }) => {
  let waiting: Place | null = null;
  function write(): void {
    // Moves that are made before this write has its turn share it. If it fails, no result is lost.
    database
      .update((space) => {
        if (waiting) space.setNote('station', waiting);
        waiting = null;
      })
      .catch(() => (waiting = null));
  }
  return {
    /** Empty unless the last station used was one of this group's. */
    in(groupId: string): Partial<Place> {
      const place = waiting ?? valuesIn<Partial<Place>>(database.store.getRow(NOTES, 'station'));
      return place.groupId === groupId ? place : {};
    },
    keep(place: Place): void {
      if (!waiting) afterPaint(write);
      waiting = place;
    },
  };
});

/** Where the leader last was in a station's list, which outlasts Back, a reload and a restart. */
export const useLastPlace = (): ReturnType<typeof placeFor> => placeFor(useApp());
