import { fieldsOf, type TypedField } from '@pfra/core/entry/test-form';
import { EVENT_COMPONENTS } from '@pfra/core/terms';
import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState, Keyboard } from 'react-native';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { useSubmission } from '../../state/draft/draft-form';
import type { Draft } from '../../state/draft/read-draft';
import { useFieldChain, type FieldChain } from '../../ui/controls/field-chain';
import { FeedContext } from '../../ui/controls/live';
import { useNav } from '../../ui/navigation/routes';
import { liveTestFor } from './live-test';

/** It never changes. */
type Controls = FieldChain<TypedField> & { leave(): void; score(): void };

const ControlsContext = createContext<Controls | null>(null);

export const useControls = (): Controls => useContext(ControlsContext) as Controls;

/** The fields on screen, in the order of the test. */
const typingOrder = ({ form, birthDate }: Draft): TypedField[] => [
  ...(birthDate === null ? (['age'] as const) : []),
  ...(form.exempt.bodyComp ? [] : (['height', 'waist'] as const)),
  ...EVENT_COMPONENTS.flatMap((component) => fieldsOf(form, component)),
];

/** Feeds the rows, and moves the focus down the form. */
export function ControlsProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNav();
  const live = liveTestFor(useApp());
  const { scored } = useDraftActions();
  const { submit, refused } = useSubmission();
  useLayoutEffect(() => live.setRefused(refused), [live, refused]);
  useFocusEffect(live.refresh);
  useEffect(() => {
    const watching = AppState.addEventListener('change', live.refresh);
    return () => watching.remove();
  }, [live]);

  const score = useMemo(
    () => async (): Promise<void> => {
      live.stopTyping();
      if (!(await submit())) return;
      scored();
      Keyboard.dismiss();
      navigation.navigate('Result');
    },
    [live, navigation, submit, scored],
  );
  const chain = useFieldChain<TypedField>({
    get order() {
      return typingOrder(live.read());
    },
    onChange: live.type,
    onEnd: score,
  });
  const controls = useMemo(() => ({ ...chain, score, leave: live.stopTyping }), [chain, live, score]);
  return (
    <ControlsContext value={controls}>
      <FeedContext value={live.rows}>{children}</FeedContext>
    </ControlsContext>
  );
}
