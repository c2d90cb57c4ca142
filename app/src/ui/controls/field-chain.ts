import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FieldRef } from '../../platform/interfaces';
import { focusField } from '../../platform/keyboard';
import { selectAll } from '../../platform/selection';
import { KEEPS_KEYBOARD } from './field';
import type { NumberFieldProps } from './number-field';

export interface ChainSetup<F extends string> {
  /** The fields on screen, in typing order. */
  order: readonly F[];
  onChange(field: F, text: string): void;
  /** Whether Next passes over a field. */
  skips?(field: F): boolean;
  /** What a field shows. An iPhone needs it to select the value of a field that has the focus already. */
  textOf?(field: F): string;
  /** Next was pressed in the last field. */
  onEnd(): void;
}

export type ChainedProps = { ref: FieldRef } & Pick<
  NumberFieldProps,
  'onChangeText' | 'onSubmitEditing' | 'enterKeyHint' | 'submitBehavior' | 'blurOnSubmit'
>;

export interface FieldChain<F extends string> {
  /** Props for a NumberField. They are the same on every render. */
  link(field: F): ChainedProps;
  /** Gives a field the focus with its value selected, so that typing replaces it. */
  focus(field: F): void;
  /** What the Next key does. */
  next(field: F): void;
}

/** Keeps the number pad open down a list of fields. The focus moves on Next, and never by itself. */
export function useFieldChain<F extends string>(setup: ChainSetup<F>): FieldChain<F> {
  const latest = useRef(setup);
  useLayoutEffect(() => {
    latest.current = setup;
  });

  const [chain] = useState((): FieldChain<F> => {
    const inputs = new Map<F, TextInput | null>();
    const links = new Map<F, ChainedProps>();

    function focus(field: F): void {
      const input = inputs.get(field);
      if (!input) return;
      focusField(input);
      selectAll(input, latest.current.textOf?.(field).length);
    }

    function next(field: F): void {
      const { order, skips, onEnd } = latest.current;
      const following = order.slice(order.indexOf(field) + 1).find((other) => !skips?.(other));
      if (following === undefined) onEnd();
      else focus(following);
    }

    const createLink = (field: F): ChainedProps => ({
      ref: (input) => void inputs.set(field, input),
      enterKeyHint: 'next',
      ...KEEPS_KEYBOARD,
      onChangeText: (text) => latest.current.onChange(field, text),
      onSubmitEditing: () => next(field),
    });

    return {
      focus,
      next,
      link(field) {
        const link = links.get(field) ?? createLink(field);
        links.set(field, link);
        return link;
      },
    };
  });
  return chain;
}
