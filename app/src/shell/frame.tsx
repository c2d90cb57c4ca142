import type { ReactElement, ReactNode } from 'react';
import { useStoreValue } from '../state/storage/hooks';
import { NOBODY } from '../state/storage/tables';
import { FrameContext } from '../ui/navigation/screen';
import { CrashBoundary } from './crash-boundary';
import { StorageBanner } from './storage-banner';

function frame(isTab: boolean): (props: { children: ReactNode }) => ReactElement {
  const value = { isTab, banner: <StorageBanner /> };
  return function Frame({ children }) {
    // What a screen holds of one owner's data must not outlast a change of owner.
    const owner = useStoreValue<string>('owner') ?? NOBODY;
    return (
      <FrameContext value={value}>
        <CrashBoundary key={owner}>{children}</CrashBoundary>
      </FrameContext>
    );
  };
}

/** What surrounds each tab, and each screen above the tabs. */
export const TabFrame = frame(true);
export const ScreenFrame = frame(false);
