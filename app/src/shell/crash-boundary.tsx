// PLACEHOLDER for ship.
import type { ReactNode } from 'react';

export const CrashBoundary = ({ children }: { children: ReactNode }): ReactNode => children;
