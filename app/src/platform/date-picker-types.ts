import type { CalendarDate } from '@pfra/core/dates';

export interface DatePickerProps {
  label: string;
  value: CalendarDate | null;
  /** Where the picker opens when there is no value. */
  opensOn: CalendarDate;
  onChange(date: CalendarDate | null): void;
  color: string;
  scheme: 'light' | 'dark';
  testID?: string;
}
