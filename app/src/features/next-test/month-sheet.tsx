import { dateParts, monthName } from '@pfra/core/dates';
import { formatMonth } from '@pfra/core/planning/months';
import { monthChoices } from '@pfra/core/planning/said';
import { SCHEDULE } from '@pfra/core/training/schedule';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSingle } from '../../state/storage/use-single';
import { Dialog } from '../../ui/controls/dialog';
import { Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { RemoveButton, type SheetProps } from './sheet-parts';

export function MonthSheet({ outlook, onClose }: SheetProps): ReactElement {
  const styles = useStyles();
  const [, change] = useSingle(SCHEDULE);
  const { today, cycle, said } = outlook;
  const months = monthChoices(today, cycle?.after.date);
  const years = [...new Set(months.map((by) => dateParts(by).year))];
  return (
    <Dialog title="Due month in myFitness" onClose={onClose}>
      <Text variant="small" tone="muted">
        It outranks the month worked out here, since a wing may set its own cycle.
      </Text>
      {years.map((year) => (
        <Stack key={year} gap="xs">
          <Text variant="figure">{year}</Text>
          <View role="radiogroup" aria-label={String(year)} style={styles.grid}>
            {months
              .filter((by) => dateParts(by).year === year)
              .map((by) => (
                <Touchable
                  key={by}
                  role="radio"
                  aria-label={formatMonth(by)}
                  aria-checked={by === said.month?.by}
                  style={[styles.month, by === said.month?.by && styles.chosen]}
                  onPress={() => {
                    change({ month: { by, setOn: today } });
                    onClose();
                  }}
                >
                  <Text variant="label">{monthName(dateParts(by).month, 'short')}</Text>
                </Touchable>
              ))}
          </View>
        </Stack>
      ))}
      <RemoveButton field="month" {...{ outlook, onClose }} />
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS, backgroundColor: palette.well },
  month: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accentText, backgroundColor: palette.accentSoft },
}));
