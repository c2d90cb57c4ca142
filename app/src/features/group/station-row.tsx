import { limitOf } from '@pfra/core/entry/test-form';
import { readTyped } from '@pfra/core/entry/typed';
import { formatTenths, formatTime } from '@pfra/core/format';
import type { ScoredMember } from '@pfra/core/groups/group';
import { boundsOf, describeBounds } from '@pfra/core/planning/bounds';
import { chartName } from '@pfra/core/scoring/explain';
import { EVENT_INFO } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { Text } from '../../ui/controls/text';
import { MemberRow } from '../../ui/group/member-row';
import { markAt, type Station } from './stations';
import { useScoredMember } from '../../state/groups/use-groups';
import type { GroupProps } from '../../ui/group/with-group';

/** "Push-ups · Min 28 · Max 63". */
export function targetsAt({ id, component }: Station, { input }: ScoredMember): string {
  if (id === 'height') return chartName(input) ?? '';
  const bounds = boundsOf(input, component);
  if (component === 'bodyComp')
    return bounds.max
      ? `${bounds.max} or less for ${input.edition.maxTenths.bodyComp / 10} points`
      : 'Needs a height';
  return `${EVENT_INFO[input[`${component}Event`]].shortName} · ${describeBounds(input, component) || 'Needs sex and age'}`;
}

function pointsAt({ id, component }: Station, { score }: ScoredMember): string | null {
  const { status, tenths } = score.components[component];
  if (id === 'height' || (status !== 'met' && status !== 'missed')) return null;
  if (status === 'missed') return 'Minimum missed';
  return tenths === null ? 'Passed' : `${formatTenths(tenths)} points`;
}

interface StationRowProps extends GroupProps {
  id: string;
  station: Station;
  current?: boolean;
  onPress(id: string): void;
}

export const StationRow = memo(function StationRow({
  group,
  id,
  station,
  current,
  onPress,
}: StationRowProps): ReactElement {
  const member = useScoredMember(group, id);
  const limit = limitOf(member.form, station.field, member.input.edition);
  const text = member.form[station.field];
  const { value, error } = readTyped(limit, text);
  const mark = markAt(station, member);
  // The row being typed in is not scolded.
  const failed =
    !current && !mark && (error !== null || member.score.components[station.component].status === 'missed');
  const under = mark
    ? null
    : error
      ? failed && 'Check this value'
      : (failed || !current || member.score.components[station.component].status === 'met') &&
        pointsAt(station, member);
  return (
    <MemberRow
      name={member.name}
      detail={targetsAt(station, member)}
      current={current}
      onPress={() => onPress(id)}
    >
      <Text variant="number" tone={failed ? 'bad' : text || mark ? 'text' : 'muted'}>
        {mark ?? (value !== null && limit.kind === 'time' ? formatTime(value) : text || '–')}
      </Text>
      {under ? (
        <Text variant="caption" tone={failed ? 'bad' : 'muted'}>
          {under}
        </Text>
      ) : null}
    </MemberRow>
  );
});
