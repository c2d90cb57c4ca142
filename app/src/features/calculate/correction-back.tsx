import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBrowserBack } from '../../platform/browser-back';
import { openTab, useNav } from '../../ui/navigation/routes';

function ToPreviousTab(): null {
  const navigation = useNav();
  useBrowserBack(() => (navigation.canGoBack() ? navigation.goBack() : openTab(navigation, 'History')));
  return null;
}

/**
 * Opening a correction takes a browser back to Calculate's own entry, which is often the app's first. This makes its
 * Back go to the previous tab, or else to History. The correction stays on the form.
 */
export function CorrectionBack(): ReactElement | null {
  return useIsFocused() ? <ToPreviousTab /> : null;
}
