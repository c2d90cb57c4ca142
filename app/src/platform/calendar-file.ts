import { calendarFile, type CalendarEvent } from '@pfra/core/training/calendar';
import { sendFile } from './files';

export const sendCalendarFile = (events: CalendarEvent[], name: string, nowMs: number): Promise<void> =>
  sendFile({ name, mimeType: 'text/calendar', content: calendarFile(events, nowMs) });
