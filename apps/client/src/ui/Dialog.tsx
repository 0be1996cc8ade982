import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rememberFocus, tidyDialog } from '@/platform/focus';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Row } from './layout';
import { ListRow } from './ListRow';
import { useFrameLabels } from './Spoken';
import { HasHeadingContext } from './status';
import { themedStyles } from './styles';
import { Text } from './Text';
import { space, useLayout } from './theme';
import { useModalTurn } from './useModalTurn';
import { useCoverInDialog } from './veil/Covered';
import { useIsVeiled, Veil } from './veil/Veil';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** For rows that bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

/** A sheet from the bottom on phones, and a centered dialog on wide screens. It is open while mounted. */
export function Dialog({ title, onClose, flush, children }: DialogProps) {
  const styles = useStyles();
  const { wide, short } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingLeft: left, paddingRight: right };
  const isMyTurn = useModalTurn();
  const isVeiled = useIsVeiled();
  const { cover, warning } = useCoverInDialog(isMyTurn);
  const { close } = useFrameLabels();
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);
  if (!isMyTurn || (isVeiled && !cover)) return null;
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={cover?.label ?? title}
      onRequestClose={isVeiled ? () => {} : onClose}
    >
      <Veil when={isVeiled}>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centered, clear]}>
          <Pressable
            ref={tidyDialog}
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.sheet,
              wide && styles.dialog,
              short && styles.tall,
              { paddingBottom: bottom + space.sm },
            ]}
          >
            <Row style={styles.header}>
              <Text variant="heading" level={2} style={{ flex: 1 }}>
                {title}
              </Text>
              <Button label={close} icon="close" iconOnly kind="plain" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.body}>
              <HasHeadingContext value>{children}</HasHeadingContext>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
        <View style={[styles.warning, { top, left, right }]}>{warning}</View>
      </Veil>
      {cover?.content && (
        <KeyboardAvoidingView behavior="padding" style={[styles.cover, clear]}>
          {cover.content}
        </KeyboardAvoidingView>
      )}
    </Modal>
  );
}

export interface MenuItem {
  title: string;
  icon: IconName;

  danger?: boolean;
  onPress: () => void;
}

export function MoreMenu({ label, title, items }: { label: string; title: string; items: MenuItem[] }) {
  const [open, setOpen] = useState(false);
  const choose = (item: MenuItem) => {
    setOpen(false);
    item.onPress();
  };
  return (
    <>
      <Button label={label} icon="more" iconOnly onPress={() => setOpen(true)} />
      {open && (
        <Dialog flush title={title} onClose={() => setOpen(false)}>
          {items.map((item) => (
            <ListRow key={item.title} {...item} onPress={() => choose(item)} />
          ))}
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  cover: { flex: 1, backgroundColor: colors.ground },
  warning: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '88%',
    // Its only edge where the system forces its own colors.
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    overflow: 'hidden',
  },
  dialog: { width: 520, borderRadius: space.lg, boxShadow: '0 16px 48px rgba(0, 0, 0, 0.25)' },
  tall: { maxHeight: '96%' },
  header: { paddingLeft: space.lg, padding: space.sm },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
