import { fieldsOf, usesHamrLevels } from '@pfra/core/entry/test-form';
import { boundNames } from '@pfra/core/planning/bounds';
import { onlyBlank } from '@pfra/core/planning/needed';
import { altitudeGap, describeGap } from '@pfra/core/scoring/altitude-gap';
import { EVENT_INFO, type EventComponent, type EventId } from '@pfra/core/terms';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { IconButton } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useNav } from '../../ui/navigation/routes';
import { EntryField } from './entry-field';
import type { LiveTest } from './live-test';
import { ComponentRow, Hint, Mark, Picker, RowPoints, useRowStyles } from './row-parts';
import { useLive } from './use-live';

interface RowProps {
  component: EventComponent;
  event: EventId;
}

function TestDayButton(): ReactElement {
  const navigation = useNav();
  return (
    <IconButton
      captioned
      icon={Flag}
      tone="accentText"
      label="Test day"
      style={[useRowStyles().points, BARE]}
      onPress={() => navigation.navigate('TestDay')}
    />
  );
}
const BARE = { paddingHorizontal: 0 };

function Points({ component, event }: RowProps): ReactElement {
  const { right, points } = useRowStyles();
  return event === 'walk2km' ? (
    <Text variant="caption" tone="muted" style={[points, right]}>
      Pass or fail
    </Text>
  ) : (
    <RowPoints component={component} />
  );
}

/** Cardio's place leads to Test day while it alone is still to be done. */
function CardioPoints(row: RowProps): ReactElement {
  const { last } = useLive(({ score, form }) => ({
    last: onlyBlank(score) === 'cardio' && fieldsOf(form, 'cardio').every((field) => form[field] === ''),
  }));
  return last ? <TestDayButton /> : <Points {...row} />;
}

function GapNotice(): ReactElement | null {
  const { text } = useLive(({ input }) => {
    const gap = typeof input.cardioValue === 'number' ? altitudeGap(input.cardioValue, input) : null;
    return { text: gap && describeGap(gap) };
  });
  return text ? <Notice kind="warning" text={text} /> : null;
}

function entryOf({ form }: LiveTest, component: EventComponent): 'value' | 'levels' | 'exempt' | 'stopped' {
  if (form.exempt[component]) return 'exempt';
  if (form.didNotFinish[component]) return 'stopped';
  return component === 'cardio' && usesHamrLevels(form) ? 'levels' : 'value';
}

export function EventRow({ component }: Pick<RowProps, 'component'>): ReactElement {
  const styles = useRowStyles();
  const { event, entry } = useLive((test) => ({
    event: test.form[`${component}Event`],
    entry: entryOf(test, component),
  }));
  const { name, shortName } = EVENT_INFO[event];
  const picker = <Picker component={component} name={shortName} narrow={entry === 'levels'} />;
  const first = component === 'strength';
  if (entry === 'exempt' || entry === 'stopped')
    return (
      <ComponentRow component={component} first={first}>
        <View style={styles.line}>
          {picker}
          {entry === 'exempt' ? <Mark text="Exempt" /> : <Mark bad text="Did not finish" />}
        </View>
        <Hint component={component} />
      </ComponentRow>
    );
  const Figure = component === 'cardio' ? CardioPoints : Points;
  const chip = (end: 'min' | 'max'): ReactElement => (
    <Chip label={boundNames(event)[end]} slot={`${component}-${end}`} testID={`${component}-${end}`} />
  );
  return (
    <ComponentRow component={component} first={first}>
      <View style={styles.line}>
        {picker}
        {entry === 'levels' ? (
          <>
            <EntryField name="hamrLevel" label="Level" caption="Level" style={styles.narrowField} />
            <EntryField name="hamrShuttle" label="Shuttle" caption="Shuttle" style={styles.narrowField} />
          </>
        ) : (
          <EntryField name={`${component}Value`} label={name} style={styles.field} />
        )}
        <Figure component={component} event={event} />
      </View>
      <View style={[styles.chips, FROM_STORE]}>
        {chip('min')}
        {event !== 'walk2km' && chip('max')}
      </View>
      <Hint component={component} />
      {event === 'run2mi' && <GapNotice />}
    </ComponentRow>
  );
}
