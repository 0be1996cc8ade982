import { createContext, use, useState, type ReactNode } from 'react';
import { Concealed } from './Concealed';

export const VeiledContext = createContext(false);

/** What is veiled must answer no key or press, and show no dialog. */
export const useIsVeiled = () => use(VeiledContext);

interface VeilProps {
  when: boolean;
  /** Holds the content back until it is first shown, so that it fetches and reports nothing unseen. */
  lazy?: boolean;
  children: ReactNode;
}

/** Puts content out of sight and reach, and keeps its state. */
export function Veil({ when, lazy, children }: VeilProps) {
  const isVeiled = useIsVeiled() || when;
  const [wasShown, setWasShown] = useState(!isVeiled);
  if (!isVeiled && !wasShown) setWasShown(true);
  return (
    <VeiledContext value={isVeiled}>
      <Concealed when={when} style={FILL}>
        {(wasShown || !lazy) && children}
      </Concealed>
    </VeiledContext>
  );
}

const FILL = { flex: 1 };
