import { Children, Fragment, isValidElement, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { themedStyles } from './styles';
import { Text } from './Text';
import { radius, space } from './theme';

interface BoxProps extends ViewProps {
  ref?: Ref<ComponentRef<typeof View>>;
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = 'lg', grow, align, style, ...props }: BoxProps) {
  return (
    <View
      {...props}
      style={[{ gap: gap === 'none' ? 0 : space[gap], alignItems: align }, grow && GROW, style]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: BoxProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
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
