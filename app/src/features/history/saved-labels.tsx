import type { SavedTest, TestLabels } from '@pfra/core/records/types';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { relabelTest } from '../../state/tests/tests';
import { Panel } from '../../ui/controls/layout';
import { LabelFields, noteError } from '../../ui/score/label-fields';

export function SavedLabels({ record }: { record: SavedTest }): ReactElement {
  const app = useApp();
  // A note that is too long stays on screen, with its error, and the last one that fitted stays saved.
  const [tooLong, setTooLong] = useState<string | null>(null);

  function change(changes: Partial<TestLabels>): void {
    const fits = noteError({ ...record, ...changes }) === null;
    if (changes.note !== undefined) setTooLong(fits ? null : changes.note);
    if (fits) relabelTest(app, record.id, changes);
  }

  return (
    <Panel title="Tag and note">
      <LabelFields labels={{ tag: record.tag, note: tooLong ?? record.note }} onChange={change} />
    </Panel>
  );
}
