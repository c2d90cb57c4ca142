import { formatDate } from '@pfra/core/dates';
import type { GroupMember, MemberChanges } from '@pfra/core/groups/group';
import { LIMITS } from '@pfra/core/scoring/limits';
import { CHART_NAMES } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { Checkbox, Segmented } from '../../ui/controls/choices';
import { Field, TextField } from '../../ui/controls/field';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { SEX_OPTIONS } from '../../ui/score/options';

/** Who a member is. */
export function MemberFields({
  member: { name, birthDate, form },
  onChange,
}: {
  member: GroupMember;
  onChange(changes: MemberChanges): void;
}): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChangeText={(text) => onChange({ name: text })}
      />
      <Field label="Sex">
        <Segmented
          label="Sex"
          options={SEX_OPTIONS}
          value={form.sex ?? null}
          onChange={(sex) => onChange({ form: { sex } })}
        />
      </Field>
      <Row wrap top>
        {birthDate === null ? (
          <NumberField
            label="Age"
            limit={LIMITS.age}
            value={form.age ?? ''}
            style={LAYOUT.half}
            onChangeText={(age) => onChange({ form: { age } })}
          />
        ) : (
          <Field label={`Born ${formatDate(birthDate)}`} style={LAYOUT.half}>
            <Button label="Type an age instead" onPress={() => onChange({ birthDate: null })} />
          </Field>
        )}
        <NumberField
          label="Height"
          unit="in"
          limit={LIMITS.height}
          value={form.height ?? ''}
          style={LAYOUT.half}
          onChangeText={(height) => onChange({ form: { height } })}
        />
      </Row>
      {form.date && (
        <Field label={`Tested on ${formatDate(form.date)}`}>
          <Button label="Use the group’s date instead" onPress={() => onChange({ form: { date: null } })} />
        </Field>
      )}
      <Checkbox
        label={`${CHART_NAMES['specwar-eod']} chart`}
        checked={form.chart === 'specwar-eod'}
        onChange={(on) => onChange({ form: { chart: on ? 'specwar-eod' : 'standard' } })}
      />
    </>
  );
}
