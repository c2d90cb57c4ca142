// PLACEHOLDER for accounts.
import type { App } from './app';

export const startSync: (app: App) => void = () => undefined;
