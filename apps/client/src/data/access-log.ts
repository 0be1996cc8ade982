import type { DocumentKind } from '@iep/domain';
import { useEffect } from 'react';
import { canShareFiles, printPdf, saveFile, shareFile, type OutputFile } from '@/platform/files';
import { useSignIn } from './session';

/** What a file is, and whose records it holds. */
export interface FileSubject {
  document: DocumentKind;
  studentIds: string[];
}

/** Logs that these students' records are on screen. It runs after drawing, and nothing waits for it. */
export function useViewed(studentIds: string[]) {
  const { noteView } = useSignIn().workspace.actions;
  const listed = studentIds.join();
  useEffect(() => {
    if (listed) void noteView(listed.split(','));
  }, [noteView, listed]);
}

/** The only way that a file leaves the app, so that each is in its students' history. */
export function useExport({ document, studentIds }: FileSubject) {
  const { noteExport } = useSignIn().workspace.actions;
  return {
    canShare: canShareFiles(),
    /** False if the user canceled. */
    async save(file: OutputFile) {
      const wasSaved = await saveFile(file);
      if (wasSaved) await noteExport('saved', document, studentIds);
      return wasSaved;
    },
    // A phone does not say how its share or print sheet ended, so these are logged as it opens.
    share: (file: OutputFile) => Promise.all([noteExport('shared', document, studentIds), shareFile(file)]),
    print: (file: OutputFile) => Promise.all([noteExport('printed', document, studentIds), printPdf(file)]),
  };
}

/** `useExport` for a file that is ready before it is saved, which also logs that it was made. */
export function useMadeFile(subject: FileSubject) {
  const { noteExport } = useSignIn().workspace.actions;
  const { document } = subject;
  const listed = subject.studentIds.join();
  useEffect(() => {
    // An issued report is not made here, and the server has logged its download.
    if (listed && document !== 'issued_report') void noteExport('made', document, listed.split(','));
  }, [noteExport, document, listed]);
  return useExport(subject);
}
