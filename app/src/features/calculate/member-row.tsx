import { ageOn } from '@pfra/core/dates';
import type { Sex } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { useDraftActions } from '../../state/draft/draft';
import { useDatabaseStatus } from '../../state/storage/hooks';
import { Segmented } from '../../ui/controls/choices';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { lazy } from '../../ui/navigation/lazy';
import { SEX_OPTIONS } from '../../ui/score/options';
import { EntryField } from './entry-field';
import { useControls, useLiveTest } from './live-test';
import { Hint, useRowStyles } from './row-parts';

const SEXES = SEX_OPTIONS.map((option) => ({ ...option, testID: `sex-${option.value}` }));

const LastAge = lazy(
  async () => (await import('./last-test')).LastAge,
  () => null,
);
const LAST_AGE = <LastAge />;

interface LayoutProps {
  sex: Sex | null;
  /** The age on the test date, when the birth date is known. */
  knownAge: number | null;
  offerAge: boolean;
  problem: string | undefined;
}

const Layout = memo(function Layout({ sex, knownAge, offerAge, problem }: LayoutProps): ReactElement {
  const rows = useRowStyles();
  const { current, edit } = useDraftActions();
  const { focus } = useControls();
  const ready = useDatabaseStatus() === 'ready';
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
            suffix={offerAge && ready ? LAST_AGE : null}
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
      {problem && <Hint text="" problem={problem} />}
    </View>
  );
});

export function MemberRow(): ReactElement {
  const { mode, form, date, birthDate, problems } = useLiveTest();
  return (
    <Layout
      sex={form.sex}
      knownAge={birthDate === null ? null : ageOn(birthDate, date)}
      offerAge={mode === 'own' && form.age === ''}
      problem={problems.sex ?? problems.age}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 7 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(134) },
  known: { justifyContent: 'center', minHeight: scalable(48), paddingLeft: SPACE.sm },
});
