import { ReportOptions, type StudentRecord } from '@iep/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { EmptyState, Loading } from '@/ui/status';

import { messageOf } from '@/ui/Toast';
import { toReportOptions, type ReportControl, type ReportValues } from './report-values';
import { useMakeReport } from './useMakeReport';

const TYPING_PAUSE_MS = 250;

/** The PDF as the form stands, remade after each pause in typing. */
export function LivePreview({ record, control }: { record: StudentRecord; control: ReportControl }) {
  const values = useWatch({ control }) as ReportValues;
  const makeReport = useMakeReport(record);
  const [preview, setPreview] = useState<{ bytes: Uint8Array } | { problem: string } | null>(null);

  useEffect(() => {
    let current = true;
    const remake = async () => ({
      bytes: (await makeReport(v.parse(ReportOptions, toReportOptions(record, values)))).bytes,
    });
    const timeout = setTimeout(async () => {
      const next = await remake().catch((error: unknown) => ({ problem: messageOf(error) }));
      if (current) setPreview(next);
    }, TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timeout);
    };
  }, [makeReport, record, values]);

  return (
    <View role="region" aria-label="Preview" style={{ flex: 1 }}>
      {!preview && <Loading label="Preparing the preview" />}
      {preview &&
        ('bytes' in preview ? (
          <PdfPages bytes={preview.bytes} />
        ) : (
          <EmptyState icon="report" title="No preview" message={preview.problem} />
        ))}
    </View>
  );
}
