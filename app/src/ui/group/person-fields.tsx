import { addDays, ageOn, formatDate, type CalendarDate } from '@pfra/core/dates';
import type { GroupTerms } from '@pfra/core/groups/from-roster';
import { scoreMember, type GroupMember, type MemberChanges } from '@pfra/core/groups/group';
import { describeStatedAge } from '@pfra/core/groups/stated-age';
import { LIMITS } from '@pfra/core/scoring/limits';
import { CHART_NAMES } from '@pfra/core/terms';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '../controls/button';
import { Checkbox, Segmented } from '../controls/choices';
import { DateField } from '../controls/date-field';
import { Field, TextField, type TextFieldProps } from '../controls/field';
import { LAYOUT, Row } from '../controls/layout';
import { NumberField } from '../controls/number-field';
import { useToast } from '../controls/toast';
import { SEX_OPTIONS } from '../score/options';

const NAME = {
  label: 'Name',
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextFieldProps;

/** An empty date picker opens this far back. */
const USUAL_AGE_DAYS = 25 * 365;

interface PersonFieldsProps {
  /** The day on which the age holds, and its charts. */
  terms: GroupTerms;
  member: GroupMember;
  /** They are not added yet, so the name may be empty. */
  isNew?: boolean;
  onChange(changes: MemberChanges): void;
}

/** While the field is empty, the name is the one that it had before the typing began. */
function KeptNameField({ member: { name }, onChange }: PersonFieldsProps): ReactElement {
  const before = useRef<string | null>(null);
  const [blank, setBlank] = useState<string | null>(null);
  return (
    <TextField
      {...NAME}
      value={blank ?? name}
      error={blank === null ? null : `A name cannot be empty${name && `, so it stays ${name}`}`}
      onChangeText={(text) => {
        before.current ??= name;
        setBlank(text.trim() === '' ? text : null);
        onChange({ name: text.trim() === '' ? before.current : text });
      }}
      onBlur={() => {
        before.current = null;
        setBlank(null);
      }}
    />
  );
}

function AgeFields({ terms, member, onChange }: PersonFieldsProps): ReactElement {
  const toast = useToast();
  const { birthDate, statedAge } = member;
  const { form, date, errors, needsAge } = scoreMember(terms, member);
  const earlier = statedAge && statedAge.on !== date && !member.form.age && describeStatedAge(statedAge);
  const label = `Age on ${formatDate(date)}`;
  function setBirthDate(next: CalendarDate | null): void {
    onChange({ birthDate: next });
    if (birthDate !== null && next === null)
      toast({
        message: `Birth date removed: ${formatDate(birthDate)}`,
        action: { label: 'Undo', onPress: () => onChange({ birthDate }) },
      });
  }
  return (
    <Row wrap top>
      {birthDate === null ? (
        <NumberField
          label="Age"
          limit={LIMITS.age}
          value={form.age}
          hint={
            earlier
              ? `Given as ${earlier}. ${needsAge ? 'Ask again.' : 'The chart is the same.'}`
              : `On ${formatDate(date)}`
          }
          style={LAYOUT.half}
          onChangeText={(age) => onChange({ form: { age } })}
        />
      ) : (
        <Field label={`${label}: ${errors.age ? '–' : ageOn(birthDate, date)}`} style={LAYOUT.half}>
          <Button kind="link" label="Type an age instead" onPress={() => setBirthDate(null)} />
        </Field>
      )}
      <DateField
        label="Birth date"
        value={birthDate}
        opensOn={addDays(date, -USUAL_AGE_DAYS)}
        error={birthDate && errors.age}
        hint={birthDate || earlier ? undefined : 'Instead of the age'}
        style={LAYOUT.half}
        onChange={setBirthDate}
      />
    </Row>
  );
}

/** Who someone is, on the roster or in a test. */
export function PersonFields(props: PersonFieldsProps): ReactElement {
  const { member, isNew, onChange } = props;
  const { form } = member;
  return (
    <>
      {isNew ? (
        <TextField {...NAME} value={member.name} onChangeText={(name) => onChange({ name })} />
      ) : (
        <KeptNameField {...props} />
      )}
      <Row wrap top>
        <Field label="Sex" style={LAYOUT.half}>
          <Segmented
            label="Sex"
            options={SEX_OPTIONS}
            value={form.sex ?? null}
            onChange={(sex) => onChange({ form: { sex } })}
          />
        </Field>
        <NumberField
          label="Height"
          unit="in"
          limit={LIMITS.height}
          value={form.height ?? ''}
          style={LAYOUT.half}
          onChangeText={(height) => onChange({ form: { height } })}
        />
      </Row>
      <AgeFields {...props} />
      <Row top>
        {(['rank', 'flight'] as const).map((field) => (
          <TextField
            key={field}
            label={field === 'rank' ? 'Rank' : 'Flight'}
            autoCorrect={false}
            value={member[field] ?? ''}
            style={LAYOUT.fill}
            onChangeText={(text) => onChange({ [field]: text })}
          />
        ))}
      </Row>
      <Checkbox
        label={`${CHART_NAMES['specwar-eod']} chart`}
        checked={form.chart === 'specwar-eod'}
        onChange={(on) => onChange({ form: { chart: on ? 'specwar-eod' : 'standard' } })}
      />
    </>
  );
}
