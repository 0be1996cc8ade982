import type { GestureResponderEvent } from 'react-native';

/** A phone presses as the finger lifts, and makes up no click afterward. */
export const takeLift = (_release: GestureResponderEvent): boolean => false;
