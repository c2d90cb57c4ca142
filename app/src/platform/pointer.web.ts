import type { ViewStyle } from 'react-native';

export const SIDEWAYS_DRAG: ViewStyle & { touchAction: string } = { touchAction: 'pan-y' };
