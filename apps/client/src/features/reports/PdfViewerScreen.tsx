import { Redirect } from 'expo-router';
import { useDrafts } from '@/data';
import { paths } from '@/parts/paths';
import { DocumentViewer } from '@/parts/pdf/DocumentViewer';
import { useStudentLabel } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { useToast } from '@/ui/Toast';
import { notesKey } from './report-values';
import { useGeneratedReport } from './ReportLayout';

function PdfViewer({ record }: RecordProps) {
  const [file] = useGeneratedReport();
  const drafts = useDrafts();
  const toast = useToast();
  const name = useStudentLabel(record.student);
  const builder = paths.report(record.student.id);
  if (!file) return <Redirect href={builder} />;
  return (
    <DocumentViewer
      title={name}
      subtitle="Progress report"
      parent={builder}
      file={file}
      content={file.content}
      onSaved={() => {
        drafts.remove(notesKey(record.student.id));
        toast({ message: 'Report saved' });
      }}
    />
  );
}

export const PdfViewerScreen = withRecord(PdfViewer);
