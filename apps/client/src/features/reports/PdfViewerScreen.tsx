import { canEditStudent } from '@iep/domain';
import { buildReport, reportContent } from '@iep/report';
import { Redirect } from 'expo-router';
import { useDrafts } from '@/data';
import { IssueButton, type Issuable } from '@/parts/issuing';
import { paths } from '@/parts/paths';
import { DocumentViewer } from '@/parts/pdf/DocumentViewer';
import { useStudentLabel } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { useToast } from '@/ui/Toast';
import { notesKey } from './report-values';
import { useGeneratedReport, type Generated } from './ReportLayout';

const issuable = ({ record: shown, options }: Generated): Issuable => ({
  ...options,
  reviewMark: null,
  build(record, context) {
    const [model, seen] = [buildReport(record, options, context), buildReport(shown, options, context)];
    if (JSON.stringify(reportContent(model)) === JSON.stringify(reportContent(seen))) return model;
    throw new Error('The data changed after this report was made. Go back and generate it again.');
  },
});

function PdfViewer({ record }: RecordProps) {
  const [generated] = useGeneratedReport();
  const drafts = useDrafts();
  const toast = useToast();
  const name = useStudentLabel(record.student);
  const builder = paths.report(record.student.id);
  if (!generated) return <Redirect href={builder} />;

  const { file, options } = generated;
  const forgetNotes = () => drafts.remove(notesKey(record.student.id));
  return (
    <DocumentViewer
      title={name}
      subtitle="Progress report"
      parent={builder}
      file={file}
      content={file.content}
      options={
        canEditStudent(record) && (
          <IssueButton
            record={record}
            report={issuable(generated)}
            caution={
              options.fullName ? 'The full name that you typed is stored in the issued report.' : undefined
            }
            onIssued={forgetNotes}
          />
        )
      }
      subject={{ document: 'report', studentIds: [record.student.id] }}
      onSaved={() => {
        forgetNotes();
        toast({ message: 'Report saved' });
      }}
    />
  );
}

export const PdfViewerScreen = withRecord(PdfViewer);
