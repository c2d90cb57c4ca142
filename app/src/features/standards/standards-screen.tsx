import { readTyped } from '@pfra/core/entry/typed';
import { chartName } from '@pfra/core/scoring/explain';
import { LIMITS } from '@pfra/core/scoring/limits';
import type { Member, TestInput } from '@pfra/core/scoring/types';
import { ageBandFor, ageBandName } from '@pfra/core/standards/bands';
import { sourceLine } from '@pfra/core/standards/notices';
import type { Standards } from '@pfra/core/standards/types';
import { CHART_NAMES, EVENT_COMPONENTS, EVENT_INFO, EVENTS, SEX_NAMES, type EventId } from '@pfra/core/terms';
import { useState, type ReactElement } from 'react';
import { Segmented, type Option } from '../../ui/controls/choices';
import { Field } from '../../ui/controls/field';
import { Columns, LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { altitudeOptions, SEX_OPTIONS } from '../../ui/score/options';
import { PageLink } from '../../ui/navigation/page-link';
import { Screen } from '../../ui/navigation/screen';
import { Select } from '../../ui/controls/select';
import { Table } from '../../ui/controls/table';
import { Text } from '../../ui/controls/text';
import { eventRows, ratioRows, walkRows } from './tables';
import { useOwnTest } from '../../state/draft/use-own-test';

type Subject = EventId | 'whtr';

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

export function StandardsScreen(): ReactElement {
  const { input: own } = useOwnTest();
  const [subject, setSubject] = useState<Subject | null>(null);
  // Picks last until the member on Calculate changes; then the charts open on that member again.
  const who = [own.sex, own.age, own.chart, own.altitudeGroup, own.heightIn].join();
  return <Charts key={who} own={own} subject={subject ?? own.cardioEvent} onSubject={setSubject} />;
}

function Charts({
  own,
  subject,
  onSubject,
}: {
  own: TestInput;
  subject: Subject;
  onSubject(subject: Subject): void;
}): ReactElement {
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
  const hasAltitude = EVENTS.cardio.some((event) => event === subject);

  function table(): ReactElement {
    if (subject === 'whtr') {
      const rows = ratioRows(readTyped(LIMITS.height, height).value, own);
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
        rows={eventRows(subject, member, own)}
      />
    );
  }

  return (
    <Screen wide title="Standards">
      <Columns>
        <Panel>
          <Select
            label="Event"
            testID="standards-event"
            options={SUBJECTS}
            value={subject}
            onChange={onSubject}
          />
          {charted && (
            <Row wrap top>
              {member.chart === 'standard' && (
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
                options={bandOptions(edition)}
                value={
                  member.chart === 'standard' ? ageBandFor(member.age ?? 0, edition).fromAge : member.chart
                }
                style={LAYOUT.half}
                onChange={(band) =>
                  pick(band === 'specwar-eod' ? { chart: band } : { chart: 'standard', age: band })
                }
              />
            </Row>
          )}
          {hasAltitude && (
            <Select
              label="Altitude"
              testID="standards-altitude"
              options={altitudeOptions(edition)}
              value={member.altitudeGroup}
              hint={
                member.altitudeGroup > 0 ? 'The figures below already include the correction.' : undefined
              }
              onChange={(altitudeGroup) => pick({ altitudeGroup })}
            />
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
          <PageLink kind="link" label="Official manual" url={edition.sources.manual.url} />
        </Panel>
        <>
          <Panel
            flush
            title={
              charted
                ? (chartName(member) ?? '')
                : subject === 'whtr'
                  ? 'Points by ratio'
                  : 'Slowest passing time'
            }
          >
            {table()}
          </Panel>
          <Text variant="caption" tone="muted" style={LAYOUT.centred}>
            {sourceLine(edition)}
          </Text>
        </>
      </Columns>
    </Screen>
  );
}
