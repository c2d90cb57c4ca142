import Eraser from 'lucide-react-native/icons/eraser';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useDraftActions, type Draft } from '../../state/draft';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { openTab, useNav } from '../../ui/navigation';
import { useToast } from '../../ui/toast';

export const Tools = memo(function Tools({ mode }: Pick<Draft, 'mode'>): ReactElement {
  const navigation = useNav();
  const draft = useDraftActions();
  const toast = useToast();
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
      <IconButton
        captioned
        label="Clear"
        icon={Eraser}
        onPress={() => toast({ message: 'Form cleared', action: { label: 'Undo', onPress: draft.clear() } })}
      />
    </Row>
  );
});
