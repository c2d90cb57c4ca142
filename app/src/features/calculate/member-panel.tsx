import type { CalendarDate } from '@pfra/core/dates';
import type { TestForm } from '@pfra/core/entry/test-form';
import { LIMITS } from '@pfra/core/scoring/limits';
import type { Standards } from '@pfra/core/standards/types';
import { CHART_NAMES } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../state/app';
import { useDraftActions, type Draft } from '../../state/draft/draft';
import { Checkbox, Segmented } from '../../ui/controls/choices';
import { DateField } from '../../ui/controls/date-field';
import { Field, FieldError } from '../../ui/controls/field';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { altitudeOptions, SEX_OPTIONS } from '../../ui/score/options';
import { Select } from '../../ui/controls/select';
import { Text } from '../../ui/controls/text';
import { TOUCH } from '../../ui/controls/tokens';
import { useControls } from './controls';

const SEXES = SEX_OPTIONS.map((option) => ({ ...option, testID: `sex-${option.value}` }));

interface MemberPanelProps extends Pick<TestForm, 'sex' | 'age' | 'chart' | 'altitudeGroup'> {
  edition: Standards;
  mode: Draft['mode'];
  date: CalendarDate;
  /** The age on the test date, when the profile has a birth date. */
  knownAge: number | null;
  ageError?: string;
  dateError?: string;
}

export const MemberPanel = memo(function MemberPanel(props: MemberPanelProps): ReactElement {
  const { edition, mode, sex, age, chart, altitudeGroup, date, knownAge, ageError, dateError } = props;
  const { today } = useApp();
  const { edit, field, focus } = useControls();
  const draft = useDraftActions();
  return (
    <Panel
      title="Member"
      actions={
        <>
          <Checkbox
            label={CHART_NAMES['specwar-eod']}
            testID="specwar"
            checked={chart === 'specwar-eod'}
            onChange={(on) => edit({ chart: on ? 'specwar-eod' : 'standard' })}
          />
          {mode !== 'correction' && (
            <Checkbox
              label="Don’t save"
              name="Don’t save: score someone else"
              testID="dont-save"
              checked={mode === 'guest'}
              onChange={(on) => (on ? draft.scoreSomeoneElse() : draft.returnToOwn())}
            />
          )}
        </>
      }
    >
      <Row wrap top>
        <Field label="Sex" style={LAYOUT.half}>
          <Segmented
            label="Sex"
            options={SEXES}
            value={sex}
            onChange={(value) => {
              edit({ sex: value });
              if (age === '') focus('age');
            }}
          />
        </Field>
        {knownAge === null ? (
          <NumberField
            label="Age"
            testID="age"
            limit={LIMITS.age}
            value={age}
            style={LAYOUT.half}
            {...field('age')}
          />
        ) : (
          <Field label="Age, from birth date" error={ageError} style={LAYOUT.half}>
            <View style={styles.knownAge}>
              <Text variant="number" testID="known-age">
                {knownAge}
              </Text>
            </View>
          </Field>
        )}
      </Row>
      <Row wrap top>
        <Select
          label="Altitude"
          testID="altitude"
          options={altitudeOptions(edition)}
          value={altitudeGroup}
          style={LAYOUT.half}
          onChange={(value) => edit({ altitudeGroup: value })}
        />
        <DateField
          label="Test date"
          testID="date"
          value={date}
          opensOn={date}
          style={LAYOUT.half}
          onChange={(value) => edit({ date: value === today() ? null : value })}
        />
      </Row>
      {dateError && <FieldError>{dateError}</FieldError>}
    </Panel>
  );
});

const styles = StyleSheet.create({
  knownAge: { minHeight: TOUCH, justifyContent: 'center' },
});
