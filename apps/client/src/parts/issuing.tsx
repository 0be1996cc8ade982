import {
  formatDateOfInstant,
  type DateRange,
  type IssuedReport,
  type Language,
  type Plan,
  type StudentRecord,
} from '@iep/domain';
import { frozenModel, type ReportContext, type ReportModel } from '@iep/report';
import { useState } from 'react';
import { newId, useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { reportFile } from './report-file';
import { useStudentLabel } from './student-labels';
import { usePaywall } from './subscription';
import { useReportContext } from './useReportContext';

export interface Issuable extends DateRange {
  language: Language;
  reviewMark: string | null;
  /** Gets the record as the server has it, and throws if that is no longer what the teacher saw. */
  build: (record: StudentRecord, context: ReportContext) => ReportModel;
}

export const haveSameDates = (a: DateRange, b: DateRange): boolean => a.from === b.from && a.to === b.to;

/** The reports of these dates that family can read. */
export const standingReports = ({ reports }: Plan, range: DateRange): IssuedReport[] =>
  reports.filter((report) => report.status === 'issued' && haveSameDates(report, range));

export const reportReplacedBy = (plan: Plan, report: Issuable): IssuedReport | undefined =>
  standingReports(plan, report).find(({ language }) => language === report.language);

/** Thrown inside an issue to end it quietly, when an earlier try or another device got there first. */
class IssuedAlready extends Error {}

export function useIssuing() {
  const { issueReport } = useActions();
  const { preparedOn, preparedBy } = useReportContext();
  return async function issue(studentId: string, report: Issuable): Promise<void> {
    const { from, to, language, reviewMark } = report;
    await issueReport(studentId, newId(), async (record) => {
      const replaced = reportReplacedBy(record, report);
      if (reviewMark !== null && replaced?.reviewMark === reviewMark) throw new IssuedAlready();
      const { name, bytes, content } = await reportFile(report.build(record, { preparedOn, preparedBy }));
      const file = { fileName: name, pdf: bytes, model: frozenModel(content) };
      return { from, to, language, reviewMark, supersedesId: replaced?.id ?? null, ...file };
    }).catch((error: unknown) => {
      if (!(error instanceof IssuedAlready)) throw error;
    });
  };
}

interface IssueButtonProps {
  record: StudentRecord;
  report: Issuable;
  /** One more thing to know before issuing. */
  caution?: string;
  onIssued?: () => void;
}

export function IssueButton({ record, report, caution, onIssued }: IssueButtonProps) {
  const [asking, setAsking] = useState(false);
  const issue = useIssuing();
  const paywall = usePaywall();
  const toast = useToast();
  const name = useStudentLabel(record.student);
  const replaced = reportReplacedBy(record, report);

  async function confirm() {
    await issue(record.student.id, report);
    toast({ message: 'Report issued' });
    onIssued?.();
  }

  return (
    <>
      <Button kind="soft" label="Issue" onPress={paywall(() => setAsking(true))} />
      {asking && (
        <ConfirmDialog
          title={`Issue the report for ${name}?`}
          message="It is kept exactly as it is now. The team, and any family you have invited, will see it. You can withdraw it later."
          confirmLabel="Issue report"
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          {replaced && (
            <Notice
              message={`It replaces the report for these dates that was issued on ${formatDateOfInstant(replaced.issuedAt)}.`}
            />
          )}
          {caution && <Notice tone="caution" message={caution} />}
        </ConfirmDialog>
      )}
    </>
  );
}
