import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Row } from './layout';
import { themedStyles } from './styles';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, touch } from './theme';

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

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();

  const bottom = useSafeAreaInsets().bottom + CLEARANCE;
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), toast.undo || toast.failed ? 8000 : 4000);
    return () => clearTimeout(timeout);
  }, [toast]);

  async function undo() {
    setToast(null);
    try {
      await toast?.undo?.();
    } catch (error) {
      setToast(failureToast(error));
    }
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.place, { bottom }]}>
        {toast && (
          <Row gap="md" style={styles.toast}>
            <Icon name={toast.failed ? 'alert' : 'check'} color="ground" />
            <Text color="ground" style={styles.message}>
              {toast.message}
            </Text>
            {toast.undo && (
              <Tap onPress={undo} style={styles.undo}>
                <Text variant="strong" color="ground" style={{ textDecorationLine: 'underline' }}>
                  Undo
                </Text>
              </Tap>
            )}
          </Row>
        )}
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
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  undo: { minHeight: touch.target, minWidth: touch.target, justifyContent: 'center', alignItems: 'flex-end' },
}));
