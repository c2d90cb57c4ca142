import { formatTenths } from '@pfra/core/format';
import { editionOf, predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import { componentsOf, failureLine, summarize } from '@pfra/core/records/summary';
import type { TestFacts } from '@pfra/core/records/types';
import type { Component } from '@pfra/core/terms';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Icon } from '../controls/icon';
import { LAYOUT, Row } from '../controls/layout';
import { Text } from '../controls/text';
import { RADIUS, SLAB, SPACE } from '../controls/tokens';
import { ComponentBar } from '../score/component-bar';
import { noteOf } from '../score/report';
import { STATUS_WORDS } from '../score/report-row';
import { Verdict } from '../score/verdict';
import { Card, CARD, Hero, type CardProps } from './card';

interface TileProps {
  facts: TestFacts;
  component: Component;
  /** A card for the member alone tells a Tier 2 pass from an exemption. */
  personal?: boolean;
}

/** Body composition shows its points, never the measurements. */
function Tile({ facts, component, personal }: TileProps): ReactElement | null {
  const { status, tenths, name, result } = summarize(facts, component);
  const edition = tenths === null || predatesStandards(facts) ? undefined : editionOf(facts);
  const measured = component === 'bodyComp' ? null : result;
  const points = tenths === null ? null : formatTenths(tenths);
  const words =
    personal && status === 'exempt' && !facts.exempt[component] ? 'Tier 2 pass' : STATUS_WORDS[status];
  const failed = status === 'missed' || status === 'dnf';
  const figure = measured ?? (failed ? null : points) ?? words;
  if (figure === null) return null;
  const outOf = `${edition ? `of ${edition.maxTenths[component] / 10} ` : ''}points`;
  const under = failed || points === null ? words : measured ? `${points} ${outOf}` : outOf;
  return (
    <View style={[CARD.tile, styles.tile]}>
      <Text variant="label" tone="muted">
        {name}
      </Text>
      <Text variant={figure === words ? 'title' : 'number'}>{figure}</Text>
      {edition && <ComponentBar {...{ edition, component, status, tenths }} />}
      {under && under !== figure ? (
        <Text variant="caption" tone={failed ? 'bad' : 'muted'}>
          {under}
        </Text>
      ) : null}
    </View>
  );
}

interface ScoreCardProps extends CardProps, Omit<TileProps, 'component'> {
  best: boolean;
  whatIf: boolean;
}

export function ScoreCard({ facts, best, whatIf, personal, ...card }: ScoreCardProps): ReactElement {
  const tenths = recordedTenths(facts, 'composite');
  const failure = failureLine(facts);
  const components = componentsOf(facts);
  return (
    <Card title="Fitness test" testID="score-card" {...card}>
      <View style={CARD.middle}>
        {best && (
          <Row gap="xs" style={styles.best}>
            <Icon glyph={Trophy} tone="accentText" size={16} />
            <Text variant="heading" tone="accentText">
              Personal best
            </Text>
          </Row>
        )}
        {failure && (
          <Text variant="label" tone="bad" style={LAYOUT.centred}>
            {failure}
          </Text>
        )}
        {tenths !== null && <Hero>{formatTenths(tenths)}</Hero>}
        {facts.category && <Verdict category={facts.category} variant="title" />}
        <Text variant="small" tone="muted" style={LAYOUT.centred}>
          {noteOf(facts, whatIf)}
        </Text>
      </View>
      {components.length > 0 && (
        <View style={styles.tiles}>
          {components.map((component) => (
            <Tile key={component} {...{ facts, component, personal }} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  best: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: SLAB.accent,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(124) },
});
