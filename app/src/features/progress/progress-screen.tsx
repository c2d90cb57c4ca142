// PLACEHOLDER for progress.
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen';

export function ProgressScreen(): ReactElement {
  return <Screen title="Progress" />;
}
