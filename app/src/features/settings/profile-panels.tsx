import type { CalendarDate } from '@pfra/core/dates';
import { formFromProfile } from '@pfra/core/entry/form-defaults';
import { readTyped } from '@pfra/core/entry/typed';
import { birthDateError } from '@pfra/core/records/birth-date';
import type { Patch } from '@pfra/core/records/kind';
import { SERVICE_NAMES, SERVICES, type Profile } from '@pfra/core/records/profile';
import { LIMITS } from '@pfra/core/scoring/limits';
import { CHART_NAMES, CHARTS, COMPONENT_NAMES, EVENT_COMPONENTS, type EventId } from '@pfra/core/terms';
import { editionOn } from '@pfra/core/standards/editions';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { updateProfile, useProfile } from '../../state/draft/profile';
import { Button } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/choices';
import { DateField } from '../../ui/controls/date-field';
import { Field } from '../../ui/controls/field';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { eventOptions, SEX_OPTIONS } from '../../ui/score/options';
import { AltitudeField } from '../../ui/score/altitude-field';
import { Text } from '../../ui/controls/text';

const SERVICE_OPTIONS = SERVICES.map((value) => ({ value, label: SERVICE_NAMES[value] }));
const CHART_OPTIONS = CHARTS.map((value) => ({ value, label: CHART_NAMES[value] }));

/** Where a birth date picker opens: about the middle of the ages that test. */
const TYPICAL_BIRTH_DATE = '2000-01-01';

export function ProfilePanels(): ReactElement {
  const app = useApp();
  const profile = useProfile();
  const defaults = formFromProfile(profile);
  // What is being typed stays on screen whether or not it can be stored.
  const [height, setHeight] = useState<string | null>(null);
  const [birthDate, setBirthDate] = useState<CalendarDate | null>(null);
  const birthError = (date: CalendarDate | null): string | null =>
    date === null ? null : birthDateError(date, app.today());

  const change = (changes: Patch<Profile>): void => updateProfile(app, changes);
  function changeHeight(text: string): void {
    setHeight(text);
    const { value, error } = readTyped(LIMITS.height, text);
    if (error === null) change({ heightIn: value });
  }
  function changeBirthDate(date: CalendarDate | null): void {
    const valid = birthError(date) === null;
    setBirthDate(valid ? null : date);
    if (valid) change({ birthDate: date });
  }
  const shownBirthDate = birthDate ?? profile.birthDate ?? null;

  return (
    <>
      <Panel title="Profile">
        <Text variant="small" tone="muted">
          Fills in each new test. Saved tests do not change.
        </Text>
        <Row wrap top>
          <Field label="Sex" style={LAYOUT.half}>
            <Segmented
              label="Sex"
              options={SEX_OPTIONS}
              value={defaults.sex}
              onChange={(sex) => change({ sex })}
            />
          </Field>
          <NumberField
            label="Height"
            unit="in"
            testID="profile-height"
            limit={LIMITS.height}
            value={height ?? defaults.height}
            style={LAYOUT.half}
            onChangeText={changeHeight}
            onBlur={() =>
              height !== null && readTyped(LIMITS.height, height).error === null && setHeight(null)
            }
          />
        </Row>
        <Row wrap top>
          <DateField
            label="Birth date"
            testID="birth-date"
            value={shownBirthDate}
            opensOn={TYPICAL_BIRTH_DATE}
            error={birthError(birthDate)}
            style={LAYOUT.half}
            onChange={changeBirthDate}
          />
          <AltitudeField
            testID="profile-altitude"
            edition={editionOn(app.today())}
            value={defaults.altitudeGroup}
            style={LAYOUT.half}
            onChange={(defaultAltitudeGroup) => change({ defaultAltitudeGroup })}
          />
        </Row>
        {shownBirthDate && (
          <Button kind="link" label="Remove birth date" onPress={() => changeBirthDate(null)} />
        )}
        <Field label="Service">
          <Segmented
            label="Service"
            options={SERVICE_OPTIONS}
            value={profile.service ?? 'regular'}
            onChange={(service) => change({ service })}
          />
        </Field>
      </Panel>
      <Panel title="Usual events">
        {EVENT_COMPONENTS.map((component) => (
          <Segmented<EventId>
            key={component}
            label={`Usual ${COMPONENT_NAMES[component].toLowerCase()} event`}
            options={eventOptions(component)}
            value={defaults[`${component}Event`]}
            onChange={(event) => change({ [`${component}Event`]: event })}
          />
        ))}
        <Field label="Chart">
          <Segmented
            label="Chart"
            options={CHART_OPTIONS}
            value={defaults.chart}
            onChange={(chart) => change({ chart })}
          />
        </Field>
      </Panel>
    </>
  );
}
