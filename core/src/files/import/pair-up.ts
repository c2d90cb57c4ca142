import { groupBy } from '../../group-by';

/** Finds for each row the one that it stands for among those held, by each sign in turn. None is taken twice. */
export function pairUp<T>(rows: T[], held: T[], signs: ((item: T) => string)[]): Map<T, T> {
  const pairs = new Map<T, T>();
  const free = new Set(held);
  for (const signOf of signs) {
    const waiting = groupBy([...free].reverse(), signOf);
    for (const row of rows) {
      const match = pairs.has(row) ? undefined : waiting.get(signOf(row))?.pop();
      if (match === undefined) continue;
      pairs.set(row, match);
      free.delete(match);
    }
  }
  return pairs;
}
