import { usesHamrLevels } from '@pfra/core/entry/test-form';
import { plural } from '@pfra/core/format';
import { boundNames, boundsOf } from '@pfra/core/planning/bounds';
import { onlyBlank } from '@pfra/core/planning/needed';
import { altitudeGap, describeGap } from '@pfra/core/scoring/altitude-gap';
import { EVENT_INFO, type EventComponent, type EventId } from '@pfra/core/terms';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { IconButton } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useNav } from '../../ui/navigation/routes';
import { EntryField } from './entry-field';
import { hintFor } from './guidance';
import { fieldsOf, useLiveTest } from './live-test';
import { ComponentRow, Hint, Mark, Picker, RowPoints, useRowStyles } from './row-parts';

const CAPTIONS = { reps: 'Reps', shuttles: 'Shuttles', seconds: 'Time' };

function describe(event: EventId): string {
  const { name, unit } = EVENT_INFO[event];
  return unit === 'seconds'
    ? `${name} · type ${event === 'plank' ? '230 for 2:30' : '1530 for 15:30'}`
    : name;
}

interface RowProps {
  component: EventComponent;
  event: EventId;
}

const TestDayButton = memo(function TestDayButton(): ReactElement {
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
});
const BARE = { paddingHorizontal: 0 };

/** Cardio's place leads to Test day while it alone is still to be done. */
function LivePoints({ component, event }: RowProps): ReactElement {
  const { score, input, midway, form } = useLiveTest();
  const { right, points } = useRowStyles();
  if (
    component === 'cardio' &&
    onlyBlank(score) === component &&
    fieldsOf(form, component).every((field) => form[field] === '')
  )
    return <TestDayButton />;
  if (event === 'walk2km')
    return (
      <Text variant="caption" tone="muted" style={[points, right]}>
        Pass or fail
      </Text>
    );
  const { status, tenths } = score.components[component];
  const missed = status === 'missed';
  const early = missed && component === midway;
  return (
    <RowPoints
      component={component}
      tenths={early ? null : tenths}
      maxTenths={input.edition.maxTenths[component]}
      missed={missed && !early}
    />
  );
}

function LiveChips({ component, event }: RowProps): ReactElement {
  const { min, max } = boundsOf(useLiveTest().input, component);
  const names = boundNames(event);
  return (
    <>
      <Chip label={names.min} value={min ?? '–'} testID={`${component}-min`} />
      {event !== 'walk2km' && <Chip label={names.max} value={max ?? '–'} testID={`${component}-max`} />}
    </>
  );
}

function LiveHint({ component, event }: RowProps): ReactElement {
  const { form, input, score, problems, midway } = useLiveTest();
  const missed = score.components[component].status === 'missed';
  const early = missed && component === midway;
  const value = input[`${component}Value`];
  const total =
    component === 'cardio' && usesHamrLevels(form) && typeof value === 'number' && plural(value, 'shuttle');
  const gap = event === 'run2mi' && typeof value === 'number' ? altitudeGap(value, input) : null;
  return (
    <>
      <Hint
        text={
          [total, !early && hintFor(input, score, component)].filter(Boolean).join(' · ') || describe(event)
        }
        problem={fieldsOf(form, component)
          .map((field) => problems[field])
          .find(Boolean)}
        bad={missed && !early}
        testID={`${component}-hint`}
      />
      {gap && <Notice kind="warning" text={describeGap(gap)} />}
    </>
  );
}

const Layout = memo(function Layout({
  entry,
  ...row
}: RowProps & { entry: 'value' | 'levels' | 'exempt' | 'stopped' }): ReactElement {
  const styles = useRowStyles();
  const { component, event } = row;
  const { name, shortName, unit } = EVENT_INFO[event];
  const picker = <Picker component={component} name={shortName} narrow={entry === 'levels'} />;
  const first = component === 'strength';
  if (entry === 'exempt' || entry === 'stopped')
    return (
      <ComponentRow component={component} first={first}>
        <View style={styles.line}>
          {picker}
          {entry === 'exempt' ? <Mark text="Exempt" /> : <Mark bad text="Did not finish" />}
        </View>
        <Hint
          text={
            entry === 'exempt' ? 'Left out of the composite' : 'A test that is not finished is Unsatisfactory'
          }
        />
      </ComponentRow>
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
          <EntryField name={`${component}Value`} label={name} caption={CAPTIONS[unit]} style={styles.field} />
        )}
        <LivePoints {...row} />
      </View>
      <View style={[styles.chips, FROM_STORE]}>
        <LiveChips {...row} />
      </View>
      <LiveHint {...row} />
    </ComponentRow>
  );
});

export function EventRow({ component }: Pick<RowProps, 'component'>): ReactElement {
  const { form } = useLiveTest();
  const typed = component === 'cardio' && usesHamrLevels(form) ? 'levels' : 'value';
  const entry = form.exempt[component] ? 'exempt' : form.didNotFinish[component] ? 'stopped' : typed;
  return <Layout component={component} event={form[`${component}Event`]} entry={entry} />;
}
