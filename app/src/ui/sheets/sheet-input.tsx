import FolderOpen from 'lucide-react-native/icons/folder-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../controls/button';
import { TextField } from '../controls/field';
import { LAYOUT, Row } from '../controls/layout';
import { Notice } from '../controls/notice';
import { Text } from '../controls/text';
import type { SheetState } from './use-sheet';

/** Takes a table from a file or from pasted text. `example` is a few rows that show what to paste. */
export function SheetInput({ sheet, example }: { sheet: SheetState; example: string }): ReactElement {
  return (
    <>
      {sheet.fileName === null ? (
        <>
          <Button icon={FolderOpen} label="Choose a file" onPress={sheet.chooseFile} />
          <TextField
            multiline
            label="Or paste rows"
            testID="paste"
            placeholder={example}
            autoCorrect={false}
            autoCapitalize="none"
            value={sheet.text}
            onChangeText={sheet.setText}
          />
        </>
      ) : (
        <Row>
          <Text variant="strong" style={LAYOUT.fill}>
            {sheet.fileName}
          </Text>
          <IconButton icon={X} label="Put this file away" onPress={sheet.dropFile} />
        </Row>
      )}
      {sheet.fileName !== null && sheet.error && (
        <Button icon={FolderOpen} label="Choose another file" onPress={sheet.chooseFile} />
      )}
      {sheet.bar}
      {sheet.error && <Notice kind="error" text={sheet.error} />}
    </>
  );
}
