import { checkSize, sourceOf, type Source } from '@pfra/core/files/tables/source';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { pickFile } from '../../platform/files';
import { Button } from './button';
import { TextField } from './field';
import { Notice } from './notice';
import { Text } from './text';
import { useAction } from './use-action';

interface SheetInputProps {
  /** A few rows that show what to paste. */
  example: string;
  maxMegabytes: number;
  /** Its failure is shown here, and the pasted text stays. */
  onSource(source: Source): Promise<void>;
}

/** Takes a table from a file or from pasted text. */
export function SheetInput({ example, maxMegabytes, onSource }: SheetInputProps): ReactElement {
  const [text, setText] = useState('');
  const read = useAction(async (pasted: string | null) => {
    if (pasted !== null) {
      checkSize(pasted.length, maxMegabytes);
      return onSource(pasted);
    }
    const file = await pickFile();
    if (!file) return;
    checkSize(file.size, maxMegabytes);
    await onSource(await sourceOf(await file.bytes(), maxMegabytes));
  });
  return (
    <>
      <Button icon={FolderOpen} label="Choose a file" disabled={read.busy} onPress={() => read.run(null)} />
      <TextField
        multiline
        label="Or paste rows"
        testID="paste"
        placeholder={example}
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
      />
      {read.error && <Notice kind="error" text={read.error} />}
      <Button
        kind="primary"
        label="Read pasted rows"
        disabled={text.trim() === '' || read.busy}
        onPress={() => read.run(text)}
      />
    </>
  );
}

const PROBLEMS_SHOWN = 10;

/** What a reader could not use of a table. */
export function SheetProblems({
  title,
  problems,
  ignored,
}: {
  title: string;
  problems: string[];
  ignored: string[];
}): ReactElement {
  const more = problems.length - PROBLEMS_SHOWN;
  return (
    <>
      {problems.length > 0 && (
        <Notice kind="warning" testID="problems" title={title}>
          {problems.slice(0, PROBLEMS_SHOWN).map((problem, index) => (
            <Text key={index} variant="small">
              {problem}
            </Text>
          ))}
          {more > 0 && <Text variant="small">And {more} more.</Text>}
        </Notice>
      )}
      {ignored.length > 0 && <Notice text={`Columns not read: ${ignored.join(', ')}`} />}
    </>
  );
}
