import { byName } from '@pfra/core/groups/match-people';
import { nameKey } from '@pfra/core/groups/names';
import { useMemo, type ReactElement } from 'react';
import { ROSTER } from '../../state/groups/newcomers';
import { useNewcomer, usePeople, usePeopleActions } from '../../state/groups/use-people';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { PersonForm } from './person-form';

export function AddPersonScreen(): ReactElement {
  const navigation = useNav();
  const toast = useToast();
  const actions = usePeopleActions();
  const people = usePeople();
  const names = useMemo(() => byName(people ?? []), [people]);
  const [typed, type] = useNewcomer(ROSTER);
  const add = useAction(async () => {
    toast({ message: `${await actions.addTyped()} added` });
    navigation.popTo('People');
  });
  const footer = (
    <>
      {add.error && <Notice kind="error" text={add.error} />}
      {typed && names.has(nameKey(typed.name)) && (
        <Notice text="Someone on your roster has this name. This adds another person." />
      )}
      <Button kind="primary" label="Add to roster" busy={add.busy} onPress={add.run} />
    </>
  );
  return (
    <Screen wide title="Add a person" footer={footer}>
      {typed ? (
        <PersonForm
          isNew
          member={typed}
          onChange={(changes) => {
            add.clearError();
            type(changes);
          }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
