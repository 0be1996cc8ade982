import { View } from 'react-native';
import { radius, space, useColors } from './theme';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const { sunken, accent } = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={{ height: space.sm, borderRadius: radius.pill, backgroundColor: sunken, overflow: 'hidden' }}
    >
      <View style={{ flex: 1, width: `${(100 * done) / Math.max(total, 1)}%`, backgroundColor: accent }} />
    </View>
  );
}
