import { formatTenths } from '@pfra/core/format';
import { editionOf, predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import type { TestFacts } from '@pfra/core/records/types';
import { mostRoom } from '@pfra/core/scoring/room';
import { COMPONENT_NAMES } from '@pfra/core/terms';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Notice } from '../controls/notice';

export function MostRoom({ facts }: { facts: TestFacts }): ReactElement | null {
  const edition = editionOf(facts);
  const room =
    !edition || predatesStandards(facts)
      ? null
      : mostRoom((component) => recordedTenths(facts, component), edition);
  return (
    room && (
      <Notice
        icon={TrendingUp}
        testID="most-room"
        text={`Most room to improve: ${COMPONENT_NAMES[room.component]}, ${formatTenths(room.gapTenths)} points below its maximum.`}
      />
    )
  );
}
