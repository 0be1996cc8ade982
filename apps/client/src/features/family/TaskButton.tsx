import type { Failure, Task } from '@/forms/useTask';
import { Button, type ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/status';
import type { Words } from './english';
import { useWords } from './language';

/** The server answers in English and in the school's terms, so a parent is told by the kind of failure. */
export function explain({ code }: Failure, words: Words): string {
  if (code === 'unreachable') return words.offline;
  return code === 'rate_limited' ? words.tooManyTries : words.failed;
}

export function TaskButton({ task, ...button }: ButtonProps & { task: Task }) {
  const words = useWords();
  return (
    <>
      {task.failure && <Notice tone="danger" message={explain(task.failure, words)} />}
      <Button kind="primary" busy={task.busy} onPress={task.submit} {...button} />
    </>
  );
}
