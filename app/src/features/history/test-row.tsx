import { formatDate } from '@pfra/core/dates';
import { failureLine } from '@pfra/core/records/summary';
import { TAG_NAMES, type SavedTest } from '@pfra/core/records/types';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { IconButton } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { Row, Stack } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { Verdict } from '../../ui/score/verdict';
import { SwipeToDelete } from './swipe-to-delete';
import { useDelete } from './use-delete';

export const TestRow = memo(function TestRow({ record }: { record: SavedTest }): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const remove = useDelete();
  const dragged = useRef(false);
  const onDrag = useCallback(() => void (dragged.current = true), []);
  const onDelete = useCallback(() => remove(record), [remove, record]);
  const date = formatDate(record.date);
  const failure = failureLine(record);
  const chips = [
    record.tag && TAG_NAMES[record.tag],
    record.source === 'legacy' && 'Imported',
    record.prorated && 'Estimate',
  ];

  function open(): void {
    if (!dragged.current) navigation.navigate('SavedTest', { id: record.id });
    dragged.current = false;
  }

  return (
    <SwipeToDelete onDrag={onDrag} onDelete={onDelete}>
      <View testID="history-row" style={styles.row}>
        <Touchable style={styles.opener} onPressIn={() => (dragged.current = false)} onPress={open}>
          <Text variant="number" style={styles.composite}>
            {record.composite?.toFixed(1) ?? '–'}
          </Text>
          <Stack gap="xs" style={styles.words}>
            <Row wrap gap="xs">
              <Text variant="strong" style={styles.date}>
                {date}
              </Text>
              {chips.map((chip) => chip && <Chip key={chip} label={chip} />)}
            </Row>
            {failure && (
              <Text variant="small" tone="bad">
                {failure}
              </Text>
            )}
            {record.category && <Verdict category={record.category} />}
            {record.note ? (
              <Text variant="small" tone="muted" numberOfLines={2}>
                {record.note}
              </Text>
            ) : null}
          </Stack>
        </Touchable>
        <IconButton label={`Delete the test of ${date}`} icon={Trash} tone="muted" onPress={onDelete} />
      </View>
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs, backgroundColor: palette.panel },
  opener: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0,
  },
  composite: {
    minWidth: scalable(78),
    fontSize: scalable(27),
    lineHeight: scalable(34),
    letterSpacing: -1.2,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(140) },
  date: { marginRight: SPACE.xs, flexShrink: 1 },
}));
