import { useState } from 'react';
import { useAccount } from '@/data';
import { SignOutDialog } from '@/parts/account/SignOutDialog';
import { RecordingAs } from '@/parts/lesson/RecordingAs';

export function Recorder() {
  const { displayName, email } = useAccount();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <>
      <RecordingAs name={displayName ?? email} onNotYou={() => setLeaving(true)} />
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </>
  );
}
