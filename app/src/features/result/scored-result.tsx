import { formatDate } from '@pfra/core/dates';
import { standingOf } from '@pfra/core/planning/standing';
import { factsOf } from '@pfra/core/records/facts';
import { isWhatIf } from '@pfra/core/records/scorable';
import type { SavedTest } from '@pfra/core/records/types';
import { blanksOf, isPartial, listComponents } from '@pfra/core/training/partial-test';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import { memo, useMemo, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { type ReadDraft } from '../../state/draft/read-draft';
import { Button, IconButton } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { AdvicePanel } from '../../ui/score/advice-panel';
import { NoteField, TagField } from '../../ui/score/label-fields';
import { Moment } from '../../ui/score/moment';
import { Report, ReportBoard } from '../../ui/score/report';
import { useBodyFatTyping } from '../../ui/score/use-body-fat-typing';
import { LogBar } from './log-bar';
import { SaveBar } from './save-bar';
import { Tier2Fields } from './tier2-fields';

export interface ScoredResultProps {
  draft: ReadDraft;
  /** The member's saved tests. Null until they have loaded. */
  tests: SavedTest[] | null;
  /** Asks the screen to keep showing these, or to follow the form again. */
  onHold(on: boolean): void;
}

export const ScoredResult = memo(function ScoredResult({
  draft,
  tests,
  onHold,
}: ScoredResultProps): ReactElement {
  const navigation = useNav();
  const toast = useToast();
  const actions = useDraftActions();
  const { mode, form, date } = draft;
  const today = useApp().today();
  const whatIf = isWhatIf(date, today);

  const [input, setTyping] = useBodyFatTyping(draft.input, form.bodyFat);
  const facts = useMemo(() => factsOf(input, date), [input, date]);

  const original = draft.mode === 'correction' ? draft.original : undefined;
  const saved = (original && tests?.find(({ id }) => id === original.id)) ?? original;
  const labels = { tag: saved?.tag ?? null, note: saved?.note ?? '', ...draft.labels };
  const { before, beaten } = standingOf(facts, mode === 'guest' ? [] : (tests ?? []), today, original);

  const blanks = blanksOf(facts);
  const asPractice = mode === 'own' && !whatIf && isPartial(facts);
  // A correction that has a tag keeps the choice, so that the tag can be taken off.
  const untagged = blanks.length > 0 && !saved?.tag;
  const toSave = useMemo(
    () => (untagged ? { ...draft, labels: { ...draft.labels, tag: null } } : draft),
    [draft, untagged],
  );

  const edit = (): void => openTab(navigation, 'Calculate');
  function nextPerson(): void {
    onHold(true);
    toast({
      message: 'The last person’s results were cleared',
      action: { label: 'Undo', onPress: actions.clear() },
      until: actions.onNextEdit,
    });
    edit();
  }
  function holdToSave(on: boolean): void {
    setTyping(false);
    onHold(on);
  }
  const footer =
    mode === 'guest' ? (
      <Button kind="primary" label="Next person" onPress={nextPerson} />
    ) : whatIf ? (
      <Button kind="primary" label="Change the date to save" onPress={edit} />
    ) : (
      <>
        {!untagged && <TagField labels={labels} onChange={actions.edit} />}
        {asPractice && <LogBar draft={draft} onHold={holdToSave} />}
        <SaveBar draft={toSave} second={asPractice} onHold={holdToSave} />
      </>
    );

  return (
    <Screen
      wide
      title="Result"
      board={<ReportBoard facts={facts} whatIf={whatIf} />}
      footer={footer}
      actions={
        <>
          <IconButton captioned label="Edit" icon={Pencil} onPress={edit} />
          <IconButton
            captioned
            label="Share card"
            icon={Share}
            onPress={() => {
              setTyping(false);
              navigation.navigate('Share');
            }}
          />
        </>
      }
    >
      <Report
        facts={facts}
        input={input}
        before={before}
        tier2={<Tier2Fields draft={draft} onTyping={setTyping} />}
        lead={
          whatIf ? (
            <Notice
              kind="warning"
              icon={CalendarClock}
              testID="what-if"
              title="A what-if"
              text={`This is what these results would score on ${formatDate(date, 'long')}. A test with a future date cannot be saved.`}
            />
          ) : asPractice ? (
            <Notice
              kind="warning"
              icon={CircleDashed}
              testID="still-missing"
              title={`Still missing: ${listComponents(blanks)}`}
              text="Only a whole test has a score. Log these results as practice, and they count towards your bests without taking a place in History."
            >
              <Button kind="link" icon={Pencil} label="Enter the rest" onPress={edit} />
            </Notice>
          ) : (
            <Moment facts={facts} beaten={beaten} />
          )
        }
        advice={<AdvicePanel facts={facts} input={input} />}
      >
        {mode !== 'guest' && !whatIf && (
          <Panel>
            <NoteField labels={labels} onChange={actions.edit} />
          </Panel>
        )}
        <Panel flush>
          <ListRow
            first
            icon={Target}
            title="Plan a goal"
            detail="Every way to a score of your choice"
            onPress={() => navigation.navigate('Goal', { from: 'form' })}
          />
        </Panel>
      </Report>
    </Screen>
  );
});
