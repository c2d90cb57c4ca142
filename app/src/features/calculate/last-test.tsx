import { formatDate } from '@pfra/core/dates';
import { dueMonth, nextDue } from '@pfra/core/planning/next-test';
import { editionOf, predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import type { SavedTest } from '@pfra/core/records/types';
import { mostRoom } from '@pfra/core/scoring/room';
import { COMPONENT_NAMES } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useProfile } from '../../state/draft/profile';
import { useTests } from '../../state/tests/use-tests';
import { Scoreboard } from '../../ui/score/scoreboard';

function nextStep(last: SavedTest): string {
  if (last.category === 'Unsatisfactory') return 'Next: plan your way to a pass in Train';
  const edition = predatesStandards(last) ? undefined : editionOf(last);
  const room = edition && mostRoom((component) => recordedTenths(last, component), edition);
  return room
    ? `Next: ${COMPONENT_NAMES[room.component].toLowerCase()} has the most room to improve`
    : 'Next: type today’s results below';
}

interface LastTestProps {
  /** The board while the tests are being read, and for a member who has none. */
  waiting: ReactElement;
  none: ReactElement;
}

/** A returning member's board, until they type a result. */
export const LastTest = memo(function LastTest({ waiting, none }: LastTestProps): ReactElement {
  const today = useApp().today();
  const { service = 'regular' } = useProfile();
  const tests = useTests();
  const last = tests?.find(({ composite, date }) => composite !== null && date <= today);
  if (!tests || !last) return tests ? none : waiting;
  const due = nextDue(tests, service);
  const when = due
    ? `${due.by < today ? 'Was due' : 'Next due'} in ${dueMonth(due)}`
    : 'No official test saved yet';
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
});
