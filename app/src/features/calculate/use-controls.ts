import { limitOf, type TypedField } from '@pfra/core/entry/test-form';
import { useMemo, useState } from 'react';
import { useDraftActions, type ReadDraft } from '../../state/draft/draft';
import { useFieldChain } from '../../ui/controls/field-chain';
import { typingOrder, type Controls } from './controls';

/** The panels' controls, and the field that has the focus. */
export function useFormControls(
  { form, input, birthDate }: ReadDraft,
  onEnd: () => void,
): [Controls, TypedField | null] {
  const { current, edit } = useDraftActions();
  const [focused, setFocused] = useState<TypedField | null>(null);
  const chain = useFieldChain<TypedField>({
    order: typingOrder(form, birthDate !== null),
    textOf: (field) => form[field],
    limitOf: (field) => limitOf(form, field, input.edition),
    onChange: (field, text) => edit({ [field]: text }),
    onEnd,
  });
  const controls = useMemo(
    (): Controls => ({
      edit,
      mark: (flag, component, on) => edit({ [flag]: { ...current().form[flag], [component]: on } }),
      field: (name) => ({
        ...chain.link(name),
        onFocus: () => setFocused(name),
        onBlur: () => setFocused((field) => (field === name ? null : field)),
      }),
      focus: chain.focus,
    }),
    [chain, current, edit],
  );
  return [controls, focused];
}
