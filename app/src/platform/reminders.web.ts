import type { Notifier } from './interfaces';

/** A closed page cannot show a notification without a push server. */
export const notifier: Notifier | null = null;
