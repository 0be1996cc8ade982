import type { GestureResponderEvent } from 'react-native';

/** A phone shades what is touched at once already. */
export const SHADE_AT_ONCE: object = {};

/** A phone presses as the finger lifts, and makes up no click afterward. */
export const takeLift = (_release: GestureResponderEvent): boolean => false;
