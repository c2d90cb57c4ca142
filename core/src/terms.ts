/** The vocabulary of the test. These ids are stored in records and files, so they never change. */

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

export const CHARTS = ['standard', 'specwar-eod'] as const;
export type Chart = (typeof CHARTS)[number];

/** Group 0 is below 5,250 ft and has no correction (3.15.12.3). */
export const ALTITUDE_GROUPS = [0, 1, 2, 3, 4] as const;
export type AltitudeGroup = (typeof ALTITUDE_GROUPS)[number];

/** In the order in which they are tested (3.15.4). */
export const EVENT_COMPONENTS = ['strength', 'core', 'cardio'] as const;
export type EventComponent = (typeof EVENT_COMPONENTS)[number];
export const COMPONENTS = ['bodyComp', ...EVENT_COMPONENTS] as const;
export type Component = (typeof COMPONENTS)[number];

/** A new object each time, since file readers set its flags. */
export const noExemptions = (): Record<Component, boolean> => ({
  bodyComp: false,
  strength: false,
  core: false,
  cardio: false,
});

/** The first event of each component is its default. */
export const EVENTS = {
  strength: ['pushup1m', 'hrpushup2m'],
  core: ['situp1m', 'clrc2m', 'plank'],
  cardio: ['run2mi', 'hamr', 'walk2km'],
} as const;
export type EventOf<C extends EventComponent> = (typeof EVENTS)[C][number];
export type EventId = EventOf<EventComponent>;
/** An event that earns points. The walk is pass or fail. */
export type ChartedEvent = Exclude<EventId, 'walk2km'>;

export const CATEGORIES = ['Excellent', 'Satisfactory', 'Unsatisfactory', 'Pending'] as const;
export type Category = (typeof CATEGORIES)[number];

export const COMPONENT_NAMES: Record<Component, string> = {
  bodyComp: 'Body composition',
  strength: 'Strength',
  core: 'Core',
  cardio: 'Cardio',
};

export const SEX_NAMES: Record<Sex, string> = { male: 'Male', female: 'Female' };

export const CHART_NAMES: Record<Chart, string> = {
  standard: 'Standard',
  'specwar-eod': 'AFSPECWAR/EOD',
};

export interface EventInfo {
  name: string;
  shortName: string;
  unit: 'reps' | 'shuttles' | 'seconds';
  lowerIsBetter: boolean;
}

const reps = (name: string, shortName: string): EventInfo => ({
  name,
  shortName,
  unit: 'reps',
  lowerIsBetter: false,
});

export const EVENT_INFO: Record<EventId, EventInfo> = {
  pushup1m: reps('1-minute push-ups', 'Push-ups'),
  hrpushup2m: reps('2-minute hand-release push-ups', 'Hand-release'),
  situp1m: reps('1-minute sit-ups', 'Sit-ups'),
  clrc2m: reps('2-minute cross-leg reverse crunch', 'Crunches'),
  plank: { name: 'Forearm plank', shortName: 'Plank', unit: 'seconds', lowerIsBetter: false },
  run2mi: { name: '2-mile run', shortName: 'Run', unit: 'seconds', lowerIsBetter: true },
  hamr: { name: '20 m HAMR', shortName: 'HAMR', unit: 'shuttles', lowerIsBetter: false },
  walk2km: { name: '2 km walk', shortName: 'Walk', unit: 'seconds', lowerIsBetter: true },
};
