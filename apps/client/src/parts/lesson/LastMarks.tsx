import { INCORRECT, levelOfMark, PROMPT_LABELS } from '@iep/domain';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

const SIZE = 18;
/** Each starts from the left edge of its place. */
const SHAPES = { check: 'm15 4.5l-8.25 8.25l-3.75-3.75', cross: 'm13.5 4.5l-9 9m0-9l9 9' };
const NOTHING = 'M0 0';
const PEN = { fill: 'none', strokeWidth: 1.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function helpOf(mark: string): string | null {
  const level = levelOfMark(mark);
  return level && level !== 'independent' ? PROMPT_LABELS[level].slice(0, 2) : null;
}

/** Each mark with help by itself, and the stretches between them. */
function stretchesOf(marks: string): string[] {
  const stretches: string[] = [];
  for (const mark of marks) {
    const last = stretches.at(-1);
    if (last && !helpOf(last.charAt(0)) && !helpOf(mark)) stretches[stretches.length - 1] = last + mark;
    else stretches.push(mark);
  }
  return stretches;
}

/** One drawing and not an icon each, so that a tap changes two paths and adds no element. */
function ChecksAndCrosses({ marks }: { marks: string }) {
  const { good, muted } = useColors();
  const paths = { check: '', cross: '' };
  [...marks].forEach((mark, place) => {
    const shape = mark === INCORRECT ? 'cross' : 'check';
    paths[shape] += `M${place * SIZE} 0${SHAPES[shape]}`;
  });
  return (
    <Svg width={marks.length * SIZE} height={SIZE}>
      <Path {...PEN} d={paths.check || NOTHING} stroke={good} />
      <Path {...PEN} d={paths.cross || NOTHING} stroke={muted} />
    </Svg>
  );
}

/** The last few trials. One with help shows its level's first letters. */
export function LastMarks({ marks, most }: { marks: string; most: number }) {
  return (
    <Row aria-hidden gap="none" style={styles.marks}>
      {stretchesOf(marks.slice(-most)).map((stretch, index) => {
        const help = helpOf(stretch.charAt(0));
        return help ? (
          <Text key={index} variant="label" color="caution" style={styles.help}>
            {help}
          </Text>
        ) : (
          <ChecksAndCrosses key={index} marks={stretch} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { minHeight: 20 }, help: { paddingHorizontal: 2 } });
