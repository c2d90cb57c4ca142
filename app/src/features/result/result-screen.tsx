import { factsOf } from '@pfra/core/records/facts';
import { LIMITS } from '@pfra/core/scoring/limits';
import { COMPONENTS } from '@pfra/core/terms';
import Calculator from 'lucide-react-native/icons/calculator';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraft, useDraftActions, type ReadDraft } from '../../state/draft/draft';
import { saveDraft } from '../../state/draft/save-draft';
import { useTest } from '../../state/tests/use-tests';
import { DeletedMeanwhile } from '../../ui/score/deleted-meanwhile';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { LabelFields, noteError } from '../../ui/score/label-fields';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { Report, ReportBoard } from '../../ui/score/report';
import { Screen } from '../../ui/navigation/screen';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';

export function ResultScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const actions = useDraftActions();
  const live = useDraft();
  // Saving empties the form, but this screen shows the test until it has left.
  const [leaving, setLeaving] = useState<ReadDraft | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);
  const draft = leaving ?? live;
  const { mode, form, input } = draft;
  const original = draft.mode === 'correction' ? draft.original : undefined;
  const saved = useTest(original?.id ?? '') ?? original;
  const labels = { tag: saved?.tag ?? null, note: saved?.note ?? '', ...draft.labels };
  const [deleted, setDeleted] = useState(false);
  const facts = useMemo(() => factsOf(input, draft.date), [input, draft.date]);
  const { bodyFat: bodyFatError, ...errors } = draft.errors;
  const edit = (): void => openTab(navigation, 'Calculate');

  const save = useAction(async (bringBack: boolean) => {
    setDeleted(false);
    const problem = (facts.tier2Flag && bodyFatError) || noteError(labels);
    if (problem) throw new Error(problem);
    setLeaving(draft);
    const id = await saveDraft(app, draft, bringBack).catch((error: unknown) => {
      setLeaving(null);
      throw error;
    });
    if (id === null) {
      setLeaving(null);
      return setDeleted(true);
    }
    toast({ message: 'Saved' });
    setSavedId(id);
  });
  // "Saved" is painted first; the next screen takes longer to draw.
  useEffect(() => {
    if (savedId === null) return;
    const show = (): void =>
      void (navigation.isFocused() && navigation.replace('SavedTest', { id: savedId }));
    requestAnimationFrame(() => setTimeout(show));
  }, [navigation, savedId]);

  const [error] = Object.values(errors);
  const hasPoints = COMPONENTS.some((component) => facts[`${component}Pts`] !== null);
  const hasExemption = COMPONENTS.some((component) => facts.exempt[component]);
  const savable = hasPoints || facts.category !== 'Pending' || facts.cardioValue !== null;
  if (error || !(savable || hasExemption)) {
    return (
      <Screen title="Result">
        <EmptyState
          icon={Calculator}
          title="Nothing to score yet"
          text={error ?? 'Enter sex, age and your results on Calculate.'}
        >
          <Button kind="primary" label="Go to Calculate" onPress={edit} />
        </EmptyState>
      </Screen>
    );
  }

  const nextPerson = (): void => {
    setLeaving(draft);
    actions.clear();
    edit();
  };
  const footer =
    mode === 'guest' ? (
      <Button kind="primary" label="Next person" onPress={nextPerson} />
    ) : (
      <>
        {save.error && <Notice kind="error" title="Not saved" text={save.error} />}
        <Button
          kind="primary"
          label={mode === 'correction' ? 'Save correction' : 'Save'}
          testID="save"
          disabled={!savable}
          busy={save.busy || savedId !== null}
          onPress={() => save.run(false)}
        />
      </>
    );

  return (
    <Screen
      wide
      title="Result"
      board={<ReportBoard facts={facts} />}
      footer={footer}
      actions={
        <>
          <IconButton captioned label="Edit" icon={Pencil} onPress={edit} />
          <IconButton
            captioned
            label="Share card"
            icon={Share}
            onPress={() => navigation.navigate('Share')}
          />
        </>
      }
    >
      <Report
        facts={facts}
        input={input}
        tier2={
          <>
            <NumberField
              label="Body fat from a scale"
              unit="%"
              testID="body-fat"
              limit={LIMITS.bodyFat}
              value={form.bodyFat}
              onChangeText={(bodyFat) => actions.edit({ bodyFat })}
            />
            <Button
              kind="link"
              icon={Ruler}
              label="Measure by tape instead"
              onPress={() => navigation.navigate('BodyFat')}
            />
          </>
        }
      >
        {mode !== 'guest' && (
          <Panel title="Save as">
            <LabelFields labels={labels} onChange={actions.edit} />
          </Panel>
        )}
        <Panel flush>
          <ListRow
            first
            icon={Target}
            title="Plan a goal"
            detail={`What it takes to pass, or to reach ${input.edition.excellentTenths / 10}`}
            onPress={() => navigation.navigate('Goal')}
          />
        </Panel>
      </Report>
      {deleted && (
        <DeletedMeanwhile
          onBringBack={() => save.run(true)}
          onLeave={() => {
            actions.returnToOwn();
            openTab(navigation, 'History');
          }}
          onClose={() => setDeleted(false)}
        />
      )}
    </Screen>
  );
}
