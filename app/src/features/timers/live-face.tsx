import { elapsedOf, type Clock } from '@pfra/core/training/clock';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { clocksFor } from '../../state/training/clocks';
import { useElapsed } from '../../state/training/use-elapsed';
import { ClockFace, type Face } from '../../ui/clock/clock-face';
import { LAYOUT } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';

/** The only part of a running timer that is drawn again at each tick. */
export function LiveFace({ clock, faceAt }: { clock: Clock; faceAt(elapsedMs: number): Face }): ReactElement {
  const app = useApp();
  useElapsed(clock.startMs);
  const elapsedMs = elapsedOf(clock, app.now());
  const face =
    elapsedMs < 0 ? { above: 'Get ready', figure: String(Math.ceil(-elapsedMs / 1000)) } : faceAt(elapsedMs);
  return (
    <>
      <ClockFace full {...face} />
      {elapsedMs > 1000 && clocksFor(app).isSilenced() && (
        <Text variant="label" style={LAYOUT.centred}>
          Tap the clock to hear the beeps again.
        </Text>
      )}
    </>
  );
}
