import type { ReactNode } from 'react';
import { Spoken } from '@/ui/Spoken';
import { useWords } from './language';

export const InLanguage = ({ children }: { children: ReactNode }) => (
  <Spoken language={useWords().language}>{children}</Spoken>
);
