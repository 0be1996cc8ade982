import { AREA_LABELS, MOST_OBJECTIVES, readGoalWording, type Student } from '@iep/domain';
import type * as Bank from '@iep/suggestions/bank';
import { useState } from 'react';
import { Dialog } from '@/ui/Dialog';
import { BankChoice } from './BankChoice';
import { BankList, type BankSearch } from './BankList';
import { objectiveValues, type GoalFormApi } from './goal-values';
import { withProposal } from './proposed-values';
import type { Suggestion } from './Suggestions';
import { useFill } from './useFill';

interface GoalBankProps {
  bank: typeof Bank;
  form: GoalFormApi;
  student: Student;
  onClose: () => void;
}

export function GoalBank({ bank, form, student, onClose }: GoalBankProps) {
  const fill = useFill(form);
  const [search, setSearch] = useState<BankSearch>({ query: '', area: null });
  const [chosen, setChosen] = useState<Bank.BankGoal | null>(null);

  function start({ area, title, text: template }: Bank.BankGoal, text: string, suggested: Suggestion[]) {
    const values = withProposal(
      { ...form.getValues(), text, title, baseline: '' },
      { ...readGoalWording(template), area },
    );
    const added = suggested.map((each) => objectiveValues({ ...each, source: 'ai' }));
    onClose();
    fill({ ...values, objectives: [...values.objectives, ...added] }, 'Template added. Edit it to fit.');
  }

  const hasRoom = (added: Suggestion[]) =>
    form.getValues('objectives').length + added.length <= MOST_OBJECTIVES;
  const objectives = chosen ? bank.bankObjectives(chosen) : [];
  return (
    <Dialog
      flush
      title={chosen?.title ?? (search.area ? `Goal bank: ${AREA_LABELS[search.area]}` : 'Goal bank')}
      onClose={onClose}
    >
      {chosen ? (
        <BankChoice
          text={chosen.text}
          objectives={hasRoom(objectives) ? objectives : []}
          student={student}
          replaces={form.getValues('text').trim() !== ''}
          onUse={(text, suggested) => start(chosen, text, suggested)}
          onBack={() => setChosen(null)}
        />
      ) : (
        <BankList
          search={search}
          found={bank.findBankGoals(search.query, search.area)}
          onSearch={setSearch}
          onChoose={setChosen}
        />
      )}
    </Dialog>
  );
}
