/** Declared in web/page.css. Until it has come, the page's own font stands in, which is loaded already. */
export const NUMERAL_FONT = '"Chivo Mono", -apple-system, sans-serif';

/** Browsers apply the text setting to rem alone. react-native-web takes the string; its types do not say so. */
export const scalable = (points: number): number => `${points / 16}rem` as unknown as number;
