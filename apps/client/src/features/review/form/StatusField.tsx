import { goalTitle, namesOf, REPORT_STATUS_LABELS, type Reporting, type ReportStatus } from '@iep/domain';
import { statusLabel, statusWarning, type GoalDraft } from '@iep/report';
import { useId } from 'react';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/form/Field';
import { Select } from '@/ui/form/Select';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/status';

interface StatusFieldProps {
  drafted: GoalDraft;
  reporting: Reporting;
  /** Null takes the drafted one. */
  chosen: ReportStatus | null;
  onChange: (status: ReportStatus | null) => void;
}

export function StatusField({ drafted, reporting, chosen, onChange }: StatusFieldProps) {
  const status = chosen ?? drafted.status;
  const warning = statusWarning(drafted.progress, status);
  const title = goalTitle(drafted.goal);
  const options = namesOf(REPORT_STATUS_LABELS).map((value) => ({
    value,
    label: statusLabel(value, reporting),
    detail: value === drafted.status ? 'Drafted from the data' : undefined,
  }));
  return (
    <Field label="Status" messageId={useId()}>
      <Row>
        <Column grow>
          <Select
            label={`Status of ${title}`}
            options={options}
            value={status}
            onChange={(next) => onChange(next === drafted.status ? null : (next as ReportStatus))}
          />
        </Column>
        {status !== drafted.status && (
          <Button
            kind="plain"
            icon="undo"
            label="Restore"
            aria-label={`Restore the drafted status of ${title}`}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <Column aria-live="polite">{warning && <Notice tone="caution" message={warning} />}</Column>
    </Field>
  );
}
