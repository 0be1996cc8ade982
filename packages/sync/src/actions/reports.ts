import type { CommentInput, IssueInput, ReviewInput, StudentRecord } from '@iep/domain';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Send } from '../api/api';
import { routes } from '../api/routes';
import type { Online } from './online';

type MakeReport = (
  record: StudentRecord,
) => Promise<Omit<IssueInput, 'cursor' | 'pdf'> & { pdf: Uint8Array }>;

export const reportActions = ({ change, remove, settledCopy, requireSent }: Online, send: Send) => ({
  async saveComment(studentId: string, commentId: string, input: CommentInput) {
    await change([studentId], routes.saveComment(studentId, commentId, input));
  },
  deleteComment: (studentId: string, commentId: string) =>
    remove(studentId, routes.deleteComment(studentId, commentId)),
  async saveReview(studentId: string, reviewId: string, input: ReviewInput) {
    await change([studentId], routes.saveReview(studentId, reviewId, input));
  },

  /** `make` gets the record as the server has it now, and may throw to stop. */
  async issueReport(studentId: string, reportId: string, make: MakeReport) {
    const { record, cursor } = await settledCopy(studentId);
    const { pdf, ...report } = await make(record);
    // Another screen or tab may have recorded something meanwhile.
    requireSent(studentId);
    const input = { ...report, cursor, pdf: fromByteArray(pdf) };
    await change([studentId], routes.issueReport(studentId, reportId, input));
  },
  withdrawReport: (studentId: string, reportId: string) =>
    remove(studentId, routes.withdrawReport(studentId, reportId)),

  /** These two are never stored on the device. */
  async fetchReport(studentId: string, reportId: string) {
    const { fileName, pdf, model } = await send(routes.report(studentId, reportId));
    return { fileName, pdf: toByteArray(pdf), model };
  },
  fetchFamily: () => send(routes.family()),

  /** With the record as the server has it now, which they lead up to. */
  async fetchCorrections(studentId: string) {
    const { record } = await settledCopy(studentId);
    return { record, ...(await send(routes.corrections(studentId))) };
  },
});
