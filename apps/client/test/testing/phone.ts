/** The phone that the tests run on. Each test starts with a new one; unmounting the app keeps what it stored. */
import { network } from './native/network';
import { guard } from './native/screen-lock';
import { keychain } from './native/secure-store';
import { databases } from './native/sqlite';

const query = (sql) =>
  [...databases]
    .filter(([path]) => !path.endsWith('/servers.db'))
    .flatMap(([, database]) => database.exec(sql)[0]?.values ?? []);

export const phone = {
  keychain,
  query,
  setConnected: network.setConnected,
  /** Puts one server out of reach, or none. */
  cutOffFrom: (server) => void (network.outOfReach = server),
  /** Every stored byte outside the keychain. */
  storedText: () =>
    query('select * from items')
      .flat()
      .map((cell) => Buffer.from(cell).toString())
      .join('\n'),
  /** Stops the database from growing, as a full disk does. */
  fillDisk: () => query(`pragma max_page_count = ${query('pragma page_count')[0][0]}`),
  /** iOS keeps the keychain when an app is deleted. */
  reinstall: () => databases.clear(),
  /** Takes what this phone stores, and returns the way to put it back. */
  putAway() {
    const held = [databases, keychain.items].map((store) => [store, [...store]]);
    phone.erase();
    return () => held.forEach(([store, items]) => items.forEach(([key, item]) => store.set(key, item)));
  },
  erase() {
    databases.clear();
    keychain.items.clear();
    keychain.unreadable.clear();
    network.isConnected = true;
    network.outOfReach = null;
    guard.reset();
  },
};
