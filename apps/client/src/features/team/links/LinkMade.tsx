import { formatDateOfInstant, type LinkView } from '@iep/domain';
import { linkSheetContent } from '@iep/report';
import { useState } from 'react';
import { useExport } from '@/data';
import { useTask } from '@/forms/useTask';
import { renderPdf } from '@/platform/report-pdf';
import { canShareText, copyText, shareText } from '@/platform/share-text';
import { Button } from '@/ui/Button';
import { Card, Column, SideBySide } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/Toast';
import { DoneScreen } from '../DoneScreen';
import { QrCode } from '@/ui/QrCode';

export interface MadeLink {
  label: string;
  /** It holds the secret, so it is kept in memory only. */
  address: string;
  view: LinkView;
}

interface LinkMadeProps {
  link: MadeLink;
  studentId: string;
  studentName: string;
  parent: string;
}

export function LinkMade({ link: { label, address, view }, studentId, studentName, parent }: LinkMadeProps) {
  const attempt = useAttempt();
  const [copied, setCopied] = useState(false);
  const files = useExport({ document: 'link_sheet', studentIds: [studentId] });
  const print = useTask(async () => {
    const bytes = await renderPdf(linkSheetContent({ view, address }));
    await files.print({ name: 'Recording link.pdf', mimeType: 'application/pdf', bytes });
  });
  return (
    <DoneScreen title="Link ready" subtitle={studentName} parent={parent}>
      <Notice tone="accent" message="This link is shown only now. Print it or pass it on before you leave." />
      <Card>
        <Column gap="sm" align="center">
          <Text variant="strong" style={{ textAlign: 'center' }}>
            For {label}, until {formatDateOfInstant(view.expiresAt)}
          </Text>
          <QrCode text={address} label="QR code of the link" />
          <Text
            testID="link-address"
            selectable
            variant="small"
            color="muted"
            style={{ maxWidth: '100%', textAlign: 'center' }}
          >
            {address}
          </Text>
        </Column>
        {print.failure && <Notice tone="danger" message={print.failure.message} />}
        <SideBySide minWidth={130}>
          <Button icon="print" label="Print" busy={print.busy} onPress={print.submit} />
          <Button
            icon={copied ? 'check' : 'copy'}
            label={copied ? 'Copied' : 'Copy link'}
            onPress={() => attempt(copyText(address).then(() => setCopied(true)))}
          />
          {canShareText() && (
            <Button icon="share" label="Share" onPress={() => attempt(shareText(address))} />
          )}
        </SideBySide>
      </Card>
      <Text variant="small" color="muted">
        Anyone who has it can add entries on these goals. You can revoke it from the Team tab.
      </Text>
    </DoneScreen>
  );
}
