import type { ReactElement } from 'react';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';

export const changeOf = (from: string, to: string): string => `${from || 'blank'} → ${to || 'blank'}`;

/** A row of a flush Panel that has a title. */
export function FactRow({ label, value }: { label: string; value?: string }): ReactElement {
  const rows = useRowStyles();
  return (
    <Row wrap style={[rows.row, rows.ruled, { rowGap: 0 }]}>
      <Text style={LAYOUT.grow}>{label}</Text>
      <Text variant="strong" style={LAYOUT.shrink}>
        {value}
      </Text>
    </Row>
  );
}
