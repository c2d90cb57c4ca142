import { limitOf, usesHamrLevels, type TestForm, type TypedField } from '@pfra/core/entry/test-form';
import { canContinue } from '@pfra/core/entry/typed';
import { scoreTest } from '@pfra/core/scoring/score';
import type { Score } from '@pfra/core/scoring/types';
import { EVENT_COMPONENTS, type EventComponent } from '@pfra/core/terms';
import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDraftActions } from '../../state/draft/draft';
import { useDraft, type ReadDraft } from '../../state/draft/read-draft';
import { problemsOf, useSubmission, type Problems } from '../../state/draft/draft-form';
import { useFieldChain } from '../../ui/controls/field-chain';
import type { NumberFieldProps } from '../../ui/controls/number-field';
import { useNav } from '../../ui/navigation/routes';

export type LiveTest = ReadDraft & {
  score: Score;
  /** What is wrong, except in a field that typing on could mend. What is missing joins it once Score is pressed. */
  problems: Problems;
  /** The component whose result is still being typed: the 5 on the way to 50 is not a missed minimum yet. */
  midway: EventComponent | undefined;
};

/** It never changes, so a key redraws only the texts that it changes. */
interface Controls {
  field(name: TypedField): Partial<NumberFieldProps>;
  focus(name: TypedField): void;
  score(): void;
}

const LiveContext = createContext<LiveTest | null>(null);
const ControlsContext = createContext<Controls | null>(null);

export const useLiveTest = (): LiveTest => useContext(LiveContext) as LiveTest;
export const useControls = (): Controls => useContext(ControlsContext) as Controls;

export function fieldsOf(form: TestForm, component: EventComponent): TypedField[] {
  if (form.exempt[component] || form.didNotFinish[component]) return [];
  return component === 'cardio' && usesHamrLevels(form)
    ? ['hamrLevel', 'hamrShuttle']
    : [`${component}Value`];
}

/** The fields on screen, in the order of the test. */
const typingOrder = ({ form, birthDate }: ReadDraft): TypedField[] => [
  ...(birthDate === null ? (['age'] as const) : []),
  ...(form.exempt.bodyComp ? [] : (['height', 'waist'] as const)),
  ...EVENT_COMPONENTS.flatMap((component) => fieldsOf(form, component)),
];

/** Scores the form for the rows and the board, and moves the focus down it. */
export function LiveTestProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNav();
  const draft = useDraft();
  const { edit, scored } = useDraftActions();
  const { submit, refused } = useSubmission();
  const [typing, setTyping] = useState<TypedField | null>(null);
  const { form, input } = draft;

  const openResult = useMemo(
    () => async (): Promise<void> => {
      setTyping(null);
      if (!(await submit())) return;
      scored();
      Keyboard.dismiss();
      navigation.navigate('Result');
    },
    [navigation, submit, scored],
  );
  const chain = useFieldChain<TypedField>({
    order: typingOrder(draft),
    onChange(field, text) {
      setTyping(field);
      edit({ [field]: text });
    },
    onEnd: openResult,
  });
  const controls = useMemo((): Controls => {
    const onBlur = (): void => setTyping(null);
    return { field: (id) => ({ ...chain.link(id), id, onBlur }), focus: chain.focus, score: openResult };
  }, [chain, openResult]);

  const unfinished =
    typing && canContinue(limitOf(form, typing, input.edition), form[typing]) ? typing : null;
  const problems = Object.fromEntries(
    Object.entries(problemsOf(draft, refused)).filter(
      ([field]) => field !== unfinished || form[field] === '',
    ),
  );
  const midway = EVENT_COMPONENTS.find((component) =>
    fieldsOf(form, component).some((field) => field === unfinished),
  );
  return (
    <ControlsContext value={controls}>
      <LiveContext value={{ ...draft, score: scoreTest(input), problems, midway }}>{children}</LiveContext>
    </ControlsContext>
  );
}
