import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { contentKey } from './likeness';
import type { Merge } from './merge';

/**
 * The same for every reading of one file, so it leaves out ids and times. What was left out counts too, so that
 * a file can be imported again once its problem is solved.
 */
export function fingerprintOf({ found, problems }: Merge): string {
  const { student, ieps, goals, services, accommodations, comments, reports, corrections } = found;
  const subjects = new Map<string | null, number>(
    goals.flatMap((goal) => [goal, ...goal.objectives]).map(({ id }, index) => [id, index]),
  );
  const content = JSON.stringify([
    [student.firstName, student.lastInitial, student.externalId, student.grade, student.school],
    ieps.map((iep) => iep.datesAssumed || iep.startDate + iep.endDate),
    goals.map((goal) => [goal.text, goal.measure, goal.objectives.map(({ text }) => text)]),
    [services.map(({ name }) => name), [...accommodations, ...comments].map(({ text }) => text)],
    [reports.map(({ issuedAt }) => issuedAt), corrections?.length, [...problems]],
    found.entries
      .map((entry) => `${subjects.get(entry.objectiveId ?? entry.goalId)}|${contentKey(entry)}`)
      .sort(),
  ]);
  return bytesToHex(sha256(strToU8(content)));
}
