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

  /** Runs once the draft is gone; usually it leaves the screen. */
  onSaved?: (input: Output, values: Values) => void;
}

interface Draft<Values> {
  /** What the form held before anything was typed. */
  base: Values;
  values: Values;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * A form whose typing is kept on the device until it is saved, so that leaving or restarting loses nothing.
 * Forms with one key, further down the stack or in another tab, show one draft, so it is saved only once.
 */
export function useDraftedForm<Values extends FieldValues, Output>(
  options: DraftedFormOptions<Values, Output>,
) {
  const { blank, draftKey, studentId, save, onSaved, ...formOptions } = options;
  const drafts = useDrafts();

  const isDraft = ({ base, values }: Draft<Values>) => !isSame(values, base);
  const readDraft = () => drafts.get<Draft<Values>>(draftKey);

  function opening() {
    const draft = readDraft();
    if (draft && isDraft(draft)) return { ...draft, isRestored: true };
    const base = blank();
    return { base, values: base, isRestored: false };
  }
  const [opened, setOpened] = useState(opening);
  /** The draft as this form last wrote or read it. */
  const known = useRef(readDraft());
  const saved = useRef(false);

  const schemaForm = useSchemaForm<Values, Output>({
    ...formOptions,
    initial: opened.values,
    async save(input, values) {
      // The screen takes a moment to leave, and a tap in that moment must not save again.
      if (saved.current) return;

      await save(input, values);
      saved.current = true;
      // After a slow save, the draft may belong to a form that was opened since.
      if (isSame(readDraft(), known.current)) drafts.remove(draftKey);
      onSaved?.(input, values);
    },
  });
  const { form, setFailure, submit } = schemaForm;

  function write(draft: Draft<Values> | undefined) {
    known.current = draft && structuredClone(draft);
    if (draft) drafts.set(draftKey, known.current, studentId);
    else drafts.remove(draftKey);
  }

  const isReopening = useRef(false);
  function reopen() {
    const next = opening();
    known.current = readDraft();
    setOpened(next);
    setFailure(null);
    isReopening.current = true;
    form.reset(next.values);
    isReopening.current = false;
  }

  const onTyping = useEffectEvent((values: Values) => {
    const draft = { base: opened.base, values };
    if (!saved.current && !isReopening.current) write(isDraft(draft) ? draft : undefined);
  });
  const onDraftsChanging = useEffectEvent(() => {
    if (!saved.current && !isSame(readDraft(), known.current)) reopen();
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => onTyping(values) }),
    [form],
  );
  useEffect(() => drafts.subscribe(() => onDraftsChanging()), [drafts]);

  function discardDraft() {
    write(undefined);
    reopen();
  }

  /** After a conflict: saves only what was changed here, over what is stored now. */
  function saveChanges(adjust = (values: Values) => values) {
    const changes = Object.entries(form.getValues()).filter(
      ([name, value]) => !isSame(value, opened.base[name]),
    );
    const base = blank();
    write({ base, values: adjust({ ...base, ...Object.fromEntries(changes) }) });
    reopen();
    void submit();
  }

  return { ...schemaForm, restored: opened.isRestored ? opened.values : null, discardDraft, saveChanges };
}
