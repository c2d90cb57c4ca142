import { clockOf } from '@pfra/core/groups/heats/heat-clock';
import { useEffect } from 'react';
import { afterPaint } from '../../platform/paint';
import { useApp } from '../../state/app';
import { clocksFor } from '../../state/training/clocks';
import { ReadyHeat } from './ready-heat';
import { StartedHeat } from './started-heat';
import { withHeat } from './with-heat';

export const HeatScreen = withHeat(function Heat(props) {
  const app = useApp();
  // The sounds load now, so that the first is on time.
  useEffect(() => afterPaint(() => clocksFor(app).wake()), [app]);
  const clock = clockOf(props.heat);
  return clock ? <StartedHeat {...props} clock={clock} /> : <ReadyHeat {...props} />;
});
