import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { useColors, type Colors } from './theme';

/** Makes a hook that returns a style sheet in the current theme's colors, built once per theme. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = new Map<Colors, Readonly<Styles>>();
  return function useStyles(): Readonly<Styles> {
    const colors = useColors();
    let sheet = sheets.get(colors);
    if (!sheet) sheets.set(colors, (sheet = StyleSheet.create(build(colors))));
    return sheet;
  };
}

/** A style for each of a scale's values. The website turns a sheet into classes once, and any other style at every draw. */
export const styleEach = <Name extends string, Value>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)])),
  ) as Record<Name, TextStyle>;

/** Makes a hook that returns a style for each of the current theme's colors. */
const inEachColor = (styleOf: (color: string) => TextStyle) =>
  themedStyles((colors) => styleEach(colors, styleOf));

export const useInks = inEachColor((color) => ({ color }));
export const useFills = inEachColor((backgroundColor) => ({ backgroundColor }));
