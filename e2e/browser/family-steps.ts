import { randomUUID } from 'node:crypto';
import { blankReview, buildReviewedReport, frozenModel, reportContent, reportFileName } from '@iep/report';
import { renderReportOnNode } from '@iep/report/node';
import { expect } from '@playwright/test';
import { signIn } from '../../apps/server/src/testing/api-client';
import { signUp, YEAR } from '../journeys/steps';

export const SPRING = { from: `${YEAR}-02-01`, to: `${YEAR}-04-30` };
export const SPRING_DATES = new RegExp(`^Feb 1, ${YEAR} – Apr 30, ${YEAR}`);

/** The teacher's other device, which talks to the API alone. */
export async function deskOf(server, teacher) {
  const api = await signIn(server, teacher.email);
  async function read(firstName) {
    const { students } = (await api.get('/caseload')).body;
    const copies = await Promise.all(students.map(({ id }) => api.get(`/students/${id}/changes?since=`)));
    return copies.map(({ body }) => body).find(({ plan }) => plan.student.firstName === firstName);
  }
  async function issue({
    firstName = 'Sam',
    supersedesId = null,
    notes = null,
    language = 'en',
    range = SPRING,
  } = {}) {
    const { plan, entries, cursor } = await read(firstName);
    const model = buildReviewedReport(
      { ...plan, entries },
      { ...blankReview(range, language), notes },
      { preparedOn: range.to, preparedBy: 'Dana Rivera' },
    );
    const pdf = Buffer.from(await renderReportOnNode(model));
    const [studentId, id] = [plan.student.id, randomUUID()];
    const { outcome } = await api.put(`/students/${studentId}/reports/${id}`, {
      ...{ ...range, language, cursor, supersedesId, fileName: reportFileName(model) },
      pdf: pdf.toString('base64'),
      model: frozenModel(reportContent(model)),
    });
    expect(outcome).toBe('200');
    return { studentId, id, pdf };
  }
  return { ...api, read, issue };
}

/** From a student's page, and ends on their Team tab. Returns the link that the parent is emailed. */
export async function inviteFamily(teacher, parent): Promise<string> {
  await teacher.press('Team');
  await teacher.press('Invite family');
  await teacher.type('Parent’s or guardian’s email', parent.email);
  await teacher.press('Send invite');
  await teacher.see('Invite sent');
  await teacher.press('Done');
  return /http\S+/.exec(await parent.lastEmail())[0];
}

/** Leaves a new parent at their child's reports. */
export async function joinAsParent(parent, link: string) {
  await parent.page.goto(link);
  await signUp(parent, 'Maya Kim');
  await parent.press('Accept invite');
  await parent.see('Sam K.');
}
