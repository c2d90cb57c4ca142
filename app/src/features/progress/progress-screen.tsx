import { predatesStandards, recordedTenths } from '@pfra/core/records/facts';
import { TAG_NAMES, TAGS, type Tag } from '@pfra/core/records/types';
import { COMPONENT_NAMES, COMPONENTS } from '@pfra/core/terms';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTests } from '../../state/tests/use-tests';
import { Segmented, type Option } from '../../ui/controls/choices';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Columns } from '../../ui/controls/layout';
import { MostRoom } from '../../ui/score/most-room';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { TrendPanel } from './trend-panel';

const FILTERS: Option<Tag | null>[] = [
  { value: null, label: 'All' },
  ...TAGS.map((value) => ({ value, label: TAG_NAMES[value] })),
];

export function ProgressScreen(): ReactElement {
  const all = useTests();
  const [tag, setTag] = useState<Tag | null>(null);
  const { current, earlier } = useMemo(() => {
    const scored = all?.filter((test) => test.composite !== null && (tag === null || test.tag === tag)) ?? [];
    return {
      current: scored.filter((test) => !predatesStandards(test)),
      earlier: scored.filter(predatesStandards),
    };
  }, [all, tag]);
  // The composite is drawn first; the components, below it, follow.
  const deferred = useDeferredValue(current, []);
  const detailed = current.find((test) =>
    COMPONENTS.some((component) => recordedTenths(test, component) !== null),
  );

  return (
    <Screen
      wide
      title="Progress"
      board={<Segmented label="Tests shown" options={FILTERS} value={tag} onChange={setTag} />}
    >
      {!all ? (
        <Loading />
      ) : current.length + earlier.length < 2 ? (
        <EmptyState
          icon={ChartLine}
          title="Progress needs two or more scored tests"
          text={
            tag
              ? `Tag tests as ${TAG_NAMES[tag]} to see them here.`
              : 'Score a test on Calculate and save it.'
          }
        />
      ) : (
        <Columns>
          <>
            <TrendPanel title="Composite" tests={current} part="composite" />
            {detailed && <MostRoom facts={detailed} />}
            <TrendPanel title="Before the 2026 test" tests={earlier} part="composite" />
            {earlier.length > 0 && (
              <Notice text="Earlier tests had other events and charts, so they are not joined to the 2026 line." />
            )}
          </>
          <>
            {COMPONENTS.map((part) => (
              <TrendPanel key={part} title={COMPONENT_NAMES[part]} tests={deferred} part={part} />
            ))}
          </>
        </Columns>
      )}
    </Screen>
  );
}
