import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile, PickedFile } from './interfaces';

/** Folders of the cache. The second is the picker's own. */
const COPIES = { sent: 'Sent', picked: 'DocumentPicker' };

/** Hands a file to the system share sheet. */
export async function sendFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, COPIES.sent, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Null when the user cancels. Any type may be picked, since Android reports a CSV under many. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.bytes() };
}

/** Removes the copies that sending and picking left behind. */
export function forgetCopies(): void {
  for (const name of Object.values(COPIES)) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
