import type { Person } from '@pfra/core/groups/kinds';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentType, ReactElement } from 'react';
import { usePerson } from '../../state/groups/use-people';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';

export interface PersonProps {
  person: Person;
}

/** A screen of the person that its address names. */
export function withPerson(Content: ComponentType<PersonProps>): () => ReactElement {
  return function PersonRoute() {
    const person = usePerson(useParams<'Person'>().personId);
    if (person) return <Content key={person.id} person={person} />;
    return (
      <Screen title="Person">
        {person === null ? (
          <Loading />
        ) : (
          <EmptyState
            icon={UserX}
            title="This person is not on your roster"
            text="Any results of theirs are still in the tests that they took."
          />
        )}
      </Screen>
    );
  };
}
