import { View } from 'react-native';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, useColors, type ColorName } from '@/ui/theme';
import { formatMinutes } from './minutes-labels';

interface LedgerLineProps {
  label: string;
  detail?: string;
  minutes: number;
  /** The color that stands for it in the bar. */
  swatch?: ColorName;
  strong?: boolean;
}

export function LedgerLine({ label, detail, minutes, swatch, strong }: LedgerLineProps) {
  const colors = useColors();
  const variant = strong ? 'strong' : 'body';
  return (
    <Row accessible>
      {swatch && (
        <View style={{ width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors[swatch] }} />
      )}
      <Text variant={variant} style={{ flex: 1 }}>
        {label}
        {detail && <Text variant="small" color="muted">{` · ${detail}`}</Text>}
      </Text>
      <Text variant={variant}>{formatMinutes(minutes)}</Text>
    </Row>
  );
}

/** Pictures the lines below it, so screen readers skip it. */
export function LedgerBar({ parts }: { parts: { minutes: number; swatch: ColorName }[] }) {
  const colors = useColors();
  const shown = parts.filter(({ minutes }) => minutes > 0);
  const backgroundColor = shown.length === 0 ? colors.sunken : undefined;
  return (
    <Row
      aria-hidden
      align="stretch"
      style={{ height: 12, gap: 2, borderRadius: radius.pill, overflow: 'hidden', backgroundColor }}
    >
      {shown.map(({ minutes, swatch }) => (
        <View key={swatch} style={{ flex: minutes, minWidth: 4, backgroundColor: colors[swatch] }} />
      ))}
    </Row>
  );
}
