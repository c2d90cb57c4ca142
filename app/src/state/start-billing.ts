// PLACEHOLDER for billing.
import type { App } from './app';

export const startBilling: (app: App) => void = () => undefined;
