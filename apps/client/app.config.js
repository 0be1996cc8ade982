/** The phone apps' settings. They are kept out of app.json, all of which is in the website's first load. */
const privacyManifests = require('./privacy-manifest.json');

const { APP_ID = 'org.ieptracker.app', APP_LINK_HOSTS = '', EXPO_PUBLIC_SERVER_URL } = process.env;

const linkHosts = APP_LINK_HOSTS.split(/[\s,]+/).filter(Boolean);
if (linkHosts.some((host) => !/^[a-z\d.-]+$/.test(host)))
  throw new Error('APP_LINK_HOSTS must list host names, like iep.school.org,iep.district.org.');

const isRelease = process.env.EAS_BUILD === 'true';
if (isRelease && EXPO_PUBLIC_SERVER_URL && !/^https:\/\/[a-z\d.-]+(:\d+)?\/?$/.test(EXPO_PUBLIC_SERVER_URL))
  throw new Error('EXPO_PUBLIC_SERVER_URL must look like https://iep.school.org.');

const FACE_ID = 'Face ID unlocks your students’ records after the app has been idle.';

const ios = {
  bundleIdentifier: APP_ID,
  supportsTablet: true,
  icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
  associatedDomains: linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
  // The app encrypts only through iOS itself: https, the Keychain and CryptoKit.
  config: { usesNonExemptEncryption: false },
  infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  privacyManifests,
};

const android = {
  package: APP_ID,
  // A restored store would have no keys. expo-secure-store's rules also keep it out of phone-to-phone transfers.
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icon-foreground.png',
    monochromeImage: './assets/icon-foreground.png',
    backgroundColor: '#0b6b6b',
  },
  // Libraries ask for these. Files come and go through the system's pickers, which need none.
  blockedPermissions: [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'ACCESS_WIFI_STATE',
  ].map((name) => `android.permission.${name}`),
  intentFilters: linkHosts.map((host) => ({
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ path: '/connect' }, { pathPrefix: '/invite/' }, { pathPrefix: '/family/invite/' }].map(
      (place) => ({ scheme: 'https', host, ...place }),
    ),
  })),
};

const splash = {
  image: './assets/splash.png',
  imageWidth: 120,
  backgroundColor: '#f4f5f2',
  dark: { image: './assets/splash-dark.png', backgroundColor: '#0f1719' },
};

module.exports = ({ config }) => ({
  ...config,
  icon: './assets/icon.png',
  ios,
  android,
  plugins: [
    ...config.plugins,
    ['expo-splash-screen', splash],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    ['expo-secure-store', { faceIDPermission: FACE_ID }],
    'expo-sqlite',
    'expo-web-browser',
  ],
});
