import { formatTenths } from '@pfra/core/format';
import { editionOf, predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import type { TestFacts } from '@pfra/core/records/types';
import { mostRoom } from '@pfra/core/scoring/room';
import { COMPONENT_NAMES } from '@pfra/core/terms';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Notice } from '../controls/notice';

/** Null where every component is at its maximum, or the maximums are not known. */
export function mostRoomLine(facts: TestFacts): string | null {
  const edition = editionOf(facts);
  const room =
    !edition || predatesStandards(facts)
      ? null
      : mostRoom((component) => recordedTenths(facts, component), edition);
  return (
    room &&
    `Most room to improve: ${COMPONENT_NAMES[room.component]}, ${formatTenths(room.gapTenths)} points below its maximum.`
  );
}

export function MostRoom({ facts }: { facts: TestFacts }): ReactElement | null {
  const line = mostRoomLine(facts);
  return line === null ? null : <Notice icon={TrendingUp} testID="most-room" text={line} />;
}
