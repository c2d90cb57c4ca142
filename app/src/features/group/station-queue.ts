import { at } from '@pfra/core/at';
import { scoreMember, type Group, type ScoredMember } from '@pfra/core/groups/group';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useApp } from '../../state/app';
import { useLastPlace } from '../../state/groups/station-place';
import { useGroupActions } from '../../state/groups/use-groups';
import { useNav, useParams } from '../../ui/navigation/routes';
import { isEntered, markAt, STATIONS, type Station } from './stations';

const DOUBLE_PRESS_MS = 500;

interface Place {
  station: Station;
  memberId: string;
  /** The member as they stood when their turn came, in case they are removed during it. */
  was: { name: string; index: number };
  byReadings: boolean;
  /** Counts each time that a member is called up, the same one too. */
  turn: number;
  /** They were tapped, so they are in sight already. */
  tapped: boolean;
}

export interface StationQueue extends Place {
  /** Nobody follows, so Next leaves the station. */
  last: boolean;
  /** The same function until the roster changes. */
  select(id: string): void;
  next(): void;
  /** Call it for each key: a Next that follows one is meant. */
  typed(): void;
  takeReadings(on: boolean): void;
}

/** Whose turn it is, and at which station. It changes only on Next or a tap. */
export function useStationQueue(group: Group): StationQueue {
  const navigation = useNav();
  const { now } = useApp();
  const groups = useGroupActions();
  const lastPlace = useLastPlace();
  const wanted = useParams<'Station'>().station;
  const { id: groupId, memberIds: ids } = group;
  const scored = (id: string): ScoredMember => scoreMember(group, groups.member(id));
  const firstOpen = (station: Station): string =>
    ids.find((id) => !isEntered(station, scored(id))) ?? at(ids, 0);
  const turnOf = useCallback(
    (memberId: string) => ({
      memberId,
      was: { name: groups.member(memberId).name, index: ids.indexOf(memberId) },
    }),
    [groups, ids],
  );

  const [place, setPlace] = useState((): Place => {
    const station = STATIONS.find(({ id }) => id === wanted) ?? at(STATIONS, 0);
    const { stationId, memberId = '', byReadings = false } = lastPlace.in(groupId);
    const resumes = stationId === station.id && ids.includes(memberId);
    return {
      station,
      ...turnOf(resumes ? memberId : firstOpen(station)),
      byReadings,
      turn: 0,
      tapped: false,
    };
  });
  const move = useCallback(
    (to: Partial<Place>) => setPlace((from) => ({ ...from, turn: from.turn + 1, tapped: false, ...to })),
    [],
  );
  const { station, memberId, byReadings } = place;
  useEffect(
    () => lastPlace.keep({ groupId, stationId: station.id, memberId, byReadings }),
    [lastPlace, groupId, station, memberId, byReadings],
  );

  const following = (): string | undefined =>
    ids.slice(ids.indexOf(memberId) + 1).find((id) => markAt(station, scored(id)) === null);
  const leftStationAtMs = useRef(-Infinity);
  const typed = (): void => void (leftStationAtMs.current = -Infinity);
  function next(): void {
    // The second half of a double press would pass over the first member of the new station.
    const doubled = !place.tapped && Math.abs(now() - leftStationAtMs.current) < DOUBLE_PRESS_MS;
    typed();
    const id = doubled ? memberId : following();
    if (id) return move(turnOf(id));
    leftStationAtMs.current = now();
    const onward = STATIONS[STATIONS.indexOf(station) + 1];
    if (!onward) {
      lastPlace.keep({ groupId, byReadings });
      return navigation.replace('GroupResults', { groupId });
    }
    navigation.setParams({ station: onward.id });
    move({ station: onward, ...turnOf(firstOpen(onward)) });
  }

  return {
    ...place,
    last: following() === undefined,
    select: useCallback((id) => move({ ...turnOf(id), tapped: true }), [move, turnOf]),
    next,
    typed,
    takeReadings: (on) => move({ byReadings: on, tapped: true }),
  };
}
