import { traineeOf, type Trainee } from '@pfra/core/training/trainee';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useApp } from '../app';
import { useDraftActions } from '../draft/draft';
import { useProfile } from '../draft/profile';
import { ownInputOn } from '../draft/read-draft';
import { useTests } from '../tests/use-tests';
import { usePractice } from './practice';

/** The member, never a guest on Calculate. Null until their tests and their log have loaded. */
export function useTrainee(): Trainee | null {
  const today = useApp().today();
  const [profile, tests, practice] = [useProfile(), useTests(), usePractice()];
  const { values } = useDraftActions();
  // As it stood when this screen came into view, so that typing there does not redraw this one.
  const [typed, setTyped] = useState(values);
  useFocusEffect(useCallback(() => setTyped(values()), [values]));
  return useMemo(() => {
    const form = ownInputOn(typed, profile, today);
    return tests && practice && traineeOf({ today, profile, tests, practice, form });
  }, [today, profile, tests, practice, typed]);
}
