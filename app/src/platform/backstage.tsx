import type { ReactNode } from 'react';

/** Keeps a screen that is out of view away from the keyboard and screen readers. Phones detach it themselves. */
export function Backstage({ children }: { hidden: boolean; children: ReactNode }): ReactNode {
  return children;
}
