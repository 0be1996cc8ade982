import { useLocalSearchParams } from 'expo-router';
import { paths } from '@/parts/paths';
import { DocumentViewer } from '@/parts/pdf/DocumentViewer';
import { useIssuedFile } from '@/parts/pdf/useIssuedFile';
import { unbrokenDates } from '@/parts/pdf/viewer-words';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { WholeScreenState } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { datesOf } from './ChildReports';
import { InLanguage } from './InLanguage';
import { useKeptLanguage, useWords } from './language';
import { Unavailable } from './Unavailable';
import { useChildren } from './useChildren';

function Report() {
  const words = useWords();
  const toast = useToast();
  const { studentId, reportId } = useLocalSearchParams<{ studentId: string; reportId: string }>();
  const list = useChildren();
  const file = useIssuedFile(studentId, reportId);
  const child = list.children?.find((each) => each.studentId === studentId);
  const report = child?.reports.find(({ id }) => id === reportId);
  const screen = {
    title: child?.name ?? words.report,
    subtitle: report ? unbrokenDates(datesOf(report, words)) : '',
    parent: paths.family,
  };
  if (file.opened && report) {
    return (
      <DocumentViewer
        {...screen}
        {...file.opened}
        language={words.language}
        subject={{ document: 'issued_report', studentIds: [studentId] }}
        onSaved={() => toast({ message: words.saved })}
      />
    );
  }
  // The list is kept fresh, so a report that is withdrawn while it is open closes too.
  const isGone = file.failure?.code === 'not_found' || (list.children && !report);
  function retry() {
    list.refresh();
    file.retry();
  }
  return (
    <Screen {...screen} width="full">
      {isGone ? (
        <WholeScreenState icon="info" title={words.gone} message={words.goneDetail}>
          <Button label={words.seeReports} href={paths.family} move="dismissTo" />
        </WholeScreenState>
      ) : (
        <Unavailable failure={file.failure ?? list.failure} retry={retry} />
      )}
    </Screen>
  );
}

export function FamilyReportScreen() {
  useKeptLanguage();
  return (
    <InLanguage>
      <Report />
    </InLanguage>
  );
}
