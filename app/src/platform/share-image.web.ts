import { domToBlob } from 'modern-screenshot';
import type { View } from 'react-native';
import { sendFile } from './files';

/** Shares a picture of the view, or downloads it where the browser has no share sheet. */
export async function shareImage(view: View, name: string): Promise<void> {
  const picture = await domToBlob(view as unknown as HTMLElement, { scale: 3 });
  const files = [new File([picture], name, { type: picture.type })];
  const download = async (): Promise<void> =>
    sendFile({ name, mimeType: picture.type, content: new Uint8Array(await picture.arrayBuffer()) });
  if (!navigator.canShare?.({ files })) return download();
  await navigator.share({ files }).catch((error: Error) => {
    // Safari opens the sheet only soon after the tap, and a slow phone may take longer to draw.
    if (error.name === 'NotAllowedError') return download();
    // Closing the sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
}
