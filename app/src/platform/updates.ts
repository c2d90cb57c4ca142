/** Calls back with the function that switches to a newer version, once one is ready. Phones update through their store. */
export const watchForUpdates: (onReady: (apply: () => void) => void) => void = () => undefined;

/** Clears what a failed download left behind. It returns false where there is nothing to reload. */
export const reloadApp = (): boolean => false;
