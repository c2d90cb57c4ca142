import { formatTenths } from '@pfra/core/format';
import type { Group, ScoredMember } from '@pfra/core/groups/group';
import { hasFailed, ownTermsLine, remarksOf, summarizeGroup, unitOf } from '@pfra/core/groups/summary';
import { CATEGORIES } from '@pfra/core/terms';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useGroup, useScoredMembers } from '../../state/groups/use-groups';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { MemberFinder, NobodyFound, useMemberFinder } from '../../ui/group/member-finder';
import { MemberRow } from '../../ui/group/member-row';
import { ScoreFigures } from '../../ui/group/score-figures';
import { withGroup } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Verdict } from '../../ui/score/verdict';
import { UnfinishedHeats } from './unfinished-heats';

const aboutOf = (group: Group, member: ScoredMember): string =>
  [unitOf(member), ownTermsLine(group, member)].filter(Boolean).join('\n');

function Board({ members }: { members: ScoredMember[] }): ReactElement {
  const { counts, averageTenths } = summarizeGroup(members);
  return (
    <Row wrap gap="sm" testID="summary">
      <Stack gap="xs" style={LAYOUT.grow}>
        <Text variant="display" tone="accentText" testID="average">
          {averageTenths === null ? '–' : formatTenths(averageTenths)}
        </Text>
        <Text variant="caption" tone="muted">
          Average, unofficial
        </Text>
      </Stack>
      <Stack gap="xs" style={LAYOUT.grow}>
        {CATEGORIES.map((category) => (
          <Row key={category} style={styles.count}>
            <Verdict category={category} />
            <Text variant="figure">{counts[category]}</Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

export const GroupResultsScreen = withGroup(useGroup, function GroupResults({ group }) {
  const navigation = useNav();
  const members = useScoredMembers(group);
  const finder = useMemberFinder(useMemo(() => members.map((scored) => ({ ...scored, scored })), [members]));
  return (
    <Screen list title="Group results" board={<Board members={members} />}>
      <FlatList
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        data={finder.found}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <UnfinishedHeats group={group} />
            <MemberFinder finder={finder} />
          </>
        }
        ListEmptyComponent={<NobodyFound finder={finder} />}
        renderItem={({ item: member }) => (
          <MemberRow
            name={member.name}
            about={aboutOf(group, member)}
            detail={remarksOf(member)}
            bad={hasFailed(member)}
            onPress={() => navigation.navigate('GroupMember', { groupId: group.id, memberId: member.id })}
          >
            <ScoreFigures score={member.score} />
          </MemberRow>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ count: { justifyContent: 'space-between' } });
