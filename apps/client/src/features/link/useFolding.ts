import { hasTallyData, type LessonProblem, type Tally } from '@iep/domain';
import { useState } from 'react';
import { useLayout } from '@/ui/theme';

/** One goal's controls fill a phone's screen, so several goals start as a list. A goal that stops a save opens. */
export function useFolding(tallies: Tally[], problem: LessonProblem | null) {
  const { wide } = useLayout();
  const [openKeys, setOpenKeys] = useState(() => tallies.filter(hasTallyData).map(({ key }) => key));
  const [revealed, setRevealed] = useState(problem);
  if (problem !== revealed) {
    setRevealed(problem);
    if (problem?.tallyKey !== undefined) setOpenKeys([...openKeys, problem.tallyKey]);
  }
  function foldOf({ key }: Tally) {
    if (wide || tallies.length === 1) return undefined;
    const isOpen = openKeys.includes(key);
    const onToggle = () => setOpenKeys(isOpen ? openKeys.filter((each) => each !== key) : [...openKeys, key]);
    return { isOpen, onToggle };
  }
  return { foldOf, foldAll: () => setOpenKeys([]) };
}
