import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { today, useToday } from '@/parts/useToday';
import { hasData, type EntryValues } from './entry-values';

/** A blank form that was left open overnight must record under the new day. */
export function useTodayUntilUsed(
  form: Pick<UseFormReturn<EntryValues>, 'getValues' | 'setValue' | 'subscribe'>,
): void {
  const shownDay = useToday();
  useEffect(() => {
    let wasBlank = !hasData(form.getValues());
    function catchUp(values: EntryValues) {
      const isStale = wasBlank && values.openedOn !== today() && values.sessionDate === values.openedOn;
      wasBlank = !hasData(values) && !isStale;
      if (!isStale) return;
      form.setValue('openedOn', today());
      form.setValue('sessionDate', today());
    }
    catchUp(form.getValues());
    // The first tap after a night's sleep can come before the clock is next read.
    return form.subscribe({ formState: { values: true }, callback: ({ values }) => catchUp(values) });
  }, [form, shownDay]);
}
