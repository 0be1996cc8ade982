/** Expo Router ships as CommonJS, so the website would get all of it and all of react-native-web. */
const { join } = require('node:path');

/** After an upgrade, see how the new code uses what is listed here, and run the browser tests. */
const CHECKED_VERSIONS = { 'expo-router': '58.1.3', 'react-native-web': '0.21.4' };

const ROUTER = '/node_modules/expo-router/build/';
const WEB = '/node_modules/react-native-web/dist/';
const anyOf = (folder, ...names) => new RegExp(`${folder}(${names.join('|')})(/index)?\\.js$`);

/** `importer` limits a rule to the library's own imports, so that the app may still use that part. */
const RULES = [
  {
    // The app draws its own headers, tab bar, errors and "Page not found".
    file: anyOf(
      ROUTER,
      'views/(ErrorBoundary|Sitemap|Toast|Unmatched)',
      'react-navigation/elements/Header/Header(|BackButton|Background|Button|Title)',
      'react-navigation/elements/(Badge|Button|Label/Label|MissingIcon|PlatformPressable|ResourceSavingView)',
      'react-navigation/routers/DrawerRouter',
      'layouts/stack-utils/toolbar/.*',
      'link/(elements|LinkWithPreview)',
    ),
    standIn: 'unused',
  },
  {
    file: anyOf(
      ROUTER,
      'head',
      'native-tabs/NativeTabTrigger',
      'react-navigation/bottom-tabs/views/BottomTabBar',
    ),
    standIn: 'router',
  },
  { file: /\/react-native-screens\//, importer: ROUTER, standIn: 'router' },
  {
    file: anyOf(
      `${WEB}exports/`,
      'Alert|Button|CheckBox|Clipboard|Image|ImageBackground|LayoutAnimation|PanResponder|Picker',
      'ProgressBar|SafeAreaView|SectionList|Share|Switch|Touchable\\w*|Vibration|YellowBox',
    ),
    importer: `${WEB}index.js`,
    standIn: 'unused',
  },
  { file: anyOf(WEB, 'exports/Animated'), importer: `${WEB}index.js`, standIn: 'still' },
  // Called only in development.
  { file: anyOf(WEB, 'exports/StyleSheet/validate'), standIn: 'unused' },
  { file: /\/react-native-svg\//, importer: '/lucide-react-native/', standIn: 'svg-tags' },
];

function checkVersions() {
  for (const [name, checked] of Object.entries(CHECKED_VERSIONS)) {
    const { version } = require(`${name}/package.json`);
    if (version !== checked)
      throw new Error(`${name} is now ${version}. Check apps/client/bundling/left-out.js against it.`);
  }
}

/** The file that takes this one's place, if any. Both paths have forward slashes. */
function standInFor(path, importerPath) {
  const rule = RULES.find(({ file, importer = '' }) => file.test(path) && importerPath.includes(importer));
  return rule && join(__dirname, 'stand-ins', `${rule.standIn}.js`);
}

module.exports = { checkVersions, standInFor };
