import type { Key } from '@pfra/core/files/columns/meanings';
import { checkSize, sourceOf, type Limits, type Source } from '@pfra/core/files/tables/source';
import type { Choices } from '@pfra/core/files/tables/table';
import type { Answers } from '@pfra/core/files/updates';
import type { OnProgress } from '@pfra/core/slices';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { pickFile } from '../../platform/files';
import { messageOf, useAction } from '../controls/use-action';
import { useProgress } from '../controls/use-progress';

/** It must keep its identity between renders: a new one reads the table again. */
export type SheetReader<T> = (source: Source, choices: Choices<Key>, onProgress: OnProgress) => Promise<T>;

export interface SheetState<T = unknown> {
  text: string;
  /** A file is read in place of the text, which is kept. */
  fileName: string | null;
  /** The last reading. */
  found: T | null;
  /** What was given has changed since, so `found` must not be acted on. */
  stale: boolean;
  error: string | null;
  bar: ReactElement | null;
  answers: Answers;
  setText(text: string): void;
  chooseFile(): void;
  dropFile(): void;
  chooseColumn(name: string, key: Key | null): void;
  chooseSheet(name: string, read: boolean): void;
  answer(keys: string[], accepted: boolean): void;
}

const NO_ANSWERS: Answers = new Map();
const NO_CHOICES: Choices<Key> = {};

/** A table from a file or from pasted text, read again whenever it changes, or what is said of its columns does. */
export function useSheet<T>(limits: Limits, read: SheetReader<T>): SheetState<T> {
  const [text, setText] = useState('');
  const [file, setFile] = useState<{ name: string; source: Source } | null>(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [bar, track] = useProgress('Reading');
  const source = file?.source ?? (/\S/.test(text) ? text : null);
  const job = useMemo(() => (source === null ? null : { source, choices, read }), [source, choices, read]);
  const [last, setLast] = useState<{ job: unknown; found: T | null; error: string | null } | null>(null);

  useEffect(() => {
    if (!job) return undefined;
    let current = true;
    const settle = (found: T | null, error: string | null): void =>
      void (current && setLast({ job, found, error }));
    void track(async (onProgress) => {
      if (typeof job.source === 'string') checkSize(job.source.length, limits.megabytes);
      return job.read(job.source, job.choices, (share) =>
        current ? onProgress(share) : Promise.reject(new Error('Replaced')),
      );
    }).then(
      (found) => settle(found, null),
      (error) => settle(null, messageOf(error)),
    );
    return (): void => void (current = false);
  }, [job, limits, track]);

  function startOver(next: typeof file): void {
    setFile(next);
    setChoices(NO_CHOICES);
    setAnswers(NO_ANSWERS);
    setLast(null);
  }
  const pick = useAction(async (wanted: boolean) => {
    const picked = wanted ? await pickFile() : null;
    if (!picked) return;
    startOver(null);
    checkSize(picked.size, limits.megabytes);
    const bytes = await picked.bytes();
    startOver({
      name: picked.name,
      source: await track((onProgress) => sourceOf(bytes, limits, onProgress)),
    });
  });
  const shown = job && !pick.error ? last : null;

  return {
    text,
    fileName: file?.name ?? null,
    found: shown?.found ?? null,
    stale: pick.busy || last?.job !== job,
    error: pick.error ?? shown?.error ?? null,
    bar,
    answers,
    setText(next) {
      // What was said of columns holds while the first row stays.
      if (next.split('\n', 1)[0] !== text.split('\n', 1)[0]) setChoices(NO_CHOICES);
      if (pick.error) void pick.run(false);
      setAnswers(NO_ANSWERS);
      setText(next);
    },
    chooseFile: () => void pick.run(true),
    dropFile: () => startOver(null),
    chooseColumn: (name, key) => setChoices({ ...choices, columns: new Map(choices.columns).set(name, key) }),
    chooseSheet: (name, on) => setChoices({ ...choices, sheets: new Map(choices.sheets).set(name, on) }),
    answer: (keys, accepted) =>
      setAnswers(new Map([...answers, ...keys.map((key) => [key, accepted] as const)])),
  };
}
