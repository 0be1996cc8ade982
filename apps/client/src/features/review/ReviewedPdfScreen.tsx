import { useCallback } from 'react';
import { View } from 'react-native';
import { IssueButton, reportReplacedBy } from '@/parts/issuing';
import { paths } from '@/parts/paths';
import { DocumentViewer } from '@/parts/pdf/DocumentViewer';
import { usePrepared } from '@/parts/pdf/usePrepared';
import { useStudentLabel } from '@/parts/student-labels';
import { useReportContext } from '@/parts/useReportContext';
import { Button } from '@/ui/Button';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { Screen } from '@/ui/Screen';
import { Loading, Notice, WholeScreenState } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { withOwnedRange, type OwnedRangeProps } from './periods';
import { fingerprint, storedReview } from './work/choices';
import { isConfirmed, issuableOf } from './work/review-state';
import { useReview } from './work/useReview';

/** Until the review is confirmed, its PDF can be looked at and nothing more. */
function ReviewedPdf({ record, range }: OwnedRangeProps) {
  const toast = useToast();
  const { state, choices, draft, makeFile } = useReview(record, range);
  // The last file stays while the next is made, and may be saved only if it says what was confirmed.
  const says = draft.digest + fingerprint(choices) + JSON.stringify(useReportContext().draftAsOf);
  const outcome = usePrepared(useCallback(async () => ({ ...(await makeFile()), says }), [makeFile, says]));
  const stored = storedReview(record, range);
  const studentId = record.student.id;
  const screen = {
    title: useStudentLabel(record.student),
    subtitle: 'Progress report',
    parent: paths.review(studentId, range),
  };
  const goBack = useGoBack(screen.parent);
  const file = outcome && 'made' in outcome ? outcome.made : null;

  if (file?.says === says && stored && isConfirmed(state)) {
    const report = issuableOf(stored);
    const issued = state === 'issued' && reportReplacedBy(record, report);
    return (
      <DocumentViewer
        {...screen}
        file={file}
        content={file.content}
        options={
          issued ? (
            <Button kind="soft" icon="check" label="Issued" href={paths.issuedReport(studentId, issued.id)} />
          ) : (
            <IssueButton record={record} report={report} />
          )
        }
        subject={{ document: 'report', studentIds: [studentId] }}
        onSaved={() => toast({ message: 'Report saved' })}
      />
    );
  }
  const notice = (
    <Notice
      tone={state === 'data_changed' ? 'caution' : 'neutral'}
      message={`${state === 'data_changed' ? 'The data changed after you confirmed.' : 'This is a preview.'} Confirm the report to save, print or issue it.`}
    >
      <Button kind="plain" label="Back to review" onPress={goBack} />
    </Notice>
  );
  return (
    <Screen {...screen} width="full" footer={!isConfirmed(state) && notice}>
      {outcome && 'problem' in outcome ? (
        <WholeScreenState icon="alert" title="The report could not be made" message={outcome.problem} />
      ) : file && !isConfirmed(state) ? (
        <View style={{ flex: 1 }}>
          <PdfPages bytes={file.bytes} />
        </View>
      ) : (
        <Loading label="Preparing the report" />
      )}
    </Screen>
  );
}

export const ReviewedPdfScreen = withOwnedRange(ReviewedPdf);
