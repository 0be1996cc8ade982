import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnlockOffer } from '@/features/lock/UnlockOffer';
import { Icon } from '@/ui/Icon';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, touch, useLayout } from '@/ui/theme';
import { DESTINATIONS } from './destinations';
import { SignInAsSameUser } from './Lock';

function TabBar({ currentRoute }: { currentRoute?: string }) {
  const styles = useStyles();
  const { short } = useLayout();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {DESTINATIONS.map(({ label, icon, href, route }) => {
        const current = route === currentRoute;
        return (
          <Tap
            key={href}
            href={href}
            aria-current={current ? 'page' : undefined}
            style={[styles.tab, short && styles.shortTab]}
          >
            <View style={[styles.pill, current && styles.currentPill]}>
              <Icon name={icon} color={current ? 'accent' : 'muted'} size={22} />
            </View>
            <Text
              variant={current ? 'label' : 'small'}
              color={current ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** The tabs are drawn on top of each other, where a keyboard could still reach those behind. */
function Scene({ children }: { children: ReactNode }) {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key) === useRoute().key;
  return <View style={{ flex: 1, display: isCurrent ? 'flex' : 'none' }}>{children}</View>;
}

export function TabsLayout() {
  const { wide } = useLayout();
  return (
    <View style={{ flex: 1 }}>
      <UnlockOffer signIn={<SignInAsSameUser />} />
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={({ state }) => !wide && <TabBar currentRoute={state.routes[state.index]?.name} />}
      >
        {DESTINATIONS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs, outlineOffset: -2 },
  shortTab: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    minHeight: touch.target,
    paddingTop: space.xs,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  currentPill: { backgroundColor: colors.accentSoft },
}));
