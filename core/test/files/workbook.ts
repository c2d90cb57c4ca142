import { strToU8, zipSync } from 'fflate';

interface Special {
  xml: string;
  attributes: string;
}
type Value = string | number | null | Special;

/** A time in an h:mm cell. */
export const clock = (minutes: number): Special => ({ xml: `<v>${minutes / 1440}</v>`, attributes: 's="1"' });
export const formula = (saved?: number): Special => ({
  xml: `<f>A1</f>${saved === undefined ? '' : `<v>${saved}</v>`}`,
  attributes: '',
});

function cellXml(value: Value, reference: string): string {
  if (value === null) return `<c r="${reference}" s="2"/>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'string') return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${reference}" ${value.attributes}>${value.xml}</c>`;
}

/** An .xlsx file, from each sheet's rows. Null is a cell with only a border. */
export function workbook(sheets: Record<string, Value[][]>, merged: string[] = []): Uint8Array {
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  const each = (xml: (name: string, id: number) => string): string => names.map(xml).join('');
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${relation}"><sheets>${each((name, id) => `<sheet name="${name}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, id) => `<Relationship Id="s${id}" Type="${relation}/worksheet" Target="worksheets/${id}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/><xf numFmtId="0" borderId="1"/></cellXfs></styleSheet>',
  };
  for (const [id, sheet] of Object.values(sheets).entries()) {
    const rows = sheet.map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((value, column) => cellXml(value, `${String.fromCharCode(65 + column)}${row + 1}`)).join('')}</row>`,
    );
    parts[`xl/worksheets/${id}.xml`] =
      `<worksheet><sheetData>${rows.join('')}</sheetData><mergeCells>${merged.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells></worksheet>`;
  }
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, content]) => [name, strToU8(content)])),
    { level: 1 },
  );
}

/** A roster whose members are all 27, with a run of 15:30 that the spreadsheet took for a time of day. */
export const workbookOf = (members: number): Uint8Array =>
  workbook({ Flight: [['Name', 'Age', 'Run'], ...Array(members).fill(['Ñ'.repeat(100), 27, clock(930)])] });
