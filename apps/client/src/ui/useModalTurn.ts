import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 100;

let lastInLine = Promise.resolve();

/** iOS shows no modal while another is up or still leaving, so dialogs take turns, and must not be nested. */
export function useModalTurn(): boolean {
  const [isMyTurn, setIsMyTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    let leave = () => {};
    const gone = new Promise<void>((resolve) => (leave = resolve));
    lastInLine = lastInLine.then(() => {
      setIsMyTurn(true);
      return gone;
    });
    return () => void setTimeout(leave, DISMISSAL_MS);
  }, []);
  return isMyTurn;
}
