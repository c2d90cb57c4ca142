export { View as Contained } from 'react-native';

export const CONTAINED = {};
export const ONE_LAYER = {};
