import { isEvent, scaleOf, type Measure } from '@pfra/core/records/measures';
import { recordedTenths } from '@pfra/core/records/facts';
import type { SavedTest } from '@pfra/core/records/types';
import { COMPONENT_NAMES, EVENT_INFO, type Component } from '@pfra/core/terms';
import type { Practice } from '@pfra/core/training/practice';
import { chartedIn } from '@pfra/core/training/practice-series';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Segmented, type Option } from '../../ui/controls/choices';
import { TrendPanel } from './trend-panel';

interface ComponentPanelProps {
  component: Component;
  /** A result means the same on any chart, so these may be more than the tests whose points compare. */
  withResults: SavedTest[];
  withPoints: SavedTest[];
  /** Newest first. It is charted as results, never as points. */
  practice: Practice[];
}

/** One of a component's events, or its points. It opens on the event that was taken last. */
export const ComponentPanel = memo(function ComponentPanel({
  component,
  withResults,
  withPoints,
  practice,
}: ComponentPanelProps): ReactElement {
  const [picked, setPicked] = useState<Measure | null>(null);
  const { taken, latest } = useMemo(
    () => chartedIn(component, withResults, practice),
    [component, withResults, practice],
  );
  const options: Option<Measure>[] = taken.map((value) => ({
    value,
    label: isEvent(value) ? EVENT_INFO[value].shortName : scaleOf(value).name,
  }));
  if (withPoints.some((test) => recordedTenths(test, component) !== null))
    options.push({ value: component, label: 'Points' });
  const measure = options.find(({ value }) => value === picked)?.value ?? latest ?? component;
  const title = COMPONENT_NAMES[component];
  return (
    <TrendPanel
      title={title}
      testID={`trend-${component}`}
      tests={measure === component ? withPoints : withResults}
      practice={practice}
      measure={measure}
    >
      {options.length > 1 && (
        <Segmented label={`${title} chart`} options={options} value={measure} onChange={setPicked} />
      )}
    </TrendPanel>
  );
});
