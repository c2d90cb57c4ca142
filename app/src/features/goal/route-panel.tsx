import { formatResult, formatTenths } from '@pfra/core/format';
import { equalResults, type Change, type Route } from '@pfra/core/planning/goal';
import { describeGain, describeTarget } from '@pfra/core/planning/needed';
import type { TestInput } from '@pfra/core/scoring/types';
import { EVENT_INFO } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/controls/chip';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';

export function ChangeRow({
  input,
  change: { component, from, to, tenths },
  after,
}: {
  input: TestInput;
  change: Change;
  after?: string;
}): ReactElement {
  const styles = useRowStyles();
  const event = component === 'bodyComp' ? null : input[`${component}Event`];
  const equals =
    component === 'bodyComp' || tenths === null
      ? []
      : equalResults(input, component, input[`${component}Event`], tenths);
  const target = `${event ? EVENT_INFO[event].shortName : 'Waist'}: ${describeTarget(input, component, to)}`;
  return (
    <View testID="change" style={[styles.row, styles.ruled]}>
      <View style={LAYOUT.fill}>
        <Row wrap>
          <Text variant="strong" style={LAYOUT.grow}>
            {target}
          </Text>
          {after && <Chip label="Total" value={after} />}
        </Row>
        {from !== null && (
          <Text variant="small" tone="accentText">
            {describeGain(input, component, Math.abs(to - from))}
          </Text>
        )}
        {equals.length > 0 && (
          <Text variant="small" tone="muted">
            Same points:{' '}
            {equals
              .map(
                (equal) => `${EVENT_INFO[equal.event].shortName} ${formatResult(equal.event, equal.value)}`,
              )
              .join(', ')}
          </Text>
        )}
      </View>
    </View>
  );
}

export const totalOf = ({ score }: Route): string => formatTenths(score.compositeTenths ?? 0);

/** Changes that are made together. */
export function RoutePanel({
  title,
  input,
  route,
}: {
  title: string;
  input: TestInput;
  route: Route;
}): ReactElement {
  return (
    <Panel flush title={title} actions={<Chip label="Total" value={totalOf(route)} />}>
      {route.changes.map((change) => (
        <ChangeRow key={change.component} input={input} change={change} />
      ))}
    </Panel>
  );
}
