import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { listenForDrops, pickFile, type PickedFile } from '@/platform/pick-file';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { radius, space, useLayout } from '@/ui/theme';

interface FileTargetProps {
  onFiles: (files: PickedFile[]) => void;
  /** Another way in, beside the picker. */
  children: ReactNode;
}

export function FileTarget({ onFiles, children }: FileTargetProps) {
  const styles = useStyles();
  const invitesDrop = useLayout().wide && listenForDrops !== null;
  const [isOver, setIsOver] = useState(false);
  useFocusEffect(useCallback(() => listenForDrops?.({ onHover: setIsOver, onDrop: onFiles }), [onFiles]));

  async function choose() {
    const file = await pickFile();
    if (file) onFiles([file]);
  }

  return (
    <Column align="center" style={[styles.target, invitesDrop && styles.dashed, isOver && styles.over]}>
      <Icon name="sheet" color="accent" size={32} />
      <Column gap="xs">
        <Text variant="heading" level={2} style={styles.centered}>
          {invitesDrop ? 'Drop a spreadsheet here' : 'Bring the sheets you already keep'}
        </Text>
        <Text variant="small" color="muted" style={styles.centered}>
          Excel, CSV or TSV, or a records package or export from IEP Tracker. You see a preview first.
        </Text>
      </Column>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button kind="primary" icon="upload" label="Choose a file" onPress={choose} />
        {children}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.outline },
  over: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  centered: { textAlign: 'center' },
}));
