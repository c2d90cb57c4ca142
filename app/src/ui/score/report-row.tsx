import { dotted, formatRatio } from '@pfra/core/format';
import { changeIn } from '@pfra/core/records/compare';
import { editionOf, predatesStandards } from '@pfra/core/records/facts';
import { earlierResult, summarize, type ComponentSummary } from '@pfra/core/records/summary';
import type { TestFacts } from '@pfra/core/records/types';
import { COMPONENT_NAMES, type Component } from '@pfra/core/terms';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Change } from './since-last';
import { ComponentBar } from './component-bar';
import { Icon } from '../controls/icon';
import { LAYOUT, Row } from '../controls/layout';
import { useRowStyles } from '../controls/list-row';
import { Points } from './points';
import { Text } from '../controls/text';
import { SPACE } from '../controls/tokens';

export const STATUS_WORDS: Record<ComponentSummary['status'], string | null> = {
  met: 'Minimum met',
  missed: 'Minimum failed',
  dnf: 'Did not finish',
  exempt: 'Exempt',
  blank: 'Not entered',
  recorded: null,
};

export const ReportRow = memo(function ReportRow({
  facts,
  component,
  before,
}: {
  facts: TestFacts;
  component: Component;
  /** The test to compare with. */
  before?: TestFacts;
}): ReactElement {
  const rows = useRowStyles();
  const { status, tenths, name, result } = summarize(facts, component);
  const isBody = component === 'bodyComp';
  const scale = tenths === null || predatesStandards(facts) ? undefined : editionOf(facts);
  const failed = status === 'missed' || status === 'dnf';
  const ratio = isBody && facts.whtr !== null && `Ratio ${formatRatio(Math.floor(facts.whtr * 100 + 1e-9))}`;
  const risk = isBody && facts.riskLevel !== null && `${facts.riskLevel} risk`;
  const change = before ? changeIn(component, facts, before) : null;
  const was = before && earlierResult(facts, before, component);
  const detail = dotted(
    name !== COMPONENT_NAMES[component] && name,
    was ? `${result}, was ${was}` : result,
    ratio,
    risk,
  );
  const unscored = status === 'blank' && result !== null && 'Needs sex and age';
  const words = unscored || (isBody && status === 'met' ? 'No minimum' : STATUS_WORDS[status]);
  const judged = !isBody && (failed || status === 'met');
  const tone = failed ? 'bad' : judged ? 'good' : 'muted';
  return (
    <View testID={`result-${component}`} style={[rows.row, rows.ruled, styles.stacked]}>
      <Row wrap>
        <Text variant="strong" style={LAYOUT.grow}>
          {COMPONENT_NAMES[component]}
        </Text>
        {change !== null && change !== 0 && <Change tenths={change} />}
        {tenths !== null && <Points tenths={tenths} maxTenths={scale?.maxTenths[component]} />}
      </Row>
      {scale && <ComponentBar edition={scale} component={component} status={status} tenths={tenths} />}
      <Row wrap gap="xs">
        {detail ? (
          <Text variant="small" tone="muted" style={LAYOUT.grow}>
            {detail}
          </Text>
        ) : null}
        {words && (
          <Row gap="xs">
            {judged && <Icon glyph={failed ? X : Check} tone={tone} size={16} />}
            <Text variant="small" tone={tone}>
              {words}
            </Text>
          </Row>
        )}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: SPACE.xs },
});
