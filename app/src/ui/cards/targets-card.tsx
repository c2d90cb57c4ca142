import { boundsOf } from '@pfra/core/planning/bounds';
import { chartName } from '@pfra/core/scoring/explain';
import { isWalked } from '@pfra/core/scoring/score';
import type { TestInput } from '@pfra/core/scoring/types';
import { altitudeRange } from '@pfra/core/standards/bands';
import { COMPONENTS, EVENT_INFO, type Component } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { endNames } from '@pfra/core/scoring/end-names';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { LAYOUT, Row, Stack } from '../controls/layout';
import { Text } from '../controls/text';
import { Card, CARD, Hero, type CardProps } from './card';

function Bound({ value, name, full }: { value: string; name: string; full?: boolean }): ReactElement {
  return (
    <View style={styles.bound}>
      <Text variant="number" tone={full ? 'accentText' : 'text'}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
    </View>
  );
}

function Target({ input, component }: { input: TestInput; component: Component }): ReactElement | null {
  const { min, max } = boundsOf(input, component);
  if (input.exempt[component] || (min ?? max) === null) return null;
  const id = component === 'bodyComp' ? null : input[`${component}Event`];
  return (
    <Row wrap style={CARD.tile}>
      <View style={styles.name}>
        <Text variant="label">{id ? EVENT_INFO[id].name : 'Waist'}</Text>
        <Text variant="caption" tone="muted">
          {max === null ? 'Pass or fail' : `Up to ${input.edition.maxTenths[component] / 10} points`}
        </Text>
      </View>
      <Row style={styles.bounds}>
        {id && min !== null && <Bound value={min} name={endNames(id).min.toLowerCase()} />}
        {max !== null && <Bound full value={max} name="full points" />}
      </Row>
    </Row>
  );
}

/** What to aim for in the chosen events. It needs the chart, and no result. */
export function TargetsCard({ input, ...card }: CardProps & { input: TestInput }): ReactElement {
  const { edition, altitudeGroup } = input;
  return (
    <Card title="Fitness test targets" testID="targets-card" {...card}>
      <View style={CARD.middle}>
        <Text variant="label" tone="muted" style={LAYOUT.centred}>
          {chartName(input)}
          {altitudeGroup > 0 && ` · ${altitudeRange(altitudeGroup, edition)}`}
        </Text>
        <Hero>{String(edition.passTenths / 10)}</Hero>
        <Text variant="strong" style={LAYOUT.centred}>
          points to pass, with every minimum met
        </Text>
        <Text variant="small" tone="muted" style={LAYOUT.centred}>
          {isWalked(input)
            ? 'A test with the walk is never Excellent.'
            : `${edition.excellentTenths / 10} is Excellent.`}
        </Text>
      </View>
      <Stack gap="xs">
        {COMPONENTS.map((component) => (
          <Target key={component} input={input} component={component} />
        ))}
      </Stack>
      <Text variant="caption" tone="muted" style={LAYOUT.centred}>
        Minimums alone may not add up to {edition.passTenths / 10}. Basic and officer training have their own
        standards.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(72) },
  bounds: { marginLeft: 'auto' },
  bound: { alignItems: 'flex-end', minWidth: scalable(68) },
});
