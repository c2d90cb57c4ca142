import { fittedNote, MAX_NOTE_LENGTH, type SavedTest, type TestLabels } from '@pfra/core/records/types';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { relabelTest } from '../../state/tests/tests';
import { Panel } from '../../ui/controls/layout';
import { LabelFields } from '../../ui/score/label-fields';

export function SavedLabels({ record }: { record: SavedTest }): ReactElement {
  const app = useApp();
  // A note that is too long stays whole on screen, to be shortened, and as much of it as fits is saved.
  const [tooLong, setTooLong] = useState<string | null>(null);

  function change({ note, ...others }: Partial<TestLabels>): void {
    if (note === undefined) return relabelTest(app, record.id, others);
    const fitted = fittedNote(note);
    setTooLong(fitted === note ? null : note);
    relabelTest(app, record.id, { ...others, note: fitted });
  }

  return (
    <Panel title="Tag and note">
      <LabelFields
        labels={{ tag: record.tag, note: tooLong ?? record.note }}
        ifTooLong={`Only the first ${MAX_NOTE_LENGTH} are saved.`}
        onChange={change}
      />
    </Panel>
  );
}
