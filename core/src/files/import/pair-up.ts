/** Finds for each row the one that it stands for among those held, by each sign in turn. None is taken twice. */
export function pairUp<T>(rows: T[], held: T[], signs: ((item: T) => string)[]): Map<T, T> {
  const pairs = new Map<T, T>();
  const free = new Set(held);
  for (const signOf of signs) {
    const waiting = new Map<string, T[]>();
    for (const item of [...free].reverse()) {
      const sign = signOf(item);
      waiting
        .set(sign, waiting.get(sign) ?? [])
        .get(sign)
        ?.push(item);
    }
    for (const row of rows) {
      const match = pairs.has(row) ? undefined : waiting.get(signOf(row))?.pop();
      if (match === undefined) continue;
      pairs.set(row, match);
      free.delete(match);
    }
  }
  return pairs;
}
