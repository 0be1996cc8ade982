import { isDeepStrictEqual } from 'node:util';
import type { StudentRecord } from '@iep/domain';
import { buildReport } from '@iep/report';
import { ensure } from '../broken';
import type { Student } from '../world/school';
import type { World } from '../world/world';

/** It leaves some entries out at each end. */
const RANGE = { from: '2027-02-25', to: '2027-03-09' };

/** Added up from what people typed and the server acknowledged. */
function expectedTotals({ model }: World, student: Student) {
  const totals = { minutes: 0, entries: 0, scored: 0, correct: 0, attempts: 0 };
  for (const { change, isDeleted, isVoided } of model.entries.values()) {
    const { content } = change;
    if (change.student !== student || isDeleted || !content) continue;
    if (content.sessionDate < RANGE.from || content.sessionDate > RANGE.to) continue;
    totals.minutes += content.sdiMinutes;
    totals.entries += 1;
    if (isVoided || content.attempts === null) continue;
    totals.scored += 1;
    totals.correct += content.correct ?? 0;
    totals.attempts += content.attempts;
  }
  return totals;
}

export function checkReport(world: World, student: Student, record: StudentRecord, where: string) {
  const { minutes, goals } = buildReport(
    record,
    {
      ...RANGE,
      goalIds: [student.goalId],
      notes: null,
      fullName: null,
      includeEntryNotes: false,
      includeBreakEvidence: false,
      language: 'en',
    },
    { preparedOn: RANGE.to, preparedBy: null },
  );
  const [goal] = goals;
  const pooled = goal?.pooled ?? { correct: 0, attempts: 0 };
  const reported = { minutes: minutes.total, entries: goal?.count, scored: goal?.scored, ...pooled };
  const expected = expectedTotals(world, student);
  const detail = `The report of ${where} has ${JSON.stringify(reported)}, not ${JSON.stringify(expected)}.`;
  ensure(isDeepStrictEqual(reported, expected), 'reports add up', detail);
}
