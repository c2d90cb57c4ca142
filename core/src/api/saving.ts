/** The zeros of the digits that stores write prices in: Latin, Arabic, Persian, Devanagari, Bengali and Burmese. */
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

const inLatinDigits = (text: string): string =>
  text.replace(/\D/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code < start + 10);
    return zero === undefined ? character : String(code - zero);
  });

/**
 * A price as a store writes it, in hundredths. Three digits after a separator are taken for thousands; in a
 * currency with three decimals that enlarges every price alike, and leaves their ratio true.
 */
function readPrice(price: string): { currency: string; hundredths: number } | null {
  const found = /^(\D*)(\d+(?:[^\da-z]\d{2,3})*?)(?:[.,\u066b](\d{1,2}))?(\D*)$/i.exec(inLatinDigits(price));
  if (!found) return null;
  const [, before, whole = '', fraction = '', after] = found;
  return {
    currency: `${before} ${after}`,
    hundredths: Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')),
  };
}

/** What a year saves against twelve months, in whole percent, rounded down. Null if nothing, or if the prices do not compare. */
export function yearlySaving(monthlyPrice: string, yearlyPrice: string): number | null {
  const [month, year] = [readPrice(monthlyPrice), readPrice(yearlyPrice)];
  // A year that costs less than a month is a price that was misread.
  if (!month || !year || month.currency !== year.currency || year.hundredths < month.hundredths) return null;
  const twelve = month.hundredths * 12;
  const percent = Math.floor(((twelve - year.hundredths) * 100) / twelve);
  return percent > 0 ? percent : null;
}
