import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusScreen } from '@/platform/focus';
import { Brand } from './Brand';
import { Card, Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { usePageTitle } from '@/ui/usePageTitle';

interface DoorwayProps {
  title: string;
  message: string;
  footnote?: string;
  /** Whether something around it is already the page's main part. */
  inMain?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before the caseload. */
export function Doorway({ title, message, footnote, inMain, children }: DoorwayProps) {
  // Inside the main part it is a route, which names the page.
  usePageTitle(inMain ? undefined : title);
  const frame = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => focusScreen(frame.current), [title]);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <ScrollView
      role={inMain ? undefined : 'main'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: space.lg, paddingBottom }}
    >
      <Column ref={frame} gap="xl" style={{ width: '100%', maxWidth: 420, alignSelf: 'center' }}>
        <Brand />
        <Column gap="xs">
          <Text variant="title" level={1}>
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </Column>
        <Card>{children}</Card>
        {footnote && (
          <Text variant="small" color="muted">
            {footnote}
          </Text>
        )}
      </Column>
    </ScrollView>
  );
}
