import { limitOf } from '@pfra/core/entry/test-form';
import { canContinue } from '@pfra/core/entry/typed';
import { scoreTest } from '@pfra/core/scoring/score';
import type { Score } from '@pfra/core/scoring/types';
import { EVENT_COMPONENTS, type EventComponent } from '@pfra/core/terms';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useNav } from '../../ui/navigation/routes';
import { ControlsContext, fieldsOf } from './controls';
import { useFormControls } from './use-controls';
import { useTestForm, type TestFormState } from './use-test-form';

export type LiveTest = TestFormState & {
  score: Score;
  /** Some field has an error that typing on will not mend. */
  invalid: boolean;
  /** The component whose low result is still being typed: the 5 on the way to 50 is not a missed minimum yet. */
  midway: EventComponent | undefined;
};

const LiveContext = createContext<LiveTest | null>(null);

export const useLiveTest = (): LiveTest => useContext(LiveContext) as LiveTest;

/** A key redraws this and the readers of useLiveTest, not the screen around them. */
export function FormProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNav();
  const draft = useTestForm(() => {
    Keyboard.dismiss();
    navigation.navigate('Result');
  });
  const [controls, focused] = useFormControls(draft, draft.submit);
  const { form, input, errors } = draft;
  const score = scoreTest(input);

  const unfinished =
    focused && canContinue(limitOf(form, focused, input.edition), form[focused]) ? focused : null;
  const invalid = Object.keys(errors).some((field) => field !== unfinished);
  const midway = EVENT_COMPONENTS.find(
    (component) =>
      score.category === 'Pending' &&
      score.components[component].status === 'missed' &&
      fieldsOf(form, component).some((field) => field === unfinished),
  );
  return (
    <ControlsContext value={controls}>
      <LiveContext value={{ ...draft, score, invalid, midway }}>{children}</LiveContext>
    </ControlsContext>
  );
}
