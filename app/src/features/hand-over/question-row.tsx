import type { Question, Side } from '@pfra/core/hand-over/review';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';

export const SIDES = ['mine', 'theirs'] as const;
export const PHONES: Record<Side, string> = { mine: 'This phone', theirs: 'Other phone' };

function topicOf({ kind, label, mine, theirs }: Question): string {
  if (kind === 'value') return label;
  if (kind === 'removal')
    return mine
      ? `Removed on the other phone. This one has:\n${mine}`
      : `Removed on this phone. The other has:\n${theirs}`;
  return `Both phones have this name.\nHere: ${mine || 'no details'}\nThere: ${theirs || 'no details'}`;
}

function optionOf(question: Question, side: Side): { caption: string; answer: string } {
  const [caption, text] = [PHONES[side], question[side]];
  if (question.kind === 'value') return { caption, answer: text };
  if (question.kind === 'removal') return { caption, answer: text ? 'Keep' : 'Remove' };
  return side === 'mine'
    ? { caption: 'Keep both', answer: 'Two people' }
    : { caption: 'Join', answer: 'One person' };
}

interface QuestionRowProps {
  question: Question;
  chosen?: Side;
  onChoose(side: Side): void;
}

export function QuestionRow({ question, chosen, onChoose }: QuestionRowProps): ReactElement {
  const rows = useRowStyles();
  const styles = useStyles();
  return (
    <Stack gap="xs" testID="question" style={[rows.ruled, styles.question]}>
      <Text variant="strong">{question.who}</Text>
      <Text variant="small" tone="muted">
        {topicOf(question)}
      </Text>
      <Row wrap role="radiogroup" aria-label={`${question.who}: ${question.label}`} style={styles.options}>
        {SIDES.map((side) => {
          const { caption, answer } = optionOf(question, side);
          const on = side === chosen;
          return (
            <Touchable
              key={side}
              role="radio"
              aria-checked={on}
              style={[LAYOUT.half, styles.option, on && styles.chosen]}
              onPress={() => onChoose(side)}
            >
              <Row gap="xs">
                <Icon glyph={on ? CircleCheck : Circle} tone={on ? 'accentText' : 'muted'} size={16} />
                <Text variant="overline" tone={on ? 'accentText' : 'muted'} style={LAYOUT.shrink}>
                  {caption}
                </Text>
              </Row>
              <Text variant="strong">{answer}</Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  question: { padding: SPACE.md },
  options: { alignItems: 'stretch' },
  option: {
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.well,
  },
  chosen: { borderColor: palette.accentText, backgroundColor: palette.accentSoft },
}));
