/** The built website's routes. The caseload comes with the page, and all the others follow in one script. */
import { useEffect } from 'react';
import * as tabsLayout from '@/app/(tabs)/_layout';
import CaseloadScreen from '@/app/(tabs)/index';
import * as rootLayout from '@/app/_layout';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { fetchLaterScreens, LaterScreen } from './later-screens.web';

function Caseload() {
  const isShown = useCaseload().status !== 'loading';
  useEffect(() => {
    // In a task of its own, so that drawing the caseload comes first.
    if (isShown) setTimeout(fetchLaterScreens);
  }, [isShown]);
  return <CaseloadScreen />;
}

const FIRST: Record<string, object> = {
  './_layout.tsx': rootLayout,
  './(tabs)/_layout.tsx': tabsLayout,
  './(tabs)/index.tsx': { default: Caseload },
};

if (location.pathname !== paths.caseload) void fetchLaterScreens();

/** Takes the place of Expo Router's own list, which either holds every screen or makes a script of each. */
export const ctx = Object.assign(
  (route: string) => FIRST[route] ?? { default: () => <LaterScreen route={route} /> },
  { keys: require.context('../../app', true, /\.tsx$/, 'lazy').keys },
);
