import type { Category } from '@pfra/core/terms';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { Icon, type Glyph } from '../controls/icon';
import { LAYOUT, Row } from '../controls/layout';
import { Text, type TextProps } from '../controls/text';
import type { Tone } from '../controls/tokens';

const VERDICTS: Record<Category, { glyph: Glyph; tone: Tone }> = {
  Excellent: { glyph: Star, tone: 'good' },
  Satisfactory: { glyph: CircleCheck, tone: 'good' },
  Unsatisfactory: { glyph: CircleX, tone: 'bad' },
  Pending: { glyph: CircleDashed, tone: 'muted' },
};

/** A category as a word, an icon and a colour. */
export const Verdict = memo(function Verdict({
  category,
  variant = 'label',
  testID,
}: { category: Category } & Pick<TextProps, 'variant' | 'testID'>): ReactElement {
  const { glyph, tone } = VERDICTS[category];
  return (
    <Row gap="xs">
      <Icon glyph={glyph} tone={tone} size={variant === 'label' ? 16 : 20} />
      <Text variant={variant} tone={tone} testID={testID} style={LAYOUT.grow}>
        {category}
      </Text>
    </Row>
  );
});
