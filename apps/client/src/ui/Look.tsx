import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ColorsContext, LayoutContext, layoutOf, PALETTES } from './theme';

/** Watches the color scheme and the window once, for every text and icon inside. */
export function Look({ children }: { children: ReactNode }) {
  const { wide, twoPanes, short } = layoutOf(useWindowDimensions());
  return (
    <ColorsContext value={useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light}>
      <LayoutContext value={useMemo(() => ({ wide, twoPanes, short }), [wide, twoPanes, short])}>
        {children}
      </LayoutContext>
    </ColorsContext>
  );
}
