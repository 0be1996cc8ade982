import type { DateRange, StudentRecord } from '@iep/domain';
import { buildServiceLog, serviceLogContent, serviceLogFileName, type ReportContext } from '@iep/report';
import { useEffect, useState } from 'react';
import { paths } from '@/parts/paths';
import { DocumentViewer } from '@/parts/pdf/DocumentViewer';
import { useStudentLabel } from '@/parts/student-labels';
import { useReportContext } from '@/parts/useReportContext';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { renderPdf } from '@/platform/report-pdf';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Loading, WholeScreenState } from '@/ui/status';
import { messageOf, useToast } from '@/ui/Toast';
import { usePeriod } from '../periods';
import { LogOptions, type LogChoices } from './LogOptions';

async function makeLog(record: StudentRecord, options: DateRange & LogChoices, context: ReportContext) {
  const model = buildServiceLog(record, options, context);
  const content = serviceLogContent(model);
  const file = {
    name: serviceLogFileName(model),
    mimeType: 'application/pdf',
    bytes: await renderPdf(content),
  };
  return { content, file };
}

type Outcome = Awaited<ReturnType<typeof makeLog>> | { problem: string };

function ServiceLog({ record }: RecordProps) {
  const toast = useToast();
  const period = usePeriod(record);
  const context = useReportContext();
  const [choices, setChoices] = useState<LogChoices>({ fullName: null, includeEntryNotes: false });
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    let current = true;
    void makeLog(record, { ...period, ...choices }, context)
      .catch((error: unknown) => ({ problem: messageOf(error) }))
      .then((next) => current && setOutcome(next));
    return () => {
      current = false;
    };
  }, [record, period, choices, context]);

  /** The old log leaves first, so that it cannot be saved with notes that were just turned off. */
  function remake(next: LogChoices) {
    setOutcome(null);
    setChoices({ ...next });
  }

  const screen = {
    title: useStudentLabel(record.student),
    subtitle: 'Service log',
    parent: paths.minutes(record.student.id, period),
  };
  if (outcome && 'file' in outcome) {
    return (
      <DocumentViewer
        {...screen}
        {...outcome}
        options={<LogOptions choices={choices} onChange={remake} />}
        subject={{ document: 'service_log', studentIds: [record.student.id] }}
        onSaved={() => toast({ message: 'Service log saved' })}
      />
    );
  }
  return (
    <Screen {...screen} width="full">
      {outcome ? (
        <WholeScreenState icon="alert" title="The log could not be made" message={outcome.problem}>
          <Button label="Try again" onPress={() => remake(choices)} />
        </WholeScreenState>
      ) : (
        <Loading label="Preparing the log" />
      )}
    </Screen>
  );
}

export const ServiceLogScreen = withRecord(ServiceLog);
