/** Declared in web/page.css. */
export const NUMERAL_FONT = '"Chivo Mono", ui-monospace, monospace';

/** Browsers apply the text setting to rem alone. react-native-web takes the string; its types do not say so. */
export const scalable = (points: number): number => `${points / 16}rem` as unknown as number;
