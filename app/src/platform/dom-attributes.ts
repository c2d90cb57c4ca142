import { StyleSheet } from 'react-native';

/** react-native-web's StyleSheet is also the function that turns styles into classes and inline rules. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, object | null];

interface Props {
  style?: unknown;
  testID?: string;
  allowFontScaling?: boolean;
}

/** React Native's props as a plain element's, on top of a class of web/page.css. For the web alone. */
export function attributesOf(base: string, { style, testID, ...rest }: Props): object {
  const [classes, inline] = style ? resolve([style]) : ['', null];
  delete rest.allowFontScaling;
  return { ...rest, className: `${base} ${classes}`, style: inline, 'data-testid': testID };
}

/** A class of web/page.css, as a style. */
export const classed = (name: string): object => ({ $$css: true, [name]: name });

const PLAIN = /^(style|children|testID|role|allowFontScaling|aria-.+)$/;

/** Whether a View or Text uses no ref, gesture or measuring. */
export const isPlain = (props: object): boolean => Object.keys(props).every((name) => PLAIN.test(name));
