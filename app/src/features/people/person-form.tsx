import { EMPTY_FORM } from '@pfra/core/entry/test-form';
import type { GroupMember, MemberChanges } from '@pfra/core/groups/group';
import { termsOn } from '@pfra/core/groups/person';
import { COMPONENT_NAMES, COMPONENTS, EVENT_COMPONENTS } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { Checkbox, Segmented } from '../../ui/controls/choices';
import { Columns, Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { PersonFields } from '../../ui/group/person-fields';
import { eventOptions } from '../../ui/score/options';

interface PersonFormProps {
  member: GroupMember;
  isNew?: boolean;
  onChange(changes: MemberChanges): void;
}

/** All that the roster keeps of someone. */
export function PersonForm(props: PersonFormProps): ReactElement {
  const { member, onChange } = props;
  const form = { ...EMPTY_FORM, ...member.form };
  return (
    <Columns>
      <Panel>
        <PersonFields terms={termsOn(useApp().today())} {...props} />
      </Panel>
      <>
        <Panel title="Usual events">
          {EVENT_COMPONENTS.map((component) => (
            <Segmented
              key={component}
              label={COMPONENT_NAMES[component]}
              options={eventOptions(component)}
              value={form[`${component}Event`]}
              onChange={(event) => onChange({ form: { [`${component}Event`]: event } })}
            />
          ))}
        </Panel>
        <Panel title="Exemptions">
          <Row wrap gap="md" style={{ rowGap: 0 }}>
            {COMPONENTS.map((component) => (
              <Checkbox
                key={component}
                label={COMPONENT_NAMES[component]}
                checked={form.exempt[component]}
                onChange={(on) => onChange({ form: { exempt: { ...form.exempt, [component]: on } } })}
              />
            ))}
          </Row>
          <Text variant="small" tone="muted">
            Every new test starts with these, until you untick them here.
          </Text>
        </Panel>
      </>
    </Columns>
  );
}
