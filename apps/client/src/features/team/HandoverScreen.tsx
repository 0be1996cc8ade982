import {
  canEditStudent,
  currentMembers,
  HandoverInput,
  memberName,
  ROLE_LABELS,
  type StudentRecord,
} from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useActions, useCaseload } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { ChoiceField } from '@/ui/form/Choices';
import { Card } from '@/ui/layout';
import { useGoBack } from '@/ui/useLeaving';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { StudentChecklist } from './StudentChecklist';

const hasMember = (record: StudentRecord, id: string) =>
  currentMembers(record).some(({ userId }) => userId === id);

export function HandoverScreen() {
  const { studentId, userId } = useLocalSearchParams<{ studentId?: string; userId?: string }>();
  const { offerHandover } = useActions();
  const toast = useToast();
  const parent = studentId ? paths.team(studentId) : paths.settings;
  const goBack = useGoBack(parent);
  const owned = useCaseload().records.filter(canEditStudent);
  const teammates = new Map(
    owned
      .flatMap(currentMembers)
      .filter(({ role }) => role !== 'owner')
      .map((member) => [member.userId, member]),
  );

  const state = useSchemaForm({
    schema: HandoverInput,
    initial: { toUserId: userId ?? '', studentIds: studentId ? [studentId] : [] },
    // A student ticked for one person is not in view once another is chosen.
    toInput: ({ toUserId, studentIds }) => ({
      toUserId,
      studentIds: owned
        .filter((record) => studentIds.includes(record.student.id) && hasMember(record, toUserId))
        .map(({ student }) => student.id),
    }),
    async save(input) {
      await offerHandover(input);
      toast({ message: 'Asked. You stay case manager until they accept.' });
      goBack();
    },
  });
  const toUserId = useWatch({ control: state.control, name: 'toUserId' });

  if (teammates.size === 0) {
    return (
      <DeadEnd
        title="No one to hand over to"
        message="Open a student’s Team and invite the new case manager. Once they have joined, come back here."
        parent={parent}
      />
    );
  }
  return (
    <FormScreen title="Hand over students" parent={parent} state={state} saveLabel="Ask them to take over">
      <Card>
        <Text>
          Once they accept, they become the case manager. All goals, entries and your note on each student go
          along, and you stay on the team as a teacher. Your recording links for these students end, and they
          can make new ones.
        </Text>
        <ChoiceField
          control={state.control}
          name="toUserId"
          label="New case manager"
          size="tile"
          options={[...teammates.values()].map((member) => ({
            value: member.userId,
            label: memberName(member),
            detail: ROLE_LABELS[member.role],
          }))}
        />
      </Card>
      {toUserId !== '' && (
        <StudentChecklist
          control={state.control}
          name="studentIds"
          records={owned.filter((record) => hasMember(record, toUserId))}
        />
      )}
    </FormScreen>
  );
}
