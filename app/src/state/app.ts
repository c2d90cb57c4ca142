import { localDate, type CalendarDate } from '@pfra/core/dates';
import { createContext, useContext } from 'react';
import type { Storage } from '../platform/storage-types';
import type { Services } from '../services/services';
import { createDevice, type Device } from './device';

/** Everything outside the app's own logic. An entry point, or a test, supplies it. */
export interface Surroundings {
  storage: Storage;
  services: Services;
  /** Milliseconds since 1970. */
  now(): number;
}

export interface App extends Omit<Surroundings, 'storage'> {
  device: Device;
  today(): CalendarDate;
}

export function createApp({ storage, services, now }: Surroundings): App {
  const device = createDevice(storage);
  void device.open();
  return { device, services, now, today: () => localDate(now()) };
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
