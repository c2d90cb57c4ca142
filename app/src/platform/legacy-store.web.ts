export async function readLegacyStores(): Promise<(string | Uint8Array)[]> {
  const stored = localStorage.getItem('pfra-history');
  return stored === null ? [] : [stored];
}
