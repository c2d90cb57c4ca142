import { formatCount } from '@pfra/core/format';
import { briefingOf, riskOf, type Briefing, type Section } from '@pfra/core/groups/briefing';
import { briefingPage } from '@pfra/core/groups/briefing-page';
import type { ScoredMember } from '@pfra/core/groups/group';
import { hasFailed, unitOf } from '@pfra/core/groups/summary';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { printHtml } from '../../platform/print';
import { useEarlierTests } from '../../state/groups/reports';
import { useGroup, useScoredMembers } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Columns, LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { PointsBar } from '../../ui/controls/points-bar';
import { Text, type TextProps } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { useAction } from '../../ui/controls/use-action';
import { MemberRow } from '../../ui/group/member-row';
import { ScoreFigures } from '../../ui/group/score-figures';
import { withGroup, type GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { NoMembers } from './no-members';

const TITLE = 'Summary';
const MOST_FLIGHTS = 40;
const AT_RISK = { first: 10, more: 50 };

/** A percent sign is set smaller than the numerals. */
function Figure({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text {...props}>
      {children.replace('%', '')}
      {children.endsWith('%') && (
        <Text variant={props.variant === 'display' ? 'title' : 'label'} tone={props.tone}>
          %
        </Text>
      )}
    </Text>
  );
}

function SectionPanel({ title, finding, bars, note }: Section): ReactElement {
  return (
    <Panel title={title}>
      {finding && <Text variant="strong">{finding}</Text>}
      {bars.map(({ label, detail, figure, share, failed }, index) => (
        <Stack key={index} gap="xs" testID="bar">
          <Row>
            <View style={LAYOUT.fill}>
              <Text variant="label">{label}</Text>
              {detail ? (
                <Text variant="hint" tone="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
            <Figure variant="number">{figure}</Figure>
          </Row>
          <PointsBar share={share ?? 0} failed={failed} />
        </Stack>
      ))}
      {note && (
        <Text variant="hint" tone="muted">
          {note}
        </Text>
      )}
    </Panel>
  );
}

function AtRisk({
  group,
  finding,
  members,
}: GroupProps & Briefing<ScoredMember & { id: string }>['atRisk']): ReactElement {
  const navigation = useNav();
  const [count, setCount] = useState(AT_RISK.first);
  return (
    <Panel flush title="At risk">
      <Text variant="strong" style={styles.finding}>
        {finding}
      </Text>
      {members.slice(0, count).map((member) => (
        <MemberRow
          key={member.id}
          name={member.name}
          about={unitOf(member)}
          detail={riskOf(member)}
          bad={hasFailed(member)}
          onPress={() => navigation.navigate('GroupMember', { groupId: group.id, memberId: member.id })}
        >
          <ScoreFigures score={member.score} />
        </MemberRow>
      ))}
      {members.length > count && (
        <Button
          kind="link"
          label={`Show more (${formatCount(members.length - count)} left)`}
          style={styles.more}
          onPress={() => setCount(count + AT_RISK.more)}
        />
      )}
    </Panel>
  );
}

export const GroupSummaryScreen = withGroup(useGroup, function GroupSummary({ group }) {
  const members = useScoredMembers(group);
  const earlier = useEarlierTests(members);
  const print = useAction(printHtml);
  if (members.length === 0) return <NoMembers group={group} title={TITLE} />;
  if (!earlier)
    return (
      <Screen title={TITLE}>
        <Loading />
      </Screen>
    );
  const briefing = briefingOf(group, members, earlier, MOST_FLIGHTS);

  const board = (
    <Stack gap="xs">
      <Row wrap gap="lg">
        <Figure variant="display" tone="accentText" testID="pass-rate" style={styles.rate}>
          {briefing.passRate}
        </Figure>
        <View style={LAYOUT.grow}>
          <Text variant="strong" testID="passed">
            {briefing.passed}
          </Text>
          <Text variant="small" tone="muted">{`Average ${briefing.average}, unofficial`}</Text>
        </View>
      </Row>
      <Text variant="hint" tone="muted" numberOfLines={3}>
        {group.name} · {briefing.line}
      </Text>
    </Stack>
  );
  const footer = (
    <>
      {print.error && <Notice kind="error" title="Not printed" text={print.error} />}
      <Button
        kind="primary"
        icon={Printer}
        label="Print on one page"
        busy={print.busy}
        onPress={() => print.run(briefingPage(group, members, earlier))}
      />
    </>
  );
  return (
    <Screen wide title={TITLE} board={board} footer={footer}>
      {briefing.counted.length > 0 && (
        <Notice testID="counted" title="In the pass rate" text={briefing.counted.join('\n')} />
      )}
      <Columns>
        <>
          <SectionPanel {...briefing.categories} />
          <SectionPanel {...briefing.flights} />
          <SectionPanel {...briefing.trend} />
        </>
        <>
          <SectionPanel {...briefing.components} />
          <AtRisk group={group} {...briefing.atRisk} />
        </>
      </Columns>
    </Screen>
  );
});

const styles = StyleSheet.create({
  rate: { letterSpacing: 0 },
  finding: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  more: { paddingHorizontal: SPACE.md },
});
