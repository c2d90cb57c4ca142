import { formatDate, localDate } from '@pfra/core/dates';
import { timedResult } from '@pfra/core/entry/timed-result';
import { formatValue } from '@pfra/core/format';
import { EVENT_INFO } from '@pfra/core/terms';
import type { Clock } from '@pfra/core/training/clock';
import type { Attempt } from '@pfra/core/training/timer-draft';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { changeAttempt } from '../../state/training/attempts';
import { logPractice } from '../../state/training/practice';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { openTab, useNav } from '../../ui/navigation/routes';
import type { Timed } from './timed';

interface KeepButtonsProps {
  timed: Timed;
  clock: Clock;
  attempt: Attempt;
  /** Null while there is no result that can be scored. */
  value: number | null;
}

const USE_LABELS = {
  own: 'Use in Calculate',
  guest: "Use in the guest's test",
  correction: 'Use in the test being corrected',
};

/** The two places that a result can go. */
export function KeepButtons({
  timed: { component, event },
  clock,
  attempt,
  value,
}: KeepButtonsProps): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const draft = useDraftActions();
  const { mode } = draft.current();
  const { forGuest, altitudeGroup, logged } = attempt;
  const date = localDate(clock.startMs);

  const log = useAction(async () => {
    if (value === null) return;
    await logPractice(app, [
      { id: `timer-${event}-${clock.startMs}`, exercise: event, value, date, altitudeGroup },
    ]);
    changeAttempt(app, event, { logged: true });
  });

  function putOnForm(): void {
    if (value === null) return;
    const { form, birthDate } = draft.current();
    const { edits, undo, replaces } = timedResult(
      form,
      { today: app.today(), birthDate },
      [component, event],
      value,
    );
    const [owner, starts] = [app.database.owner(), app.database.store.getValue('starts')];
    draft.edit(edits);
    changeAttempt(app, event, { used: true });
    openTab(navigation, 'Calculate');
    if (replaces === null) return;
    function putBack(): void {
      if (owner !== app.database.owner() || starts !== app.database.store.getValue('starts')) return;
      draft.edit(undo);
      changeAttempt(app, event, { used: false });
    }
    toast({
      message: `${EVENT_INFO[event].shortName}: ${formatValue(event, value)} replaced ${replaces}`,
      action: { label: 'Undo', onPress: putBack },
      until: draft.onNextEdit,
    });
  }

  if (forGuest && mode !== 'guest')
    return <Notice text="This was timed for a guest, whose test is no longer on Calculate." />;
  return (
    <>
      {log.error && <Notice kind="error" text={log.error} />}
      {logged && (
        <Notice kind="success" testID="logged" text={`Saved to your practice log, for ${formatDate(date)}`} />
      )}
      {!logged && !forGuest && (
        <Button
          kind="primary"
          label="Save to practice log"
          disabled={value === null}
          busy={log.busy}
          onPress={log.run}
        />
      )}
      <Button
        kind={forGuest ? 'primary' : 'secondary'}
        label={USE_LABELS[mode]}
        disabled={value === null}
        onPress={putOnForm}
      />
    </>
  );
}
