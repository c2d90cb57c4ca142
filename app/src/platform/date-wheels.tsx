import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, PlatformColor, StyleSheet, Text, View } from 'react-native';

interface DateWheelsProps {
  label: string;
  opensOn: Date;
  onChoose(date: Date): void;
  onCancel(): void;
  testID?: string;
}

/** For iOS, whose own pickers have no way to confirm the date on which they open. */
export function DateWheels({ label, opensOn, onChoose, onCancel, testID }: DateWheelsProps): ReactElement {
  const [date, setDate] = useState(opensOn);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <View style={[styles.box, { backgroundColor: PlatformColor('secondarySystemBackground') }]}>
          <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
            {label}
          </Text>
          <DateTimePicker
            testID={testID}
            mode="date"
            display="spinner"
            value={date}
            onValueChange={(_event, turnedTo) => setDate(turnedTo)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" onPress={onCancel} />
            <Button title="Choose" onPress={() => onChoose(date)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  box: { maxWidth: '100%', paddingVertical: 12, borderRadius: 14 },
  title: { paddingHorizontal: 16, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 16 },
});
