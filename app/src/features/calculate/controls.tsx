import type { TypedField } from '@pfra/core/entry/test-form';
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
import { useFieldChain, type FieldChain } from '../../ui/controls/field-chain';
import { FeedContext } from '../../ui/controls/live';
import { useNav } from '../../ui/navigation/routes';
import { liveTestFor, typingOrder } from './live-test';

const DAY_CHECK_MS = 20_000;

/** It never changes. */
type Controls = FieldChain<TypedField> & { leave(): void; score(): void };

const ControlsContext = createContext<Controls | null>(null);

export const useControls = (): Controls => useContext(ControlsContext) as Controls;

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
    // Midnight can bring a birthday, and with it another chart.
    const timer = setInterval(live.refresh, DAY_CHECK_MS);
    return () => {
      watching.remove();
      clearInterval(timer);
    };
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
