import { testDateError } from '@pfra/core/entry/test-form';
import { plural } from '@pfra/core/format';
import { countAgesNeeded, countOwnAltitudes, needsAgeAfterMove, type Group } from '@pfra/core/groups/group';
import { editionFor } from '@pfra/core/standards/editions';
import type { ReactElement } from 'react';
import { useMembers, useScoredMembers } from '../../state/groups/use-groups';
import { DateField } from '../../ui/controls/date-field';
import { FieldError, TextField } from '../../ui/controls/field';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { AltitudeField } from '../../ui/score/altitude-field';

export type GroupDetails = Pick<Group, 'name' | 'date' | 'altitudeGroup'>;

const UNNAMED = 'Group test';

/** What is stored for these details. `saved` is the group that they edit. */
export const toStore = (
  details: GroupDetails,
  saved?: Group,
): GroupDetails & Pick<Group, 'standardsVersion'> => ({
  ...details,
  name: details.name.trim() || UNNAMED,
  standardsVersion: editionFor(details.date, saved).version,
});

/** What a change of date or altitude would leave undone. */
function Consequences({ details, saved }: { details: GroupDetails; saved: Group }): ReactElement {
  const members = useScoredMembers(saved);
  const moved = toStore(details, saved);
  const asked = useMembers(saved).filter(([, member]) => needsAgeAfterMove(member, saved.date, moved)).length;
  const [ages, altitudes] = [asked - countAgesNeeded(members), countOwnAltitudes(saved, members)];
  return (
    <>
      {ages > 0 && (
        <Notice
          kind="warning"
          text={`On this date a birthday could change the chart for ${plural(ages, 'member')}. They have no score until their age is given again.`}
        />
      )}
      {altitudes > 0 && (
        <Notice
          text={`The group’s altitude does not apply to ${plural(altitudes, 'member')} with their own. Change that on their page.`}
        />
      )}
    </>
  );
}

export function GroupFields({
  details,
  saved,
  onChange,
}: {
  details: GroupDetails;
  saved?: Group;
  onChange(details: GroupDetails): void;
}): ReactElement {
  const error = testDateError(details.date);
  const edition = editionFor(details.date, saved);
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
        <AltitudeField
          edition={edition}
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
      {saved && !error && <Consequences details={details} saved={saved} />}
      {saved && edition.version !== saved.standardsVersion && (
        <Notice
          kind="warning"
          text="Other charts apply on this date, so every member will be scored again."
        />
      )}
    </>
  );
}
