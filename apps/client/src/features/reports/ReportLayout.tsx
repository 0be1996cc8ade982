import { Stack } from 'expo-router';
import { createContext, use, useState } from 'react';
import type { MadeReport } from './useMakeReport';

type GeneratedReport = [file: MadeReport | null, setFile: (file: MadeReport) => void];

const GeneratedReportContext = createContext<GeneratedReport>([null, () => {}]);

export const useGeneratedReport = () => use(GeneratedReportContext);

/** Hands the PDF from the builder to the viewer in memory, so that it is gone once both are closed. */
export function ReportLayout() {
  return (
    <GeneratedReportContext value={useState<MadeReport | null>(null)}>
      <Stack screenOptions={{ headerShown: false }} />
    </GeneratedReportContext>
  );
}
