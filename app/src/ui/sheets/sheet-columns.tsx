import { MEANINGS, type Key } from '@pfra/core/files/columns/meanings';
import { quoted } from '@pfra/core/files/tables/problem';
import type { Column } from '@pfra/core/files/tables/columns';
import type { Reading } from '@pfra/core/files/tables/table';
import type { ReactElement } from 'react';
import { Checkbox } from '../controls/choices';
import { LAYOUT, Panel, Row } from '../controls/layout';
import { Notice } from '../controls/notice';
import { Select } from '../controls/select';
import { Text } from '../controls/text';
import type { SheetState } from './use-sheet';

export interface ColumnsProps {
  sheet: SheetState;
  reading: Reading<Key>;
  /** What a column can be taken for. */
  keys: Key[];
}

const UNREAD = 'unread';

function ColumnChoice({
  sheet,
  keys,
  column,
}: Omit<ColumnsProps, 'reading'> & { column: Column<Key> }): ReactElement {
  return (
    <Select<Key | typeof UNREAD>
      label={
        column.heading === '' && column.example !== ''
          ? `${column.name}: ${quoted(column.example)}`
          : column.name
      }
      options={[
        { value: UNREAD, label: 'Not read' },
        ...keys.map((value) => ({ value, label: MEANINGS[value].label })),
      ]}
      value={column.doubt === null ? (column.key ?? UNREAD) : null}
      style={LAYOUT.half}
      onChange={(key) => sheet.chooseColumn(column.name, key === UNREAD ? null : key)}
    />
  );
}

/** The columns that must be explained before any row is read. */
export function SheetDoubts({ reading, ...props }: ColumnsProps): ReactElement {
  return (
    <>
      {reading.understood &&
        reading.columns
          .filter(({ doubt }) => doubt !== null)
          .map((column) => (
            <Notice
              key={column.name}
              kind="warning"
              testID="doubt"
              title={`What does ${quoted(column.name)} hold?`}
              text={`We cannot pass it over, because ${column.doubt}.${column.example && ` Its first value is ${quoted(column.example)}.`} If it does not matter, choose "Not read".`}
            >
              <Row>
                <ColumnChoice {...props} column={column} />
              </Row>
            </Notice>
          ))}
    </>
  );
}

/** A workbook's sheets, and each column with what it was taken for. */
export function SheetColumns({ reading, ...props }: ColumnsProps): ReactElement {
  const columns = reading.columns.filter(
    ({ doubt, heading, example }) => (doubt === null || !reading.understood) && heading + example !== '',
  );
  return (
    <>
      {reading.sheets.length > 1 && (
        <Panel title="Sheets">
          {reading.sheets.map(({ name, read, usable, hidden }) =>
            usable ? (
              <Checkbox
                key={name}
                label={name}
                checked={read}
                onChange={(on) => props.sheet.chooseSheet(name, on)}
              />
            ) : (
              <Text key={name} variant="small" tone="muted">
                {name}: not read, {hidden ? 'since it is hidden' : 'since no header was found'}
              </Text>
            ),
          )}
        </Panel>
      )}
      {columns.length > 0 && (
        <Panel title="Columns" testID="columns">
          <Row wrap style={{ alignItems: 'flex-end' }}>
            {columns.map((column) => (
              <ColumnChoice key={column.name} {...props} column={column} />
            ))}
          </Row>
        </Panel>
      )}
    </>
  );
}
