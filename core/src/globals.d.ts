/** Node, browsers and Expo all have it. Expo's reads UTF-8 alone. */
declare class TextDecoder {
  constructor(label: 'utf-8', options: { fatal: boolean });
  decode(bytes?: Uint8Array, options?: { stream: boolean }): string;
}
