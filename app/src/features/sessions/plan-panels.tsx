import { goalCheckpoints } from '@pfra/core/training/course';
import { formatBareMark } from '@pfra/core/training/goal-words';
import { exerciseName } from '@pfra/core/training/practice';
import { PROGRAMME, RUNNING_NAMES } from '@pfra/core/training/programme';
import { eventsOf, runningFor } from '@pfra/core/training/sessions/events';
import { howFitted, SOURCE } from '@pfra/core/training/sessions/plan';
import { planEvents } from '@pfra/core/training/sessions/plan-events';
import { planPage, type Handout } from '@pfra/core/training/sessions/printout';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { FILES_OPEN_IN_CALENDAR } from '../../platform/calendar';
import { sendCalendarFile } from '../../platform/calendar-file';
import { printHtml } from '../../platform/print';
import { notifier } from '../../platform/reminders';
import { useApp } from '../../state/app';
import { useSingle } from '../../state/storage/use-single';
import { useNextTest } from '../../state/training/use-next-test';
import { useTrainee } from '../../state/training/use-trainee';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';
import { Choices } from './choices';
import { ReminderField } from './reminder-field';

export function PlanPanels(props: Omit<Handout, 'trainee' | 'test'>): ReactElement {
  const { plan, goal } = props;
  const app = useApp();
  const [, change] = useSingle(PROGRAMME);
  const trainee = useTrainee();
  const test = useNextTest() ?? null;
  const own = trainee && (goal || trainee.latest.cardio) ? runningFor(eventsOf(trainee, goal)) : plan.running;

  const print = useAction(async () => {
    if (!trainee) return;
    const checkpoints = (goal ? goalCheckpoints(goal, trainee) : []).map(({ date, marks }) => ({
      date,
      text: Object.values(marks)
        .map((mark) => `${exerciseName(mark.exercise)} ${formatBareMark(mark)}`)
        .join(', '),
    }));
    await printHtml(planPage({ ...props, trainee, test, checkpoints }));
  });
  const send = useAction(() =>
    sendCalendarFile(planEvents(plan, app.today()), 'pfra-sessions.ics', app.now()),
  );
  const error = print.error ?? send.error;
  return (
    <>
      <Panel title="The whole plan">
        <Text variant="small" testID="how-fitted">
          {howFitted(plan)}
        </Text>
        <Row wrap>
          <Button
            label="Print the plan"
            icon={Printer}
            style={LAYOUT.grow}
            disabled={!trainee}
            onPress={print.run}
          />
          <Button
            label={FILES_OPEN_IN_CALENDAR ? 'Add to calendar' : 'Send a calendar file'}
            icon={CalendarPlus}
            style={LAYOUT.grow}
            disabled={!plan.weeks.at(-1)?.sessions.some(({ date }) => date >= app.today())}
            onPress={send.run}
          />
        </Row>
        {!FILES_OPEN_IN_CALENDAR && (
          <Text variant="caption" tone="muted">
            To add every session to your calendar, mail the file to yourself and open it there.
          </Text>
        )}
        {error && <Notice kind="error" text={error} />}
        {notifier && <ReminderField />}
      </Panel>
      <Panel title="Your level and event">
        <Choices level={plan.level} running={plan.running} onChange={change} />
        {own !== plan.running && (
          <Notice
            testID="other-event"
            text={
              own === 'none'
                ? 'You take the walk or are exempt from cardio, but these sessions have running.'
                : `Your cardio event is the ${RUNNING_NAMES[own]}, which these sessions do not train.`
            }
          />
        )}
        <Text variant="caption" tone="muted">
          Figures from {SOURCE}. It names no weekdays, so we put a rest day between sessions.
        </Text>
      </Panel>
    </>
  );
}
