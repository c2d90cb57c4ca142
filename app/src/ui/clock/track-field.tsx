import { TRACK_LIMIT, TRACKS } from '@pfra/core/training/laps';
import type { ReactElement } from 'react';
import { Segmented } from '../controls/choices';
import { NumberField } from '../controls/number-field';

interface TrackFieldProps {
  metres: number;
  /** The text of an unusual length. Null on a usual track. */
  typed: string | null;
  choose(metres: number): void;
  type(text: string): void;
}

const OTHER = 0;
const OPTIONS = [
  ...Object.entries<number>(TRACKS).map(([label, value]) => ({ label, value })),
  { label: 'Other', value: OTHER },
];

export function TrackField({ metres, typed, choose, type }: TrackFieldProps): ReactElement {
  return (
    <>
      <Segmented
        label="Track"
        options={OPTIONS}
        value={typed === null ? metres : OTHER}
        onChange={(value) => (value === OTHER ? type(typed ?? '') : choose(value))}
      />
      {typed !== null && (
        <NumberField
          label="Length of one lap"
          unit="m"
          testID="track-length"
          limit={TRACK_LIMIT}
          value={typed}
          onChangeText={type}
        />
      )}
    </>
  );
}
