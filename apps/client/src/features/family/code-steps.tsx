import { CodeSignIn, SecondStep, type ChallengeReply } from '@iep/domain';
import { useState } from 'react';
import { auth, useAccount } from '@/data';
import { useTask } from '@/forms/useTask';
import { sendCode, type SentCode } from '@/parts/account/CodeForm';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useWords } from './language';
import { Question } from './Question';
import { TaskButton } from './TaskButton';

interface Proof {
  submitLabel: string;
  onSignedIn?: () => void;
}

export function CodeStep({ sent: { email, delivery }, submitLabel, onSignedIn }: Proof & { sent: SentCode }) {
  const words = useWords();
  const [sends, setSends] = useState(0);
  const [asked, setAsked] = useState<ChallengeReply | null>(null);
  const sendAgain = useTask(async () => {
    await sendCode(email);
    setSends(sends + 1);
    setAsked(null);
  });
  const follow = (outcome: ChallengeReply | null) => (outcome ? setAsked(outcome) : onSignedIn?.());
  if (asked) {
    return (
      <>
        <Notice tone="accent" icon="security" message={words.secondStep} />
        <Question
          label={words.secondCode}
          refusal={words.badSecondCode}
          submitLabel={submitLabel}
          schema={SecondStep}
          toInput={(code) => ({ ...asked, code })}
          send={(input) => auth.finishSignIn(input).then(follow)}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoFocus
        />
        <TaskButton task={sendAgain} kind="plain" label={words.startAgain} />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="accent"
        icon="mail"
        message={delivery === 'email' ? words.codeSent(email) : words.codeNotSent}
      />
      <Question
        key={sends}
        label={words.code}
        refusal={words.badCode}
        submitLabel={submitLabel}
        schema={CodeSignIn}
        toInput={(code) => ({ email, code })}
        send={(input) => auth.signInWithCode(input).then(follow)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <TaskButton task={sendAgain} kind="plain" label={words.sendAgain} />
    </>
  );
}

/** Asks someone whose address is known for a fresh code. */
export function ProveAddress(proof: Proof) {
  const words = useWords();
  const { email } = useAccount();
  const [sent, setSent] = useState<SentCode | null>(null);
  const task = useTask(() => sendCode(email).then(setSent));
  if (sent) return <CodeStep sent={sent} {...proof} />;
  return (
    <>
      <Text>{words.willSendCode(email)}</Text>
      <TaskButton task={task} label={words.sendCode} />
    </>
  );
}
