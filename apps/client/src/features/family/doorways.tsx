import { AcceptInviteInput, CodeRequest, ProfileInput } from '@iep/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { auth, useAccount, useActions, useCaseload } from '@/data';
import { useTask } from '@/forms/useTask';
import { sendCode, type SentCode } from '@/parts/account/CodeForm';
import { DeletionNotice } from '@/parts/account/DeletionNotice';
import { Doorway } from '@/parts/Doorway';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { CodeStep } from './code-steps';
import { InLanguage } from './InLanguage';
import { useKeptLanguage, useWords } from './language';
import { LanguageSwitch } from './LanguageSwitch';
import { Question } from './Question';
import { TaskButton } from './TaskButton';

function FamilyDoorway({
  children,
  beside,
  ...doorway
}: ComponentProps<typeof Doorway> & { beside?: ReactNode }) {
  return (
    <InLanguage>
      <Doorway {...doorway}>
        {children}
        <Row wrap style={{ justifyContent: 'center' }}>
          <LanguageSwitch />
          {beside}
        </Row>
      </Doorway>
    </InLanguage>
  );
}

export function FamilySignInScreen({ onWorksInSchool }: { onWorksInSchool: () => void }) {
  const words = useWords();
  const [sent, setSent] = useState<SentCode | null>(null);
  return (
    <FamilyDoorway
      title={words.signInTitle}
      message={words.signInMessage}
      footnote={words.free}
      beside={!sent && <Button kind="plain" label={words.worksInSchool} onPress={onWorksInSchool} />}
    >
      <DeletionNotice message={words.accountDeleted} />
      {sent ? (
        <>
          <CodeStep sent={sent} submitLabel={words.signIn} />
          <Button kind="plain" label={words.otherAddress} onPress={() => setSent(null)} />
        </>
      ) : (
        <Question
          label={words.email}
          refusal={words.badEmail}
          submitLabel={words.sendCode}
          schema={CodeRequest}
          toInput={(email) => ({ email })}
          send={({ email }) => sendCode(email).then(setSent)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
      )}
    </FamilyDoorway>
  );
}

export function FamilyWelcomeScreen() {
  const words = useWords();
  return (
    <FamilyDoorway title={words.welcome} message={words.nameMessage}>
      <Question
        label={words.name}
        refusal={words.badName}
        submitLabel={words.continue}
        schema={ProfileInput}
        toInput={(displayName) => ({ displayName })}
        send={useActions().saveProfile}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FamilyDoorway>
  );
}

export function FamilyJoinScreen() {
  useKeptLanguage();
  const words = useWords();
  const router = useRouter();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { email, family } = useAccount();
  const { acceptInvite } = useActions();
  // Signing out would take a teacher's drafts with it.
  const hasStudents = useCaseload().records.length > 0;
  const signOut = useTask(auth.signOut);
  const showReports = () => router.dismissTo(paths.family);
  return (
    <FamilyDoorway inMain title={words.joinTitle} message={words.joinMessage}>
      <Question
        label={words.inviteCode}
        hint={words.inviteHint(email)}
        refusal={words.badInvite(email)}
        submitLabel={words.accept}
        schema={AcceptInviteInput}
        defaultValue={code}
        toInput={(typed) => ({ code: typed })}
        send={(input) => acceptInvite(input).then(showReports)}
        autoCapitalize="characters"
      />
      {family ? (
        <Button label={words.seeReports} onPress={showReports} />
      ) : hasStudents ? (
        <Button label={words.notNow} href={paths.caseload} move="dismissTo" />
      ) : (
        <TaskButton task={signOut} kind="plain" label={words.otherAddress} />
      )}
    </FamilyDoorway>
  );
}
