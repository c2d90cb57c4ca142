import { readTyped } from '@pfra/core/entry/typed';
import { dotted } from '@pfra/core/format';
import { chartName } from '@pfra/core/scoring/explain';
import { LIMITS } from '@pfra/core/scoring/limits';
import type { Member } from '@pfra/core/scoring/types';
import { ageBandFor, ageBandName, altitudeRange } from '@pfra/core/standards/bands';
import { sourceLine } from '@pfra/core/standards/notices';
import type { Standards } from '@pfra/core/standards/types';
import { CHART_NAMES, EVENT_COMPONENTS, EVENT_INFO, EVENTS, SEX_NAMES } from '@pfra/core/terms';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useOwnTest, type OwnTest } from '../../state/draft/use-own-test';
import { Segmented, type Option } from '../../ui/controls/choices';
import { Field } from '../../ui/controls/field';
import { Columns, LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { altitudeOptions, SEX_OPTIONS } from '../../ui/score/options';
import { PageLink } from '../../ui/navigation/page-link';
import { Screen } from '../../ui/navigation/screen';
import { Select } from '../../ui/controls/select';
import { Table } from '../../ui/controls/table';
import { Text } from '../../ui/controls/text';
import { Ends } from './ends';
import { eventRows, ratioRows, walkRows, type Subject } from './tables';

const SUBJECTS: Option<Subject>[] = [
  ...EVENT_COMPONENTS.flatMap((component) => [...EVENTS[component]]).map((value) => ({
    value,
    label: EVENT_INFO[value].name,
  })),
  { value: 'whtr', label: 'Waist-to-height ratio' },
];

/** The special warfare chart has one column for all ages, so it stands among the age bands. */
const bandOptions = ({ ageBands }: Standards): Option<number | 'specwar-eod'>[] => [
  ...ageBands.map(({ id, fromAge }) => ({ value: fromAge, label: ageBandName(id) })),
  { value: 'specwar-eod', label: CHART_NAMES['specwar-eod'] },
];

const VALUE_COLUMNS = { reps: 'Reps, at least', shuttles: 'Shuttles, at least', seconds: 'Time, at least' };

/** The rows that fit on a phone are drawn first. */
const FIRST_ROWS = 10;

export function StandardsScreen(): ReactElement {
  const test = useOwnTest();
  const { sex, age, chart, altitudeGroup, heightIn, cardioEvent } = test.form;
  // Picks last until Calculate changes what they stand for; then the charts open on that again.
  const [pick, setPick] = useState<{ subject: Subject; over: Subject } | null>(null);
  if (pick && pick.over !== cardioEvent) setPick(null);
  return (
    <Charts
      key={[sex, age, chart, altitudeGroup, heightIn].join()}
      test={test}
      subject={pick?.subject ?? cardioEvent}
      onSubject={(subject) => setPick({ subject, over: cardioEvent })}
    />
  );
}

interface ChartsProps {
  test: OwnTest;
  subject: Subject;
  onSubject(subject: Subject): void;
}

function Charts({ test, subject, onSubject }: ChartsProps): ReactElement {
  const own = test.form;
  const whole = useDeferredValue(true, false);
  const [picked, setPicked] = useState<Partial<Member>>({});
  const [height, setHeight] = useState(String(own.heightIn ?? ''));
  const { edition } = own;
  const member: Member = {
    edition,
    sex: own.sex ?? 'male',
    age: own.age ?? 0,
    chart: own.chart,
    altitudeGroup: own.altitudeGroup,
    ...picked,
  };
  const pick = (changes: Partial<Member>): void => setPicked({ ...picked, ...changes });
  const charted = subject !== 'whtr' && subject !== 'walk2km';
  // The walk has one table, whatever the chart.
  const byAge = member.chart === 'standard' || !charted;
  const hasAltitude = EVENTS.cardio.some((event) => event === subject);
  const heightIn = readTyped(LIMITS.height, height).value;
  const whose =
    subject === 'whtr'
      ? [heightIn === null ? 'Enter a height' : `${heightIn} in tall`]
      : [
          EVENT_INFO[subject].name,
          chartName(charted ? member : { ...member, chart: 'standard' }),
          hasAltitude && member.altitudeGroup > 0 && altitudeRange(member.altitudeGroup, edition),
        ];

  function table(): ReactElement {
    if (subject === 'whtr') {
      const rows = ratioRows(heightIn, test);
      return (
        <Table
          label="Waist-to-height ratio"
          columns={['Ratio', 'Waist up to', 'Risk', 'Points']}
          rows={rows}
        />
      );
    }
    const { name, unit, lowerIsBetter } = EVENT_INFO[subject];
    if (subject === 'walk2km')
      return (
        <Table
          label={name}
          columns={['Age', SEX_NAMES.male, SEX_NAMES.female]}
          rows={walkRows(member, own)}
        />
      );
    return (
      <Table
        label={name}
        columns={[lowerIsBetter ? 'This time or faster' : VALUE_COLUMNS[unit], 'Points']}
        rows={eventRows(subject, member, test).slice(0, whole ? undefined : FIRST_ROWS)}
      />
    );
  }

  return (
    <Screen
      wide
      title="Standards"
      board={
        <Stack gap="xs">
          <Ends subject={subject} member={member} heightIn={heightIn} />
          <Text variant="small" tone="muted">
            {dotted(...whose)}
          </Text>
        </Stack>
      }
    >
      <Columns>
        <Panel>
          <Row wrap top>
            <Select
              label="Event"
              testID="standards-event"
              options={SUBJECTS}
              value={subject}
              style={LAYOUT.half}
              onChange={onSubject}
            />
            {hasAltitude && (
              <Select
                label="Altitude"
                testID="standards-altitude"
                options={altitudeOptions(edition)}
                value={member.altitudeGroup}
                style={LAYOUT.half}
                onChange={(altitudeGroup) => pick({ altitudeGroup })}
              />
            )}
          </Row>
          {subject !== 'whtr' && (
            <Row wrap top>
              {byAge && (
                <Field label="Sex" style={LAYOUT.half}>
                  <Segmented
                    label="Sex"
                    options={SEX_OPTIONS}
                    value={member.sex}
                    onChange={(sex) => pick({ sex })}
                  />
                </Field>
              )}
              <Select
                label="Age band"
                testID="standards-band"
                options={bandOptions(edition).filter(({ value }) => charted || value !== 'specwar-eod')}
                value={byAge ? ageBandFor(member.age ?? 0, edition).fromAge : 'specwar-eod'}
                style={LAYOUT.half}
                onChange={(band: number | 'specwar-eod') =>
                  pick(band === 'specwar-eod' ? { chart: band } : { chart: 'standard', age: band })
                }
              />
            </Row>
          )}
          {hasAltitude && member.altitudeGroup > 0 && (
            <Text variant="small" tone="muted">
              These figures already include the altitude correction.
            </Text>
          )}
          {subject === 'whtr' && (
            <NumberField
              label="Height"
              unit="in"
              testID="standards-height"
              limit={LIMITS.height}
              value={height}
              hint="The same for every sex and age."
              onChangeText={setHeight}
            />
          )}
        </Panel>
        <>
          <Panel
            flush
            title={charted ? undefined : subject === 'whtr' ? 'Points by ratio' : 'Slowest passing time'}
          >
            {table()}
          </Panel>
          <PageLink label="Official manual" url={edition.sources.manual.url} />
          <Text variant="caption" tone="muted" style={LAYOUT.centred}>
            {sourceLine(edition)}
          </Text>
        </>
      </Columns>
    </Screen>
  );
}
