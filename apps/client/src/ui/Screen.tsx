import { useFocusEffect, type Href } from 'expo-router';
import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusScreen } from '@/platform/focus';
import { Button } from './Button';
import { Column, Row } from './layout';
import { useFrameLabels } from './Spoken';
import { HasHeadingContext } from './status';
import { themedStyles } from './styles';
import { Text } from './Text';
import { space, useLayout } from './theme';
import { useGoBack } from './useLeaving';

const WIDTHS = { form: 720, page: 1180, full: undefined };
const LONG_TITLE = 20;
type Width = keyof typeof WIDTHS;

/** The side margins and greatest width that line a screen's header, content and footer up. */
export function useGutter(width: Width = 'page'): ViewStyle {
  const { wide } = useLayout();
  return {
    width: '100%',
    alignSelf: 'center',
    maxWidth: WIDTHS[width],
    paddingHorizontal: wide ? space.xxl : space.lg,
  };
}

function BackButton({ parent }: { parent: Href }) {
  const style = { marginLeft: -space.md, marginRight: -space.xs };
  const label = useFrameLabels().back;
  return <Button label={label} icon="back" iconOnly kind="plain" onPress={useGoBack(parent)} style={style} />;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Follows the subtitle where there is room, and takes a line of its own on phones. */
  detail?: string;
  /** A line with a control, which stays in view below the title. */
  byline?: ReactNode;
  /** Where Back leads when there is no history. Tabs have none. */
  parent?: Href;
  actions?: ReactNode;
  /** Stays at the bottom, within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  width?: Width;
  /** A second pane, to the right of everything else. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A fixed header and footer around content that scrolls by itself, usually a `ScreenBody`. */
export function Screen({
  title,
  subtitle,
  detail,
  byline,
  parent,
  actions,
  footer,
  width,
  aside,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const gutter = useGutter(width);
  const { wide, twoPanes, short } = useLayout();
  const insets = useSafeAreaInsets();
  const frame = useRef<ComponentRef<typeof View>>(null);
  const lastUsed = useRef<unknown>(null);
  useFocusEffect(useCallback(() => focusScreen(frame.current, lastUsed.current), []));
  const inline = twoPanes || short;
  const footerPadding = short ? space.xs : space.md;
  return (
    <View style={styles.panes}>
      <View ref={frame} onFocus={({ target }) => (lastUsed.current = target)} style={styles.screen}>
        <Row style={[gutter, styles.header, wide && styles.wideHeader, short && styles.shortHeader]}>
          {parent && <BackButton parent={parent} />}
          <Column grow gap="none">
            <Text
              variant={
                short || (title.length > LONG_TITLE && !wide)
                  ? 'heading'
                  : parent && !wide
                    ? 'subtitle'
                    : 'title'
              }
              level={1}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="muted">
                {inline && detail ? `${subtitle} · ${detail}` : subtitle}
              </Text>
            ) : null}
          </Column>
          {short && byline}
          {actions}
        </Row>
        {byline && !short && <View style={[gutter, styles.byline]}>{byline}</View>}
        {detail && !inline ? (
          <Text variant="small" color="muted" style={gutter}>
            {detail}
          </Text>
        ) : null}
        <View style={{ flex: 1 }}>
          <HasHeadingContext value>{children}</HasHeadingContext>
        </View>
        {footer && (
          <View
            style={[
              styles.footer,
              { paddingTop: footerPadding, paddingBottom: insets.bottom + footerPadding },
            ]}
          >
            <Column gap="sm" style={gutter}>
              {footer}
            </Column>
          </View>
        )}
      </View>
      {aside && (
        <View role="complementary" style={styles.aside}>
          {aside}
        </View>
      )}
    </View>
  );
}

interface ScreenBodyProps {
  width?: Width;
  /** Lets a keyboard scroll a body that has no control to move to. */
  focusable?: boolean;
  children: ReactNode;
}

export function ScreenBody({ width, focusable, children }: ScreenBodyProps) {
  const gutter = useGutter(width);
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={focusable ? 0 : undefined}>
      <Column style={[gutter, { paddingTop: space.xs, paddingBottom }]}>{children}</Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  aside: { flex: 1, backgroundColor: colors.sunken },
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { minHeight: 72, paddingVertical: space.sm },
  // Its target reaches into the padding on either side.
  byline: { marginTop: -space.md, marginBottom: -space.xs, zIndex: 1 },
  shortHeader: { minHeight: 0, paddingTop: space.xs, paddingBottom: space.xs },
  wideHeader: { paddingTop: space.xl, paddingBottom: space.lg },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
}));
