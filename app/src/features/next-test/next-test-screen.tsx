import { dueEvent } from '@pfra/core/planning/next-test';
import { nextTestIn, type Outlook } from '@pfra/core/planning/outlook';
import { reasonFor, stepsAfterFailing, warningsFor } from '@pfra/core/planning/outlook-notes';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useDeferredValue, type ReactElement } from 'react';
import { addToCalendar } from '../../platform/calendar';
import { useApp } from '../../state/app';
import { useOutlook } from '../../state/training/use-next-test';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Columns, LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';
import { Screen } from '../../ui/navigation/screen';
import { BirthdayPanel } from './birthday-panel';
import { Countdown } from './countdown';
import { DiagnosticsPanel } from './diagnostics-panel';
import { SaidPanel } from './said-panel';
import { Timeline } from './timeline';

function AddToCalendar(event: Parameters<typeof dueEvent>[0]): ReactElement {
  const { now } = useApp();
  const add = useAction(() => addToCalendar(dueEvent(event), 'pfra-due.ics', now()));
  return (
    <>
      <Button icon={CalendarPlus} label="Add to calendar" busy={add.busy} onPress={() => add.run()} />
      {add.error && <Notice kind="error" text={add.error} />}
    </>
  );
}

function AfterFailing({ outlook }: { outlook: Outlook }): ReactElement | null {
  const steps = stepsAfterFailing(outlook);
  if (steps.length === 0) return null;
  return (
    <Panel title="After an Unsatisfactory" testID="after-failing">
      {steps.map((step, index) => (
        <Row key={step} top gap="md">
          <Text variant="figure" tone="accentText">
            {index + 1}
          </Text>
          <Text variant="small" style={LAYOUT.fill}>
            {step}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

export function NextTestScreen(): ReactElement {
  const outlook = useOutlook();
  const belowFold = useDeferredValue(true, false);
  if (!outlook)
    return (
      <Screen title="Next test">
        <Loading />
      </Screen>
    );
  const next = nextTestIn(outlook);
  return (
    <Screen wide title="Next test" board={<Countdown outlook={outlook} next={next} />}>
      {warningsFor(outlook).map((text) => (
        <Notice key={text} kind="warning" text={text} testID="date-warning" />
      ))}
      <Columns>
        <>
          <AfterFailing outlook={outlook} />
          <Panel>
            {next && <Timeline outlook={outlook} />}
            <Text variant={next ? 'small' : 'body'} tone={next ? 'muted' : 'text'} testID="due-reason">
              {reasonFor(outlook)}
            </Text>
            {next?.date && next.daysLeft >= 0 && <AddToCalendar by={next.date} booked={next.booked} />}
          </Panel>
          <SaidPanel outlook={outlook} />
        </>
        {belowFold && (
          <>
            {next?.date && <BirthdayPanel testDate={next.date} />}
            {!next?.noFurtherTest && <DiagnosticsPanel outlook={outlook} />}
            <Notice text="myFitness is the authority on your due date. Basic training, officer training and the Academy have their own standards, so an applicant’s score is only a guide." />
          </>
        )}
      </Columns>
    </Screen>
  );
}
