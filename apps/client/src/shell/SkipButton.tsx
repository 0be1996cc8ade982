import { useState } from 'react';
import { focusScreen } from '@/platform/focus';
import { Button } from '@/ui/Button';
import { space } from '@/ui/theme';

const PLACE = { position: 'absolute', left: space.md, right: space.md, zIndex: 1 } as const;

/** The page's first stop for a keyboard, and out of sight until then. */
export function SkipButton() {
  const [isFocused, setFocused] = useState(false);
  return (
    <Button
      label="Skip to content"
      onPress={() => focusScreen()}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[PLACE, { top: isFocused ? space.lg : -200 }]}
    />
  );
}
