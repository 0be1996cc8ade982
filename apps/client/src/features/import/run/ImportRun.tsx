import { countOf, formatNumber } from '@iep/domain';
import { useState } from 'react';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Card, RowGroup, SideBySide } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import type { PlannedStudent } from '../preview/useSelection';
import { Progress } from '../Progress';
import { TotalFigures } from '../TotalFigures';
import { BreaksOffer } from './BreaksOffer';
import { UndoDialog } from './UndoDialog';
import { useImportRun } from './useImportRun';

const MOST_FAILURES_SHOWN = 30;

interface ImportRunProps {
  name: string;
  label: string;
  plans: PlannedStudent[];
  onPreview: () => void;
  onClose: () => void;
}

export function ImportRun({ name, label, plans, onPreview, onClose }: ImportRunProps) {
  const { importId, batch, start, cancel, arrived, waiting, failures, totals } = useImportRun(label, plans);
  const [isUndoing, setIsUndoing] = useState(false);

  if (!batch || 'done' in batch) {
    const done = batch?.done ?? 0;
    return (
      <Screen title="Importing" subtitle={name} width="form">
        <ScreenBody width="form">
          <Progress
            title={`Importing student ${formatNumber(Math.min(done + 1, waiting.length))} of ${formatNumber(waiting.length)}`}
            detail="Keep this screen open. Each student is saved whole or not at all."
            done={done}
            total={waiting.length}
            stopping={batch?.stopping}
            onCancel={cancel}
          />
        </ScreenBody>
      </Screen>
    );
  }

  const isWhole = waiting.length === 0;
  const hasAny = arrived.length > 0;
  const hasFailed = failures.length > 0 || 'problem' in batch;
  return (
    <Screen
      title={isWhole ? 'Import finished' : 'Import not finished'}
      subtitle={name}
      width="form"
      footer={
        <SideBySide>
          {isWhole ? (
            <Button label="Go to reports" href={paths.reports} move="dismissTo" />
          ) : (
            <Button
              kind="primary"
              guarded
              label={hasFailed ? 'Try again' : 'Import the rest'}
              onPress={start}
            />
          )}
          <Button
            kind={isWhole ? 'primary' : 'secondary'}
            label="Go to caseload"
            href={paths.caseload}
            move="dismissTo"
          />
        </SideBySide>
      }
    >
      <ScreenBody width="form">
        <Notice
          tone={isWhole ? 'good' : 'caution'}
          icon={isWhole ? 'check' : 'alert'}
          message={`Imported ${formatNumber(arrived.length)} of ${countOf(arrived.length + waiting.length, 'student')}.`}
        />
        {'problem' in batch && <Notice tone="danger" message={batch.problem} />}
        {failures.length > 0 && (
          <RowGroup>
            {failures.slice(0, MOST_FAILURES_SHOWN).map((failure) => (
              <ListRow
                key={failure.studentId}
                danger
                icon="alert"
                title={failure.name}
                detail={failure.error}
              />
            ))}
            {failures.length > MOST_FAILURES_SHOWN && (
              <ListRow title={`And ${formatNumber(failures.length - MOST_FAILURES_SHOWN)} more`} />
            )}
          </RowGroup>
        )}
        {hasAny && (
          <Card title="Added" gap="sm">
            <TotalFigures {...totals} />
          </Card>
        )}
        <BreaksOffer found={arrived.flatMap(({ foundStudent }) => foundStudent.record.breaks)} />
        <RowGroup>
          <ListRow opens icon="upload" title="Import another file" onPress={onClose} />
          {!isWhole && <ListRow opens icon="sheet" title="Back to the preview" onPress={onPreview} />}
          {hasAny && (
            <ListRow danger icon="undo" title="Undo this import" onPress={() => setIsUndoing(true)} />
          )}
        </RowGroup>
      </ScreenBody>
      {isUndoing && (
        <UndoDialog
          importId={importId}
          onClose={(isUndone) => (isUndone ? onPreview() : setIsUndoing(false))}
        />
      )}
    </Screen>
  );
}
