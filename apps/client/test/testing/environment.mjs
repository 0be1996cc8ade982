import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';
import initSqlJs from 'sql.js';

/** Hands the tests what the presets replace with stubs, and SQLite, which must load outside their sandbox. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.fromNode = { fetch, AbortController, sqlite: await initSqlJs() };
  }
}
