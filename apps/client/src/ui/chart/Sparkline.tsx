import type { Progress } from '@iep/domain';
import { chartOf, layOutSparkline } from '@iep/report';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Strokes } from './Strokes';

interface SparklineProps {
  progress: Progress;
  width: number;
  height: number;
}

/** Hidden from screen readers: the row that it sits in says the same in words. */
export function Sparkline({ progress, width, height }: SparklineProps) {
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Strokes strokes={layOutSparkline(chartOf(progress), width, height)} />
      </Svg>
    </View>
  );
}
