import type { ReportOptions, StudentRecord } from '@iep/domain';
import { Stack } from 'expo-router';
import { createContext, use, useState } from 'react';
import type { ReportFile } from '@/parts/report-file';

export interface Generated {
  file: ReportFile;
  /** What the file was made from. */
  record: StudentRecord;
  options: ReportOptions;
}

type GeneratedReport = [report: Generated | null, setReport: (report: Generated) => void];

const GeneratedReportContext = createContext<GeneratedReport>([null, () => {}]);

export const useGeneratedReport = () => use(GeneratedReportContext);

/** Hands the PDF from the builder to the viewer in memory, so that it is gone once both are closed. */
export function ReportLayout() {
  return (
    <GeneratedReportContext value={useState<Generated | null>(null)}>
      <Stack screenOptions={{ headerShown: false }} />
    </GeneratedReportContext>
  );
}
