import type { Kind, Patch } from '@pfra/core/records/kind';
import { useCallback } from 'react';
import { useApp } from '../app';
import { useLoaded, useValues } from './hooks';

/** A member's one record of a kind, or null until it has loaded, and the function that changes it. */
export function useSingle<V>(kind: Kind<V>): [Partial<V> | null, (patch: Patch<V>) => void] {
  const { database } = useApp();
  const values = useValues<V>(kind.name, kind.name);
  const change = useCallback((patch: Patch<V>) => database.change(kind, kind.name, patch), [database, kind]);
  return [useLoaded(kind) ? values : null, change];
}
