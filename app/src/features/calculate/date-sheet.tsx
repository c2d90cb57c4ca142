import { addDays, type CalendarDate } from '@pfra/core/dates';
import { isWhatIf } from '@pfra/core/records/scorable';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraft, useDraftActions } from '../../state/draft/draft';
import { Button } from '../../ui/controls/button';
import { DateField } from '../../ui/controls/date-field';
import { Dialog } from '../../ui/controls/dialog';
import { LAYOUT, Row } from '../../ui/controls/layout';

export function DateSheet({ onClose }: { onClose(): void }): ReactElement {
  const today = useApp().today();
  const { edit } = useDraftActions();
  const { mode, date, birthDate, errors } = useDraft();
  // A correction keeps its day, while a new test dated today follows the calendar.
  const choose = (chosen: CalendarDate | null): void =>
    edit({ date: mode === 'correction' ? (chosen ?? date) : chosen === today ? null : chosen });
  const shortcut = (label: string, day: CalendarDate): ReactElement => (
    <Button
      label={label}
      style={LAYOUT.half}
      onPress={() => {
        choose(day);
        onClose();
      }}
    />
  );
  const checkAge =
    birthDate === null && date !== today ? 'The age to enter is the age on this date.' : undefined;
  return (
    <Dialog title="When was the test?" onClose={onClose}>
      <Row wrap>
        {shortcut('Today', today)}
        {shortcut('Yesterday', addDays(today, -1))}
      </Row>
      <DateField
        label="Test date"
        testID="date"
        value={date}
        opensOn={date}
        error={errors.date}
        hint={isWhatIf(date, today) ? 'A future date is scored as a what-if, and cannot be saved.' : checkAge}
        onChange={choose}
      />
      <Button kind="primary" label="Done" onPress={onClose} />
    </Dialog>
  );
}
