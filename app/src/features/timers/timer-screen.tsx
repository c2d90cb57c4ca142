import { EVENT_COMPONENTS, EVENT_INFO, EVENTS, type EventComponent, type EventId } from '@pfra/core/terms';
import { phaseOf } from '@pfra/core/training/clock';
import { TIMER_DRAFT } from '@pfra/core/training/timer-draft';
import { useEffect, type ReactElement } from 'react';
import { afterPaint } from '../../platform/paint';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { useSingle } from '../../state/storage/use-single';
import { clocksFor, useClocks } from '../../state/training/clocks';
import { useTrack } from '../../state/training/use-track';
import { Loading } from '../../ui/controls/empty-state';
import { useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { ReadyView } from './ready-view';
import { ResultView } from './result-view';
import { RunningView } from './running-view';
import { timedOf } from './timed';
import { TimersScreen } from './timers-screen';
import { useRunner } from './use-runner';

function EventTimer({ component, event }: { component: EventComponent; event: EventId }): ReactElement {
  const app = useApp();
  const [clocks, [draft], track] = [useClocks(), useSingle(TIMER_DRAFT), useTrack()];
  const guestInView = useDraftActions().current().mode === 'guest';
  const clock = clocks?.[event];
  const attempt = clock && draft?.attempts?.[event];
  const prepared = draft?.setups?.[event] ?? {};
  const setup = prepared.forGuest && !guestInView ? {} : prepared;
  const runner = useRunner((attempt ?? setup).forGuest ?? false);
  // The sounds load now, so that the first is on time.
  useEffect(() => afterPaint(() => clocksFor(app).wake()), [app]);

  if (!clocks || !draft || !track)
    return (
      <Screen title={EVENT_INFO[event].name}>
        <Loading />
      </Screen>
    );
  if (!clock || !attempt)
    return (
      <ReadyView
        timed={timedOf({ component, event, runner }, setup, track.metres)}
        {...{ setup, track, guestInView }}
      />
    );
  const { altitudeGroup, trackMetres } = attempt;
  const timed = timedOf({ component, event, runner: { ...runner, altitudeGroup } }, attempt, trackMetres);
  if (phaseOf(clock, app.now()) === 'running')
    return (
      <RunningView {...{ timed, clock }} newGoal={setup.goal === attempt.goal ? undefined : setup.goal} />
    );
  return <ResultView {...{ timed, clock, attempt }} next={setup} />;
}

export function TimerScreen(): ReactElement {
  const wanted = useParams<'Timer'>().event;
  for (const component of EVENT_COMPONENTS) {
    const event = EVENTS[component].find((candidate) => candidate === wanted);
    if (event) return <EventTimer key={event} component={component} event={event} />;
  }
  return <TimersScreen />;
}
