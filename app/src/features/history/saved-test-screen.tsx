import { standingOf } from '@pfra/core/planning/standing';
import { inputOf } from '@pfra/core/records/facts';
import type { SavedTest } from '@pfra/core/records/types';
import { isPartial } from '@pfra/core/training/partial-test';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { FREE_TESTS, useVisibleTests } from '../../state/tests/use-tests';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { useToast } from '../../ui/controls/toast';
import { openTab, useNav, useParams } from '../../ui/navigation/routes';
import { AdvicePanel } from '../../ui/score/advice-panel';
import { MostRoom } from '../../ui/score/most-room';
import { Report, ReportBoard } from '../../ui/score/report';
import { Screen } from '../../ui/navigation/screen';
import { HiddenTests } from '../../ui/score/hidden-tests';
import { AfterFailingRow } from './after-failing-row';
import { BirthDateOffer } from './birth-date-offer';
import { MoveToPractice } from './move-to-practice';
import { SafeCopyPrompt } from './safe-copy';
import { SavedLabels } from './saved-labels';
import { useDelete } from './use-delete';

const TITLE = 'Saved test';

export function SavedTestScreen(): ReactElement {
  const { id, fresh } = useParams<'SavedTest'>();
  const tests = useVisibleTests();
  const record = tests?.visible.find((test) => test.id === id);
  if (tests && record) return <SavedResult record={record} all={tests.all} fresh={fresh} />;
  return (
    <Screen title={TITLE}>
      {!tests ? (
        <Loading />
      ) : tests.all.some((test) => test.id === id) ? (
        <HiddenTests count={tests.all.length - tests.listed.length} shown={FREE_TESTS} />
      ) : (
        <EmptyState icon={History} title="This test is not on this device" />
      )}
    </Screen>
  );
}

function SavedResult({
  record,
  all,
  fresh,
}: {
  record: SavedTest;
  all: SavedTest[];
  fresh?: boolean;
}): ReactElement {
  const navigation = useNav();
  const draft = useDraftActions();
  const toast = useToast();
  const today = useApp().today();
  const remove = useDelete();
  const input = inputOf(record);
  const correctable = input !== null || record.source === 'legacy';

  function correct(): void {
    if (!input) return navigation.navigate('PastTest', { id: record.id });
    const undo = draft.correct(record, input);
    if (undo)
      toast({
        message: 'The test that was on Calculate was put away',
        action: { label: 'Undo', onPress: undo },
        until: draft.onNextEdit,
      });
    openTab(navigation, 'Calculate');
  }
  function addBodyFat(): void {
    correct();
    navigation.navigate('Result');
  }

  return (
    <Screen
      wide
      title={TITLE}
      board={<ReportBoard facts={record} />}
      actions={
        <>
          {correctable && <IconButton captioned label="Correct" icon={Pencil} onPress={correct} />}
          <IconButton
            captioned
            label="Share card"
            icon={Share}
            onPress={() => navigation.navigate('Share', { id: record.id })}
          />
        </>
      }
    >
      <SafeCopyPrompt record={record} />
      <Report
        facts={record}
        lead={
          <>
            {record.category === 'Unsatisfactory' && <AfterFailingRow record={record} />}
            {isPartial(record) && <MoveToPractice record={record} />}
          </>
        }
        before={standingOf(record, all, today, record).before}
        advice={
          <>
            {input && <AdvicePanel facts={record} input={input} />}
            {fresh && <BirthDateOffer record={record} />}
            {!input && <MostRoom facts={record} />}
          </>
        }
        tier2={input && record.bodyFatPct === null && <Button label="Add body fat" onPress={addBodyFat} />}
      >
        <SavedLabels record={record} />
        <Button
          kind="danger"
          icon={Trash}
          label="Delete test"
          onPress={async () => (await remove(record)) && openTab(navigation, 'History')}
        />
      </Report>
    </Screen>
  );
}
