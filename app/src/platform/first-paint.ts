// A phone draws its first screen only once storage has been read.
import type { ViewStyle } from 'react-native';

export const FROM_STORE: Pick<ViewStyle, 'opacity'> = {};
export const FROM_SCORER: Pick<ViewStyle, 'opacity'> = {};
export const ON_FIRST_VISIT: Pick<ViewStyle, 'opacity'> = { opacity: 0 };
export const showStored = (): void => undefined;
