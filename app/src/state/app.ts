import { localDate, type CalendarDate } from '@pfra/core/dates';
import { DRAFT } from '@pfra/core/entry/draft';
import type { AnyKind } from '@pfra/core/records/kind';
import { PROFILE } from '@pfra/core/records/profile';
import { createContext, useContext } from 'react';
import { afterPaint as afterNextPaint } from '../platform/paint';
import type { Secrets, Storage } from '../platform/storage-types';
import type { Services } from '../services/services';
import { createDatabase, type Database } from './storage/database';

/** Everything outside the app's own logic. An entry point, or a test, supplies it. */
export interface Surroundings {
  storage: Storage;
  secrets: Secrets;
  /** Called after the first screen, so their code can load late. It may fail, and be called again. */
  loadServices(): Promise<Services>;
  /** Milliseconds since 1970. */
  now(): number;
  afterPaint?: typeof afterNextPaint;
}

export interface App
  extends Required<Pick<Surroundings, 'secrets' | 'now' | 'afterPaint'>>, Pick<Storage, 'isPersistent'> {
  services(): Promise<Services>;
  database: Database;
  today(): CalendarDate;
}

export function createApp(surroundings: Surroundings): App {
  const { storage, secrets, loadServices, now, afterPaint = afterNextPaint } = surroundings;
  const database = createDatabase({ ...surroundings, afterPaint, kinds: [PROFILE, DRAFT] as AnyKind[] });
  void database.open();
  let loading: Promise<Services> | undefined;
  const services = (): Promise<Services> =>
    (loading ??= loadServices().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
  return {
    database,
    secrets,
    services,
    now,
    afterPaint,
    isPersistent: storage.isPersistent,
    today: () => localDate(now()),
  };
}

/** One instance of a part of the state for each app, made on first use so that its code can load late. */
export function perApp<T extends object>(create: (app: App) => T): (app: App) => T {
  const instances = new WeakMap<App, T>();
  return (app) => {
    const instance = instances.get(app) ?? create(app);
    instances.set(app, instance);
    return instance;
  };
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('There is no AppContext above this component');
  return app;
}
