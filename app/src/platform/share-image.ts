import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Hands a picture of the view to the share sheet. */
export async function shareImage(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // On iOS the library returns a bare path.
  await shareAsync(path.replace(/^\//, 'file:///'), {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: name,
  });
}
