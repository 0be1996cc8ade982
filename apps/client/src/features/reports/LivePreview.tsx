import { ReportOptions, type StudentRecord } from '@iep/domain';
import { buildReport } from '@iep/report';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { PdfPreview } from '@/parts/pdf/PdfPreview';
import { reportFile } from '@/parts/report-file';
import { useReportContext } from '@/parts/useReportContext';
import { toReportOptions, type ReportControl, type ReportValues } from './report-values';

export function LivePreview({ record, control }: { record: StudentRecord; control: ReportControl }) {
  const values = useWatch({ control }) as ReportValues;
  const context = useReportContext();
  const make = useCallback(
    async () =>
      reportFile(buildReport(record, v.parse(ReportOptions, toReportOptions(record, values)), context)),
    [record, values, context],
  );
  return <PdfPreview make={make} />;
}
