import { dateParts, formatDate, localDate } from '@pfra/core/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from './interfaces';

/** iOS draws its own compact control. Android shows a dialog while the picker is mounted. */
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
  const picker = (
    <DateTimePicker
      testID={testID && `${testID}-picker`}
      accessibilityLabel={label}
      mode="date"
      value={new Date(year, month - 1, day, 12)}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, picked) => {
        setOpen(false);
        onChange(localDate(picked.getTime()));
      }}
    />
  );
  if (Platform.OS === 'ios' && (open || value !== null)) return <View style={styles.inline}>{picker}</View>;
  const text = value === null ? 'Choose a date' : formatDate(value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      testID={testID}
      style={styles.button}
      onPress={() => setOpen(true)}
    >
      <Text style={[styles.text, { color }]}>{text}</Text>
      {open && picker}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  inline: { flex: 1, alignItems: 'flex-start' },
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 12 },
  text: { fontSize: 16 },
});
