import { isFinished } from '@pfra/core/entry/typed';
import type { Limit } from '@pfra/core/scoring/limits';
import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { NumberFieldProps } from './number-field';

export interface ChainSetup<F extends string> {
  /** The fields on screen, in typing order. */
  order: readonly F[];
  textOf(field: F): string;
  limitOf(field: F): Limit;
  onChange(field: F, text: string): void;
  /** Whether Next passes over a field. */
  skips?(field: F): boolean;
  /** For a chain whose fields share one input: shows another field in it, in place of moving the focus. */
  onMove?(field: F): void;
  /** Next was pressed in the last field. */
  onEnd(): void;
}

export type ChainedProps = Pick<
  NumberFieldProps,
  'ref' | 'onChangeText' | 'onSubmitEditing' | 'enterKeyHint' | 'submitBehavior' | 'blurOnSubmit'
>;

export interface FieldChain<F extends string> {
  /** Props for a NumberField. They are the same on every render. */
  link(field: F): ChainedProps;
  focus(field: F): void;
  /** What the Next key does. */
  next(field: F): void;
}

/** A Next pressed out of habit this soon after focus moved by itself would skip a field. */
const HABIT_MS = 1200;

/**
 * Keeps the number pad open down a list of fields. Focus moves by itself only when no further key
 * could be valid, and only into an empty field.
 */
export function useFieldChain<F extends string>(setup: ChainSetup<F>): FieldChain<F> {
  const latest = useRef(setup);
  useLayoutEffect(() => {
    latest.current = setup;
  });

  const [chain] = useState((): FieldChain<F> => {
    const inputs = new Map<F, TextInput | null>();
    const links = new Map<F, ChainedProps>();
    let movedAt = 0;
    const focus = (field: F): void =>
      latest.current.onMove ? latest.current.onMove(field) : inputs.get(field)?.focus();
    const after = (field: F): F[] => latest.current.order.slice(latest.current.order.indexOf(field) + 1);

    function next(field: F): void {
      const habit = Date.now() - movedAt < HABIT_MS;
      movedAt = 0;
      if (habit) return;
      const { skips, onEnd } = latest.current;
      const following = after(field).find((other) => !skips?.(other));
      if (following === undefined) onEnd();
      else focus(following);
    }

    const createLink = (field: F): ChainedProps => ({
      ref: (input) => void inputs.set(field, input),
      enterKeyHint: 'next',
      // The second is the web's name for the first.
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onChangeText(text) {
        const { textOf, limitOf, onChange } = latest.current;
        const grew = text.length > textOf(field).length;
        onChange(field, text);
        movedAt = 0;
        const empty =
          grew && isFinished(limitOf(field), text)
            ? after(field).find((other) => textOf(other) === '')
            : undefined;
        if (empty === undefined) return;
        movedAt = Date.now();
        focus(empty);
      },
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
