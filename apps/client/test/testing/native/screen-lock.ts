const NEW_PHONE = { hasPasscode: true, isOwnerHolding: true, prompts: 0, switcher: 'shown' };

/** The phone's passcode, who is holding it, and what its app switcher shows. */
export const guard = { ...NEW_PHONE, reset: () => Object.assign(guard, NEW_PHONE) };

export const ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => (guard.hasPasscode ? 1 : 0),
  async authenticateAsync({ disableDeviceFallback }) {
    guard.prompts++;
    // This phone has a passcode at most, and no face or finger.
    if (!guard.hasPasscode || disableDeviceFallback) return { success: false, error: 'not_enrolled' };
    return guard.isOwnerHolding ? { success: true } : { success: false, error: 'user_cancel' };
  },
};

export const ExpoScreenCapture = {
  enableAppSwitcherProtection: async () => void (guard.switcher = 'blurred'),
  preventScreenCapture: async () => void (guard.switcher = 'blank'),
  allowScreenCapture: async () => void (guard.switcher = 'shown'),
};
