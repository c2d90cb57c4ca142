import type { Outlook } from '@pfra/core/planning/outlook';
import { SCHEDULE, type Schedule } from '@pfra/core/training/schedule';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { onNextOwner } from '../../state/storage/hooks';
import { useSingle } from '../../state/storage/use-single';
import { Button } from '../../ui/controls/button';
import { useToast } from '../../ui/controls/toast';

export interface SheetProps {
  outlook: Outlook;
  onClose(): void;
}

const NAMES: Record<keyof Schedule, string> = {
  booked: 'booked day',
  month: 'myFitness month',
  status: 'status',
};

/** Takes back one thing that the member said, and offers Undo. */
export function RemoveButton({
  field,
  outlook,
  onClose,
}: SheetProps & { field: keyof Schedule }): ReactElement | null {
  const app = useApp();
  const [, change] = useSingle(SCHEDULE);
  const toast = useToast();
  const value = outlook.said[field];
  if (!value) return null;
  const remove = (): void => {
    change({ [field]: null });
    onClose();
    toast({
      message: `Removed the ${NAMES[field]}`,
      action: { label: 'Undo', onPress: () => change({ [field]: value }) },
      until: (withdraw) => onNextOwner(app, withdraw),
    });
  };
  return <Button label={`Remove the ${NAMES[field]}`} onPress={remove} />;
}
