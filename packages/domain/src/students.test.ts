import { expect, it } from 'vitest';
import {
  authorName,
  canChangeEntry,
  canEditGoals,
  canRecord,
  currentIep,
  distinguishingLabel,
} from './index';
import { aGoal, anEntry, anIep, aRecord, aStudent, IEP_ID, OWNER_ID } from './testing/builders';

const labelsOf = (...students) => students.map((student) => distinguishingLabel(student, students));
const entry = anEntry(aGoal(), '2026-03-02');

it('labels only students who share a name, by the first thing that tells them apart', () => {
  expect(labelsOf(aStudent(), aStudent({ firstName: 'Ava' }))).toEqual([null, null]);
  expect(labelsOf(aStudent({ firstName: 'José' }), aStudent({ firstName: 'jose', grade: 'K' }))).toEqual([
    'Grade 3',
    'Kindergarten',
  ]);
  expect(labelsOf(aStudent({ externalId: '1' }), aStudent({ externalId: '2' }))).toEqual(['ID 1', 'ID 2']);
  expect(labelsOf(aStudent(), aStudent())).toEqual(['no. 1', 'no. 2']);
});

it('names an author by the sheet’s label, the team, or else the role', () => {
  expect(authorName(aRecord(), { ...entry, authorLabel: 'Ms. Lee' })).toBe('Ms. Lee');
  expect(authorName(aRecord(), entry)).toBe('Dana Rivera');
  expect(authorName(aRecord(), { ...entry, authorId: null, authorRole: 'aide' })).toBe('Aide');
});

it('lets a team member record and change their own entries, but not goals', () => {
  const record = aRecord({ role: 'slp' });
  expect([canRecord(record), canEditGoals(record, IEP_ID)]).toEqual([true, false]);
  expect([canChangeEntry(record, entry, OWNER_ID), canChangeEntry(record, entry, 'another')]).toEqual([
    true,
    false,
  ]);
  expect(canChangeEntry(record, { ...entry, voidReason: 'Wrong student' }, OWNER_ID)).toBe(false);
});

it('makes an archived IEP read-only, and still shows it', () => {
  const record = aRecord({ ieps: [anIep({ status: 'archived' })] });
  expect([canRecord(record), canEditGoals(record, IEP_ID), canChangeEntry(record, entry, OWNER_ID)]).toEqual([
    false,
    false,
    false,
  ]);
  expect(currentIep(record).id).toBe(IEP_ID);
});
