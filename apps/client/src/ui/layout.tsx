import { Children, Fragment, isValidElement, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleEach, themedStyles } from './styles';
import { Text } from './Text';
import { radius, space } from './theme';

interface BoxProps extends ViewProps {
  ref?: Ref<ComponentRef<typeof View>>;
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: keyof typeof ALIGNMENTS;
}

const GAPS = styleEach({ ...space, none: 0 }, (gap) => ({ gap }));
const ALIGNMENTS = styleEach(
  {
    center: 'center',
    stretch: 'stretch',
    'flex-start': 'flex-start',
    'flex-end': 'flex-end',
    baseline: 'baseline',
  } as const,
  (alignItems) => ({ alignItems }),
);
const flow = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export function Column({ gap = 'lg', grow, align, style, ...props }: BoxProps) {
  return <View {...props} style={[GAPS[gap], align && ALIGNMENTS[align], grow && flow.grow, style]} />;
}

export function Row({
  gap = 'sm',
  grow,
  align = 'center',
  wrap,
  style,
  ...props
}: BoxProps & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[GAPS[gap], ALIGNMENTS[align], grow && flow.grow, flow.row, wrap && flow.wrap, style]}
    />
  );
}

/** Children of equal width, side by side until they would be narrower than `minWidth`. */
export function SideBySide({ minWidth = 140, children }: { minWidth?: number; children: ReactNode }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </Row>
  );
}

export function Card({ title, style, children, ...props }: BoxProps & { title?: string }) {
  const styles = useSurfaceStyles();
  return (
    <Column {...props} style={[styles.card, styles.padded, style]}>
      {title && (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useSurfaceStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export const Divider = () => <View style={useSurfaceStyles().divider} />;

export const useSurfaceStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.line },
}));
