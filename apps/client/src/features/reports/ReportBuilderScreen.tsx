import { ReportOptions } from '@iep/domain';
import { buildReport } from '@iep/report';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useDrafts } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { paths } from '@/parts/paths';
import { reportFile } from '@/parts/report-file';
import { useStudentLabel } from '@/parts/student-labels';
import { useReportContext } from '@/parts/useReportContext';
import { today } from '@/parts/useToday';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { prepareViewer } from '@/ui/pdf/PdfPages';
import { Screen, ScreenBody } from '@/ui/Screen';
import { useLayout } from '@/ui/theme';
import { useShortcut } from '@/ui/useShortcut';
import { LivePreview } from './LivePreview';
import { goalsInRange, notesKey, reportValues, toReportOptions } from './report-values';
import { ReportFields } from './ReportFields';
import { useGeneratedReport } from './ReportLayout';

function ReportBuilder({ record }: RecordProps) {
  const router = useRouter();
  const drafts = useDrafts();
  const { twoPanes } = useLayout();
  const context = useReportContext();
  const [, setGenerated] = useGeneratedReport();
  const studentId = record.student.id;

  const state = useSchemaForm({
    schema: ReportOptions,
    initial: { ...reportValues(record, today()), notes: drafts.get<string>(notesKey(studentId)) ?? '' },
    toInput: (values) => toReportOptions(record, values),
    async save(options) {
      if (options.goalIds.length === 0 && goalsInRange(record, options).length > 0)
        throw new Error('Choose at least one goal.');
      prepareViewer();
      setGenerated({ record, options, file: await reportFile(buildReport(record, options, context)) });
      router.push(paths.reportPdf(studentId));
    },
  });
  const { form, control } = state;
  useShortcut('mod+enter', state.submit);
  // The notes are kept until the PDF is saved. The full name must not be stored.
  useEffect(
    () =>
      form.subscribe({
        name: 'notes',
        formState: { values: true },
        callback: ({ values }) => drafts.set(notesKey(studentId), values.notes, studentId),
      }),
    [form, drafts, studentId],
  );

  return (
    <Screen
      title={useStudentLabel(record.student)}
      subtitle="Progress report"
      parent={paths.student(studentId)}
      width="form"
      aside={twoPanes && <LivePreview record={record} control={control} />}
      footer={<SubmitButton state={state} label="Generate report" />}
    >
      <ScreenBody width="form">
        <ReportFields record={record} control={control} setValue={form.setValue} />
      </ScreenBody>
    </Screen>
  );
}

export const ReportBuilderScreen = withRecord(ReportBuilder);
