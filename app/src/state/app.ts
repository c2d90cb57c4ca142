import { localDate, type CalendarDate } from '@pfra/core/dates';
import { createContext, useContext } from 'react';
import type { Secrets, Storage } from '../platform/storage-types';
import type { Services } from '../services/services';
import { createDevice, type Device } from './device';

/** Everything outside the app's own logic. An entry point, or a test, supplies it. */
export interface Surroundings {
  storage: Storage;
  secrets: Secrets;
  /** Called after the first screen, so their code can load late. It may fail, and be called again. */
  loadServices(): Promise<Services>;
  /** Milliseconds since 1970. */
  now(): number;
}

export interface App extends Pick<Surroundings, 'secrets' | 'now'> {
  services(): Promise<Services>;
  device: Device;
  today(): CalendarDate;
}

export function createApp({ storage, secrets, loadServices, now }: Surroundings): App {
  const device = createDevice(storage);
  void device.open();
  let loading: Promise<Services> | undefined;
  const services = (): Promise<Services> =>
    (loading ??= loadServices().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
  return { device, secrets, services, now, today: () => localDate(now()) };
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
