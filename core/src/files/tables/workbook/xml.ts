// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- each project that imports this needs the types
/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';

export interface XmlListeners {
  /** `attribute` takes a name without its prefix. */
  open?(name: string, attribute: (name: string) => string | undefined): void;
  text?(text: string): void;
  close?(name: string): void;
}

const local = (name: string): string => name.slice(name.indexOf(':') + 1);

/** A parser that takes XML in pieces. Writers choose their own prefixes, so names come without them. */
export function xmlParser({ open, text, close }: XmlListeners): Parser {
  const parser = new Parser();
  parser.on('openTag', (name, attributes, decode) =>
    open?.(local(name), (wanted) => {
      const all = attributes();
      const value =
        all[wanted] ??
        (wanted === 'id' ? Object.entries(all).find(([key]) => key.endsWith(':id'))?.[1] : undefined);
      return value && decode(value);
    }),
  );
  parser.on('text', (value, decode) => text?.(decode(value)));
  parser.on('cdata', (value) => text?.(value));
  parser.on('closeTag', (name) => close?.(local(name)));
  return parser;
}

export const isOn = (flag: string | undefined): boolean => flag === '1' || flag === 'true';

/** Gathers the text of a string's runs, without its phonetic guides. */
export function createRichText(): Required<XmlListeners> & { take(): string } {
  let [gathered, inText, inGuide] = ['', false, false];
  const mark = (name: string, inside: boolean): void => {
    if (name === 't') inText = inside;
    if (name === 'rPh') inGuide = inside;
  };
  return {
    open: (name) => mark(name, true),
    close: (name) => mark(name, false),
    text(text) {
      if (inText && !inGuide) gathered += text;
    },
    take() {
      const text = gathered;
      gathered = '';
      // A control character is written as _x000D_.
      return text.replace(/_x([\dA-F]{4})_/g, (_all, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
    },
  };
}
