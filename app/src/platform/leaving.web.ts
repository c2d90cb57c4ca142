export function onLeave(listener: () => void): () => void {
  const listening = new AbortController();
  for (const event of ['focusout', 'visibilitychange', 'pagehide'])
    window.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}
