import type { Language } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { auth, useAccount } from '@/data';
import { useTask } from '@/forms/useTask';
import { useUnsentCount } from '@/parts/account/SignOutDialog';
import { Doorway } from '@/parts/Doorway';
import { LockButton } from '@/parts/lock/fields';
import { ProofForm } from '@/parts/lock/ProofForm';
import { LOCK_WORDS, type LockWords } from '@/parts/lock/words';
import { Button } from '@/ui/Button';
import { Divider, Row } from '@/ui/layout';
import { Spoken } from '@/ui/Spoken';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';

export interface LockScreenParts {
  /** The ordinary sign-in form. */
  signIn: ReactNode;
  languageSwitch?: ReactNode;
}

interface LockScreenProps extends LockScreenParts {
  language: Language;
  /** Its address. */
  runningLesson?: string;
  wasLessonSaved: boolean;
}

function SignOutStep({ words, name, onCancel }: { words: LockWords; name: string; onCancel: () => void }) {
  const unsent = useUnsentCount();
  const task = useTask(auth.signOut);
  return (
    <>
      <Text>{words.signOutWarning}</Text>
      {unsent > 0 && <Notice tone="caution" message={words.unsent(unsent, name)} />}
      <LockButton task={task} words={words} label={words.signOut} />
      <Button kind="plain" label={words.cancel} onPress={onCancel} />
    </>
  );
}

/** Names no student. It opens no dialog, since it may be shown inside one. */
export function LockScreen({
  language,
  signIn,
  languageSwitch,
  runningLesson,
  wasLessonSaved,
}: LockScreenProps) {
  const words = LOCK_WORDS[language];
  const router = useRouter();
  const { displayName, email } = useAccount();
  const name = displayName ?? email;
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Spoken language={language}>
      <Doorway title={words.locked} message={words.signedInAs(name)}>
        {isLeaving ? (
          <SignOutStep words={words} name={name} onCancel={() => setLeaving(false)} />
        ) : (
          <>
            {wasLessonSaved && <Notice tone="good" icon="check" message="Your lesson was saved." />}
            {runningLesson && (
              <Button
                kind="soft"
                icon="timer"
                label="Back to the running lesson"
                onPress={() => router.push(runningLesson)}
              />
            )}
            <ProofForm words={words} signIn={signIn} submitLabel={words.unlock} />
            <Divider />
            <Row wrap style={{ justifyContent: 'center' }}>
              <Button kind="plain" icon="signOut" label={words.notYou} onPress={() => setLeaving(true)} />
              {languageSwitch}
            </Row>
          </>
        )}
      </Doorway>
    </Spoken>
  );
}
