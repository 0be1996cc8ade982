import { View } from 'react-native';
import { Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';
import { formatMinutes } from './minutes-labels';

type Swatch = 'solid' | 'tinted' | 'empty';

interface LedgerLineProps {
  label: string;
  detail?: string;
  minutes: number;
  /** What stands for it in the bar. */
  swatch?: Swatch;
  strong?: boolean;
}

export function LedgerLine({ label, detail, minutes, swatch, strong }: LedgerLineProps) {
  const styles = useStyles();
  const variant = strong ? 'strong' : 'body';
  return (
    <Row accessible>
      {swatch && <View style={[styles.dot, styles[swatch]]} />}
      <Text variant={variant} style={{ flex: 1 }}>
        {label}
        {detail && <Text variant="small" color="muted">{` · ${detail}`}</Text>}
      </Text>
      <Text variant={variant}>{formatMinutes(minutes)}</Text>
    </Row>
  );
}

/** Pictures the lines below it, so screen readers skip it. */
export function LedgerBar({ parts }: { parts: readonly { minutes: number; swatch: Swatch }[] }) {
  const styles = useStyles();
  const shown = parts.filter(({ minutes }) => minutes > 0);

  return (
    <Row aria-hidden align="stretch" style={[styles.bar, shown.length === 0 && styles.empty]}>
      {shown.map(({ minutes, swatch }) => (
        <View key={swatch} style={[styles[swatch], { flex: minutes, minWidth: 4 }]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 12, gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  solid: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accent, opacity: 0.5 },
  empty: { backgroundColor: colors.outline, opacity: 0.3 },
}));
