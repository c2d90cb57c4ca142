import { CATEGORIES, type Category } from '@pfra/core/terms';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { Icon, type Glyph } from '../controls/icon';
import { LAYOUT, Row } from '../controls/layout';
import { LiveText, LiveView } from '../controls/live';
import { Text, type TextProps } from '../controls/text';
import { VERDICT_TONES } from './board-readout';

const GLYPHS: Record<Category, Glyph> = {
  Excellent: Star,
  Satisfactory: CircleCheck,
  Unsatisfactory: CircleX,
  Pending: CircleDashed,
};

/** A category as a word, an icon and a colour. */
export const Verdict = memo(function Verdict({
  category,
  variant = 'label',
  testID,
}: { category: Category } & Pick<TextProps, 'variant' | 'testID'>): ReactElement {
  const tone = VERDICT_TONES[category];
  return (
    <Row gap="xs">
      <Icon glyph={GLYPHS[category]} tone={tone} size={variant === 'label' ? 16 : 20} />
      <Text variant={variant} tone={tone} testID={testID} style={LAYOUT.grow}>
        {category}
      </Text>
    </Row>
  );
});

/** The verdict of a scoreboard's feed. */
export function LiveVerdict({ testID }: Pick<TextProps, 'testID'>): ReactElement {
  return (
    <Row gap="xs">
      {CATEGORIES.map((category) => (
        <LiveView key={category} slot={category}>
          <Icon glyph={GLYPHS[category]} tone={VERDICT_TONES[category]} />
        </LiveView>
      ))}
      <LiveText slot="category" variant="strong" testID={testID} style={LAYOUT.grow} />
    </Row>
  );
}
