import { ageOn } from '@pfra/core/dates';
import type { Sex } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { useDraftActions } from '../../state/draft/draft';
import { Segmented } from '../../ui/controls/choices';
import { AlertText } from '../../ui/controls/alert-text';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { lazy } from '../../ui/navigation/lazy';
import { SEX_OPTIONS } from '../../ui/score/options';
import { useControls } from './controls';
import { EntryField } from './entry-field';
import { useRowStyles } from './row-parts';
import { useLive } from './use-live';

const SEXES = SEX_OPTIONS.map((option) => ({ ...option, testID: `sex-${option.value}` }));

const LastAge = lazy(
  async () => (await import('./last-test')).LastAge,
  () => null,
);
const LAST_AGE = <LastAge />;

export function MemberRow(): ReactElement {
  const { sex, knownAge, offerAge, problem } = useLive(
    ({ mode, form, date, birthDate, problems, status }) => ({
      sex: form.sex,
      knownAge: birthDate === null ? null : ageOn(birthDate, date),
      offerAge: mode === 'own' && form.age === '' && status === 'ready',
      problem: problems.sex ?? problems.age,
    }),
  );
  const rows = useRowStyles();
  const { current, edit } = useDraftActions();
  const { focus } = useControls();
  function choose(value: Sex): void {
    edit({ sex: value });
    if (current().form.age === '') focus('age');
  }
  return (
    <View style={[rows.row, styles.row]}>
      <View style={rows.line}>
        <View style={styles.half}>
          <Segmented label="Sex" options={SEXES} value={sex} onChange={choose} />
        </View>
        {knownAge === null ? (
          <EntryField
            name="age"
            label="Age"
            caption="Age"
            suffix={offerAge ? LAST_AGE : null}
            style={styles.half}
          />
        ) : (
          <View style={[styles.half, styles.known, FROM_STORE]}>
            <Text variant="caption" tone="muted">
              Age, from birth date
            </Text>
            <Text variant="number" testID="known-age">
              {knownAge}
            </Text>
          </View>
        )}
      </View>
      {problem && (
        <AlertText variant="hint" tone="bad">
          {problem}
        </AlertText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 7 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(134) },
  known: { justifyContent: 'center', minHeight: scalable(48), paddingLeft: SPACE.sm },
});
