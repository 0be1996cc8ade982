import { Button } from '@/ui/Button';
import { chooseLanguage, useWords } from './language';

const OTHER = { en: { lang: 'es', label: 'Español' }, es: { lang: 'en', label: 'English' } } as const;

/** Names the other language in that language, so that whoever needs it can read it. */
export function LanguageSwitch() {
  const other = OTHER[useWords().language];
  return <Button {...other} kind="plain" icon="web" onPress={() => chooseLanguage(other.lang)} />;
}
