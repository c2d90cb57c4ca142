import { formatTenths } from '@pfra/core/format';
import { canBeBest, changeIn } from '@pfra/core/records/compare';
import { editionOf, recordedTenths } from '@pfra/core/records/facts';
import type { TestFacts } from '@pfra/core/records/types';
import { COMPONENTS } from '@pfra/core/terms';
import Medal from 'lucide-react-native/icons/medal';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../controls/icon';
import { LAYOUT } from '../controls/layout';
import { Text } from '../controls/text';
import { themedStyles } from '../controls/theme';
import { RADIUS, SPACE } from '../controls/tokens';

interface MomentProps {
  facts: TestFacts;
  /** The earlier best, where this test beats it. */
  beaten?: TestFacts;
}

function wordsOf({ facts, beaten }: MomentProps): { glyph: Glyph; title: string; text: string } | null {
  const [edition, tenths] = [editionOf(facts), recordedTenths(facts, 'composite')];
  if (!edition || tenths === null || !canBeBest(facts)) return null;
  if (beaten)
    return {
      glyph: Trophy,
      title: facts.prorated ? 'Personal best, as an estimate' : 'Personal best',
      text: `A pass, ${formatTenths(changeIn('composite', facts, beaten) ?? 0)} above your old best of ${beaten.composite?.toFixed(1)}`,
    };
  const excellent = facts.category === 'Excellent';
  const line = excellent ? edition.excellentTenths : edition.passTenths;
  // A member with a temporary exemption does not test, so there is no pass to announce.
  const estimate = COMPONENTS.some((component) => facts.exempt[component]);
  return {
    glyph: excellent ? Star : Medal,
    title: `${estimate ? 'That would be' : 'That’s'} ${excellent ? 'an Excellent' : 'a pass'}`,
    text: `${tenths === line ? 'Exactly' : `${formatTenths(tenths - line)} points above`} ${line / 10}, with every minimum met`,
  };
}

/** Marks a pass or a personal best. For any other test it draws nothing. */
export function Moment(props: MomentProps): ReactElement | null {
  const styles = useStyles();
  const words = wordsOf(props);
  if (!words) return null;
  const best = props.beaten !== undefined;
  return (
    <View testID="moment" style={[styles.moment, best && styles.best]}>
      <View style={[styles.badge, best && styles.bestBadge]}>
        <Icon glyph={words.glyph} tone={best ? 'onAccent' : 'panel'} size={26} />
      </View>
      <View style={LAYOUT.fill}>
        <Text variant="title" tone={best ? 'onAccent' : 'good'}>
          {words.title}
        </Text>
        <Text variant="small" tone={best ? 'onAccent' : 'text'}>
          {words.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  moment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: palette.goodSoft,
  },
  best: { backgroundColor: palette.accent },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 46,
    borderRadius: 23,
    backgroundColor: palette.good,
  },
  bestBadge: { borderWidth: 2, borderColor: palette.onAccent, backgroundColor: 'transparent' },
}));
