import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PALETTES } from '../constants/tokens';

export const usePalette = () => useTheme().palette;

/** Builds a style sheet once for each palette, and gives the hook that picks the current one. */
export function stylesFor(describe) {
  const light = StyleSheet.create(describe(PALETTES.light));
  const dark = StyleSheet.create(describe(PALETTES.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
