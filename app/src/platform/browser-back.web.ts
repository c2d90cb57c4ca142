import { useEffect, useRef } from 'react';
import { takeBack } from './held-entry';

export function useBrowserBack(onBack: () => void): void {
  const latest = useRef(onBack);
  useEffect(() => void (latest.current = onBack));
  useEffect(() => takeBack(() => latest.current()), []);
}
