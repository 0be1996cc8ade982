import type { Language, StudentRecord } from '@iep/domain';
import type { GoalDraft, ReportDraft, ReviewChoices } from '@iep/report';
import { useDraft, useDrafts } from '@/data';
import { goalChoice, storedReview } from './choices';
import { hasDataChanged } from './review-state';
import { unsavedKey } from './unsaved';

/** By goal. A null narrative is a draft that this device never saw, and that the data has since changed. */
type TypedOver = Partial<Record<string, { language: Language; narrative: string | null }>>;

/** Remembers the draft that each edited narrative replaced, to tell when the typed one may be out of date. */
export function useTypedOver(record: StudentRecord, choices: ReviewChoices, draft: ReportDraft) {
  const drafts = useDrafts();
  const key = `typed-over:${unsavedKey(record, choices)}`;
  const kept = useDraft<TypedOver>(key);
  const { language } = choices;
  const wasOvertaken = hasDataChanged(record, storedReview(record, choices));

  function typedOver({ goal, narrative }: GoalDraft) {
    if (goalChoice(choices, goal.id).narrative === null) return { language, narrative };
    return kept?.[goal.id] ?? { language, narrative: wasOvertaken ? null : narrative };
  }

  function keep(next: ReviewChoices, basisOf: typeof typedOver) {
    const edited = draft.goals.filter(({ goal }) => goalChoice(next, goal.id).narrative !== null);
    if (edited.length === 0) return drafts.remove(key);
    const bases = Object.fromEntries(edited.map((each) => [each.goal.id, basisOf(each)]));
    if (JSON.stringify(bases) !== JSON.stringify(kept)) drafts.set(key, bases, record.student.id);
  }

  return {
    changeSinceTyping(drafted: GoalDraft): 'language' | 'data' | null {
      const basis = typedOver(drafted);
      if (basis.language !== language) return 'language';
      return basis.narrative === drafted.narrative ? null : 'data';
    },
    onChange: (next: ReviewChoices) => keep(next, typedOver),
    onConfirmed: () => keep(choices, ({ narrative }) => ({ language, narrative })),
  };
}
