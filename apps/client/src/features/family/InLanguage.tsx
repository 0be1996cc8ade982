import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from './language';

/** Tells screen readers which language to speak. */
export function InLanguage({ children }: { children: ReactNode }) {
  const { language } = useWords();
  return (
    <View {...{ lang: language }} accessibilityLanguage={language} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
