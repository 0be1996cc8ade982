import type { Invite, InviteInput, InviteReply } from '@iep/domain';
import { useRef, useState } from 'react';
import { newId, useActions } from '@/data';

export type MadeInvite = InviteReply & Pick<Invite, 'email' | 'role'>;

export function useInvite() {
  const { invite } = useActions();
  const [made, setMade] = useState<MadeInvite | null>(null);
  // Sending the same form again after a lost reply must not email a second code.
  const ids = useRef(new Map<string, string>());
  async function send(input: InviteInput) {
    const key = JSON.stringify(input);
    const id = ids.current.get(key) ?? newId();
    ids.current.set(key, id);
    setMade({ ...(await invite(id, input)), email: input.email, role: input.role });
  }
  return { made, send };
}
