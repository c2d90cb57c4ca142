import type { OnProgress } from '@pfra/core/slices';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PointsBar } from './points-bar';

/** A bar, and the function that runs work which reports to it. */
export function useProgress(
  label: string,
): [ReactElement | null, <T>(work: (onProgress: OnProgress) => Promise<T>) => Promise<T>] {
  const [share, setShare] = useState<number | null>(null);
  const track = useCallback(
    <T,>(work: (onProgress: OnProgress) => Promise<T>): Promise<T> =>
      work((done) => {
        // A job of one slice is over before a bar could be seen.
        if (done === 0) return undefined;
        setShare(done);
        return new Promise((resume) => setTimeout(resume));
      }).finally(() => setShare(null)),
    [],
  );
  const bar =
    share === null ? null : (
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={Math.round(share * 100)}
        aria-valuemin={0}
        aria-valuemax={100}
      >
        <PointsBar share={share} />
      </View>
    );
  return [bar, track];
}
