import { domToBlob } from 'modern-screenshot';
import type { View } from 'react-native';
import { sendFile } from './files';

/** Shares a picture of the view, or downloads it where the browser has no share sheet. */
export async function shareImage(view: View, name: string): Promise<void> {
  const picture = await domToBlob(view as unknown as HTMLElement, { scale: 3 });
  const files = [new File([picture], name, { type: picture.type })];
  if (!navigator.canShare?.({ files }))
    return sendFile({ name, mimeType: picture.type, content: new Uint8Array(await picture.arrayBuffer()) });
  // Closing the sheet is not a failure.
  await navigator
    .share({ files })
    .catch((error: Error) => error.name === 'AbortError' || Promise.reject(error));
}
