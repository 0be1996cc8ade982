import type { Interpretation } from '@iep/sheets';
import { useRef, useState } from 'react';
import { messageOf } from '@/ui/Toast';
import { afterPaint, readingOf, type Source } from './source';

export const OPENING_STEPS = ['Opening the file', 'Finding students, goals and scores'];

export interface Opened {
  source: Source;
  firstReading: Interpretation;
}

type Opening = { step: number } | { problem: string } | Opened;

/** Opens one source at a time. What a canceled one finds is dropped. */
export function useOpening() {
  const [opening, setOpening] = useState<Opening | null>(null);
  const turn = useRef(0);

  function close() {
    turn.current++;
    setOpening(null);
  }

  async function open(load: () => Promise<Source>) {
    const mine = ++turn.current;
    async function show(state: Opening) {
      if (turn.current === mine) setOpening(state);
      await afterPaint();
    }
    try {
      await show({ step: 0 });
      const source = await load();
      await show({ step: 1 });
      if (turn.current === mine) await show({ source, firstReading: readingOf(source, {}) });
    } catch (error) {
      await show({ problem: messageOf(error) });
    }
  }

  return { opening, open, close, refuse: (problem: string) => setOpening({ problem }) };
}
