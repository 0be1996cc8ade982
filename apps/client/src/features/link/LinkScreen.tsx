import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useLink } from '@/data';
import { Doorway } from '@/parts/Doorway';
import { Loading, WholeScreenState } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { LinkLesson } from './LinkLesson';
import { RecorderForm } from './RecorderForm';
import { UnsentEntries } from './UnsentEntries';

const STOPPED = {
  ended: {
    title: 'This link no longer works',
    message: 'It has expired, was revoked, or was not copied whole.',
  },
  paused: { title: 'This link is paused', message: 'It can’t take entries right now.' },
  empty: { title: 'Nothing to record', message: 'The goals of this link are no longer active.' },
};

function OpenedLink({ secret }: { secret: string }) {
  const link = useLink(secret);
  const [isRenaming, setRenaming] = useState(false);
  const toast = useToast();
  const refusals = 'refused' in link ? link.refused.length : 0;
  // "Saved" must not stand beside "Not sent".
  useEffect(() => {
    if (refusals > 0) toast(null);
  }, [refusals, toast]);
  if (link.status === 'opening') return <Loading label="Opening the link" />;
  if (link.status === 'failed')
    return <WholeScreenState icon="alert" title="This link can’t open" message={link.message} />;
  if (link.status === 'unreachable') {
    return (
      <WholeScreenState
        icon="offline"
        title="Can’t reach the server"
        message="Open this link once with a connection, and it will work offline too."
      />
    );
  }

  const { view, recorder, status } = link;
  if (status !== 'ready' || !view?.goals.length) {
    return (
      <Doorway inMain {...STOPPED[status === 'ready' ? 'empty' : status]}>
        <Text>
          Ask the case manager who gave it to you{status === 'ended' && ' for a new one'}.
          {status === 'ended' && refusals > 0 && ' Pass on the entries below, which they have not received.'}
        </Text>
        <UnsentEntries link={link} />
      </Doorway>
    );
  }
  if (recorder === null || isRenaming) {
    return (
      <Doorway
        inMain
        title={`Record for ${view.initials}`}
        message="Your entries go to this student’s case manager, with your name."
        footnote="You need no account. Keep this link to yourself: anyone who has it can add entries."
      >
        <RecorderForm
          name={recorder ?? ''}
          onSave={(name) => link.setRecorder(name).then(() => setRenaming(false))}
        />
      </Doorway>
    );
  }
  return <LinkLesson link={link} view={view} onRename={() => setRenaming(true)} />;
}

/** What a recording link opens. It needs no sign-in, and shows nothing of whoever is signed in. */
export function LinkScreen() {
  const { '#': secret } = useLocalSearchParams<{ '#'?: string }>();
  if (!secret) {
    return (
      <WholeScreenState
        icon="link"
        title="Part of this link is missing"
        message="Scan the code again, or copy the whole address."
      />
    );
  }
  return <OpenedLink key={secret} secret={secret} />;
}
