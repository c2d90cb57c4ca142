import { formatTenths } from '@pfra/core/format';
import { STANDARDS } from '@pfra/core/standards/current';
import type { Component } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { Text } from '../controls/text';

/** "9.0 / 15". Points from before the 2026 test had other maximums, so `outOf` may be left out. */
export const Points = memo(function Points({
  tenths,
  outOf,
  testID,
}: {
  tenths: number | null;
  outOf?: Component;
  testID?: string;
}): ReactElement {
  return (
    <Text variant="small" tone="muted">
      <Text variant="number" tone={tenths === null ? 'muted' : 'text'} testID={testID}>
        {tenths === null ? '–' : formatTenths(tenths)}
      </Text>
      {outOf && ` / ${STANDARDS.maxTenths[outOf] / 10}`}
    </Text>
  );
});
