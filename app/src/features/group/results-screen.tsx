import { formatTenths } from '@pfra/core/format';
import { flagsOf, summarizeGroup, type Flags } from '@pfra/core/groups/summary';
import { CATEGORIES } from '@pfra/core/terms';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Segmented } from '../../ui/controls/choices';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { Verdict } from '../../ui/score/verdict';
import { MemberRow } from '../../ui/group/member-row';
import { useGroup, useScoredMembers } from '../../state/groups/use-groups';
import { withGroup } from '../../ui/group/with-group';

const FILTERS: [keyof Flags | null, string][] = [
  [null, 'All'],
  ['failure', 'Missed'],
  ['tier2', 'Tier 2'],
  ['incomplete', 'Incomplete'],
];

export const GroupResultsScreen = withGroup(useGroup, function GroupResults({ group }) {
  const navigation = useNav();
  const scored = useScoredMembers(group);
  const members = useMemo(() => scored.map((member) => ({ ...member, flags: flagsOf(member) })), [scored]);
  const [filter, setFilter] = useState<keyof Flags | null>(null);
  const flagged = (flag: keyof Flags | null): typeof members =>
    members.filter(({ flags }) => flag === null || flags[flag]);
  const { counts, averageTenths } = summarizeGroup(members);

  const summary = (
    <Stack gap="md" testID="summary">
      <Row wrap gap="lg">
        <Stack gap="xs" style={LAYOUT.grow}>
          <Text variant="display" tone="accentText" testID="average">
            {averageTenths === null ? '–' : formatTenths(averageTenths)}
          </Text>
          <Text variant="small" tone="muted">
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
      <Segmented
        label="Members shown"
        options={FILTERS.map(([value, label]) => ({ value, label: `${label} (${flagged(value).length})` }))}
        value={filter}
        onChange={setFilter}
      />
    </Stack>
  );
  return (
    <Screen list title="Group results" board={summary}>
      <FlatList
        windowSize={5}
        data={flagged(filter)}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <Text tone="muted" style={[LAYOUT.centred, styles.nobody]}>
            Nobody
          </Text>
        }
        renderItem={({ item: { id, name, score, flags } }) => (
          <MemberRow
            name={name}
            detail={Object.values(flags).filter(Boolean).join('. ')}
            bad={!score.minimumsMet}
            onPress={() => navigation.navigate('GroupMember', { groupId: group.id, memberId: id })}
          >
            {score.compositeTenths !== null && (
              <Text variant="number">{formatTenths(score.compositeTenths)}</Text>
            )}
            <Verdict category={score.category} />
            {score.prorated && (
              <Text variant="caption" tone="muted">
                Estimate
              </Text>
            )}
          </MemberRow>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  count: { justifyContent: 'space-between' },
  nobody: { padding: SPACE.xl },
});
