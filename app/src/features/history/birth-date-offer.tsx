import { ageOn, dateParts, type CalendarDate } from '@pfra/core/dates';
import { ageConflict, birthDateError } from '@pfra/core/records/birth-date';
import type { SavedTest } from '@pfra/core/records/types';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { addBirthDate, declineBirthDate, useWantsBirthDate } from '../../state/tests/birth-date-offer';
import { Button } from '../../ui/controls/button';
import { DateField } from '../../ui/controls/date-field';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';

const TEST_ID = 'birth-date-offer';

/** Stands in a test that has just been saved with a typed age. */
export function BirthDateOffer({ record }: { record: SavedTest }): ReactElement | null {
  const app = useApp();
  const wanted = useWantsBirthDate();
  const [date, setDate] = useState<CalendarDate | null>(null);
  // The date is judged when it is handed in, not while it is being chosen.
  const [submitted, setSubmitted] = useState(false);
  const [added, setAdded] = useState(false);
  const add = useAction(async (birthDate: CalendarDate) => {
    await addBirthDate(app, birthDate);
    setAdded(true);
  });
  const decline = useAction(() => declineBirthDate(app));
  const error = date === null ? 'Choose your birth date' : birthDateError(date, app.today());
  const conflict = date !== null && error === null ? ageConflict(date, record) : null;

  if (added)
    return (
      <Notice
        testID={TEST_ID}
        kind={conflict ? 'warning' : 'success'}
        title="Birth date added"
        text={
          conflict && date
            ? `This test still has age ${record.ageAtTest}, which may change its score. Use Correct to make it ${ageOn(date, record.date)}.`
            : 'Each new test now works out your age. You can change the date in Settings.'
        }
      />
    );
  if (record.ageAtTest === null || !(wanted || add.busy)) return null;

  function submit(): void {
    setSubmitted(true);
    if (date !== null && !error && !conflict) void add.run(date);
  }
  const failure = add.error ?? decline.error;
  return (
    <Panel title="Never type your age again" testID={TEST_ID}>
      <Text variant="small" tone="muted">
        With your birth date, each test uses your age on its day.
      </Text>
      <DateField
        label="Birth date"
        testID="offered-birth-date"
        value={date}
        opensOn={`${dateParts(record.date).year - record.ageAtTest}-01-01`}
        error={submitted ? (error ?? conflict) : null}
        onChange={(chosen) => {
          setDate(chosen);
          setSubmitted(false);
        }}
      />
      <Row wrap>
        <Button label="Not now" style={LAYOUT.grow} onPress={decline.run} />
        <Button label="Add to profile" busy={add.busy} style={LAYOUT.grow} onPress={submit} />
      </Row>
      {submitted && conflict && date && (
        <Button kind="link" label="The birth date is right" onPress={() => add.run(date)} />
      )}
      {failure && <Notice kind="error" title="Not saved" text={failure} />}
    </Panel>
  );
}
