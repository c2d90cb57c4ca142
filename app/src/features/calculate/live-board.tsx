import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Announcer } from '../../platform/announcer';
import { Contained } from '../../platform/containment';
import { FROM_SCORER, FROM_STORE, ON_FIRST_VISIT } from '../../platform/first-paint';
import { afterPaint } from '../../platform/paint';
import { useApp } from '../../state/app';
import { lazy } from '../../ui/navigation/lazy';
import { FedScoreboard } from '../../ui/score/scoreboard';
import type { LastTestProps } from './last-test';
import { liveTestFor } from './live-test';
import { isEmpty } from './read-board';
import { useLive } from './use-live';

const LastTest = lazy<LastTestProps>(
  async () => (await import('./last-test')).LastTest,
  ({ waiting, none, error }) => (error ? none : waiting),
);

/** Says the verdict once it is on screen. */
function Spoken(): ReactElement {
  const { board } = liveTestFor(useApp());
  const [message, setMessage] = useState('');
  useEffect(
    () => board.subscribe(() => afterPaint(() => setMessage(board.read().spoken?.text ?? ''))),
    [board],
  );
  return <Announcer message={message} />;
}

export function LiveBoard(): ReactElement {
  const { empty, status, edition } = useLive((test) => ({
    empty: isEmpty(test),
    status: test.status,
    edition: test.input.edition,
  }));
  const board = <FedScoreboard feed={liveTestFor(useApp()).board} edition={edition} />;
  const waiting = <View style={[ON_FIRST_VISIT, FROM_SCORER]}>{board}</View>;
  const shown = <View>{board}</View>;
  return (
    <Contained style={FROM_STORE}>
      {empty && status === 'ready' ? (
        <LastTest waiting={waiting} none={shown} />
      ) : empty && status === 'opening' ? (
        waiting
      ) : (
        shown
      )}
      <Spoken />
    </Contained>
  );
}
