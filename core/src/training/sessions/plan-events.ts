import type { CalendarDate } from '../../dates';
import type { CalendarEvent } from '../calendar';
import { COOL_DOWN, WARM_UP } from './circuits';
import { blocksOf, SOURCE, type Plan } from './plan';
import { blockText } from './workout';

/** The sessions from this day on, for a calendar. Each keeps its uid when the plan changes or starts again. */
export const planEvents = (plan: Plan, from: CalendarDate): CalendarEvent[] =>
  plan.weeks.flatMap((week) =>
    week.sessions
      .filter(({ date }) => date >= from)
      .map(({ date, day, title }) => ({
        uid: `pfra-session-${week.number}-${day + 1}`,
        date,
        title: `${title}, week ${week.number}`,
        description: [
          `Warm-up. ${WARM_UP.brief}: ${WARM_UP.drills.join('; ')}.`,
          ...blocksOf(plan, week, day).map((block) =>
            `${block.title}. ${blockText(block)}. ${block.note ?? ''}`.trim(),
          ),
          `Cool-down. ${COOL_DOWN.brief}: ${COOL_DOWN.drills.join('; ')}.`,
          `Figures from ${SOURCE}.`,
        ].join('\n\n'),
      })),
  );
