/** Registers the worker that keeps the app offline. A new version waits until the user agrees, or closes every tab. */
export function watchForUpdates(onReady: (apply: () => void) => void): void {
  // Absent on plain HTTP.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  const offer = (worker: ServiceWorker | null): void => {
    if (worker?.state !== 'installed' || !workers?.controller) return;
    // Every tab reloads, since the old version's files are gone.
    workers.addEventListener('controllerchange', reloadApp);
    onReady(() => worker.postMessage({ type: 'SKIP_WAITING' }));
  };
  workers
    ?.register('/sw.js')
    .then((registration) => {
      const follow = (worker: ServiceWorker | null): void =>
        worker?.addEventListener('statechange', () => offer(worker));
      offer(registration.waiting);
      follow(registration.installing);
      registration.addEventListener('updatefound', () => follow(registration.installing));
    })
    .catch(() => undefined);
}

export function reloadApp(): boolean {
  location.reload();
  return true;
}
