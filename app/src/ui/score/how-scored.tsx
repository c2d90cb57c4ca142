import { explain } from '@pfra/core/scoring/explain';
import type { TestInput } from '@pfra/core/scoring/types';
import { manualName } from '@pfra/core/standards/notices';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../controls/icon';
import { LAYOUT, Panel } from '../controls/layout';
import { useRowStyles } from '../controls/list-row';
import { Text } from '../controls/text';
import { Touchable } from '../controls/touchable';

export function HowScored({ input }: { input: TestInput }): ReactElement {
  const rows = useRowStyles();
  const [open, setOpen] = useState(false);
  return (
    <Panel flush testID="how-scored">
      <Touchable aria-expanded={open} style={rows.row} onPress={() => setOpen(!open)}>
        <Text variant="strong" style={LAYOUT.fill}>
          How this was scored
        </Text>
        <Icon glyph={open ? ChevronUp : ChevronDown} tone="muted" />
      </Touchable>
      {open && (
        <>
          {explain(input).map(({ title, text, source }) => (
            <View key={title} style={[rows.row, rows.ruled]}>
              <View style={LAYOUT.fill}>
                <Text variant="label">{title}</Text>
                <Text variant="small">{text}</Text>
                <Text variant="caption" tone="muted">
                  {source}
                </Text>
              </View>
            </View>
          ))}
          <View style={[rows.row, rows.ruled]}>
            <Text variant="caption" tone="muted" style={LAYOUT.fill}>
              Paragraph numbers refer to {manualName(input.edition)}.
            </Text>
          </View>
        </>
      )}
    </Panel>
  );
}
