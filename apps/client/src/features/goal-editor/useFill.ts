import { useToast } from '@/ui/Toast';
import { changedFields, type GoalFormApi, type GoalValues } from './goal-values';

/** Fills in several fields at once. Undo puts back only those. */
export function useFill(form: GoalFormApi) {
  const toast = useToast();
  return (next: GoalValues, message: string) => {
    const before = structuredClone(form.getValues());
    const names = changedFields(before, next);
    const put = (values: GoalValues) => {
      for (const name of names) form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(names);
    };
    put(next);
    toast({ message, undo: () => put(before) });
  };
}
