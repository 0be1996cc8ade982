import { createContext, use } from 'react';
import { Platform, type ScaledSize, type TextStyle } from 'react-native';

const light = {
  ground: '#f4f5f2',
  surface: '#ffffff',
  sunken: '#e6ebea',
  line: '#dde3e2',
  outline: '#6b7b81',
  text: '#16232a',
  muted: '#4f5f66',
  accent: '#0b6b6b',
  onAccent: '#ffffff',
  accentSoft: '#e0efee',
  good: '#17632f',
  goodSoft: '#e1f2e4',
  caution: '#86400a',
  cautionSoft: '#fdeed9',
  danger: '#b3261e',
  dangerSoft: '#fce9e7',
  scrim: 'rgba(14, 24, 28, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0f1719',
  surface: '#182326',
  sunken: '#243236',
  line: '#2b3a3e',
  outline: '#7f9197',
  text: '#e9efee',
  muted: '#a7b6b9',
  accent: '#6fd0c8',
  onAccent: '#062a2a',
  accentSoft: '#173b3b',
  good: '#8fdca3',
  goodSoft: '#183823',
  caution: '#f5bd7a',
  cautionSoft: '#402b12',
  danger: '#ffaaa2',
  dangerSoft: '#47201d',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };
export const ColorsContext = createContext(light);
export const useColors = (): Colors => use(ColorsContext);

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, card: 12, pill: 999 } as const;
export const touch = { target: 48, tally: 72 } as const;

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, "Noto Sans", Helvetica, Arial, sans-serif',
});

export const typeScale = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '600' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '600' },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

/** iOS goes past three times, where a screen's fixed header and footer would leave no room between them. */
export const LARGEST_TEXT_SCALE = 2;

/** From 800 px the app is a desktop application; from 1100 px there is room for two panes. A short window is a zoomed one, or a phone on its side. */
export const layoutOf = ({ width, height, fontScale }: ScaledSize) => ({
  // A tablet's large text leaves less room, as a browser's zoom does.
  wide: width / Math.max(1, fontScale) >= 800,
  twoPanes: width / Math.max(1, fontScale) >= 1100,
  // Its bars trade height for width, which a narrow window lacks.
  short: height < 480 && width >= 600,
});

export const LayoutContext = createContext({ wide: false, twoPanes: false, short: false });
export const useLayout = () => use(LayoutContext);
