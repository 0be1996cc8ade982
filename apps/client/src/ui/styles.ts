import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { useColors, type Colors } from './theme';

/** Makes a hook that returns a style sheet in the current theme's colors, built once per theme. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = new Map<Colors, Readonly<Styles>>();
  return function useStyles(): Readonly<Styles> {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
