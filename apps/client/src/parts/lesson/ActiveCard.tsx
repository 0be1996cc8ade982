import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { bringIntoView } from '@/platform/keyboard';
import { Card } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { useLayout } from '@/ui/theme';

interface ActiveCardProps {
  label: string;
  /** Whether the keyboard records for this card and not for the others around it. */
  singledOut: boolean;
  onUse: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ActiveCard({ label, singledOut, onUse, style, children }: ActiveCardProps) {
  const styles = useStyles();
  const isMarked = useLayout().wide && singledOut;
  const card = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (isMarked) bringIntoView(card.current);
  }, [isMarked]);
  return (
    <Card
      ref={card}
      role="group"
      aria-label={label}
      aria-current={isMarked}
      gap="md"
      onFocus={onUse}
      style={[style, isMarked && styles.marked]}
    >
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  marked: { borderColor: accent, boxShadow: `0 0 0 1px ${accent}` },
}));
