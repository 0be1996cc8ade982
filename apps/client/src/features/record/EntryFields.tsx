import {
  formatDateRange,
  iepRange,
  isCalendarDate,
  isWithin,
  MISSED_REASON_LABELS,
  type Goal,
  type Iep,
} from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { useToday } from '@/parts/useToday';
import { optionsOf } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { SelectField } from '@/ui/form/Select';
import { TextField } from '@/ui/form/TextField';
import { Card, Divider, SideBySide } from '@/ui/layout';
import { Notice } from '@/ui/status';
import type { EntryFormApi } from './entry-values';
import { MinutesInput } from './MinutesInput';
import { ScoreInput } from './scores/ScoreInput';
import { SubjectPicker } from './SubjectPicker';
import type { MinutesTimer } from './useMinutesTimer';

const ATTENDANCE_OPTIONS = optionsOf({ '': 'Present', ...MISSED_REASON_LABELS });

interface EntryFieldsProps {
  form: EntryFormApi;
  iep: Iep;
  goals: Goal[];
  timer?: MinutesTimer;
}

export function EntryFields({ form, iep, goals, timer }: EntryFieldsProps) {
  const { control } = form;
  const today = useToday();
  const [goalId, measure, sessionDate, missedReason] = useWatch({
    control,
    name: ['goalId', 'measure', 'sessionDate', 'missedReason'],
  });
  const unit = goals.find(({ id }) => id === goalId)?.unit ?? null;
  return (
    <>
      <SubjectPicker form={form} goals={goals} />
      {(missedReason === '' || timer?.startedAt !== undefined) && (
        <Card>
          {measure !== '' && missedReason === '' && (
            <>
              <ScoreInput form={form} measure={measure} unit={unit} />
              <Divider />
            </>
          )}
          <MinutesInput form={form} timer={timer} />
        </Card>
      )}
      <SideBySide minWidth={150}>
        <DateField control={control} name="sessionDate" label="Session date" latest={today} />
        <SelectField control={control} name="missedReason" label="Attendance" options={ATTENDANCE_OPTIONS} />
      </SideBySide>
      {isCalendarDate(sessionDate) && !isWithin(sessionDate, iepRange(iep)) && (
        <Notice
          tone="caution"
          message={`This date is outside the IEP (${formatDateRange(iepRange(iep))}). You can still save it.`}
        />
      )}
      <TextField control={control} name="note" label="Note" optional lines={2} />
    </>
  );
}
