import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = (): Scheme => use(SchemeContext);
export const useColors = (): Colors => COLORS[use(SchemeContext)];

/** Makes a hook that gives the styles for the current scheme, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme): Styles => (built[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  return function useStyles() {
    return stylesFor(use(SchemeContext));
  };
}
