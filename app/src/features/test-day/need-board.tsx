import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import type { Statement } from './words';

/** The first statement is the large one. */
export function NeedBoard({ statements }: { statements: Statement[] }): ReactElement {
  const { width, height } = useWindowDimensions();
  const sizeOf = (figure: string, first: boolean): { fontSize: number; lineHeight: number } => {
    const fitted = Math.min((width - 32) / (Math.max(figure.length, 10) * 0.58), height * 0.085);
    const fontSize = Math.floor(fitted * (first ? 1 : 0.6));
    return { fontSize, lineHeight: Math.ceil(fontSize * 1.12) };
  };
  return (
    <Stack gap="md" aria-live="polite">
      {statements.map(({ caption, figure, verdict, bad, detail }, index) => (
        <View key={index} testID={index === 0 ? 'need-pass' : 'need-excellent'}>
          <Text variant="overline" tone="muted">
            {caption}
          </Text>
          {figure ? (
            <Text
              variant="display"
              tone={index === 0 ? 'accentText' : 'text'}
              style={[sizeOf(figure, index === 0), index > 0 && styles.second]}
            >
              {figure}
            </Text>
          ) : (
            <Row>
              {bad && <Icon glyph={CircleX} tone="bad" size={28} />}
              <Text
                variant="title"
                tone={bad ? 'bad' : 'text'}
                style={[LAYOUT.shrink, index === 0 && styles.verdict]}
              >
                {verdict}
              </Text>
            </Row>
          )}
          <Text variant={figure ? 'strong' : 'small'}>{detail}</Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  second: { letterSpacing: -1.5 },
  verdict: { fontSize: 32, lineHeight: 44 },
});
