import type { TestLabels, TestRecord } from '@pfra/core/records/types';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { reviseTest } from '../../state/tests';
import { Button } from '../../ui/controls/button';
import { LabelFields, noteError } from '../../ui/score/label-fields';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { messageOf } from '../../ui/controls/use-action';

/** Each change is written as it is made, so leaving the screen loses nothing. */
export function SavedLabels({ record }: { record: TestRecord }): ReactElement {
  const app = useApp();
  const [unwritten, setUnwritten] = useState<Partial<TestLabels> | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function write(changes: Partial<TestLabels>): Promise<void> {
    setUnwritten(changes);
    if (noteError({ ...record, ...changes })) return;
    try {
      await reviseTest(app, record, changes);
      setUnwritten((latest) => (latest === changes ? null : latest));
      setError(null);
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <Panel title="Tag and note">
      <LabelFields
        labels={{ ...record, ...unwritten }}
        onChange={(changes) => void write({ ...unwritten, ...changes })}
      />
      {error && (
        <Notice kind="error" title="Not saved" text={error}>
          <Button label="Try again" onPress={() => void write({ ...unwritten })} />
        </Notice>
      )}
    </Panel>
  );
}
