import { strToU8, zipSync } from 'fflate';

/** An .xlsx roster whose members are all 27, with a run of 15:30 that the spreadsheet took for a time of day. */
export function workbookOf(members) {
  const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
  const rows = [
    ['Name', 'Age', 'Run'].map(text),
    ...Array(members).fill([
      text('Ñ'.repeat(100)),
      '<c><v>27</v></c>',
      '<c s="1"><v>0.6458333333333334</v></c>',
    ]),
  ];
  const xml = rows.map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((item, column) => item.replace('<c', `<c r="${'ABC'[column]}${row + 1}"`)).join('')}</row>`,
  );
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relation}"><sheets><sheet name="Flight" sheetId="1" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Type="${relation}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="b" Type="${relation}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="20"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, content]) => [name, strToU8(content)])),
  );
}
