import { readTyped } from '@pfra/core/entry/typed';
import { fieldsOf, withChanges, type MemberChanges } from '@pfra/core/groups/group';
import { memberFor } from '@pfra/core/groups/person';
import { LIMITS } from '@pfra/core/scoring/limits';
import { useState } from 'react';
import { useApp } from '../../state/app';
import { usePeopleActions } from '../../state/groups/use-people';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/controls/text';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { PersonForm } from './person-form';
import { RemovePeople } from './remove-people';
import { withPerson } from './with-person';

export const EditPersonScreen = withPerson(function EditPerson({ person }) {
  const navigation = useNav();
  const actions = usePeopleActions();
  const { today } = useApp();
  const [typedAge, setTypedAge] = useState<string | null>(null);
  // An age that cannot be read leaves the one that was given before.
  const [ageBefore] = useState(person.statedAge ?? null);
  const [removing, setRemoving] = useState(false);

  function edit(changes: MemberChanges): void {
    const { age, ...patch } = fieldsOf(changes);
    if (typeof age === 'string') {
      const years = readTyped(LIMITS.age, age).value;
      setTypedAge(age);
      patch.statedAge = years === null ? ageBefore : { years, on: today() };
    }
    actions.edit(person.id, patch);
  }

  return (
    <Screen
      wide
      title={`Edit ${person.name}`}
      board={
        <Text variant="small" tone="muted">
          Changes apply to new tests. No past score changes.
        </Text>
      }
      footer={
        <Button
          kind="primary"
          label="Done"
          onPress={() => navigation.popTo('Person', { personId: person.id })}
        />
      }
    >
      <PersonForm
        member={withChanges(memberFor(person), typedAge === null ? null : { form: { age: typedAge } })}
        onChange={edit}
      />
      <Button kind="danger" label="Remove from roster" onPress={() => setRemoving(true)} />
      {removing && (
        <RemovePeople
          people={[person]}
          onRemoved={() => navigation.popTo('People')}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
});
