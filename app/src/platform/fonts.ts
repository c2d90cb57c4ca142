import { Platform } from 'react-native';

/** The font that the app config embeds: iOS knows it by its PostScript name, and Android by its file name. */
export const NUMERAL_FONT = Platform.OS === 'ios' ? 'ChivoMono-SemiBold' : 'ChivoMono_600SemiBold';

/** A size that follows the reader's text setting. Phones scale points themselves. */
export const scalable = (points: number): number => points;
