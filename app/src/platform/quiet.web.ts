const QUIET_MS = 600;

/** Resolves once no key has been pressed for a moment, so that work which can wait does not slow a typist. */
export function whenQuiet(): Promise<void> {
  const wait = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));
  const left = lastKeyMs + QUIET_MS - performance.now();
  return left > 0 ? wait(left).then(whenQuiet) : wait(0);
}

let lastKeyMs = -Infinity;
globalThis.addEventListener?.('input', () => (lastKeyMs = performance.now()), { capture: true });

export const MAKES_TABS_AHEAD = true;
