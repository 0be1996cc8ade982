import { countOf, type StudentRecord } from '@iep/domain';
import { useState } from 'react';
import { useCaseload, useSyncStatus } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { usePaywall } from '@/parts/subscription';
import { Button } from '@/ui/Button';
import { Card, Column, Row } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { ImportRun } from '../run/ImportRun';
import type { Opened } from '../source/useOpening';
import { TotalFigures } from '../TotalFigures';
import { addsSomething, totalsOf } from '../totals';
import { FoundStudentList } from './FoundStudentList';
import { obstacleOf } from './obstacle';
import { Notes, Problems } from './Problems';
import { Questions } from './Questions';
import { Tabs } from './Tabs';
import { useReading } from './useReading';
import { useSelection, type PlannedStudent } from './useSelection';

export function Preview({ onClose, ...opened }: Opened & { onClose: () => void }) {
  const { name, label, readers } = opened.source;
  const { wide, twoPanes } = useLayout();
  const unlessLapsed = usePaywall();
  const isOnline = useSyncStatus().state === 'online';
  const { reading, isStale, answers, answer, changeTab } = useReading(opened);
  const { records } = useCaseload();
  const [isConfirming, setIsConfirming] = useState(false);
  const [started, setStarted] = useState<{ plans: PlannedStudent[]; records: StudentRecord[] } | null>(null);
  // The caseload grows with each student imported, which is no reason to plan them all again.
  const selection = useSelection(reading, started?.records ?? records, readers);

  function returnToPreview() {
    // Someone who was new a moment ago may be on the caseload now.
    selection.forgetMatches();
    setStarted(null);
  }

  if (started) {
    return (
      <ImportRun
        name={name}
        label={label}
        plans={started.plans}
        onPreview={returnToPreview}
        onClose={onClose}
      />
    );
  }

  const { plans } = selection;
  const start = () => setStarted({ plans, records });
  const refusals = plans.flatMap(({ foundStudent, problems }) =>
    problems.map((problem) => `${foundStudent.writtenName}: ${problem}`),
  );
  const problemCount = reading.problemCount + refusals.length;
  const problems = countOf(problemCount, 'problem');
  const obstacle = isStale
    ? 'Updating the preview…'
    : (obstacleOf(reading, selection) ?? (isOnline ? null : 'Importing needs a connection.'));
  const adding = selection.selected.length - plans.filter((plan) => !addsSomething(plan)).length;
  const Footer = wide ? Row : Column;
  const howItWasRead = reading.tabs.length > 0 && (
    <>
      <Tabs
        tabs={reading.tabs}
        readers={readers}
        startsOpen={twoPanes || reading.records.length === 0}
        onChange={changeTab}
      />
      <Notes reading={reading} readers={readers} />
    </>
  );

  return (
    <Screen
      title="Preview"
      subtitle={name}
      parent={paths.caseload}
      actions={<Button kind="plain" label="Start over" onPress={onClose} />}
      aside={
        twoPanes &&
        howItWasRead && (
          <ScreenBody>
            <Column style={{ paddingTop: space.xl }}>{howItWasRead}</Column>
          </ScreenBody>
        )
      }
      footer={
        <Footer gap="sm">
          <Text
            role="status"
            variant="small"
            color="muted"
            style={wide ? { flex: 1 } : { textAlign: 'center' }}
          >
            {obstacle ?? (problemCount > 0 ? `${problems} will be left out.` : 'You can undo an import.')}
          </Text>
          <Button
            kind="primary"
            guarded
            label={adding > 0 ? `Import ${countOf(adding, 'student')}` : 'Import'}
            disabled={obstacle !== null}
            onPress={unlessLapsed(() => (problemCount > 0 ? setIsConfirming(true) : start()))}
          />
        </Footer>
      }
    >
      <FoundStudentList selection={selection}>
        <Card title="Will be added" gap="sm">
          <TotalFigures {...totalsOf(plans)} />
        </Card>
        <Questions questions={reading.questions} answers={answers} onAnswer={answer} selection={selection} />
        <Problems reading={reading} refusals={refusals} readers={readers} />
        {!twoPanes && howItWasRead}
      </FoundStudentList>
      {isConfirming && (
        <ConfirmDialog
          title={`Leave out ${problems}?`}
          message="The entries, goals or students listed under Left out will not be imported. You can fix them in the file and import it again: nothing is added twice."
          confirmLabel="Import the rest"
          onConfirm={async () => start()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
