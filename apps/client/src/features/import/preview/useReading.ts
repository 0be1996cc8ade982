import type { Choices, TabChoices } from '@iep/sheets';
import { useEffect, useState } from 'react';
import { afterPaint, readingOf } from '../source/source';
import type { Opened } from '../source/useOpening';

export type ChangeTab = (name: string, change: (last: TabChoices) => TabChoices) => void;

/** The source as it reads with the user's answers and corrections. A choice shows at once, and its effect follows. */
export function useReading({ source, firstReading }: Opened) {
  const [choices, setChoices] = useState<Choices>({});
  const [last, setLast] = useState({ choices, reading: firstReading });
  const isStale = last.choices !== choices;
  useEffect(() => {
    let isWanted = isStale;
    afterPaint().then(() => isWanted && setLast({ choices, reading: readingOf(source, choices) }));
    return () => {
      isWanted = false;
    };
  }, [source, choices, isStale]);

  const answer = (id: string, value: string) =>
    setChoices((all) => ({ ...all, answers: { ...all.answers, [id]: value } }));
  const changeTab: ChangeTab = (name, change) =>
    setChoices((all) => ({ ...all, tabs: { ...all.tabs, [name]: change(all.tabs?.[name] ?? {}) } }));

  return { reading: last.reading, isStale, answers: choices.answers ?? {}, answer, changeTab };
}
