import { formatDateRange, PeriodInput, type DateRange } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import { wholeIep } from '@/parts/whole-iep';
import type { RecordProps } from '@/parts/withRecord';
import { Dialog } from '@/ui/Dialog';
import { DateField } from '@/ui/form/DateField';
import { SideBySide } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { begunPeriods, isIssued } from './periods';

const OTHER_DATES = 'Other dates';

function DatesForm({ initial, onChoose }: { initial: DateRange; onChoose: (range: DateRange) => void }) {
  const today = useToday();
  const state = useSchemaForm({
    schema: PeriodInput,
    initial: { ...initial, name: OTHER_DATES },
    check: ({ from }) =>
      from > today ? { field: 'from', message: 'Choose today or an earlier date.' } : null,
    save: onChoose,
  });
  return (
    <>
      <SideBySide>
        <DateField control={state.control} name="from" label="From" />
        <DateField control={state.control} name="to" label="To" />
      </SideBySide>
      <SubmitButton state={state} label="Draft the report" />
    </>
  );
}

/** Asks which dates to report on, and opens their review. */
export function NewReportDialog({ record, onClose }: RecordProps & { onClose: () => void }) {
  const router = useRouter();
  const today = useToday();
  const periods = begunPeriods(record, today);
  const [typesDates, setTypesDates] = useState(periods.length === 0);
  function review(range: DateRange) {
    onClose();
    router.push(paths.review(record.student.id, range));
  }
  return (
    <Dialog flush={!typesDates} title="New progress report" onClose={onClose}>
      {typesDates ? (
        <DatesForm initial={wholeIep(record, today)} onChoose={review} />
      ) : (
        <>
          {periods.map((period, place) => (
            <ListRow
              key={place}
              opens
              icon="calendar"
              title={period.name}
              detail={joinDetails(formatDateRange(period), isIssued(record, period) && 'Issued')}
              onPress={() => review(period)}
            />
          ))}
          <ListRow opens icon="edit" title={OTHER_DATES} onPress={() => setTypesDates(true)} />
        </>
      )}
    </Dialog>
  );
}
