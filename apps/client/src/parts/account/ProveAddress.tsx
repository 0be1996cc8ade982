import { useState, type ComponentProps } from 'react';
import { useAccount } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { Text } from '@/ui/Text';
import { CodeForm, sendCode, type SentCode } from './CodeForm';

/** Asks someone who is already signed in for a fresh code. */
export function ProveAddress(props: Omit<ComponentProps<typeof CodeForm>, 'sent'>) {
  const { email } = useAccount();
  const [sent, setSent] = useState<SentCode | null>(null);
  const task = useTask(() => sendCode(email).then(setSent));
  if (sent) return <CodeForm sent={sent} {...props} />;
  return (
    <>
      <Text>To be sure that it’s you, we’ll first send a code to {email}.</Text>
      <SubmitButton state={task} label="Email me a code" />
    </>
  );
}
