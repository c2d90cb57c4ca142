import type { PressableProps, ViewStyle } from 'react-native';

/** Leaves sideways drags to the app. Phones do so without being asked. */
export const SIDEWAYS_DRAG: ViewStyle = {};

/** Makes the space bar work a checkbox or radio button. Phones do so without being asked. */
export const pressOnSpace: (press: () => void) => PressableProps = () => ({});
