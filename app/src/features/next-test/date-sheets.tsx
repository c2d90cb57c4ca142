import type { CalendarDate } from '@pfra/core/dates';
import { nextTestIn } from '@pfra/core/planning/outlook';
import { bookingError, statusError } from '@pfra/core/planning/said';
import { STATUS_INFO } from '@pfra/core/planning/statuses';
import { SCHEDULE, STATUSES } from '@pfra/core/training/schedule';
import { useState, type ReactElement } from 'react';
import { useSingle } from '../../state/storage/use-single';
import { Button } from '../../ui/controls/button';
import { DateField } from '../../ui/controls/date-field';
import { Dialog } from '../../ui/controls/dialog';
import { OptionList } from '../../ui/controls/select';
import { Text } from '../../ui/controls/text';
import { RemoveButton, type SheetProps } from './sheet-parts';

interface DateFormProps extends SheetProps {
  label: string;
  testID: string;
  saved: CalendarDate | undefined;
  errorIn(date: CalendarDate): string | null;
  /** Null for a date that is empty or refused: what stood before comes back, not a date passed through in typing. */
  onDate(date: CalendarDate | null): void;
}

/** A date that is kept as soon as it is whole and allowed, so that leaving loses nothing. */
function DateForm({ label, testID, saved, errorIn, onDate, outlook, onClose }: DateFormProps): ReactElement {
  const [typed, setTyped] = useState<CalendarDate | null>();
  const error = typed ? errorIn(typed) : null;
  const value = typed === undefined ? (saved ?? null) : typed;
  return (
    <>
      <DateField
        {...{ label, testID, value, error }}
        opensOn={outlook.today}
        hint={value && value === saved ? nextTestIn(outlook)?.phrase : undefined}
        onChange={(date) => {
          setTyped(date);
          onDate(date && !errorIn(date) ? date : null);
        }}
      />
      <Button kind="primary" label="Done" disabled={error !== null || value === null} onPress={onClose} />
    </>
  );
}

export function BookedSheet(sheet: SheetProps): ReactElement {
  const { today, cycle, said } = sheet.outlook;
  const [, change] = useSingle(SCHEDULE);
  const [before] = useState(said.booked ?? null);
  return (
    <Dialog title="When is your test?" onClose={sheet.onClose}>
      <DateForm
        {...sheet}
        label="Booked day"
        testID="booked-date"
        saved={said.booked?.on}
        errorIn={(on) => bookingError(on, today, cycle?.after.date)}
        onDate={(on) => change({ booked: on ? { on, setOn: today } : before })}
      />
      {before && <RemoveButton field="booked" {...sheet} />}
    </Dialog>
  );
}

const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_INFO[value].name }));

export function StatusSheet(sheet: SheetProps): ReactElement {
  const { today, cycle, said } = sheet.outlook;
  const [, change] = useSingle(SCHEDULE);
  const [before] = useState(said.status ?? null);
  const [kind, setKind] = useState(before?.kind ?? null);
  return (
    <Dialog title="Your status" onClose={sheet.onClose}>
      <OptionList label="Status" options={STATUS_OPTIONS} value={kind} onChange={setKind} />
      {kind && (
        <>
          <Text variant="small" tone="muted">
            {STATUS_INFO[kind].rule}
          </Text>
          <DateForm
            {...sheet}
            key={kind}
            label={STATUS_INFO[kind].dateName}
            testID="status-date"
            saved={said.status?.kind === kind ? said.status.date : undefined}
            errorIn={(date) => statusError({ kind, date }, today, cycle?.after.date)}
            onDate={(date) => change({ status: date ? { kind, date, setOn: today } : before })}
          />
        </>
      )}
      {before && <RemoveButton field="status" {...sheet} />}
    </Dialog>
  );
}
