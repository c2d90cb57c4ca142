import { inchesFromCentimetres } from '@pfra/core/entry/centimetres';
import { formatRatio } from '@pfra/core/format';
import { boundsOf } from '@pfra/core/planning/bounds';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { useDraftActions } from '../../state/draft/draft';
import { Button, IconButton } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { useNav } from '../../ui/navigation/routes';
import { EntryField } from './entry-field';
import { hintFor } from './guidance';
import { useLiveTest } from './live-test';
import { ComponentRow, Hint, Mark, Picker, RowPoints, useRowStyles } from './row-parts';

const FIELDS = ['height', 'waist'] as const;

function LivePoints(): ReactElement {
  const { score, input } = useLiveTest();
  const { tenths } = score.components.bodyComp;
  return <RowPoints component="bodyComp" tenths={tenths} maxTenths={input.edition.maxTenths.bodyComp} />;
}

const Chips = memo(function Chips({
  full,
  max,
  ratio,
}: {
  full: number;
  max: string;
  ratio: string;
}): ReactElement {
  return (
    <View style={[useRowStyles().chips, FROM_STORE]}>
      <Chip label={`Waist for ${full}`} value={max} testID="waist-max" />
      <Chip label="Ratio" value={ratio} testID="ratio" />
    </View>
  );
});

function LiveNotes(): ReactElement {
  const { edit } = useDraftActions();
  const { form, input, score, problems } = useLiveTest();
  for (const field of FIELDS) {
    const inches = inchesFromCentimetres(field, form[field]);
    if (inches !== null)
      return (
        <Button
          kind="link"
          label={`${form[field].trim()} cm? Use ${inches} in for the ${field}`}
          onPress={() => edit({ [field]: String(inches) })}
        />
      );
  }
  const { body, components } = score;
  const hint =
    components.bodyComp.status === 'exempt' ? 'Exempt: Tier 2 met' : hintFor(input, score, 'bodyComp');
  return (
    <>
      <Chips
        full={input.edition.maxTenths.bodyComp / 10}
        max={boundsOf(input, 'bodyComp').max ?? '–'}
        ratio={body ? formatRatio(body.hundredths) : '–'}
      />
      <Hint
        text={[body && `${body.risk} risk`, hint].filter(Boolean).join(' · ') || 'Waist-to-height ratio'}
        problem={problems.height ?? problems.waist}
        testID="bodyComp-hint"
      />
    </>
  );
}

const Layout = memo(function Layout({ exempt }: { exempt: boolean }): ReactElement {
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
            <LivePoints />
          </>
        )}
      </View>
      {exempt ? (
        <Hint text="Left out of the composite" />
      ) : (
        <View style={styles.foot}>
          <View style={styles.notes}>
            <LiveNotes />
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
});

export function BodyRow(): ReactElement {
  return <Layout exempt={useLiveTest().form.exempt.bodyComp} />;
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  notes: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(170), gap: 3 },
  guide: { paddingHorizontal: 0 },
});
