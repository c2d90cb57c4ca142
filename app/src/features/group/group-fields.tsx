import { testDateError } from '@pfra/core/entry/test-form';
import type { Group } from '@pfra/core/groups/group';
import type { ReactElement } from 'react';
import { DateField } from '../../ui/controls/date-field';
import { FieldError, TextField } from '../../ui/controls/field';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { ALTITUDE_OPTIONS } from '../../ui/score/options';
import { Select } from '../../ui/controls/select';

export type GroupDetails = Pick<Group, 'name' | 'date' | 'altitudeGroup'>;

const UNNAMED = 'Group test';
export const named = (details: GroupDetails): GroupDetails => ({
  ...details,
  name: details.name.trim() || UNNAMED,
});

export function GroupFields({
  details,
  onChange,
}: {
  details: GroupDetails;
  onChange(details: GroupDetails): void;
}): ReactElement {
  const error = testDateError(details.date);
  return (
    <>
      <TextField
        label="Group name"
        placeholder={UNNAMED}
        maxLength={80}
        value={details.name}
        onChangeText={(name) => onChange({ ...details, name })}
      />
      <Row wrap top>
        <Select
          label="Altitude"
          options={ALTITUDE_OPTIONS}
          value={details.altitudeGroup}
          style={LAYOUT.half}
          onChange={(altitudeGroup) => onChange({ ...details, altitudeGroup })}
        />
        <DateField
          label="Test date"
          value={details.date}
          opensOn={details.date}
          style={LAYOUT.half}
          onChange={(date) => date && onChange({ ...details, date })}
        />
      </Row>
      {error && <FieldError>{error}</FieldError>}
    </>
  );
}
