import type { Clock } from '@pfra/core/training/clock';
import type { ReactElement } from 'react';
import { useLiveClock } from '../../state/training/use-live-clock';
import { ClockFace, countInFace, SILENCED, type Face } from '../../ui/clock/clock-face';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';

/** The only part of a running timer that is drawn again at each tick. */
export function LiveFace({ clock, faceAt }: { clock: Clock; faceAt(elapsedMs: number): Face }): ReactElement {
  const { elapsedMs, silenced } = useLiveClock(clock);
  return (
    <>
      <ClockFace full {...(elapsedMs < 0 ? countInFace : faceAt)(elapsedMs)} />
      {silenced && (
        <Text variant="label" style={LAYOUT.centred}>
          {SILENCED}
        </Text>
      )}
    </>
  );
}
