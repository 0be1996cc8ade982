import { useEffect, useLayoutEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { bringIntoView } from '@/platform/keyboard';
import { Card } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { useLayout } from '@/ui/theme';
import { CardContext } from './card';

interface ActiveCardProps {
  label: string;
  /** Whether the keyboard records for this card. */
  active: boolean;
  /** A card with no others around it needs no mark. */
  alone?: boolean;
  /** Called when a control inside takes the focus. */
  onUse: () => void;
  /** Called when one records a tap while the card is not active, since a finger moves no focus. */
  onTap?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ActiveCard({ label, active, alone, onUse, onTap = onUse, style, children }: ActiveCardProps) {
  const styles = useStyles();
  const isMarked = useLayout().wide && active && !alone;
  const frame = useRef<ComponentRef<typeof View>>(null);
  const latest = useRef({ active, onTap });
  useLayoutEffect(() => {
    latest.current = { active, onTap };
  });
  const wasTapped = useRef(false);
  const [card] = useState(() => ({
    isActive: () => latest.current.active,
    noteTap() {
      if (latest.current.active) return;
      wasTapped.current = true;
      latest.current.onTap();
    },
  }));
  useEffect(() => {
    // A card that was tapped stays where it is, under the thumb.
    if (isMarked && !wasTapped.current) bringIntoView(frame.current);
    wasTapped.current = false;
  }, [isMarked]);
  return (
    <CardContext value={card}>
      <Card
        ref={frame}
        role="group"
        aria-label={label}
        aria-current={isMarked}
        gap="md"
        onFocus={onUse}
        style={[style, isMarked && styles.marked]}
      >
        {children}
      </Card>
    </CardContext>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  marked: { borderColor: accent, boxShadow: `0 0 0 1px ${accent}` },
}));
