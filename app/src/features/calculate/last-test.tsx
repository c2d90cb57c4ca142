// What Calculate takes from the saved tests. It loads after the first screen, as they do.
import { formatDate } from '@pfra/core/dates';
import { verdictOf } from '@pfra/core/records/compare';
import { editionOf, predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import { canBeLatest } from '@pfra/core/records/history';
import type { SavedTest } from '@pfra/core/records/types';
import { mostRoom } from '@pfra/core/scoring/room';
import { COMPONENT_NAMES } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { useLastAge } from '../../state/tests/use-last-age';
import { useTests } from '../../state/tests/use-tests';
import { useNextTest } from '../../state/training/use-next-test';
import { AgeOffer } from '../../ui/score/age-offer';
import { Scoreboard } from '../../ui/score/scoreboard';

function nextStep(last: SavedTest): string {
  if (verdictOf(last) === 'Unsatisfactory') return 'Next: plan your way to a pass in Train';
  const edition = predatesStandards(last) ? undefined : editionOf(last);
  const room = edition && mostRoom((component) => recordedTenths(last, component), edition);
  return room
    ? `Next: ${COMPONENT_NAMES[room.component].toLowerCase()} has the most room to improve`
    : 'Next: type today’s results below';
}

export interface LastTestProps {
  /** The board while the tests are being read, and for a member who has none. */
  waiting: ReactElement;
  none: ReactElement;
}

/** A returning member's board, until they type a result. */
export function LastTest({ waiting, none }: LastTestProps): ReactElement {
  const today = useApp().today();
  const next = useNextTest();
  const tests = useTests();
  const last = tests?.find((test) => canBeLatest(test, today));
  if (!tests || !last) return tests ? none : waiting;
  if (next === undefined) return waiting;
  const when = next?.phrase ?? 'No official test saved yet';
  return (
    <Scoreboard
      past
      idPrefix="last-"
      edition={undefined}
      tenths={recordedTenths(last, 'composite')}
      category={last.category}
      failure={null}
      note={`${last.prorated ? 'Last estimate' : 'Last test'}, ${formatDate(last.date)}\n${when}`}
      foot={nextStep(last)}
    />
  );
}

export function LastAge(): ReactElement | null {
  const { edit } = useDraftActions();
  const age = useLastAge();
  return age === null ? null : <AgeOffer age={age} onUse={edit} />;
}
