import {
  canEditStudent,
  countOf,
  entriesWithin,
  goalTitle,
  isArchived,
  type StudentRecord,
} from '@iep/domain';
import { useFormState, useWatch, type UseFormSetValue } from 'react-hook-form';
import { paths } from '@/parts/paths';
import { BreakEvidenceChoice, LanguageChoice } from '@/parts/report-choices';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import { Disclosure } from '@/ui/Disclosure';
import { Checkbox } from '@/ui/form/Checkbox';
import { Choices } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { Card, Column, RowGroup, SideBySide } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { goalsInRange, presetRanges, type ReportControl, type ReportValues } from './report-values';

interface ReportFieldsProps {
  record: StudentRecord;
  control: ReportControl;
  setValue: UseFormSetValue<ReportValues>;
}

export function ReportFields({ record, control, setValue }: ReportFieldsProps) {
  const [from, to, omitted, includeEntryNotes, includeBreakEvidence, language] = useWatch({
    control,
    name: ['from', 'to', 'omittedGoalIds', 'includeEntryNotes', 'includeBreakEvidence', 'language'],
  });
  const { errors } = useFormState({ control });
  const presets = presetRanges(record, useToday());
  const goals = goalsInRange(record, { from, to });
  const entries = entriesWithin(record.entries, { from, to });

  function choosePreset(name: string) {
    const range = presets[name];
    if (!range) return;
    setValue('to', range.to);
    setValue('from', range.from, { shouldValidate: true });
  }

  return (
    <>
      <Card title="Session dates" gap="md">
        <Choices
          label="Common ranges"
          size="key"
          options={Object.keys(presets).map((name) => ({ value: name, label: name }))}
          value={
            Object.entries(presets).find(([, range]) => range.from === from && range.to === to)?.[0] ?? ''
          }
          onChange={choosePreset}
        />
        <SideBySide minWidth={150}>
          <DateField control={control} name="from" label="From" />
          <DateField control={control} name="to" label="To" />
        </SideBySide>
      </Card>
      {canEditStudent(record) && (
        <RowGroup>
          <ListRow
            icon="edit"
            title="Add statuses and narratives"
            detail="Drafted from the data of these dates, for you to confirm"
            href={paths.review(record.student.id, { from, to })}
          />
        </RowGroup>
      )}
      <Card title="Goals" gap="xs">
        {goals.length === 0 && (
          <Text color="muted">This student has no goals yet, so the report will show only minutes.</Text>
        )}
        <Column gap="none">
          {goals.map((goal) => {
            const all = entries.filter(({ goalId }) => goalId === goal.id);
            const onObjectives = all.filter(({ objectiveId }) => objectiveId !== null).length;
            return (
              <Checkbox
                key={goal.id}
                label={goalTitle(goal)}
                detail={joinDetails(
                  all.length > 0
                    ? countOf(all.length - onObjectives, 'entry', 'entries')
                    : 'No data in range',
                  onObjectives > 0 && `${onObjectives} on objectives`,
                  isArchived(record, goal.iepId) && 'Archived IEP',
                )}
                checked={!omitted.includes(goal.id)}
                onChange={(checked) =>
                  setValue(
                    'omittedGoalIds',
                    checked ? omitted.filter((id) => id !== goal.id) : [...omitted, goal.id],
                  )
                }
              />
            );
          })}
        </Column>
      </Card>
      <TextField control={control} name="notes" label="Notes for the family" optional lines={3} />
      <Disclosure label="More options" filled={language !== 'en'} reveal={Boolean(errors.fullName)}>
        <LanguageChoice value={language} onChange={(chosen) => setValue('language', chosen)} />
        <TextField
          control={control}
          name="fullName"
          label="Student’s full name"
          optional
          hint="Printed on this report, and not stored unless it is issued."
          autoCapitalize="words"
        />
        <Checkbox
          label="Include the team’s entry notes"
          checked={includeEntryNotes}
          onChange={(checked) => setValue('includeEntryNotes', checked)}
        />
        <BreakEvidenceChoice
          value={includeBreakEvidence}
          onChange={(checked) => setValue('includeBreakEvidence', checked)}
        />
      </Disclosure>
    </>
  );
}
