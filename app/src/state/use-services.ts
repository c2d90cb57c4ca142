import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { useApp } from './app';

/** Null until they have loaded, or while they cannot be. */
export function useServices(): Services | null {
  const app = useApp();
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void app.services().then(setServices, () => undefined), [app]);
  return services;
}
