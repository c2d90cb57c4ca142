/** The PostScript name of the font that the app config embeds. */
export const NUMERAL_FONT = 'ChivoMono-SemiBold';

/** A size that follows the reader's text setting. Phones scale points themselves. */
export const scalable = (points: number): number => points;
