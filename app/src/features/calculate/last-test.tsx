// What Calculate takes from the saved tests. It loads after the first screen, as they do.
import { ageOn, formatDate } from '@pfra/core/dates';
import { verdictOf } from '@pfra/core/records/compare';
import { editionOf, predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import { canBeLatest, isTaken } from '@pfra/core/records/history';
import type { SavedTest } from '@pfra/core/records/types';
import { mostRoom } from '@pfra/core/scoring/room';
import { COMPONENT_NAMES } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { useTests } from '../../state/tests/use-tests';
import { useNextTest } from '../../state/training/use-next-test';
import { Button } from '../../ui/controls/button';
import { SPACE } from '../../ui/controls/tokens';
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

/** The age at the last test, with the whole years since. It is offered and not filled in: a birthday may have passed. */
export function LastAge(): ReactElement | null {
  const { today } = useApp();
  const { edit } = useDraftActions();
  const last = useTests()?.find((test) => test.ageAtTest !== null && isTaken(test, today()));
  if (!last) return null;
  const age = Number(last.ageAtTest) + ageOn(last.date, today());
  return (
    <Button
      kind="link"
      label={`Use ${age}`}
      aria-label={`Use ${age} as the age`}
      style={OFFER}
      onPress={() => edit({ age: String(age) })}
    />
  );
}

const OFFER = { position: 'relative', paddingHorizontal: SPACE.md } as const;
