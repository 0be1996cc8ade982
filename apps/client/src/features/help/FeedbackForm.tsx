import { FEEDBACK_LABELS, FeedbackInput, withoutName } from '@iep/domain';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { useState } from 'react';
import { Platform } from 'react-native';
import { APP_VERSION, newId, useActions, useCaseload } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { Button } from '@/ui/Button';
import { ChoiceField, optionsOf } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Notice } from '@/ui/status';
import { useAttempt } from '@/ui/Toast';

const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

const openMailDraft = ({ category, message, appVersion }: FeedbackInput) =>
  composeAsync({
    recipients: SUPPORT_EMAIL ? [SUPPORT_EMAIL] : [],
    subject: `IEP Tracker: ${FEEDBACK_LABELS[category].toLowerCase()}`,
    body: `${message}\n\nVersion ${appVersion} on ${Platform.OS}`,
  });

interface Sent {
  feedback: FeedbackInput;
  byMail: boolean;
  canMail: boolean;
}

function Form({ onSent }: { onSent: (sent: Sent) => void }) {
  const { sendFeedback } = useActions();
  const { records } = useCaseload();
  const state = useDraftedForm({
    schema: FeedbackInput,
    blank: () => ({ id: newId(), category: '', message: '', appVersion: APP_VERSION }),
    toInput: (values) => ({
      ...values,
      message: records.reduce((text, { student }) => withoutName(text, student), values.message),
    }),
    draftKey: 'feedback',
    async save(feedback, { id }) {
      const canMail = await isAvailableAsync();
      // A browser cannot tell whether a mail program exists, so the website always saves.
      const byMail = canMail && Boolean(SUPPORT_EMAIL) && Platform.OS !== 'web';
      if (!byMail) await sendFeedback(id, feedback);
      else if ((await openMailDraft(feedback)).status === 'cancelled')
        throw new Error('The email was not sent.');
      onSent({ feedback, byMail, canMail });
    },
  });
  return (
    <>
      <ChoiceField
        control={state.control}
        name="category"
        label="This is"
        size="even"
        options={optionsOf(FEEDBACK_LABELS)}
      />
      <TextField
        control={state.control}
        name="message"
        label="Message"
        hint="Leave out anything about a child. Your students’ names are removed before it is sent."
        lines={4}
      />
      <SubmitButton state={state} label="Send feedback" />
    </>
  );
}

export function FeedbackForm() {
  const [sent, setSent] = useState<Sent | null>(null);
  const attempt = useAttempt();
  if (!sent) return <Form onSent={setSent} />;
  return (
    <>
      <Notice
        tone="good"
        icon="check"
        message={
          sent.byMail ? 'Thank you. Your mail app has your feedback.' : 'Thank you. Your feedback is saved.'
        }
      />
      {sent.canMail && !sent.byMail && (
        <Button
          icon="mail"
          label="Also open it as an email"
          onPress={() => attempt(openMailDraft(sent.feedback))}
        />
      )}
      <Button kind="plain" label="Write another" onPress={() => setSent(null)} />
    </>
  );
}
