export async function isOnline(): Promise<boolean> {
  return navigator.onLine;
}

export function onConnectionChange(listener: (online: boolean) => void): () => void {
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
  }
  return () => listening.abort();
}
