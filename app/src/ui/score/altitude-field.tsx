import { findAltitude } from '@pfra/core/entry/find-altitude';
import { altitudeRange } from '@pfra/core/standards/bands';
import type { Standards } from '@pfra/core/standards/types';
import type { AltitudeGroup } from '@pfra/core/terms';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '../controls/dialog';
import { TextField, type FieldProps } from '../controls/field';
import { ListRow } from '../controls/list-row';
import { OptionList, SheetField } from '../controls/select';
import { Text } from '../controls/text';
import { altitudeOptions } from './options';

interface AltitudeProps {
  edition: Standards;
  value: AltitudeGroup;
  onChange(group: AltitudeGroup): void;
}

/** The five altitude groups, and a search by base or by feet. */
export function AltitudeSheet({
  edition,
  value,
  onChange,
  onClose,
}: AltitudeProps & { onClose(): void }): ReactElement {
  const [typed, setTyped] = useState('');
  const places = typed.trim() === '' ? null : findAltitude(typed, edition);
  function choose(group: AltitudeGroup): void {
    onClose();
    onChange(group);
  }
  return (
    <Dialog title="Altitude" onClose={onClose}>
      <TextField
        label="Find by base, or by feet"
        placeholder="Peterson, or 6100"
        testID="altitude-search"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        hint={
          places?.length === 0
            ? 'No high base that we list has that name. Type its feet, or choose below.'
            : undefined
        }
        onChangeText={setTyped}
        onSubmitEditing={() => places?.length === 1 && places[0] && choose(places[0].group)}
      />
      {/* As tall as the groups, so that the sheet does not jump while a name is typed. */}
      <View style={{ minHeight: 240 }}>
        {places?.length ? (
          places.map(({ name, group }, index) => (
            <ListRow
              key={name}
              first={index === 0}
              title={name}
              detail={altitudeRange(group, edition)}
              onPress={() => choose(group)}
            />
          ))
        ) : (
          <OptionList label="Altitude" options={altitudeOptions(edition)} value={value} onChange={choose} />
        )}
      </View>
      <Text variant="small" tone="muted">
        The elevation of the track decides. Your testing cell knows it.
      </Text>
    </Dialog>
  );
}

export function AltitudeField({
  edition,
  value,
  onChange,
  ...field
}: AltitudeProps & Omit<FieldProps, 'label'> & { testID?: string }): ReactElement {
  return (
    <SheetField
      label="Altitude"
      shown={altitudeRange(value, edition)}
      sheet={(close) => <AltitudeSheet {...{ edition, value, onChange }} onClose={close} />}
      {...field}
    />
  );
}
