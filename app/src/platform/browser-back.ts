/** A phone's own Back already closes a Modal, and goes to the previous tab. */
export const useBrowserBack: (onBack: () => void) => void = () => undefined;
