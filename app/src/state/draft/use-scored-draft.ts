import type { CalendarDate } from '@pfra/core/dates';
import { isTapeFigureStale, tapeFigureEdits } from '@pfra/core/entry/tier2-figure';
import { useEffect, useMemo, useState } from 'react';
import { perApp, useApp, type App } from '../app';
import { draftFor, useDraft } from './draft';
import { readDraft, type ReadDraft } from './read-draft';

const heldDayFor = perApp((): { day: CalendarDate | null } => ({ day: null }));

/** The day on which this screen opened, or the one under it did. Midnight does not change it. */
function useHeldDay(): CalendarDate {
  const app = useApp();
  const [day] = useState(() => heldDayFor(app).day ?? app.today());
  useEffect(() => hold(heldDayFor(app), day), [app, day]);
  return day;
}

function hold(held: ReturnType<typeof heldDayFor>, day: CalendarDate): (() => void) | undefined {
  if (held.day !== null) return;
  held.day = day;
  return () => void (held.day = null);
}

/** The tape's tables are large, so they load only when a figure has to be worked out again. */
async function reworkTapeFigure(app: App, day: CalendarDate): Promise<void> {
  const { readTape } = await import('@pfra/core/entry/tape-form');
  const { current, edit } = draftFor(app);
  const { form, input } = readDraft(current(), day);
  if (isTapeFigureStale(form)) edit(tapeFigureEdits(form, readTape(form.tape, input).percent));
}

/**
 * The test on Calculate, for the screens that follow Score. Its date stays the one that they first showed, and
 * a body fat figure by tape follows the sex and height.
 */
export function useScoredDraft(): ReadDraft {
  const app = useApp();
  const day = useHeldDay();
  const typed = useDraft();
  useEffect(() => {
    // If the tables cannot load, the figure stays left out and Result asks for one.
    if (isTapeFigureStale(typed.form)) reworkTapeFigure(app, day).catch(() => undefined);
  }, [app, day, typed.form]);
  return useMemo(() => readDraft(typed, day), [typed, day]);
}
