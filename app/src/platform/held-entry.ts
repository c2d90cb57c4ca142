// A sheet has no address, so the browser's Back would pass it by and leave the screen, or the app. While one is open
// the stack holds an extra entry in its `history`, as a drawer does, and React Navigation gives the browser one too.
import {
  StackRouter,
  type NavigationAction,
  type NavigationState,
  type Router,
  type RouterFactory,
  type StackRouterOptions,
} from '@react-navigation/native';
import { useEffect, useReducer, useRef } from 'react';

const [HOLD, RELEASE] = ['HOLD_BACK', 'RELEASE_BACK'];

/** The last is the one on top. */
let takers: (() => void)[] = [];
let onTakersChange: (() => void) | undefined;

/** The browser's Back calls `taker` until the returned function is called. */
export function takeBack(taker: () => void): () => void {
  takers = [...takers, taker];
  onTakersChange?.();
  return () => {
    takers = takers.filter((other) => other !== taker);
    onTakersChange?.();
  };
}

const topOf = ({ routes, index }: NavigationState): string | undefined => routes[index]?.key;

/** The stack's router, with the extra entry. Another screen that comes to the top takes the entry's place. */
export const HoldingStackRouter: RouterFactory<NavigationState, NavigationAction, StackRouterOptions> = (
  options,
) => {
  const router = StackRouter(options) as unknown as Router<NavigationState, NavigationAction>;
  return {
    ...router,
    getStateForAction(state, action, config) {
      if (action.type === HOLD) return { ...state, history: [...state.routes.map(({ key }) => key), HOLD] };
      if (action.type === RELEASE) return { ...state, history: undefined };
      const next = router.getStateForAction(state, action, config);
      const left = state.history && next?.stale === false && topOf(next) !== topOf(state);
      return left ? { ...next, history: undefined } : next;
    },
  };
};

/** Holds the entry while anything wants the browser's Back, and tells the one on top when Back has taken it. */
export function useHeldEntry(state: NavigationState, dispatch: (action: NavigationAction) => void): void {
  const [changes, countChange] = useReducer((count: number) => count + 1, 0);
  const [held, top] = [state.history !== undefined, topOf(state)];
  const heldOver = useRef<string>(undefined);
  useEffect(() => {
    onTakersChange = countChange;
    return () => (onTakersChange = undefined);
  }, []);
  useEffect(() => {
    const taken = !held && heldOver.current === top;
    heldOver.current = held ? top : undefined;
    const taker = takers.at(-1);
    if (taken && taker) {
      taker();
      // If it stays open, or another is under it, the entry is held again.
      countChange();
    } else if (held !== Boolean(taker)) {
      // In a step of its own. Joined with a change of screen, the two would cancel out in the browser's history.
      const step = setTimeout(() => dispatch({ type: held ? RELEASE : HOLD }));
      return () => clearTimeout(step);
    }
    return undefined;
  }, [changes, held, top, dispatch]);
}
