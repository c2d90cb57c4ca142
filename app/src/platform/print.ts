import { printAsync, type PrintOptions } from 'expo-print';
import { Platform } from 'react-native';

/** Half an inch, in points. */
const MARGIN = 36;
/**
 * iOS draws no @page margin but still takes it off the room for text, and sets type larger than a browser does.
 * It shrinks a wide page to fit, so this gives it the widest room that a printout has in a browser.
 */
const IOS_STYLE = '<style>@page{margin:0}html{min-width:7.6in}</style>';

const optionsFor = (html: string): PrintOptions =>
  Platform.OS === 'ios'
    ? { html: html + IOS_STYLE, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } }
    : { html };

/** Opens the system's print sheet, which can also save a PDF. */
export async function printHtml(html: string): Promise<void> {
  // iOS rejects when the sheet is closed without printing.
  await printAsync(optionsFor(html)).catch(
    (error: { code?: string }) => error.code === 'ERR_PRINT_INCOMPLETE' || Promise.reject(error),
  );
}
