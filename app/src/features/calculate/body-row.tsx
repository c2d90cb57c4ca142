import { inchesFromCentimetres } from '@pfra/core/entry/centimetres';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Contained } from '../../platform/containment';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { useDraftActions } from '../../state/draft/draft';
import { Button, IconButton } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { useNav } from '../../ui/navigation/routes';
import { EntryField } from './entry-field';
import { ComponentRow, Hint, Mark, Picker, RowPoints, useRowStyles } from './row-parts';
import { useLive } from './use-live';

const FIELDS = ['height', 'waist'] as const;

function Notes(): ReactElement {
  const { edit } = useDraftActions();
  const { chips } = useRowStyles();
  const { field, typed, full } = useLive(({ form, input }) => {
    const metric = FIELDS.find((name) => inchesFromCentimetres(name, form[name]) !== null);
    return {
      field: metric,
      typed: metric && form[metric].trim(),
      full: input.edition.maxTenths.bodyComp / 10,
    };
  });
  if (field && typed) {
    const inches = String(inchesFromCentimetres(field, typed));
    return (
      <Button
        kind="link"
        label={`${typed} cm? Use ${inches} in for the ${field}`}
        onPress={() => edit({ [field]: inches })}
      />
    );
  }
  return (
    <>
      <Contained style={[chips, FROM_STORE]}>
        <Chip label={`Waist for ${full}`} slot="waist-max" testID="waist-max" />
        <Chip label="Ratio" slot="ratio" testID="ratio" />
      </Contained>
      <Hint component="bodyComp" />
    </>
  );
}

export function BodyRow(): ReactElement {
  const { exempt } = useLive(({ form }) => ({ exempt: form.exempt.bodyComp }));
  const rows = useRowStyles();
  const navigation = useNav();
  return (
    <ComponentRow component="bodyComp">
      <View style={rows.line}>
        <Picker narrow component="bodyComp" name="Waist" />
        {exempt ? (
          <Mark text="Exempt" />
        ) : (
          <>
            <EntryField name="height" label="Height" caption="Height, in" style={rows.narrowField} />
            <EntryField name="waist" label="Waist" caption="Waist, in" style={rows.narrowField} />
            <RowPoints component="bodyComp" />
          </>
        )}
      </View>
      {exempt ? (
        <Hint component="bodyComp" />
      ) : (
        <View style={styles.foot}>
          <View style={styles.notes}>
            <Notes />
          </View>
          <IconButton
            captioned
            icon={Ruler}
            tone="accentText"
            label="How to measure"
            style={styles.guide}
            onPress={() => navigation.navigate('Measure')}
          />
        </View>
      )}
    </ComponentRow>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  notes: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(170), gap: 3 },
  guide: { paddingHorizontal: 0 },
});
