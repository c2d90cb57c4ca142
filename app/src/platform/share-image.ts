import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sendFile } from './files';

/** Hands a picture of the view to the share sheet. The library's own file would outlast deleting the data. */
export async function shareImage(view: View, name: string): Promise<void> {
  const picture = await captureRef(view, { format: 'png', result: 'base64' });
  const content = Uint8Array.from(atob(picture), (byte) => byte.charCodeAt(0));
  await sendFile({ name, mimeType: 'image/png', content });
}
