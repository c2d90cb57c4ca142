import { formatTenths } from '@pfra/core/format';
import { memo, type ReactElement } from 'react';
import { Text } from '../controls/text';

/** "9.0 / 15". Leave out `maxTenths` where the maximum that these points had is not known. */
export const Points = memo(function Points({
  tenths,
  maxTenths,
  testID,
}: {
  tenths: number | null;
  maxTenths?: number;
  testID?: string;
}): ReactElement {
  return (
    <Text variant="small" tone="muted">
      <Text variant="number" tone={tenths === null ? 'muted' : 'text'} testID={testID}>
        {tenths === null ? '–' : formatTenths(tenths)}
      </Text>
      {maxTenths !== undefined && ` / ${maxTenths / 10}`}
    </Text>
  );
});
