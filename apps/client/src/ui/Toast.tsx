import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isStepping, listenForShortcuts } from '@/platform/keyboard';
import { Icon } from './Icon';
import { Row } from './layout';
import { themedStyles } from './styles';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, touch, useLayout } from './theme';
import { useIsVeiled } from './veil/Veil';

interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => Promise<void> | void;
}

const ToastContext = createContext<(toast: Toast | null) => void>(() => {});

/** Null takes the toast away. */
export const useToast = () => use(ToastContext);

/** Follows work that has no place of its own to show a failure. */
export function useAttempt() {
  const toast = useToast();
  return (work: Promise<unknown>, success?: string) =>
    work.then(
      () => success && toast({ message: success }),
      (error: unknown) => toast(failureToast(error)),
    );
}

const failureToast = (error: unknown): Toast => ({ message: messageOf(error), failed: true });

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

// Clear of a tab bar or a screen's primary button.
const CLEARANCE = 84;

const SECONDS = { news: 4, important: 8, stepping: 30 };

/** It waits while Undo is pointed at or focused, and longer for someone who has to step to it. */
function ToastView({ toast, onChange }: { toast: Toast; onChange: (next: Toast | null) => void }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const isVeiled = useIsVeiled();
  const [isHeld, setHeld] = useState(false);

  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);
  useEffect(() => {
    if (isHeld) return undefined;
    const isImportant = toast.undo ?? toast.failed;
    const leaveAfter = (seconds: number) => setTimeout(() => onChange(null), seconds * 1000);
    let isShown = true;
    let timeout = leaveAfter(isImportant ? SECONDS.important : SECONDS.news);
    void isStepping().then((steps) => {
      if (!isShown || !steps || !isImportant) return;
      clearTimeout(timeout);
      timeout = leaveAfter(SECONDS.stepping);
    });
    return () => {
      isShown = false;
      clearTimeout(timeout);
    };
  }, [toast, isHeld, onChange]);

  async function undo() {
    onChange(null);
    try {
      await toast.undo?.();
    } catch (error) {
      onChange(failureToast(error));
    }
  }

  const actionOf = useEffectEvent(
    (shortcut: string) => ({ 'mod+z': toast.undo && undo, escape: () => onChange(null) })[shortcut],
  );
  useEffect(() => (isVeiled ? undefined : listenForShortcuts((shortcut) => actionOf(shortcut))), [isVeiled]);

  const [hold, release] = [() => setHeld(true), () => setHeld(false)];
  return (
    <Row gap="md" style={styles.toast}>
      <Icon name={toast.failed ? 'alert' : 'check'} color="ground" />
      <Text color="ground" style={styles.message}>
        {toast.message}
      </Text>
      {toast.undo && (
        <Tap
          onPress={undo}
          onFocus={hold}
          onBlur={release}
          onHoverIn={hold}
          onHoverOut={release}
          style={styles.undo}
        >
          <Text variant="strong" color="ground" style={{ textDecorationLine: 'underline' }}>
            Undo
          </Text>
        </Tap>
      )}
      {toast.undo && wide && Platform.OS === 'web' && (
        <Text variant="small" color="ground">
          Ctrl+Z
        </Text>
      )}
    </Row>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + CLEARANCE;
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.place, { bottom }]}>
        {toast && <ToastView key={toast.message} toast={toast} onChange={setToast} />}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    borderWidth: 1,
    borderColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  undo: {
    minHeight: touch.target,
    minWidth: touch.target,
    justifyContent: 'center',
    alignItems: 'center',
    outlineColor: colors.ground,
    outlineOffset: -2,
    paddingHorizontal: space.xs,
  },
}));
