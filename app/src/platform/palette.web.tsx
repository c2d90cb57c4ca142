import type { Scheme } from './interfaces';

const declare = (palette: object): string =>
  `:root{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';')}}`;

/** Each colour is a CSS variable, so the page has the right scheme before its code arrives. */
export function followScheme<P extends object>(light: P, dark: P): Scheme<P> {
  const variables = Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])) as P;
  return {
    only: variables,
    usePalette: () => variables,
    declaration: <style>{`${declare(light)}@media (prefers-color-scheme:dark){${declare(dark)}}`}</style>,
  };
}
