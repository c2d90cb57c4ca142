import { createElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import FullView from 'react-native-web/dist/exports/View';
import { attributesOf, isPlain } from '../src/platform/dom-attributes';

export default function View(props: ViewProps): ReactElement {
  return isPlain(props) ? createElement('div', attributesOf('view', props)) : <FullView {...props} />;
}
