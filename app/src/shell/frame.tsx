import type { ReactElement, ReactNode } from 'react';
import { FrameContext } from '../ui/navigation/screen';
import { CrashBoundary } from './crash-boundary';
import { StorageBanner } from './storage-banner';

function frame(isTab: boolean): (props: { children: ReactNode }) => ReactElement {
  const value = { isTab, banner: <StorageBanner /> };
  return function Frame({ children }) {
    return (
      <FrameContext value={value}>
        <CrashBoundary>{children}</CrashBoundary>
      </FrameContext>
    );
  };
}

/** What surrounds each tab, and each screen above the tabs. */
export const TabFrame = frame(true);
export const ScreenFrame = frame(false);
