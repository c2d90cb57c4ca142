// PLACEHOLDER for files.
import type { App } from './app';

export const importLegacyOnce: (app: App) => void = () => undefined;
