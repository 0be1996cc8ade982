import {
  countOf,
  formatDate,
  formatDateOfInstant,
  goalTitle,
  isArchived,
  linkView,
  type Link,
} from '@iep/domain';
import { useState } from 'react';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { LinkPreview } from './LinkPreview';

const hasExpired = ({ expiresAt }: Link) => Date.parse(expiresAt) <= Date.now();

export function LinkRow({ record, link }: RecordProps & { link: Link }) {
  const { revokeLink } = useActions();
  const toast = useToast();
  const [open, setOpen] = useState<'preview' | 'revoke' | null>(null);
  const close = () => setOpen(null);
  const expiry = formatDateOfInstant(link.expiresAt);
  const ending = hasExpired(link)
    ? `Expired ${expiry}`
    : isArchived(record, link.iepId) && 'Ended with its IEP';
  const received = record.entries.filter(({ linkId }) => linkId === link.id);
  const last = received.at(-1);

  async function revoke() {
    await revokeLink(record.student.id, link.id);
    toast({ message: 'Link revoked' });
  }

  return (
    <Row wrap gap="md" style={{ padding: space.lg }}>
      <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
        <Row wrap>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {link.label}
          </Text>
          <Badge
            icon={ending ? 'clock' : 'link'}
            tone={ending ? 'neutral' : 'good'}
            label={ending || `Until ${expiry}`}
          />
        </Row>
        <Column gap="none">
          <Text variant="small">
            {record.goals
              .filter(({ id }) => link.goalIds.includes(id))
              .map(goalTitle)
              .join(', ')}
          </Text>
          <Text variant="small" color="muted">
            {last
              ? `${countOf(received.length, 'entry', 'entries')} received, the last for ${formatDate(last.sessionDate)}`
              : 'No entries received'}
          </Text>
        </Column>
      </Column>
      <Row>
        {!ending && (
          <Button
            label="Preview"
            aria-label={`Preview the link for ${link.label}`}
            onPress={() => setOpen('preview')}
          />
        )}
        <Button
          label="Revoke"
          aria-label={`Revoke the link for ${link.label}`}
          onPress={() => setOpen('revoke')}
        />
      </Row>
      {open === 'preview' && (
        <Dialog title="What the link shows" onClose={close}>
          <LinkPreview view={linkView(record.student, record.goals, link)} />
          <Text variant="small" color="muted">
            Editing a goal changes this too. The address can’t be shown again: if it is lost, revoke this link
            and create another.
          </Text>
        </Dialog>
      )}
      {open === 'revoke' && (
        <ConfirmDialog
          danger
          title={`Revoke the link for ${link.label}?`}
          message="It stops working right away, and entries still waiting on their device will be refused. The entries already received stay."
          confirmLabel="Revoke"
          onConfirm={revoke}
          onClose={close}
        />
      )}
    </Row>
  );
}
