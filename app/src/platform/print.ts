import { printAsync } from 'expo-print';

/** Opens the system's print sheet, which can also save a PDF. */
export async function printHtml(html: string): Promise<void> {
  // iOS rejects when the sheet is closed without printing.
  await printAsync({ html }).catch(
    (error: { code?: string }) => error.code === 'ERR_PRINT_INCOMPLETE' || Promise.reject(error),
  );
}
