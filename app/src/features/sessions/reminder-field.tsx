import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useReminderSetting } from '../../state/training/reminders';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { Select } from '../../ui/controls/select';
import { useAction } from '../../ui/controls/use-action';

const OPTIONS = [
  { value: null, label: 'Off' },
  ...Array.from({ length: 24 }, (_, index) => (index + 4) % 24).map((value) => ({
    value,
    label: `${String(value).padStart(2, '0')}:00`,
  })),
];

export function ReminderField(): ReactElement {
  const { hour, trouble, choose } = useReminderSetting();
  const [refused, setRefused] = useState(false);
  const action = useAction(async (value: number | null) => setRefused(!(await choose(value))));
  return (
    <>
      <Select
        label="Remind me on session days"
        testID="reminder"
        options={OPTIONS}
        value={hour}
        onChange={action.run}
      />
      {(refused || trouble === 'refused') && (
        <Notice
          kind="warning"
          text="This phone does not allow the app's notifications, so no reminders are set. Allow them in Settings, then choose a time."
        >
          <Button label="Open Settings" onPress={() => void Linking.openSettings()} />
        </Notice>
      )}
      {action.error && (
        <Notice kind="error" text="The phone could not be asked for permission. Choose a time again." />
      )}
      {trouble === 'failed' && (
        <Notice
          kind="error"
          text="The reminders could not be set. The app tries again when you next open it."
        />
      )}
    </>
  );
}
