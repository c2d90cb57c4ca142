import Eraser from 'lucide-react-native/icons/eraser';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useDraftActions, useOnDraftChange, type Draft } from '../../state/draft/draft';
import { IconButton } from '../../ui/controls/button';
import { Row } from '../../ui/controls/layout';
import { openTab, useNav } from '../../ui/navigation/routes';

/** After clearing it turns into Undo, until the form changes again. */
function ClearButton(): ReactElement {
  const draft = useDraftActions();
  const [undo, setUndo] = useState<(() => void) | null>(null);
  useOnDraftChange(useCallback(() => setUndo(null), []));
  function clear(): void {
    const restore = draft.clear();
    setUndo(() => restore);
  }
  return (
    <IconButton
      captioned
      label={undo ? 'Undo' : 'Clear'}
      icon={undo ? Undo : Eraser}
      onPress={undo ?? clear}
    />
  );
}

export const Tools = memo(function Tools({ mode }: Pick<Draft, 'mode'>): ReactElement {
  const navigation = useNav();
  const draft = useDraftActions();
  if (mode === 'correction') {
    const cancel = (): void => {
      draft.returnToOwn();
      openTab(navigation, 'History');
    };
    return <IconButton captioned label="Cancel" icon={X} onPress={cancel} />;
  }
  return (
    <Row wrap gap="xs">
      <IconButton captioned label="Goal" icon={Target} onPress={() => navigation.navigate('Goal')} />
      <IconButton captioned label="Practice" icon={Timer} onPress={() => navigation.navigate('Practice')} />
      <IconButton captioned label="Group" icon={Users} onPress={() => navigation.navigate('Groups')} />
      <ClearButton />
    </Row>
  );
});
