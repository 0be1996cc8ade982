import { goalTitle, type DateRange, type StudentRecord } from '@iep/domain';
import { buildReviewedReport, type ReviewChoices } from '@iep/report';
import { useCallback, useMemo } from 'react';
import { useDraft, useDrafts } from '@/data';
import { reportFile } from '@/parts/report-file';
import { usePaywall } from '@/parts/subscription';
import { useReportContext } from '@/parts/useReportContext';
import { fingerprint, goalChoice, narrativeProblem, notesProblem, storedChoices } from './choices';
import { draftOf, reviewState } from './review-state';
import { hasEdits, unsavedKey, type Unsaved } from './unsaved';
import { useSaveReview } from './useSaveReview';

export type ReviewWork = ReturnType<typeof useReview>;

/** One student's review for a range of dates: what the server has, with this device's edits over it. */
export function useReview(record: StudentRecord, range: DateRange) {
  const drafts = useDrafts();
  const paywall = usePaywall();
  const save = useSaveReview();
  const context = useReportContext();
  const key = unsavedKey(record, range);
  const unsaved = useDraft<Unsaved>(key);
  const stored = useMemo(() => storedChoices(record, range), [record, range]);
  const choices = unsaved?.choices ?? stored;
  const draft = draftOf(record, range, choices.language);

  const write = (edits: Unsaved) => drafts.set(key, edits, record.student.id);

  function change(next: ReviewChoices) {
    if (fingerprint(next) === fingerprint(stored)) return drafts.remove(key);
    write({ choices: next, known: hasEdits(record, unsaved) ? unsaved.known : [fingerprint(stored)] });
  }

  function firstProblem(): string | undefined {
    const goals = draft.goals.map(({ goal }) => ({ goal, choice: goalChoice(choices, goal.id) }));
    if (goals.length > 0 && goals.every(({ choice }) => choice.leftOut)) return 'Include at least one goal.';
    const problems = [
      ...goals.map(({ goal, choice }) => [goalTitle(goal), narrativeProblem(choice)]),
      ['Notes for the family', notesProblem(choices.notes)],
    ];
    return problems.find(([, problem]) => problem)?.join(': ');
  }

  return {
    record,
    choices,
    draft,
    state: reviewState(record, range, unsaved),

    makeFile: useCallback(
      async () => reportFile(buildReviewedReport(record, choices, context)),
      [record, choices, context],
    ),
    change: (next: ReviewChoices) => paywall(() => change(next))(),
    discardEdits() {
      drafts.remove(key);
      return () => unsaved && write(unsaved);
    },
    keepMine: () => write({ choices, known: [fingerprint(stored)] }),
    async confirm() {
      const problem = firstProblem();
      if (problem) throw new Error(problem);
      await save(record, range, draft.digest);
    },
  };
}
