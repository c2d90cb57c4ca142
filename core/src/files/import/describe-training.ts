// What an import would change in the records of training, in the words of the app's screens.
import { formatDate, type CalendarDate } from '../../dates';
import { formatTenths } from '../../format';
import { COMPONENT_NAMES, COMPONENTS } from '../../terms';
import type { Goal } from '../../training/goal';
import { describeMark } from '../../training/log';
import type { PracticeResult } from '../../training/practice';
import { STATUS_INFO } from '../../planning/statuses';
import { levelName } from '../../training/sessions/circuits';
import { RUNNING_NAMES, type Programme } from '../../training/programme';
import type { Schedule } from '../../training/schedule';
import type { Described } from '../updates';

const day = (date: CalendarDate | undefined): string | undefined => date && formatDate(date, 'long');

export const describePractice = ({ result }: { result?: PracticeResult }): Described => ({
  Date: day(result?.date),
  Result: result && describeMark(result),
  'Altitude group': result?.altitudeGroup,
});

export const describeGoal = ({ goal }: { goal?: Goal }): Described => ({
  Goal: goal && `${formatTenths(goal.tenths)} by ${day(goal.date)}`,
  ...Object.fromEntries(
    COMPONENTS.map((component) => {
      const target = goal?.targets[component];
      return [`${COMPONENT_NAMES[component]} target`, target && describeMark(target)];
    }),
  ),
});

export const describeSchedule = ({ month, booked, status }: Schedule): Described => ({
  'Due by': day(month?.by),
  'Booked for': day(booked?.on),
  Status: status && `${STATUS_INFO[status.kind].name}, ${day(status.date)}`,
});

export const describeProgramme = ({
  level,
  running,
  startedOn,
  medical,
  trackMetres,
}: Programme): Described => ({
  Level: level && levelName(level),
  Running: running && RUNNING_NAMES[running],
  Started: day(startedOn),
  'Medical profile': medical === undefined ? undefined : medical ? 'Yes' : 'No',
  Lap: trackMetres && `${trackMetres} m`,
});
