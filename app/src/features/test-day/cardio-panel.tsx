import { at } from '@pfra/core/at';
import { chooseEvent } from '@pfra/core/entry/choose-event';
import type { TestForm } from '@pfra/core/entry/test-form';
import { formatTime } from '@pfra/core/format';
import { lapsOf, describeCourse, hasLaps, splitNames, splitTargets } from '@pfra/core/training/laps';
import { useDeferredValue, type ReactElement } from 'react';
import { useDraftActions } from '../../state/draft/draft';
import { useTrack } from '../../state/training/use-track';
import { TrackField } from '../../ui/clock/track-field';
import { Segmented } from '../../ui/controls/choices';
import { Panel } from '../../ui/controls/layout';
import { Table } from '../../ui/controls/table';
import { Text } from '../../ui/controls/text';
import { eventOptions } from '../../ui/score/options';

/** A result to aim for in cardio, and the score that it is for: "For 75". */
export interface Aim {
  name: string;
  value: number;
}

/** The cardio event, its track, and the clock at each lap for each aim. */
export function CardioPanel({ form, aims }: { form: TestForm; aims: Aim[] }): ReactElement {
  const { edit } = useDraftActions();
  const track = useTrack();
  const drawn = useDeferredValue(true, false);
  const event = form.cardioEvent;
  const course = track && hasLaps(event) ? lapsOf(event, track.metres) : null;
  const columns = course ? aims.map(({ value }) => splitTargets(course, value).map(formatTime)) : [];
  return (
    <>
      <Panel title="Cardio">
        <Segmented
          label="Cardio event"
          options={eventOptions('cardio')}
          value={event}
          onChange={(chosen) => edit(chooseEvent(form, 'cardio', chosen))}
        />
        {track && course && <TrackField {...track} />}
        {course && <Text testID="course">{describeCourse(course)}</Text>}
      </Panel>
      {drawn && course && aims.length > 0 && (
        <Panel flush title="The clock at each lap">
          <Table
            label="Lap splits"
            columns={['Lap', ...aims.map(({ name }) => name)]}
            rows={splitNames(course).map((name, lap) => ({
              cells: [name, ...columns.map((times) => at(times, lap))],
            }))}
          />
        </Panel>
      )}
    </>
  );
}
