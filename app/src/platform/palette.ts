import { useColorScheme } from 'react-native';
import type { Scheme } from './interfaces';

export function followScheme<P extends object>(light: P, dark: P): Scheme<P> {
  return { usePalette: () => (useColorScheme() === 'dark' ? dark : light), declaration: null };
}
