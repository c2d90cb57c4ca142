import type { ComponentSummary } from '@pfra/core/records/summary';
import { minimumTenths } from '@pfra/core/scoring/room';
import type { Standards } from '@pfra/core/standards/types';
import type { Component } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { PointsBar } from '../controls/points-bar';

/** Where the minimum stands on the bar. The rest runs from there to the maximum. */
const AT_MINIMUM = 0.1;
const NOTCHES = [AT_MINIMUM];

export const ComponentBar = memo(function ComponentBar({
  edition,
  component,
  status,
  tenths,
}: { edition: Standards; component: Component } & Pick<ComponentSummary, 'status' | 'tenths'>): ReactElement {
  const max = edition.maxTenths[component];
  if (component === 'bodyComp') return <PointsBar share={(tenths ?? 0) / max} />;
  if (status === 'missed' || status === 'dnf')
    return <PointsBar failed share={AT_MINIMUM / 2} notches={NOTCHES} />;
  const min = minimumTenths(component, edition);
  return (
    <PointsBar
      share={tenths === null ? 0 : AT_MINIMUM + ((1 - AT_MINIMUM) * (tenths - min)) / (max - min)}
      notches={NOTCHES}
    />
  );
});
