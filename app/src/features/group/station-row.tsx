import { limitOf } from '@pfra/core/entry/test-form';
import { readTyped } from '@pfra/core/entry/typed';
import { describeReadings } from '@pfra/core/entry/waist-form';
import { formatTime } from '@pfra/core/format';
import { ownTermsLine, unitOf } from '@pfra/core/groups/summary';
import { memo, type ReactElement } from 'react';
import { useScoredMember } from '../../state/groups/use-groups';
import { Text } from '../../ui/controls/text';
import { MemberRow } from '../../ui/group/member-row';
import type { GroupProps } from '../../ui/group/with-group';
import { eventAndTargetsAt, faultAt, pointsAt } from './station-words';
import { markAt, type Station } from './stations';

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
  const { value } = readTyped(limit, text);
  const mark = markAt(station, member);
  const points = pointsAt(station, member);
  // The row being typed in is not scolded.
  const fault = current ? null : faultAt(station, member);
  const details = [
    eventAndTargetsAt(station, member),
    station.field === 'waist' && !mark && describeReadings(member.form, current),
    ownTermsLine(group, member),
  ];
  return (
    <MemberRow
      name={member.name}
      about={unitOf(member)}
      detail={details.filter(Boolean).join('\n')}
      current={current}
      onPress={() => onPress(id)}
    >
      <Text variant="number" tone={fault ? 'bad' : text || mark ? 'text' : 'muted'}>
        {mark ?? (value !== null && limit.kind === 'time' ? formatTime(value) : text || '–')}
      </Text>
      {points && (
        <Text variant="caption" tone="muted">
          {points}
        </Text>
      )}
      {fault && (
        <Text variant="caption" tone="bad">
          {fault}
        </Text>
      )}
    </MemberRow>
  );
});
