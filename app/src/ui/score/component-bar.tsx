import type { ComponentSummary } from '@pfra/core/records/summary';
import { minimumTenths } from '@pfra/core/scoring/room';
import type { Standards } from '@pfra/core/standards/types';
import type { Component } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { PointsBar } from '../controls/points-bar';

/** A failed component has no points, and this much of its bar shows red. */
const STUB = 0.02;

/** Every bar runs from no points to its component's maximum. A notch marks the minimum. */
export const ComponentBar = memo(function ComponentBar({
  edition,
  component,
  status,
  tenths,
}: { edition: Standards; component: Component } & Pick<ComponentSummary, 'status' | 'tenths'>): ReactElement {
  const max = edition.maxTenths[component];
  const notches = component === 'bodyComp' ? undefined : [minimumTenths(component, edition) / max];
  const failed = status === 'missed' || status === 'dnf';
  return <PointsBar failed={failed} share={failed ? STUB : (tenths ?? 0) / max} notches={notches} />;
});
