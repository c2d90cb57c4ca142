// What was made of a table's rows, shown before anything is saved.
import { isAccepted, type Difference, type Update } from '@pfra/core/files/updates';
import { dotted, formatCount } from '@pfra/core/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/button';
import { Checkbox } from '../controls/choices';
import { LAYOUT, Panel } from '../controls/layout';
import { useRowStyles } from '../controls/list-row';
import { Notice } from '../controls/notice';
import { Text } from '../controls/text';
import { SPACE } from '../controls/tokens';
import type { SheetState } from './use-sheet';

const PAGE = 5;

/** The first few of a list, and a button for more. */
function usePage<T>(items: T[]): [T[], ReactElement | null] {
  const [count, setCount] = useState(PAGE);
  const more = items.length - count;
  return [
    items.slice(0, count),
    more > 0 ? (
      <Button label={`${formatCount(more)} more`} onPress={() => setCount(count + 10 * PAGE)} />
    ) : null,
  ];
}

export function SheetProblems({
  title,
  problems,
}: {
  title: string;
  problems: string[];
}): ReactElement | null {
  const [shown, more] = usePage(problems);
  if (problems.length === 0) return null;
  return (
    <Notice kind="warning" testID="problems" title={title}>
      {shown.map((problem, index) => (
        <Text key={index} variant="small">
          {problem}
        </Text>
      ))}
      {more}
    </Notice>
  );
}

const describe = ({ label, from, to }: Difference): string =>
  `${label}: ${from && `${from} → `}${to || 'blank'}`;

export function SheetUpdates({
  sheet,
  updates,
}: {
  sheet: SheetState;
  updates: Update[];
}): ReactElement | null {
  const styles = useRowStyles();
  const [shown, more] = usePage(updates);
  if (updates.length === 0) return null;
  const all = updates.length > PAGE && (
    <Checkbox
      label="All"
      checked={updates.every((update) => isAccepted(update, sheet.answers))}
      onChange={(on) =>
        sheet.answer(
          updates.map(({ key }) => key),
          on,
        )
      }
    />
  );
  return (
    <Panel title="Changes to what is here" testID="updates" actions={all}>
      {updates.some(({ suggested }) => !suggested) && (
        <Text variant="small" tone="muted">
          A change that replaces what was entered here is made only if you tick it.
        </Text>
      )}
      {shown.map((update) => (
        <View key={update.key} style={[styles.ruled, { paddingBottom: SPACE.xs }]}>
          <Checkbox
            label={update.title}
            checked={isAccepted(update, sheet.answers)}
            onChange={(on) => sheet.answer([update.key], on)}
          />
          {update.differences.map((difference) => (
            <Text key={difference.label} variant="small">
              {describe(difference)}
            </Text>
          ))}
        </View>
      ))}
      {more}
    </Panel>
  );
}

export interface RowAsRead {
  title: string;
  details: (string | number | null | undefined | false)[];
  figure?: string;
}

export function SheetRows<T>({
  title,
  items,
  rowOf,
}: {
  title: string;
  items: T[];
  rowOf(item: T): RowAsRead;
}): ReactElement | null {
  const styles = useRowStyles();
  const [shown, more] = usePage(items);
  if (items.length === 0) return null;
  return (
    <Panel flush title={title}>
      {shown.map(rowOf).map(({ title: name, details, figure }, index) => (
        <View key={index} testID="preview-row" style={[styles.row, styles.ruled]}>
          <View style={LAYOUT.fill}>
            <Text variant="strong">{name}</Text>
            {details.some(Boolean) && (
              <Text variant="small" tone="muted">
                {dotted(...details)}
              </Text>
            )}
          </View>
          {figure !== undefined && <Text variant="number">{figure}</Text>}
        </View>
      ))}
      {more && <View style={[styles.row, styles.ruled]}>{more}</View>}
    </Panel>
  );
}
