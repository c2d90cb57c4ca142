import { PRACTICE_CORRECTION, PRACTICE_DRAFT } from '@pfra/core/entry/practice-draft';
import { entriesOf } from '@pfra/core/training/log';
import { EXERCISES } from '@pfra/core/training/practice';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo, type ReactElement } from 'react';
import { useSingle } from '../../state/storage/use-single';
import { useTrainee } from '../../state/training/use-trainee';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { LogForm, titleFor } from './log-form';

export function LogScreen(): ReactElement {
  const { id, exercise } = useParams<'LogPractice'>() ?? {};
  const trainee = useTrainee();
  const kind = id === undefined ? PRACTICE_DRAFT : PRACTICE_CORRECTION;
  const [draft, change] = useSingle(kind);
  const original = useMemo(
    () => (trainee && id !== undefined ? entriesOf(trainee).find((entry) => entry.id === id) : undefined),
    [trainee, id],
  );
  if (trainee && draft && (id === undefined || original))
    return (
      <LogForm
        {...{ trainee, kind, draft, change, original }}
        asked={EXERCISES.find((known) => known === exercise)}
      />
    );
  return (
    <Screen title={titleFor(id !== undefined)}>
      {trainee && draft ? (
        <EmptyState icon={Dumbbell} title="This entry is not on this device" />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
