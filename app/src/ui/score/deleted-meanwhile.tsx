import type { ReactElement } from 'react';
import { Button } from '../controls/button';
import { Dialog } from '../controls/dialog';
import { Text } from '../controls/text';

interface DeletedMeanwhileProps {
  onBringBack(): void;
  onLeave(): void;
  onClose(): void;
}

/** Asks what to do with the correction of a test that has been deleted since it was opened. */
export function DeletedMeanwhile({ onBringBack, onLeave, onClose }: DeletedMeanwhileProps): ReactElement {
  return (
    <Dialog title="This test was deleted" onClose={onClose}>
      <Text>It was deleted, here or on another device, while you were correcting it.</Text>
      <Button label="Leave it deleted" onPress={onLeave} />
      <Button kind="primary" label="Bring it back, corrected" onPress={onBringBack} />
    </Dialog>
  );
}
