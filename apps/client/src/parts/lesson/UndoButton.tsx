import { Button } from '@/ui/Button';
import { useShortcuts } from '@/ui/useShortcut';
import type { LessonState } from './useLesson';

export function UndoButton({ state: { lesson, editor } }: { state: LessonState }) {
  const canUndo = lesson.taps.length > 0;
  useShortcuts({ z: editor.undo }, canUndo);
  return (
    <Button icon="undo" label="Undo" aria-label="Undo last tap" disabled={!canUndo} onPress={editor.undo} />
  );
}
