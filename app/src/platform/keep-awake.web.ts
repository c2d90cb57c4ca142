export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  // The browser lets go of the lock whenever the page is hidden, and may refuse it.
  const request = (): void => void (lock = navigator.wakeLock?.request().catch(() => null));
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((sentinel) => sentinel?.release());
  };
}
