import { distance, type Position } from '@iep/report';
import { StyleSheet, View } from 'react-native';
import { radius, touch, useColors } from '@/ui/theme';

const RING = 20;
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
};

interface PointPickerProps {
  points: Position[];
  /** -1 when no point is chosen. */
  index: number;
  spoken: string;
  onChoose: (index: number) => void;
  onStep: (by: number) => void;
}

/** -1 when no point is within a thumb's reach. */
function nearest(points: Position[], touched: Position): number {
  const distances = points.map((point) => distance(point, touched));
  return distances.lastIndexOf(distances.reduce((a, b) => Math.min(a, b), touch.target));
}

/** Lies over a chart. To a keyboard or a screen reader it is a slider that moves from point to point. */
export function PointPicker({ points, index, spoken, onChoose, onStep }: PointPickerProps) {
  const { text } = useColors();
  const chosen = points[index];
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Entries on the chart"
      aria-valuemin={0}
      aria-valuemax={points.length}
      aria-valuenow={index + 1}
      aria-valuetext={spoken}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onKeyDown={(event) => {
        const { key } = event.nativeEvent;
        const by = KEY_STEPS[key];
        if (key === 'Escape') onChoose(-1);
        if (!by) return;
        event.preventDefault();
        if (Number.isFinite(by)) onStep(by);
        else onChoose(by < 0 ? 0 : points.length - 1);
      }}
      // On release, so that a scroll which starts on the chart chooses nothing.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onChoose(nearest(points, [nativeEvent.locationX, nativeEvent.locationY]))
      }
      style={StyleSheet.absoluteFill}
    >
      {chosen && (
        <View
          style={[styles.ring, { left: chosen[0] - RING / 2, top: chosen[1] - RING / 2, borderColor: text }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: radius.pill,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
