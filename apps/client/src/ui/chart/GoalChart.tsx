import { authorName, formatDate, formatScore, type Plan, type Progress } from '@iep/domain';
import { chartOf, describeChart, layOutChart, type Chart as ChartData, type Position } from '@iep/report';
import { useLayoutEffect, useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { fontFamily, useColors } from '@/ui/theme';
import { PointEntry } from './PointEntry';
import { PointPicker } from './PointPicker';
import { Strokes } from './Strokes';

const FONT_SIZE = 13;

interface GoalChartProps {
  progress: Progress;
  height: number;
  /** Names who recorded each entry. With it, touching a point shows its entry, so leave it out inside a link. */
  record?: Plan;
}

export function GoalChart({ progress, height, record }: GoalChartProps) {
  const chart = useMemo(() => chartOf(progress), [progress]);
  // By id, so that an entry which arrives meanwhile does not move the choice.
  const [chosenId, setChosenId] = useState<string>();
  const { aim, scores } = progress;
  if (!record || scores.length === 0) return <Chart chart={chart} height={height} />;

  const index = scores.findIndex(({ id }) => id === chosenId);
  const entry = scores[index];
  const choose = (place: number) => setChosenId(scores[place]?.id);
  const step = (by: number) =>
    choose(entry ? Math.min(Math.max(index + by, 0), scores.length - 1) : scores.length - 1);
  const spoken = entry ? `${formatDate(entry.sessionDate)}: ${formatScore(aim, entry)}` : 'None chosen';
  return (
    <Column gap="sm">
      <Chart
        chart={chart}
        height={height}
        overlay={(points) => (
          <PointPicker points={points} index={index} spoken={spoken} onChoose={choose} onStep={step} />
        )}
      />
      {entry ? (
        <PointEntry
          entry={entry}
          scale={aim}
          recordedBy={authorName(record, entry)}
          isFirst={index === 0}
          isLast={index === scores.length - 1}
          onStep={step}
        />
      ) : (
        <Text variant="small" color="muted">
          Choose a point to see its entry.
        </Text>
      )}
    </Column>
  );
}

interface ChartProps {
  chart: ChartData;
  height: number;
  overlay?: (points: Position[]) => ReactNode;
}

/** Fills its parent's width. */
export function Chart({ chart, height, overlay }: ChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const frame = useRef<ComponentRef<typeof View>>(null);
  // `onLayout` comes some frames later.
  useLayoutEffect(() => setWidth(frame.current?.offsetWidth ?? 0), []);
  const description = useMemo(() => describeChart(chart), [chart]);
  const drawing = useMemo(
    () => (width > 0 ? layOutChart(chart, { width, height, fontSize: FONT_SIZE }) : null),
    [chart, width, height],
  );
  return (
    <View
      ref={frame}
      style={{ alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View>
        <View accessible role="img" aria-label={description} style={{ height: drawing?.height ?? height }}>
          {drawing && (
            // Out of the flow, so that the last width never stops the parent from shrinking.
            <Svg width={width} height={drawing.height} style={StyleSheet.absoluteFill}>
              <Strokes strokes={drawing.strokes} />
              {drawing.labels.map(({ text, x, y, anchor, ink }, index) => (
                <SvgText
                  key={index}
                  x={x}
                  y={y}
                  textAnchor={anchor}
                  fill={colors[ink]}
                  fontFamily={fontFamily}
                  fontSize={FONT_SIZE}
                >
                  {text}
                </SvgText>
              ))}
            </Svg>
          )}
        </View>
        {drawing && overlay?.(drawing.points)}
      </View>
      {drawing?.notes.map((note) => (
        <Text key={note} variant="small" color="muted">
          {note}
        </Text>
      ))}
    </View>
  );
}
