import {
  activeIep,
  canEditStudent,
  linkAddress,
  LinkInput,
  linkView,
  recordableGoals,
  type Goal,
  type Iep,
} from '@iep/domain';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId, siteUrl, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { useLayout } from '@/ui/theme';
import { daysOf, lengthOptions, type LinkValues } from './link-values';
import { LinkGoalsField } from './LinkGoalsField';
import { LinkMade, type MadeLink } from './LinkMade';
import { LinkPreview } from './LinkPreview';

function LinkForm({ record, iep, goals }: RecordProps & { iep: Iep; goals: Goal[] }) {
  const { student } = record;
  const { createLink } = useActions();
  const { twoPanes } = useLayout();
  const today = useToday();
  const name = useStudentLabel(student);
  const parent = paths.team(student.id);
  const [made, setMade] = useState<MadeLink | null>(null);
  // Sending the same form again after a lost reply must not leave a second link.
  const ids = useRef(new Map<string, string>());
  const state = useDraftedForm({
    schema: LinkInput,
    blank: (): LinkValues => ({
      label: '',
      goalIds: goals.length === 1 ? goals.map(({ id }) => id) : [],
      days: '30',
    }),
    draftKey: `new-link:${student.id}`,
    studentId: student.id,
    toInput: ({ label, goalIds, days }) => ({
      iepId: iep.id,
      label,
      goalIds: goals.map(({ id }) => id).filter((id) => goalIds.includes(id)),
      days: daysOf(days, iep, today),
    }),
    async save(input) {
      const key = JSON.stringify(input);
      const id = ids.current.get(key) ?? newId();
      ids.current.set(key, id);
      const { secret, expiresAt } = await createLink(student.id, id, input);
      const view = linkView(student, goals, { ...input, expiresAt });
      setMade({ label: input.label, address: linkAddress(siteUrl(), secret), view });
    },
  });
  const { control } = state;
  const goalIds = useWatch({ control, name: 'goalIds' });
  if (made) return <LinkMade link={made} studentId={record.student.id} studentName={name} parent={parent} />;

  const preview = (
    <Card title="What the link shows">
      <Notice
        tone="caution"
        message="The student’s first name is removed. Check for a nickname, a surname or anything else that says who this is, and edit the goal if you find one."
      />
      <LinkPreview view={linkView(student, goals, { iepId: iep.id, goalIds, expiresAt: '' })} />
    </Card>
  );
  return (
    <FormScreen
      title="New recording link"
      subtitle={name}
      parent={parent}
      state={state}
      saveLabel="Create link"
      aside={preview}
    >
      <Card>
        <TextField
          control={control}
          name="label"
          label="Who it is for"
          hint="A person or a room. Only you see this."
          autoCapitalize="words"
        />
        <LinkGoalsField control={control} goals={goals} />
        <ChoiceField
          control={control}
          name="days"
          label="How long it works"
          size="tile"
          options={lengthOptions(iep, today)}
        />
      </Card>
      {!twoPanes && preview}
    </FormScreen>
  );
}

function NewLink({ record }: RecordProps) {
  const parent = paths.team(record.student.id);
  const iep = activeIep(record);
  if (!canEditStudent(record) || !iep)
    return (
      <DeadEnd
        title="Read-only"
        message="Only the case manager can create a link, on an active IEP."
        parent={parent}
      />
    );
  const goals = recordableGoals(record, iep.id);
  if (goals.length === 0)
    return (
      <DeadEnd
        title="No goals to record on"
        message="Add a goal first, then create the link."
        parent={parent}
      />
    );
  return <LinkForm record={record} iep={iep} goals={goals} />;
}

export const NewLinkScreen = behindPaywall(withRecord(NewLink));
