import { AcceptInviteInput, countOf } from '@iep/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAccount, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { OpenInApp } from '@/parts/OpenInApp';
import { paths } from '@/parts/paths';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useGoHome } from '@/ui/useLeaving';

export function JoinScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const goHome = useGoHome();
  const toast = useToast();
  const router = useRouter();
  const { acceptInvite, fetchFamily } = useActions();
  const state = useSchemaForm({
    schema: AcceptInviteInput,
    initial: { code },
    async save(input) {
      const studentIds = await acceptInvite(input);
      // The invite is spent by now, so failing to learn its kind must not look like failing to accept it.
      const family = await fetchFamily().catch(() => null);
      if (!family) return goHome();
      if (family.children.some(({ studentId }) => studentIds.includes(studentId)))
        return router.replace(paths.family);
      toast({ message: `You’re on the team for ${countOf(studentIds.length, 'student')}` });
      goHome();
    },
  });
  return (
    <FormScreen title="Join a team" parent={paths.caseload} state={state} saveLabel="Accept invite">
      <Card>
        <Text>
          Accepting adds the invite’s students to your caseload, so that you can record for them.
          {code === '' && ' A family invite opens your child’s reports instead.'}
        </Text>
        <TextField
          control={state.control}
          name="code"
          label="Invite code"
          hint={`It works only if it was sent to ${useAccount().email}.`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {code !== '' && <OpenInApp />}
    </FormScreen>
  );
}
