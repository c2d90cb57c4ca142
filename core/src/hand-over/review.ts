// What a merge would do, for the leader to see before it is made.

/** Of a value, whose stands. Of a removal, whose list. Of two namesakes, "theirs" takes the other for this one. */
export type Side = 'mine' | 'theirs';
export type Choices = ReadonlyMap<string, Side>;

export interface Contrast extends Record<Side, string> {
  /** It includes both values, so an answer never applies to a value that was not shown. */
  key: string;
  who: string;
  label: string;
}

export interface Question extends Contrast {
  kind: 'value' | 'removal' | 'namesake';
}

export interface Review {
  added: string[];
  removed: string[];
  /** The label of each blank that is filled, by key. */
  filled: Map<string, string>;
  /** What the other phone corrected or erased, by key. */
  corrections: Map<string, Contrast>;
  questions: Map<string, Question>;
}

export const unanswered = ({ questions }: Review, choices: Choices): number =>
  [...questions.keys()].filter((key) => !choices.has(key)).length;

export const changeCount = ({ added, removed, filled, corrections, questions }: Review): number =>
  added.length + removed.length + filled.size + corrections.size + questions.size;
