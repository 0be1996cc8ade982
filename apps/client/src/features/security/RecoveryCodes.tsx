import { useState } from 'react';
import { useAccount } from '@/data';
import { useTask } from '@/forms/useTask';
import { saveFile } from '@/platform/files';
import { copyText } from '@/platform/share-text';
import { Button } from '@/ui/Button';
import { Column, SideBySide } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { FIXED_WIDTH } from './fixed-width';

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone: () => void }) {
  const text = `IEP Tracker recovery codes for ${useAccount().email}\nEach works once.\n\n${codes.join('\n')}\n`;
  const [isCopied, setCopied] = useState(false);
  const copy = useTask(() => copyText(text).then(() => setCopied(true)));
  const save = useTask(() =>
    saveFile({
      name: 'IEP Tracker recovery codes.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }),
  );
  const failure = copy.failure ?? save.failure;
  return (
    <>
      <Text>
        Keep these recovery codes somewhere safe, away from your phone. Each stands in for the app once. They
        won’t be shown again.
      </Text>
      <Column gap="xs" align="center">
        {codes.map((code) => (
          <Text key={code} selectable variant="small" style={FIXED_WIDTH}>
            {code}
          </Text>
        ))}
      </Column>
      {failure && <Notice tone="danger" message={failure.message} />}
      <SideBySide minWidth={120}>
        <Button icon="save" label="Save file" busy={save.busy} onPress={save.submit} />
        <Button
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy'}
          onPress={copy.submit}
        />
      </SideBySide>
      <Button kind="primary" label="I’ve saved them" onPress={onDone} />
    </>
  );
}
