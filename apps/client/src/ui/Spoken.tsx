import type { Language } from '@iep/domain';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { setPageLanguage } from '@/platform/page';

const LABELS = {
  en: { back: 'Back', close: 'Close' },
  es: { back: 'Atrás', close: 'Cerrar' },
};

const LanguageContext = createContext<Language>('en');

/** The names of the buttons that every screen and dialog has. */
export const useFrameLabels = () => LABELS[use(LanguageContext)];

/** Tells screen readers which language a screen speaks. On the website that covers its dialogs and toasts too. */
export function Spoken({ language, children }: { language: Language; children: ReactNode }) {
  const isInFront = useIsFocused();
  useEffect(() => (isInFront ? setPageLanguage(language) : undefined), [isInFront, language]);
  return (
    <View accessibilityLanguage={language} style={{ flex: 1 }}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </View>
  );
}
