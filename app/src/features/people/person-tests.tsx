import { formatDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import type { ComparedTest } from '@pfra/core/groups/person-tests';
import { changeIn } from '@pfra/core/records/compare';
import { recordedTenths } from '@pfra/core/records/facts';
import type { TestFacts } from '@pfra/core/records/types';
import { COMPONENT_NAMES, COMPONENTS } from '@pfra/core/terms';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { MemberRow } from '../../ui/group/member-row';
import { ScoreFigures } from '../../ui/group/score-figures';
import { useNav } from '../../ui/navigation/routes';
import { Change } from '../../ui/score/since-last';

const FIRST_ROWS = 12;

/** The points gained or lost between two tests, in all and by component. */
export function ChangePanel({ facts, before }: { facts: TestFacts; before: TestFacts }): ReactElement {
  const total = changeIn('composite', facts, before);
  return (
    <Panel
      testID="person-change"
      title={`Since ${formatDate(before.date)}`}
      actions={total !== null && <Change variant="number" tenths={total} />}
    >
      {COMPONENTS.map((component) => {
        const [then, now] = [before, facts].map((test) => {
          const tenths = recordedTenths(test, component);
          return tenths === null ? '–' : formatTenths(tenths);
        });
        const change = changeIn(component, facts, before);
        return (
          <Row wrap key={component} style={styles.line}>
            <Text variant="small" style={LAYOUT.grow}>
              {COMPONENT_NAMES[component]}
            </Text>
            <Text variant="small" tone="muted">
              {then} → {now}
            </Text>
            <View style={styles.change}>{change !== null && <Change tenths={change} />}</View>
          </Row>
        );
      })}
    </Panel>
  );
}

export function TestsPanel({ tests }: { tests: ComparedTest[] }): ReactElement {
  const navigation = useNav();
  const [whole, setWhole] = useState(false);
  const shown = whole ? tests : tests.slice(0, FIRST_ROWS);
  return (
    <>
      <Panel flush title="Tests">
        {shown.map(({ groupId, memberId, group, date, scored, facts, before }) => (
          <MemberRow
            key={memberId}
            name={formatDate(date)}
            detail={scored ? group.name : `${group.name}. Update the app to see its score.`}
            onPress={() => navigation.navigate('GroupMember', { groupId, memberId })}
          >
            {scored && (
              <ScoreFigures
                score={scored.score}
                change={facts && before && changeIn('composite', facts, before)}
              />
            )}
          </MemberRow>
        ))}
      </Panel>
      {shown.length < tests.length && (
        <Button label={`Show all ${tests.length} tests`} onPress={() => setWhole(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  change: { minWidth: 52, alignItems: 'flex-end' },
});
