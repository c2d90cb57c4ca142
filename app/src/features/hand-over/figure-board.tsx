import type { ReactElement, ReactNode } from 'react';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';

interface FigureBoardProps {
  figure: string;
  testID: string;
  /** The last line beside the figure, under the children. */
  note: string;
  children: ReactNode;
}

export function FigureBoard({ figure, testID, note, children }: FigureBoardProps): ReactElement {
  return (
    <Row wrap gap="lg" style={{ rowGap: 0 }}>
      <Text variant="display" tone="accentText" testID={testID}>
        {figure}
      </Text>
      <Stack gap="xs" style={LAYOUT.half}>
        {children}
        <Text variant="small" tone="muted">
          {note}
        </Text>
      </Stack>
    </Row>
  );
}
