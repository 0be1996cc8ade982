import { Platform } from 'react-native';

/** For keys and codes that are read one character at a time. */
export const FIXED_WIDTH = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };
