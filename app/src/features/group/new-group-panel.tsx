import { formatDate } from '@pfra/core/dates';
import { testDateError } from '@pfra/core/entry/test-form';
import { formatCount } from '@pfra/core/format';
import { flightsOf } from '@pfra/core/groups/find-members';
import type { Person } from '@pfra/core/groups/kinds';
import { useMemo, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import type { Who } from '../../state/groups/groups';
import type { ListedGroup } from '../../state/groups/use-group-list';
import { useGroupActions } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import type { Option } from '../../ui/controls/choices';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Select } from '../../ui/controls/select';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { GroupFields, toStore, type GroupDetails } from './group-fields';

type Offer = Option<string> & { who: Who | null };

const LATER: Offer = { value: 'later', label: 'Paste or pick members next', who: null };

function offersOf(people: Person[], groups: ListedGroup[]): Offer[] {
  const counted = (name: string, { length }: unknown[]): string => `${name} (${formatCount(length)})`;
  const flights = flightsOf(people);
  return [
    LATER,
    { value: 'all', label: counted('The whole roster', people), who: { flight: null } },
    ...(flights.length > 1 ? flights : []).map(({ key, name, members }) => ({
      value: `flight ${key}`,
      label: counted(name, members),
      who: { flight: key },
    })),
    ...groups.map(({ id, name, date }) => ({
      value: id,
      label: `${name}, ${formatDate(date)}: the same people`,
      who: { groupId: id },
    })),
  ];
}

interface NewGroupPanelProps {
  groups: ListedGroup[];
  people: Person[];
  /** Starting a test is the screen's main action. */
  main: boolean;
}

export function NewGroupPanel({ groups, people, main }: NewGroupPanelProps): ReactElement {
  const navigation = useNav();
  const actions = useGroupActions();
  const { altitudeGroup } = useDraftActions().current().form;
  const [details, setDetails] = useState<GroupDetails>({ name: '', date: useApp().today(), altitudeGroup });
  const [chosen, setChosen] = useState(LATER.value);
  const offers = useMemo(() => (people.length > 0 ? offersOf(people, groups) : []), [people, groups]);
  const { value, who } = offers.find((offer) => offer.value === chosen) ?? LATER;

  const start = useAction(async () => {
    const groupId = await actions.create(toStore(details), who);
    setDetails({ ...details, name: '' });
    setChosen(LATER.value);
    navigation.navigate('Group', { groupId });
    if (!who) navigation.navigate('AddMembers', { groupId });
  });

  return (
    <Panel title="New group test">
      <GroupFields details={details} onChange={setDetails} />
      {offers.length > 0 && <Select label="Roster" options={offers} value={value} onChange={setChosen} />}
      {start.error && <Notice kind="error" text={start.error} />}
      <Button
        kind={main ? 'primary' : 'secondary'}
        label="Start group test"
        disabled={testDateError(details.date) !== null}
        busy={start.busy}
        onPress={start.run}
      />
    </Panel>
  );
}
