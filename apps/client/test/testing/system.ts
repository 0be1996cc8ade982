/** What the phone's system does to the app. */
import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking } from 'react-native';
import { launchApp } from './app';

const linkListeners = new Set();
let firstLink = null;
// The router's own test support silences links.
Object.assign(jest.requireMock('expo-linking'), {
  getLinkingURL: () => firstLink,
  addEventListener(_event, listener) {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  },
});
Linking.getInitialURL = async () => firstLink;

/** Starts the app with a whole link, where `launchApp` would keep only its path. */
export function launchByLink(url) {
  firstLink = url;
  return launchApp(null);
}

export const openLink = (url) =>
  act(() => Promise.all([...linkListeners].map((listener) => listener({ url }))));

const leave = jest.spyOn(BackHandler, 'exitApp');

/** Android's Back. True if it left the app. */
export async function pressBack() {
  leave.mockClear();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  return leave.mock.calls.length > 0;
}
