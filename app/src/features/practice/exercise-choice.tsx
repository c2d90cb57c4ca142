import { chooseHamrEntry } from '@pfra/core/entry/choose-event';
import { chooseExercise, exerciseIn, type PracticeForm } from '@pfra/core/entry/practice-form';
import { usesHamrLevels } from '@pfra/core/entry/test-form';
import type { Standards } from '@pfra/core/standards/types';
import { COMPONENT_NAMES, COMPONENTS, type Component } from '@pfra/core/terms';
import { exercisesOf } from '@pfra/core/training/log';
import { exerciseName } from '@pfra/core/training/practice';
import type { Exercise } from '@pfra/core/training/practice';
import type { ReactElement } from 'react';
import { Segmented, type Option } from '../../ui/controls/choices';

type Choice = Exercise | 'hamrByLevel';

const PARTS: Option<Component>[] = COMPONENTS.map((value) => ({
  value,
  label: value === 'bodyComp' ? 'Waist' : COMPONENT_NAMES[value],
}));

const optionsIn = (component: Component): Option<Choice>[] =>
  exercisesOf(component).flatMap((value): Option<Choice>[] => [
    { value, label: exerciseName(value) },
    ...(value === 'hamr' ? [{ value: 'hamrByLevel' as const, label: 'HAMR by level' }] : []),
  ]);

interface ExerciseChoiceProps {
  form: PracticeForm;
  edition: Standards;
  onChange(changes: Partial<PracticeForm>): void;
}

export function ExerciseChoice({ form, edition, onChange }: ExerciseChoiceProps): ReactElement {
  const { component } = form;
  const choose = (choice: Choice): void =>
    onChange(
      choice === 'hamr' || choice === 'hamrByLevel'
        ? chooseHamrEntry(form, choice === 'hamrByLevel', edition)
        : chooseExercise(form, choice),
    );
  return (
    <>
      <Segmented
        label="Component"
        options={PARTS}
        value={component}
        onChange={(part) => onChange({ component: part })}
      />
      {component !== 'bodyComp' && (
        <Segmented
          label="Event"
          options={optionsIn(component)}
          value={component === 'cardio' && usesHamrLevels(form) ? 'hamrByLevel' : exerciseIn(form)}
          onChange={choose}
        />
      )}
    </>
  );
}
