import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { followScheme } from '../../platform/palette';
import { DARK, LIGHT, SLAB, WIDE_FROM, type Palette } from './tokens';

const ThemeContext = createContext<Palette>(LIGHT);

export const useTheme = (): Palette => useContext(ThemeContext);

const { usePalette, declaration, only } = followScheme(LIGHT, DARK);

/** Follows the system's setting, unless a palette is given. */
export function ThemeProvider({
  palette,
  children,
}: {
  palette?: Palette;
  children: ReactNode;
}): ReactElement {
  const system = usePalette();
  return (
    <ThemeContext value={palette ?? system}>
      {!palette && declaration}
      {children}
    </ThemeContext>
  );
}

/** For whatever is drawn on the black slab, which is the same in both themes. */
export function OnSlab({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={SLAB}>{children}</ThemeContext>;
}

/** A hook for styles that depend on the palette. Each palette's styles are made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(make: (palette: Palette) => T): () => T {
  const made = new Map<Palette, T>(only && [[only, StyleSheet.create(make(only))]]);
  return function useStyles() {
    const palette = useTheme();
    const styles = made.get(palette) ?? StyleSheet.create(make(palette));
    made.set(palette, styles);
    return styles;
  };
}

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
