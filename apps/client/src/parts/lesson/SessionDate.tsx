import type { Lesson } from '@iep/domain';
import { memo } from 'react';
import { useEditing, useProblem } from './editing';
import { useToday } from '../useToday';
import { DatePicker } from '@/ui/form/DatePicker';
import { Field } from '@/ui/form/Field';

const LABEL = 'Session date';

export const SessionDate = memo(function SessionDate({ date }: { date: string }) {
  const { type } = useEditing<Lesson>({});
  const problem = useProblem({}, 'sessionDate');
  return (
    <Field label={LABEL} messageId={problem.messageId} error={problem.error}>
      <DatePicker
        {...problem}
        label={LABEL}
        value={date}
        latest={useToday()}
        onChange={(sessionDate) => type({ sessionDate })}
      />
    </Field>
  );
});
