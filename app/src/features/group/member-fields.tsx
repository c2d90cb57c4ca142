import { formatDate } from '@pfra/core/dates';
import { isTapeFigureStale } from '@pfra/core/entry/tier2-figure';
import type { TestForm } from '@pfra/core/entry/test-form';
import { editionOfGroup, type GroupMember, type MemberChanges } from '@pfra/core/groups/group';
import { LIMITS } from '@pfra/core/scoring/limits';
import { altitudeRange } from '@pfra/core/standards/bands';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useGroupActions } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Field } from '../../ui/controls/field';
import { NumberField } from '../../ui/controls/number-field';
import type { GroupProps } from '../../ui/group/with-group';
import { AltitudeField } from '../../ui/score/altitude-field';

/** Where and when a member was tested. Both follow the group, unless the member has their own. */
export function ConditionFields({
  group,
  memberId,
  member: { form },
}: GroupProps & { memberId: string; member: GroupMember }): ReactElement {
  const groups = useGroupActions();
  const edition = editionOfGroup(group);
  const altitude = form.altitudeGroup ?? group.altitudeGroup;
  return (
    <>
      <AltitudeField
        edition={edition}
        value={altitude}
        hint={
          altitude === group.altitudeGroup
            ? undefined
            : `This member’s own. The group: ${altitudeRange(group.altitudeGroup, edition)}.`
        }
        onChange={(chosen) => groups.setAltitude(memberId, chosen === group.altitudeGroup ? null : chosen)}
      />
      {form.date && (
        <Field label={`Tested on ${formatDate(form.date)}`}>
          <Button label="Use the group’s date instead" onPress={() => groups.dropOwnDate(memberId)} />
        </Field>
      )}
    </>
  );
}

interface BodyFatFieldsProps {
  form: TestForm;
  onChange(changes: MemberChanges): void;
  /** True from the first key in the field until it is left. */
  onTyping(typing: boolean): void;
  onTape(): void;
}

export function BodyFatFields({ form, onChange, onTyping, onTape }: BodyFatFieldsProps): ReactElement {
  const figure = isTapeFigureStale(form) ? '' : form.bodyFat;
  const byTape = form.bodyFatByTape && figure !== '';
  return (
    <>
      <NumberField
        label={byTape ? 'Body fat by tape' : 'Body fat'}
        unit="%"
        limit={LIMITS.bodyFat}
        value={figure}
        onChangeText={(bodyFat) => {
          onTyping(true);
          onChange({ form: { bodyFat, bodyFatByTape: false } });
        }}
        onBlur={() => onTyping(false)}
      />
      <Button
        kind="link"
        icon={Ruler}
        label={byTape ? 'Change the tape measurements' : 'Measure by tape'}
        onPress={onTape}
      />
    </>
  );
}
