/** A phone's screens are in its bundle, and load at once. */
export const whenQuiet = async (): Promise<void> => undefined;

/** A phone would make all of them in one go, with its number pad frozen meanwhile. */
export const MAKES_TABS_AHEAD: boolean = false;
