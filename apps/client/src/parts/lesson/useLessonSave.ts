import {
  lessonEntries,
  shownTally,
  withClocksStopped,
  type Attendee,
  type Lesson,
  type LessonEntry,
  type Setting,
} from '@iep/domain';
import { useTask } from '@/forms/useTask';
import { useShortcuts } from '@/ui/useShortcut';
import { today } from '../useToday';
import type { LessonState } from './useLesson';

interface SaveOptions {
  settingOf: (attendee: Attendee, lesson: Lesson) => Setting;
  /** Said when there is nothing to save. */
  emptyMessage: string;
  /** Resolves once the entries are on the device's disk. */
  save: (entries: LessonEntry[], lesson: Lesson) => Promise<void>;
  onSaved: (entries: LessonEntry[], lesson: Lesson) => void;
}

export function useLessonSave({ editor, setProblem }: LessonState, options: SaveOptions) {
  const task = useTask(async () => {
    const now = new Date();
    const lesson = withClocksStopped(editor.current(), +now);
    // Only then, since a save that fails for another reason must leave the clocks running.
    if (lesson.minutesQuestion !== null) editor.replace(lesson);
    const result = lessonEntries(lesson, (attendee) => options.settingOf(attendee, lesson), {
      today: today(),
      now,
    });
    if ('problem' in result) return setProblem(result.problem);
    if (result.entries.length === 0) {
      const [only, another] = lesson.attendees;
      const tally = only && !another ? shownTally(only) : undefined;
      const place = tally?.measure
        ? { studentId: only?.studentId, tallyKey: tally.key, field: 'value' }
        : { field: 'minutes' };
      return setProblem({ ...place, message: options.emptyMessage });
    }
    await options.save(result.entries, lesson);
    editor.replace(undefined);
    options.onSaved(result.entries, lesson);
  });
  useShortcuts({ enter: task.submit, 'mod+enter': task.submit });
  return task;
}
