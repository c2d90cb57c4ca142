import type { ViewStyle } from 'react-native';

/** Leaves sideways drags to the app. Phones do so without being asked. */
export const SIDEWAYS_DRAG: ViewStyle = {};
