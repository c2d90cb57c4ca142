import { createElement, useContext, type ReactElement } from 'react';
import type { TextProps } from 'react-native';
import FullText from 'react-native-web/dist/exports/Text';
import InText from 'react-native-web/dist/exports/Text/TextAncestorContext';
import { attributesOf, isPlain } from '../src/platform/dom-attributes';

export default function Text(props: TextProps): ReactElement {
  const inner = useContext(InText);
  if (!isPlain(props)) return <FullText {...props} />;
  if (inner) return createElement('span', attributesOf('span', props));
  const element = createElement('div', { dir: 'auto', ...attributesOf('text', props) });
  return typeof props.children === 'string' ? element : <InText value>{element}</InText>;
}
