import type { CalendarEvent } from '@pfra/core/training/calendar';
import { sendCalendarFile } from './calendar-file';

export const addToCalendar = (event: CalendarEvent, fileName: string, nowMs: number): Promise<void> =>
  sendCalendarFile([event], fileName, nowMs);

export const FILES_OPEN_IN_CALENDAR = true;
