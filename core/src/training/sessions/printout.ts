import { addDays, formatDate, formatDayAndMonth, type CalendarDate } from '../../dates';
import { formatInches, formatResult, formatTenths } from '../../format';
import { escapeHtml } from '../../html';
import { canBeLatest } from '../../records/history';
import { failureLine, summarize } from '../../records/summary';
import { NOT_AFFILIATED, UNOFFICIAL } from '../../standards/notices';
import { COMPONENT_NAMES, COMPONENTS, EVENT_INFO } from '../../terms';
import type { Goal } from '../goal';
import type { Mark } from '../practice';
import type { Trainee } from '../trainee';
import { circuitOf, COOL_DOWN, DAY_NAMES, levelName, WARM_UP } from './circuits';
import { howFitted, runningIn, SOURCE, type Plan, type Week } from './plan';
import { formatDay, type Ticks } from './today';
import { blockText, DAYS } from './workout';

export interface Checkpoint {
  date: CalendarDate;
  text: string;
}

export interface Handout {
  trainee: Trainee;
  plan: Plan;
  /** The current week. */
  week: Week;
  ticks: Ticks;
  goal: Goal | undefined;
  test: { date: CalendarDate | null; booked: boolean } | null;
  checkpoints?: Checkpoint[];
}

/** As many as fit the page. */
const MOST_WEEKS = 14;

const STYLE = `@page{size:letter;margin:.45in}body{margin:0;font:7.5pt/1.2 system-ui,sans-serif;color:#000}h1{margin:0;font-size:15pt}p{margin:3pt 0}
table{width:100%;margin:5pt 0;border-collapse:collapse}tr{break-inside:avoid}thead th{border-bottom:1.5px solid #000}
th,td{padding:1.5pt 7pt 1.5pt 0;border-bottom:1px solid #999;text-align:left;vertical-align:top}td{overflow-wrap:anywhere;white-space:pre-line}tbody th{white-space:nowrap}
.lead{font-size:9pt}.standing td:last-child{width:20%}.weeks{font-size:7pt}.sign{margin:9pt 0 0}`;

function table(name: string, [headings = [], ...rows]: string[][]): string {
  const row = ([first = '', ...cells]: string[]): string =>
    `<tr><th>${escapeHtml(first)}</th>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`;
  return `<table class="${name}"><thead><tr>${headings.map((text) => `<th>${escapeHtml(text)}</th>`).join('')}</tr></thead>
<tbody>${rows.map(row).join('\n')}</tbody></table>`;
}

const markText = ({ exercise, value }: Mark): string =>
  exercise === 'waist'
    ? `${formatInches(value)} waist`
    : `${EVENT_INFO[exercise].shortName} ${formatResult(exercise, value)}`;

/** The last test as it was saved, what was logged since, and the goal. */
function standing({ trainee: { tests, latest, today }, goal }: Handout): string[][] {
  const last = tests.find((test) => canBeLatest(test, today));
  const rows = [['', ...COMPONENTS.map((component) => COMPONENT_NAMES[component]), 'Score']];
  if (last)
    rows.push([
      `Last test, ${formatDate(last.date)}`,
      ...COMPONENTS.map((component) => {
        const { status, name, result } = summarize(last, component);
        if (result === null) return status === 'exempt' ? 'Exempt' : status === 'dnf' ? 'Did not finish' : '';
        return component === 'bodyComp' ? result : `${name} ${result}`;
      }),
      [last.composite?.toFixed(1), last.prorated && 'estimate', last.category, failureLine(last)]
        .filter(Boolean)
        .join(', '),
    ]);
  const practised = COMPONENTS.map((component) => {
    const result = latest[component];
    return result?.from === 'practice' ? `${markText(result)},\n${formatDate(result.date)}` : '';
  });
  if (practised.some(Boolean)) rows.push(['Latest practice', ...practised, '']);
  if (goal)
    rows.push([
      `Goal, ${formatDate(goal.date)}`,
      ...COMPONENTS.map((component) => (goal.targets[component] ? markText(goal.targets[component]) : '')),
      formatTenths(goal.tenths),
    ]);
  return rows;
}

function weekRows({ plan, ticks, checkpoints = [] }: Handout, weeks: Week[]): string[][] {
  const extra = (text: string): string[] => (checkpoints.length > 0 ? [text] : []);
  return [
    ['Week', ...DAY_NAMES, ...extra('Checkpoint')],
    ...weeks.map((week) => [
      `${week.number} · ${formatDayAndMonth(week.from)}`,
      ...DAYS.map((day) => {
        const session = week.sessions.find((each) => each.day === day);
        const running = runningIn(plan, week, day);
        return session
          ? `${ticks.has(session.id) ? '☑' : '☐'} ${running ? blockText(running) : 'Circuit'}`
          : '';
      }),
      ...extra(
        checkpoints
          // A week shows its last one, which in the last week can fall on the plan's date itself.
          .filter(
            ({ date }) =>
              date >= week.from &&
              (date < addDays(week.from, 7) || (week === plan.weeks.at(-1) && date <= plan.endsOn)),
          )
          .map(({ date, text }) => `${formatDayAndMonth(date)}: ${text}`)
          .at(-1) ?? '',
      ),
    ]),
  ];
}

/** The plan on one Letter page, to hand in after a failed test (5.6.4). A long one is printed from the current week. */
export function planPage(handout: Handout): string {
  const { trainee, plan, week, goal, test } = handout;
  const first = Math.max(Math.min(week.number - 1, plan.weeks.length - MOST_WEEKS), 0);
  const weeks = plan.weeks.slice(first, first + MOST_WEEKS);
  const rows = standing({ ...handout, goal: goal && goal.date >= trainee.today ? goal : undefined });
  const when = test?.date
    ? `${test.booked ? 'booked for' : 'due by'} ${formatDate(test.date, 'long')}`
    : '________________';
  const part =
    weeks.length < plan.weeks.length ? ` This page has weeks ${first + 1} to ${first + weeks.length}.` : '';
  const days = DAYS.map((day) => formatDay(addDays(week.from, day * 2)).slice(0, 3)).join(', ');
  const circuits = DAYS.map((day) => {
    const block = circuitOf(plan.level, day);
    return `<p><b>${DAY_NAMES[day]} circuit.</b> ${blockText(block)}. ${block.note ?? ''}</p>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Fitness training plan</title><style>${STYLE}</style>
<h1>Fitness training plan</h1>
<p class="lead"><b>Next test ${when}</b> · ${levelName(plan.level)} · ${days} · Printed ${formatDate(trainee.today, 'long')}</p>
${rows.length > 1 ? table('standing', rows) : ''}
<p>${escapeHtml(howFitted(plan) + part)} Each session is the warm-up, that day's circuit, ${plan.running === 'none' ? '' : 'the running in the table, '}and the cool-down.</p>
${circuits.join('')}
${table('weeks', weekRows(handout, weeks))}
<p><b>Warm-up.</b> ${WARM_UP.brief}: ${WARM_UP.drills.join('; ')}. <b>Cool-down.</b> ${COOL_DOWN.brief}: ${COOL_DOWN.drills.join('; ')}.</p>
<p class="sign">Time of day __________ Place ________________ Name __________________ Signature __________________ Date _________</p>
<p>Figures from ${SOURCE}. ${UNOFFICIAL} ${NOT_AFFILIATED}</p></html>`;
}
