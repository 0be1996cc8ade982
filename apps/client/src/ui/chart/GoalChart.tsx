import type { Progress } from '@iep/domain';
import { chartOf, describeChart, layOutChart, type Chart as ChartData } from '@iep/report';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { fontFamily, useColors } from '@/ui/theme';
import { Strokes } from './Strokes';

const FONT_SIZE = 13;

export function GoalChart({ progress, height }: { progress: Progress; height: number }) {
  return <Chart chart={useMemo(() => chartOf(progress), [progress])} height={height} />;
}

/** Fills its parent's width. */
export function Chart({ chart, height }: { chart: ChartData; height: number }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const drawing = useMemo(
    () => (width > 0 ? layOutChart(chart, { width, height, fontSize: FONT_SIZE }) : null),
    [chart, width, height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(chart)}
      style={{ height, alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {drawing && (
        // Out of the flow, so that the last width never stops the parent from shrinking.
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Strokes strokes={drawing.strokes} />
          {drawing.labels.map(({ text, x, y, anchor, ink }, index) => (
            <Text
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={colors[ink]}
              fontFamily={fontFamily}
              fontSize={FONT_SIZE}
            >
              {text}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}
