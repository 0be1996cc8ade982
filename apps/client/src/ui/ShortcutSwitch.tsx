import { useState } from 'react';
import { Platform } from 'react-native';
import { allowSingleKeys, areSingleKeysAllowed } from '@/platform/keyboard';
import { Checkbox } from './form/Checkbox';

/** Dictation and unsteady hands press letters by accident, and a letter can record a trial. */
export function ShortcutSwitch() {
  const [allowed, setAllowed] = useState(areSingleKeysAllowed);
  if (Platform.OS !== 'web') return null;
  return (
    <Checkbox
      label="Single-key shortcuts"
      detail="Such as C for correct. For this browser."
      checked={allowed}
      onChange={(next) => {
        allowSingleKeys(next);
        setAllowed(next);
      }}
    />
  );
}
