import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Column, Row } from './layout';
import { themedStyles } from './styles';
import { Text } from './Text';
import { space, useLayout } from './theme';

const WIDTHS = { form: 720, page: 1180, full: undefined };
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

/** Goes back or, on a page that was opened by its address, up to `parent`. */
export function useGoBack(parent: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}

function BackButton({ parent }: { parent: Href }) {
  const style = { marginLeft: -space.md, marginRight: -space.xs };
  return <Button label="Back" icon="back" iconOnly kind="plain" onPress={useGoBack(parent)} style={style} />;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Follows the subtitle where there is room, and takes a line of its own on phones. */
  detail?: string;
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
  parent,
  actions,
  footer,
  width,
  aside,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const gutter = useGutter(width);
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.panes}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.screen}>
        <Row style={[gutter, styles.header, wide && styles.wideHeader]}>
          {parent && <BackButton parent={parent} />}
          <Column grow gap="none">
            <Text variant={parent && !wide ? 'subtitle' : 'title'} level={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="muted" numberOfLines={2}>
                {wide && detail ? `${subtitle} · ${detail}` : subtitle}
              </Text>
            ) : null}
          </Column>
          {actions}
        </Row>
        {detail && !wide ? (
          <Text variant="small" color="muted" style={gutter}>
            {detail}
          </Text>
        ) : null}
        <View style={{ flex: 1 }}>{children}</View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
            <Column gap="sm" style={gutter}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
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
  wideHeader: { paddingTop: space.xl, paddingBottom: space.lg },
  footer: {
    paddingTop: space.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
}));
