import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useDraftActions } from '../../state/draft/draft';
import { useScoredDraft } from '../../state/draft/use-scored-draft';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { TapeGuide, TITLE } from './tape-guide';

export function BodyFatScreen(): ReactElement {
  const navigation = useNav();
  const { edit, current } = useDraftActions();
  const { form, input } = useScoredDraft();
  if (input.heightIn === null)
    return (
      <Screen title={TITLE}>
        <EmptyState icon={Ruler} title="The tape needs your height">
          <Button kind="primary" label="Go to Calculate" onPress={() => openTab(navigation, 'Calculate')} />
        </EmptyState>
      </Screen>
    );
  return (
    <TapeGuide
      {...{ form, input, edit }}
      currentTape={() => current().form.tape}
      onUsed={() => navigation.popTo('Result')}
    />
  );
}
