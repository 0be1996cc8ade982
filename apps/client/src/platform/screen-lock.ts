import type { Device } from '@iep/sync';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Keyboard, Platform } from 'react-native';

const FULL_BLUR = 1;

export const unlocking: Pick<Device, 'hashPin' | 'passcode'> = {
  passcode: {
    isSet: () =>
      getEnrolledLevelAsync().then(
        (level) => level !== SecurityLevel.NONE,
        () => false,
      ),
    ask: async (promptMessage) =>
      (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success,
  },
};

/** Android's way of blanking the switcher also stops screenshots. */
export const hideInAppSwitcher = (): Promise<void> =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync();

/** A phone has no events for the whole app, so its controls report their own use. */
export function watchInput(_listener: () => void): () => void {
  return () => {};
}

/** The keyboard could otherwise go on typing into a covered box. */
export const clearAwayForLock = (): void => Keyboard.dismiss();
