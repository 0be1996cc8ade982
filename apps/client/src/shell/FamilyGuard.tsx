import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFamilySpace } from '@/parts/family-space';
import { paths } from '@/parts/paths';

interface FamilyGuardProps {
  route: { name: string; params?: { code?: string } };
  children: ReactNode;
}

/** Keeps the school's screens from a parent, whatever address they open. */
export function FamilyGuard({ route: { name, params }, children }: FamilyGuardProps) {
  const { isFamilyOnly, hasSubscribed } = useFamilySpace();
  // An invite that made this person a parent while it was open is spent, and is not passed on.
  const [inviteCode] = useState(isFamilyOnly && name === 'invite/[code]' && params?.code);
  if (!isFamilyOnly || name.startsWith('family/') || (hasSubscribed && name === 'subscription'))
    return children;
  return (
    <Redirect href={inviteCode ? `${paths.familyJoin}/${encodeURIComponent(inviteCode)}` : paths.family} />
  );
}
