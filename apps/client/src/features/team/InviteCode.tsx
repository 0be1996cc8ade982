import { formatDateOfInstant, formatInviteCode, inviteMessage, type Invite } from '@iep/domain';
import { siteUrl, useAccount } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { canShareText, copyText, shareText } from '@/platform/share-text';
import { Column, SideBySide } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, space, useColors } from '@/ui/theme';
import { useState } from 'react';

/** The code, and the ways to pass it on. */
export function InviteCode({ invite }: { invite: Pick<Invite, 'code' | 'email' | 'role' | 'expiresAt'> }) {
  const { displayName, email } = useAccount();
  const [copied, setCopied] = useState(false);
  const message = inviteMessage({ ...invite, from: displayName ?? email, siteUrl: siteUrl() });
  const share = useTask(() => shareText(message));
  const copy = useTask(() => copyText(message).then(() => setCopied(true)));
  return (
    <>
      <Column
        gap="xs"
        align="center"
        style={{ backgroundColor: useColors().accentSoft, borderRadius: radius.card, padding: space.lg }}
      >
        <Text selectable variant="display" color="accent" style={{ letterSpacing: 2 }}>
          {formatInviteCode(invite.code)}
        </Text>
        <Text variant="small" style={{ textAlign: 'center' }}>
          Works once, for {invite.email}, until {formatDateOfInstant(invite.expiresAt)}
        </Text>
      </Column>
      <SideBySide>
        {canShareText() && (
          <Column gap="sm">
            <SubmitButton state={share} kind="secondary" icon="share" label="Share" />
          </Column>
        )}
        <Column gap="sm">
          <SubmitButton
            state={copy}
            kind="secondary"
            icon={copied ? 'check' : 'copy'}
            label={copied ? 'Copied' : 'Copy invite'}
          />
        </Column>
      </SideBySide>
    </>
  );
}
