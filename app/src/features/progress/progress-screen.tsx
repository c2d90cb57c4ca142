import { at } from '@pfra/core/at';
import { predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import { isTaken } from '@pfra/core/records/history';
import { comparableSets, setName } from '@pfra/core/records/series';
import { TAG_NAMES, TAGS, type SavedTest, type Tag } from '@pfra/core/records/types';
import { COMPONENTS, type Component } from '@pfra/core/terms';
import type { Practice } from '@pfra/core/training/practice';
import { takenNewestFirst } from '@pfra/core/training/practice-series';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useTests } from '../../state/tests/use-tests';
import { usePractice } from '../../state/training/practice';
import { Button } from '../../ui/controls/button';
import { Segmented, type Option } from '../../ui/controls/choices';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Columns } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { MostRoom } from '../../ui/score/most-room';
import { ComponentPanel } from './component-panel';
import { Headline } from './headline';
import { TrendPanel } from './trend-panel';

const FILTERS: Option<Tag | null>[] = [
  { value: null, label: 'All' },
  ...TAGS.map((value) => ({ value, label: TAG_NAMES[value] })),
];

interface Charted {
  /** The scored tests that compare with the newest one. */
  main: SavedTest[];
  others: SavedTest[][];
  withResults: SavedTest[];
  practice: Practice[];
}

/** Null with fewer than two scored tests and no practice. */
function chartedOf(tests: SavedTest[], practice: Practice[]): Charted | null {
  const scored = tests.filter(({ composite }) => composite !== null);
  const [main = [], ...others] = comparableSets(scored);
  if (scored.length < 2 && practice.length === 0) return null;
  return { main, others, practice, withResults: tests.filter((test) => !predatesStandards(test)) };
}

function Charts({ charted }: { charted: Charted }): ReactElement {
  const { main, others } = charted;
  // The composite is drawn first, and all else follows.
  const rest = useDeferredValue<Charted | null>(charted, null);
  const [newest] = main;
  const detailed = main.find((test) => COMPONENTS.some((part) => recordedTenths(test, part) !== null));
  const isUsual = newest && !predatesStandards(newest) && newest.chart !== 'specwar-eod';
  const components = (parts: Component[]): ReactElement[] | null =>
    rest &&
    parts.map((part) => (
      <ComponentPanel
        key={part}
        component={part}
        withResults={rest.withResults}
        withPoints={rest.main}
        practice={rest.practice}
      />
    ));
  return (
    <>
      <Columns>
        <>
          {newest && main.length + others.length > 1 && (
            <TrendPanel
              title={isUsual ? 'Composite' : setName(newest)}
              testID="trend-composite"
              tests={main}
              measure="composite"
            />
          )}
          {detailed && <MostRoom facts={detailed} />}
          {components(['cardio'])}
        </>
        <>{components(['strength', 'core', 'bodyComp'])}</>
      </Columns>
      {rest?.others.map((tests) => {
        const name = setName(at(tests, 0));
        return <TrendPanel key={name} title={name} testID="trend-other" tests={tests} measure="composite" />;
      })}
      {rest && others.length > 0 && (
        <Notice text="Scores from different charts do not compare, so each chart has its own line." />
      )}
    </>
  );
}

export function ProgressScreen(): ReactElement {
  const navigation = useNav();
  const today = useApp().today();
  const all = useTests();
  const logged = usePractice();
  const [tag, setTag] = useState<Tag | null>(null);
  const charted = useMemo(
    () =>
      all &&
      logged &&
      chartedOf(
        all.filter((test) => isTaken(test, today) && (tag === null || test.tag === tag)),
        tag === null ? takenNewestFirst(logged, today) : [],
      ),
    [all, logged, tag, today],
  );

  return (
    <Screen
      wide
      title="Progress"
      board={
        <>
          <Segmented label="Tests shown" options={FILTERS} value={tag} onChange={setTag} />
          {charted && <Headline tests={charted.main} />}
        </>
      }
    >
      {!all || !logged ? (
        <Loading />
      ) : charted ? (
        <Charts charted={charted} />
      ) : (
        <EmptyState
          icon={ChartLine}
          title="Progress needs two or more scored tests"
          text={
            tag
              ? `Tag tests as ${TAG_NAMES[tag]} to see them here.`
              : 'Your score, times, reps and waist will be charted here, with what you log as practice.'
          }
        >
          {tag ? (
            <Button label="Show all tests" onPress={() => setTag(null)} />
          ) : (
            <Button kind="primary" label="Score a test" onPress={() => openTab(navigation, 'Calculate')} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
