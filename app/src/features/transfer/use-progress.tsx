import type { OnProgress } from '@pfra/core/slices';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PointsBar } from '../../ui/controls/points-bar';

/** A bar, and the function that runs work which reports to it. */
export function useProgress(
  label: string,
): [ReactElement | null, <T>(work: (onProgress: OnProgress) => Promise<T>) => Promise<T>] {
  const [share, setShare] = useState<number | null>(null);
  const onProgress: OnProgress = (done) => {
    setShare(done);
    return new Promise((resume) => setTimeout(resume));
  };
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
  return [bar, (work) => work(onProgress).finally(() => setShare(null))];
}
