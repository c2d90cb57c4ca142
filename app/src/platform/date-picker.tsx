import { dateParts, formatDate, localDate } from '@pfra/core/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { DateWheels } from './date-wheels';
import type { DatePickerProps } from './interfaces';

/**
 * Android shows a dialog while the picker is mounted. iOS draws its own compact control, which cannot be empty, so
 * the first date is chosen in a dialog there too.
 */
export function DatePicker({
  label,
  value,
  opensOn,
  onChange,
  color,
  testID,
}: DatePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { year, month, day } = dateParts(value ?? opensOn);
  const shown = new Date(year, month - 1, day, 12);
  const pickerId = testID && `${testID}-picker`;
  const close = (): void => setOpen(false);
  function choose(picked: Date): void {
    close();
    onChange(localDate(picked.getTime()));
  }
  const picker = (
    <DateTimePicker
      testID={pickerId}
      accessibilityLabel={label}
      mode="date"
      value={shown}
      onDismiss={close}
      onValueChange={(_event, picked) => choose(picked)}
    />
  );
  if (Platform.OS === 'ios' && value !== null) return <View style={styles.inline}>{picker}</View>;
  const dialog =
    Platform.OS === 'ios' ? (
      <DateWheels label={label} testID={pickerId} opensOn={shown} onChoose={choose} onCancel={close} />
    ) : (
      picker
    );
  const text = value === null ? 'Choose a date' : formatDate(value);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        testID={testID}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Text style={[styles.text, { color }]}>{text}</Text>
      </Pressable>
      {open && dialog}
    </>
  );
}

const styles = StyleSheet.create({
  inline: { flex: 1, alignItems: 'flex-start' },
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 12 },
  text: { fontSize: 16 },
});
