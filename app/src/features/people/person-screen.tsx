import { formatDate } from '@pfra/core/dates';
import { EMPTY_FORM } from '@pfra/core/entry/test-form';
import { describeExemptions, describePerson } from '@pfra/core/groups/person';
import { compared } from '@pfra/core/groups/person-tests';
import { describeStatedAge } from '@pfra/core/groups/stated-age';
import { CHART_NAMES, EVENT_COMPONENTS, EVENT_INFO } from '@pfra/core/terms';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useTestsByPerson } from '../../state/groups/use-people';
import { IconButton } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Columns, LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { ReportBoard } from '../../ui/score/report';
import { FollowOffer, Namesakes } from './person-notices';
import { ChangePanel, TestsPanel } from './person-tests';
import { withPerson, type PersonProps } from './with-person';

function DetailsPanel({ person }: PersonProps): ReactElement {
  const usual = { ...EMPTY_FORM, ...person };
  const { birthDate, statedAge, height, chart, exempt } = usual;
  const details = {
    ...(birthDate ? { Born: formatDate(birthDate) } : { Age: statedAge && describeStatedAge(statedAge) }),
    Height: height && `${height} in`,
    Events: EVENT_COMPONENTS.map((component) => EVENT_INFO[usual[`${component}Event`]].shortName).join(', '),
    Exemptions: describeExemptions(exempt) || 'None',
    ...(chart !== 'standard' && { Chart: CHART_NAMES[chart] }),
  };
  return (
    <Panel title="For the next test" testID="person-details">
      {Object.entries(details).map(([label, value]) => (
        <Row wrap key={label} gap="xs">
          <Text variant="small" tone="muted" style={LAYOUT.grow}>
            {label}
          </Text>
          <Text variant="label" tone={value ? 'text' : 'muted'} style={LAYOUT.shrink}>
            {value || 'Not given'}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

export const PersonScreen = withPerson(function PersonPage({ person }) {
  const navigation = useNav();
  const today = useApp().today();
  const [everyones, readAgain] = useTestsByPerson();
  const tests = useMemo(() => everyones && compared(everyones.all(person.id)), [everyones, person.id]);
  const latestId = everyones?.latest(person.id, today)?.memberId;
  const { facts, before } = tests?.find(({ memberId }) => memberId === latestId) ?? {};
  const edit = (): void => navigation.navigate('EditPerson', { personId: person.id });
  return (
    <Screen
      wide
      title={person.name}
      actions={<IconButton captioned label="Edit" icon={Pencil} onPress={edit} />}
      board={
        <>
          <Text variant="small" tone="muted">
            {describePerson(person, today)}
          </Text>
          {facts && <ReportBoard facts={facts} idPrefix="person-" />}
        </>
      }
    >
      <Columns>
        <>
          {tests
            ?.filter(({ date, scored }) => scored && date >= today)
            .map((test) => (
              <FollowOffer key={test.memberId} person={person} test={test} onChanged={readAgain} />
            ))}
          {facts && before && <ChangePanel facts={facts} before={before} />}
          {!tests ? (
            <Loading />
          ) : tests.length > 0 ? (
            <TestsPanel tests={tests} />
          ) : (
            <EmptyState
              icon={ClipboardList}
              title="No test yet"
              text="Start a group test with your roster, and their results gather here."
            />
          )}
        </>
        <>
          <DetailsPanel person={person} />
          {everyones && <Namesakes person={person} tests={everyones} onChanged={readAgain} />}
        </>
      </Columns>
    </Screen>
  );
});
