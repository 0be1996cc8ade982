/** Replaces only the native half of each module, so that Expo's JavaScript and the app's own both run. */
import { configure } from '@testing-library/react-native';
import { ExpoCrypto, ExpoCryptoAES } from './native/crypto';
import { ExpoNetwork, network } from './native/network';
import { ExpoLocalAuthentication, ExpoScreenCapture } from './native/screen-lock';
import { ExpoSecureStore } from './native/secure-store';
import { ExpoSQLite } from './native/sqlite';
import { phone } from './phone';

const nativeModule = (module) => ({ __esModule: true, default: module });
const inPackage = (name, file) => require.resolve(name).replace(/[^/\\]+$/, file);

for (const [name, file, module] of [
  ['expo-crypto', 'ExpoCrypto.js', ExpoCrypto],
  ['expo-crypto', 'aes/ExpoCryptoAES.js', ExpoCryptoAES],
  ['expo-local-authentication', 'ExpoLocalAuthentication.js', ExpoLocalAuthentication],
  ['expo-screen-capture', 'ExpoScreenCapture.js', ExpoScreenCapture],
  ['expo-network', 'ExpoNetwork.js', ExpoNetwork],
  ['expo-secure-store', 'ExpoSecureStore.js', ExpoSecureStore],
  ['expo-sqlite', 'ExpoSQLite.js', ExpoSQLite],
]) {
  jest.doMock(inPackage(name, file), () => nativeModule(module));
}
// This would look for Expo's development server.
jest.doMock(inPackage('expo-sqlite', 'SQLiteDevToolsClient.js'), () => ({
  registerDatabaseForDevToolsAsync() {},
}));

globalThis.AbortController = fromNode.AbortController;
globalThis.fetch = async (url, request) => {
  if (!network.isConnected || new URL(url).origin === network.outOfReach)
    throw new TypeError('Network request failed');
  return fromNode.fetch(url, request);
};

// The server is real, and the machine may be busy.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  phone.erase();
  // Replies arrive when they will, outside any `act`, so tests wait for what they expect to see.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
