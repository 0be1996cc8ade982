import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Person } from '../../testing/api-client';
import { addLink } from '../../testing/links';
import { aGroup, saveCalendar } from '../../testing/planners';
import { aComment, addParent, aReview, issue, saveReporting } from '../../testing/reports';
import { addAccommodation, addService } from '../../testing/services';
import { addStudent } from '../../testing/students';
import { invite, offerHandover } from '../../testing/teams';
import type { TestServer } from '../../testing/test-server';

/** A word for each part of a record, found nowhere else, so that a reply that holds it is known to leak. */
export type Marks = Record<'name' | 'goal' | 'team' | 'owner' | 'report' | 'endedReport', string>;

/** A student with one of everything, a colleague who is asked to take over, and a parent. */
export async function addMarkedRecord(server: TestServer, owner: Person, marks: Marks) {
  const student = await addStudent(owner);
  const { id, iepId, goalId, objectiveId, path } = student;
  const colleague = await server.join(student, 'ot');
  const parent = await addParent(student, await server.signIn());
  const service = await addService(student, { name: marks.team });
  const accommodation = await addAccommodation(student, { text: marks.team });
  const link = await addLink(server, student, { label: marks.owner });
  const entry = await student.addEntry(colleague, { note: marks.team });
  const voided = await student.addEntry(colleague);
  const comment = aComment(student, colleague, { text: marks.team });
  const review = aReview(student, { notes: marks.owner });
  const group = aGroup(owner, [student], { name: marks.owner });
  const invited = await invite([student], `${marks.owner}@school.example`);
  const [importId, unusedGoalId] = [randomUUID(), randomUUID()];
  const correction = {
    at: entry.body.recordedAt,
    by: 'Aide',
    action: 'edited',
    subject: marks.owner,
    changes: [],
  };
  const put = async (to: string, body: object) => (await owner.put(to, body)).outcome;

  const outcomes = [
    link.outcome,
    invited.outcome,
    await student.edit({
      firstName: marks.name,
      school: marks.team,
      externalId: marks.team,
      note: marks.owner,
    }),
    await student.editGoal({ text: `${marks.name} reads ${marks.goal}` }),
    await put(`${path}/goals/${unusedGoalId}`, { ...student.goalForm, text: marks.team, objectives: [] }),
    await put(`${voided.path}/void`, { reason: marks.team }),
    await put(`/imports/${importId}${path}`, {
      source: importId,
      label: marks.owner,
      corrections: [correction],
    }),
    await link.anEntry({ note: marks.team }).send(),
    await comment.save(),
    await review.save(),
    await group.save(),
    await saveCalendar(owner),
    await saveReporting(owner),
    await offerHandover([student], colleague),
  ];
  expect(outcomes).toEqual(outcomes.map(() => '200'));

  const superseded = await issue(student, { fileName: marks.endedReport });
  const withdrawn = await issue(student, { fileName: marks.endedReport });
  expect(await withdrawn.remove()).toBe('200');
  const report = await issue(student, { fileName: marks.report, supersedesId: superseded.id });

  return {
    ...student,
    ...{ colleague, parent, service, accommodation, link, entry, comment, review, group, invited, report },
    /** A path's `{name}` is filled from here, unless its sample gives another. */
    ids: {
      ...{ id, iepId, goalId, objectiveId, unusedGoalId, importId },
      ...{ entryId: entry.id, voidedEntryId: voided.id, commentId: comment.id, reviewId: review.id },
      ...{ serviceId: service.id, accommodationId: accommodation.id, linkId: link.id, groupId: group.id },
      ...{ reportId: report.id, supersededId: superseded.id, withdrawnId: withdrawn.id },
      ...{ inviteId: invited.id, userId: colleague.id, parentId: parent.id },
    },
  };
}
