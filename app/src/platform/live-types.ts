import type { TextProps, ViewProps } from 'react-native';

/** What one fixed place on screen shows now. */
export interface Shown {
  text?: string;
  /** The name of a text's colour, or of a view's fill. */
  tone?: string;
  hidden?: boolean;
  /** Screen readers say the text at once. */
  alert?: boolean;
  /** How much of its width a view fills, from 0 to 1. */
  share?: number;
}

/** What each place shows, by the place's name: its slot. */
export type Readout = Record<string, Shown>;

export interface Feed {
  read(): Readout;
  subscribe(listener: () => void): () => void;
}

export interface Slot {
  feed: Feed;
  slot: string;
  /** By tone. */
  colours: object;
}

export type LiveTextProps = Slot &
  Pick<TextProps, 'style' | 'testID' | 'allowFontScaling'> & { inline?: boolean };
export type LiveViewProps = Slot & Pick<ViewProps, 'style' | 'children'>;

export const colourOf = (colours: object, { tone }: Shown): string | undefined =>
  tone && (colours as Record<string, string>)[tone];
