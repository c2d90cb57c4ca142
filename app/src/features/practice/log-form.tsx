import type { PracticeDraft } from '@pfra/core/entry/practice-draft';
import {
  afterLogging,
  chooseExercise,
  draftOfEntry,
  exerciseIn,
  fieldsIn,
  keptChange,
  practiceFormOf,
  readPractice,
  type PracticeForm,
} from '@pfra/core/entry/practice-form';
import { limitOf } from '@pfra/core/entry/test-form';
import { canContinue } from '@pfra/core/entry/typed';
import type { Kind, Patch } from '@pfra/core/records/kind';
import { editionOn } from '@pfra/core/standards/editions';
import { againstBest, bestsOf, describeEntry, describeMark, scoreMark } from '@pfra/core/training/log';
import type { Exercise, Practice } from '@pfra/core/training/practice';
import type { Trainee } from '@pfra/core/training/trainee';
import { useMemo, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { withoutAll } from '../../state/draft/draft';
import { logTyped } from '../../state/training/practice';
import { Button } from '../../ui/controls/button';
import { DateField } from '../../ui/controls/date-field';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { AltitudeField } from '../../ui/score/altitude-field';
import { ChartNeeded } from './chart-needed';
import { DeleteEntry } from './delete-entry';
import { ExerciseChoice } from './exercise-choice';
import { MarkBoard } from './mark-board';
import { ResultFields } from './result-fields';

export const titleFor = (correcting: boolean): string => (correcting ? 'Correct entry' : 'Log practice');

interface LogFormProps {
  trainee: Trainee;
  kind: Kind<PracticeDraft>;
  draft: PracticeDraft;
  change(patch: Patch<PracticeDraft>): void;
  /** The entry that is being corrected. */
  original: Practice | undefined;
  /** What the screen was opened for. It is chosen until the member chooses another. */
  asked: Exercise | undefined;
}

export function LogForm({ trainee, kind, draft, change, original, asked }: LogFormProps): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const [focused, setFocused] = useState(false);
  const [tried, setTried] = useState(false);
  const bests = useMemo(() => bestsOf(trainee, original?.id), [trainee, original]);

  // What was typed for another entry gives way to this one at its first change.
  const start = original &&
    draft.corrects !== original.id && { ...draftOfEntry(original), corrects: original.id };
  const kept = practiceFormOf(trainee, start || draft);
  const opening = asked && chooseExercise(kept, asked);
  const form = { ...kept, ...opening };
  const { mark, errors, blanks } = readPractice(form, trainee.today);
  const edition = editionOn(mark?.date ?? trainee.today);
  const score = mark && scoreMark(trainee, mark);

  const log = useAction(async () => {
    setTried(true);
    if (!mark) return;
    const { isBest, words } = againstBest(mark, bests[mark.exercise]);
    const emptied = original ? withoutAll(draft) : { ...opening, ...afterLogging(form) };
    await logTyped(app, { ...original, ...mark }, kind, emptied);
    toast({
      message: `${original ? 'Corrected' : 'Logged'}: ${describeMark(mark)}${isBest ? `. ${words}` : ''}`,
    });
    if (navigation.isFocused()) navigation.goBack();
  });

  function edit(changes: Partial<PracticeForm>): void {
    change({ ...(start && { ...withoutAll(draft), ...start }), ...opening, ...keptChange(form, changes) });
    if (asked) navigation.setParams({ exercise: undefined });
    setTried(false);
    log.clearError();
  }

  const midway =
    focused && fieldsIn(form).some((field) => canContinue(limitOf(form, field, edition), form[field]));
  return (
    <Screen
      title={titleFor(original !== undefined)}
      board={
        <MarkBoard exercise={exerciseIn(form)} best={bests[exerciseIn(form)]} {...{ mark, score, midway }} />
      }
      footer={
        <>
          {log.error && <Notice kind="error" title="Not saved" text={log.error} />}
          <Button
            kind="primary"
            label={original ? 'Save correction' : 'Log it'}
            busy={log.busy}
            onPress={() => log.run()}
          />
        </>
      }
    >
      <Panel>
        {original && (
          <Text variant="small" tone="muted">
            {`In the log: ${describeEntry(original)}`}
          </Text>
        )}
        <ExerciseChoice form={form} edition={edition} onChange={edit} />
        <ResultFields
          {...{ form, edition, mark }}
          errors={tried ? { ...errors, ...blanks } : errors}
          onChange={edit}
          onFocused={setFocused}
          onDone={() => log.run()}
        />
      </Panel>
      <Panel>
        <Row wrap top>
          <DateField
            label="Date"
            testID="practice-date"
            value={form.date ?? trainee.today}
            opensOn={trainee.today}
            error={errors.date}
            style={LAYOUT.half}
            onChange={(date) => edit({ date })}
          />
          {form.component === 'cardio' && (
            <AltitudeField
              testID="practice-altitude"
              edition={edition}
              value={form.altitudeGroup}
              style={LAYOUT.half}
              onChange={(altitudeGroup) => edit({ altitudeGroup })}
            />
          )}
        </Row>
      </Panel>
      {score?.lacks && <ChartNeeded lacks={score.lacks} />}
      {original && <DeleteEntry entry={original} />}
    </Screen>
  );
}
