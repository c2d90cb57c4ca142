import { dateParts } from '@pfra/core/dates';
import { outlookOf } from '@pfra/core/planning/outlook';
import type { AnyKind, Kind } from '@pfra/core/records/kind';
import { PROFILE } from '@pfra/core/records/profile';
import { TEST } from '@pfra/core/records/schema';
import { GOAL } from '@pfra/core/training/goal';
import { PROGRAMME, REMINDERS, SESSION } from '@pfra/core/training/programme';
import { SCHEDULE } from '@pfra/core/training/schedule';
import { briefOf, upcoming } from '@pfra/core/training/sessions/today';
import type { Reminder } from '../../platform/interfaces';
import { onWake } from '../../platform/lifecycle';
import { notifier } from '../../platform/reminders';
import { useApp, type App } from '../app';
import { useStoreValue } from '../storage/hooks';
import { createLock } from '../storage/lock';
import { useSingle } from '../storage/use-single';
import { testsFor } from '../tests/tests';
import { ticksFor, trainingIn } from './sessions';

/** The records that decide the plan. */
const SOURCES = [PROGRAMME, SESSION, GOAL, SCHEDULE, TEST, PROFILE] as AnyKind[];
/** The store's value that says why reminders that are wanted are not set. */
const TROUBLE = 'reminderTrouble';
type Trouble = 'refused' | 'failed';

const single = <V>({ database }: App, kind: Kind<V>): V => database.values(kind, kind.name);

async function wanted(app: App): Promise<Reminder[]> {
  const { database } = app;
  await database.load(REMINDERS);
  const { daily } = single(app, REMINDERS);
  if (daily?.owner !== database.owner()) return [];
  await Promise.all(SOURCES.map(database.load));
  const today = app.today();
  const outlook = outlookOf(
    testsFor(app).all(),
    single(app, PROFILE).service ?? 'regular',
    single(app, SCHEDULE),
    today,
  );
  const training = trainingIn(outlook, single(app, PROGRAMME), single(app, GOAL).goal);
  if (training.kind !== 'active') return [];
  return upcoming(training.plan, new Map(ticksFor(app).all()), today)
    .map(({ week, session }): Reminder => {
      const { year, month, day } = dateParts(session.date);
      return {
        id: session.id,
        atMs: new Date(year, month - 1, day, daily.hour).getTime(),
        title: `${session.title}, week ${week.number}`,
        body: briefOf(training.plan, week, session),
      };
    })
    .filter(({ atMs }) => atMs > app.now());
}

/** Keeps the phone's reminders the same as the plan in view, from now on. It never asks for permission. */
export function keepReminders(app: App): void {
  const { store } = app.database;
  const locked = createLock();
  let [queued, lastSet] = [false, ''];
  async function apply(): Promise<void> {
    queued = false;
    // A store that cannot be read says nothing of what is wanted.
    if (!notifier || store.getValue('status') !== 'ready') return;
    const reminders = await wanted(app);
    const refused = reminders.length > 0 && !(await notifier.isAllowed());
    const next = refused ? [] : reminders;
    if (JSON.stringify(next) !== lastSet) {
      lastSet = '';
      await notifier.replace(next);
      lastSet = JSON.stringify(next);
    }
    if (refused) store.setValue(TROUBLE, 'refused');
    else store.delValue(TROUBLE);
  }
  function refresh(): void {
    if (queued) return;
    queued = true;
    locked(apply).catch(() => store.setValue(TROUBLE, 'failed'));
  }
  for (const { name } of [REMINDERS, ...SOURCES]) store.addTableListener(name, refresh);
  for (const value of ['owner', 'status']) store.addValueListener(value, refresh);
  onWake(refresh);
  refresh();
}

export interface ReminderSetting {
  /** Null while they are off. */
  hour: number | null;
  trouble: Trouble | undefined;
  /** Turning them on asks for permission. It resolves to false if that is refused. */
  choose(hour: number | null): Promise<boolean>;
}

export function useReminderSetting(): ReminderSetting {
  const { database } = useApp();
  const [setting, change] = useSingle(REMINDERS);
  const owner = useStoreValue<string>('owner');
  return {
    hour: setting?.daily && setting.daily.owner === owner ? setting.daily.hour : null,
    trouble: useStoreValue<Trouble>(TROUBLE),
    async choose(hour) {
      const allowed = hour === null || ((await notifier?.ask()) ?? false);
      if (allowed && owner && owner === database.owner())
        change({ daily: hour === null ? null : { hour, owner } });
      return allowed;
    },
  };
}
