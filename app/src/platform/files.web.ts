import type { OutgoingFile, PickedFile } from './interfaces';

/** Browsers start reading a download after the click returns. */
const DOWNLOAD_GRACE_MS = 60_000;

export async function sendFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export function pickFile(): Promise<PickedFile | null> {
  // On an iPhone, an input that is not in the page can be collected while its picker is open, and never answer.
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<PickedFile | null>((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
          : null,
      );
    });
    input.click();
  }).finally(() => input.remove());
}

/** A browser keeps no copy for the app. */
export const forgetCopies = (): void => undefined;
