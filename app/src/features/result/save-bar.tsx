import { hasResults } from '@pfra/core/records/scorable';
import { scoreTest } from '@pfra/core/scoring/score';
import { useEffect, useState, type ReactElement } from 'react';
import { afterPaint } from '../../platform/paint';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { type ReadDraft } from '../../state/draft/read-draft';
import { saveDraft } from '../../state/draft/save-draft';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { openTab, useNav } from '../../ui/navigation/routes';
import { DeletedMeanwhile } from '../../ui/score/deleted-meanwhile';
import { noteError } from '../../ui/score/label-fields';

interface SaveBarProps {
  draft: ReadDraft;
  /** Asks the screen to keep showing this draft, or to follow the form again. */
  onHold(on: boolean): void;
  /** Another button is the screen's main action. */
  second?: boolean;
}

/** Save, and what can come of it. The state is its own, so that saving redraws nothing else. */
export function SaveBar({ draft, onHold, second }: SaveBarProps): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const { returnToOwn } = useDraftActions();
  const [savedId, setSavedId] = useState<string | null>(null);
  const [deleted, setDeleted] = useState(false);
  const [tried, setTried] = useState<ReadDraft | null>(null);

  const save = useAction(async (bringBack: boolean) => {
    setDeleted(false);
    setTried(draft);
    const problem =
      (scoreTest(draft.input).tier2 !== 'none' && draft.errors.bodyFat) ||
      noteError({ tag: null, note: '', ...draft.labels });
    if (problem) throw new Error(problem);
    onHold(true);
    const id = await saveDraft(app, draft, bringBack).catch((error: unknown) => {
      onHold(false);
      throw error;
    });
    if (id === null) {
      onHold(false);
      return setDeleted(true);
    }
    toast({ message: 'Saved' });
    setSavedId(id);
  });
  // "Saved" is painted first; the next screen takes longer to draw.
  useEffect(() => {
    if (savedId === null) return;
    afterPaint(() => navigation.isFocused() && navigation.replace('SavedTest', { id: savedId, fresh: true }));
  }, [navigation, savedId]);

  return (
    <>
      {save.error && tried === draft && <Notice kind="error" title="Not saved" text={save.error} />}
      <Button
        kind={second ? 'secondary' : 'primary'}
        label={draft.mode === 'correction' ? 'Save correction' : second ? 'Save to History' : 'Save'}
        testID="save"
        disabled={!hasResults(draft.input)}
        busy={save.busy || savedId !== null}
        onPress={() => save.run(false)}
      />
      {deleted && (
        <DeletedMeanwhile
          onBringBack={() => save.run(true)}
          onLeave={() => {
            returnToOwn();
            openTab(navigation, 'History');
          }}
          onClose={() => setDeleted(false)}
        />
      )}
    </>
  );
}
