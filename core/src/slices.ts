/** Told of the share done so far. Awaiting it lets the screen draw. */
export type OnProgress = (share: number) => Promise<void> | void;

const SLICE = 1000;

export async function mapSlices<T, R>(
  items: readonly T[],
  map: (slice: T[], from: number) => R,
  onProgress?: OnProgress,
): Promise<R[]> {
  const results: R[] = [];
  for (let from = 0; from < items.length; from += SLICE) {
    await onProgress?.(from / items.length);
    results.push(map(items.slice(from, from + SLICE), from));
  }
  return results;
}
