import { thawModel, type Content } from '@iep/report';
import { useEffect, useState } from 'react';
import { useActions } from '@/data';
import { failureOf, type Failure } from '@/forms/useTask';
import type { OutputFile } from '@/platform/files';
import { watchNetwork } from '@/platform/network';

interface Fetched {
  opened?: { file: OutputFile; content: Content | null };
  failure?: Failure;
}

/** An issued report's stored file. It is fetched at every opening and kept nowhere, so access that ends has ended. */
export function useIssuedFile(studentId: string, reportId: string) {
  const { fetchReport } = useActions();
  const [tries, setTries] = useState(0);
  const request = `${studentId}/${reportId}/${tries}`;
  const [answer, setAnswer] = useState<Fetched & { request?: string }>({});

  useEffect(() => {
    let isWanted = true;
    const show = (fetched: Fetched) => isWanted && setAnswer({ ...fetched, request });
    fetchReport(studentId, reportId).then(
      ({ fileName, pdf, model }) =>
        show({
          opened: {
            file: { name: fileName, mimeType: 'application/pdf', bytes: pdf },
            content: thawModel(model),
          },
        }),
      (error: unknown) => show({ failure: failureOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [fetchReport, studentId, reportId, request]);

  const { opened, failure }: Fetched = answer.request === request ? answer : {};
  const isOffline = failure?.code === 'unreachable';
  useEffect(() => (isOffline ? watchNetwork(() => setTries((count) => count + 1)) : undefined), [isOffline]);
  return { opened, failure, retry: () => setTries(tries + 1) };
}
