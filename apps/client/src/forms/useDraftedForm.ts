import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDrafts } from '@/data';
import { useSchemaForm, type SchemaFormOptions } from './useSchemaForm';

interface DraftedFormOptions<Values extends FieldValues, Output> extends Omit<
  SchemaFormOptions<Values, Output>,
  'initial'
> {
  /** The form as it stands without a draft. */
  blank: () => Values;
  draftKey: string;
  /** The draft is removed from the device along with this student. */
  studentId?: string;
  /** By default, any change is. */
  isWorthKeeping?: (values: Values) => boolean;
  /** Runs once the draft is gone; usually it leaves the screen. */
  onSaved?: (input: Output, values: Values) => void;
}

/** A form whose typing is kept on the device until it is saved, so that leaving or restarting loses nothing. */
export function useDraftedForm<Values extends FieldValues, Output>(
  options: DraftedFormOptions<Values, Output>,
) {
  const { blank, draftKey, studentId, isWorthKeeping, save, onSaved, ...formOptions } = options;
  const drafts = useDrafts();
  const [untouched, setUntouched] = useState(blank);
  const isDraft = (values: Values) =>
    isWorthKeeping?.(values) ?? JSON.stringify(values) !== JSON.stringify(untouched);
  const [restored, setRestored] = useState(() => {
    const draft = drafts.get<Values>(draftKey);
    return draft && isDraft(draft) ? draft : null;
  });
  const saved = useRef(false);

  const schemaForm = useSchemaForm<Values, Output>({
    ...formOptions,
    initial: { ...untouched, ...restored },
    async save(input, values) {
      // The screen takes a moment to leave, and a tap in that moment must not save again.
      if (saved.current) return;
      await save(input, values);
      saved.current = true;
      drafts.remove(draftKey);
      onSaved?.(input, values);
    },
  });
  const { form, setFailure } = schemaForm;

  const keep = useEffectEvent((values: Values) => {
    if (saved.current) return;
    if (isDraft(values)) drafts.set(draftKey, structuredClone(values), studentId);
    else drafts.remove(draftKey);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form],
  );

  function discardDraft() {
    const fresh = blank();
    setUntouched(fresh);
    setRestored(null);
    setFailure(null);
    form.reset(fresh);
    drafts.remove(draftKey);
  }

  return { ...schemaForm, draftWasRestored: restored !== null, discardDraft };
}
