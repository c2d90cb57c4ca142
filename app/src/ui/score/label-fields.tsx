import { MAX_NOTE_LENGTH, type TestLabels } from '@pfra/core/records/types';
import type { ReactElement } from 'react';
import { Segmented } from '../controls/choices';
import { TextField } from '../controls/field';
import { TAG_OPTIONS } from './options';

export function noteError({ note }: TestLabels): string | null {
  return note.length > MAX_NOTE_LENGTH
    ? `A note holds ${MAX_NOTE_LENGTH} characters; this one has ${note.length}`
    : null;
}

interface LabelProps {
  labels: TestLabels;
  /** What becomes of a note that is too long. It follows the error. */
  ifTooLong?: string;
  onChange(changes: Partial<TestLabels>): void;
}

export function TagField({ labels, onChange }: LabelProps): ReactElement {
  return (
    <Segmented label="Tag" options={TAG_OPTIONS} value={labels.tag} onChange={(tag) => onChange({ tag })} />
  );
}

export function NoteField({ labels, ifTooLong, onChange }: LabelProps): ReactElement {
  const error = noteError(labels);
  return (
    <TextField
      label="Note"
      placeholder="Optional"
      testID="note"
      value={labels.note}
      error={error && ifTooLong ? `${error}. ${ifTooLong}` : error}
      onChangeText={(note) => onChange({ note })}
    />
  );
}

export function LabelFields(props: LabelProps): ReactElement {
  return (
    <>
      <TagField {...props} />
      <NoteField {...props} />
    </>
  );
}
