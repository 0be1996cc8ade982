import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollView } from 'react-native';
import { useAccount } from '@/data';
import { Brand } from '@/parts/Brand';
import { Avatar, initialsOf } from '@/parts/student-labels';
import { useSyncSummary } from '@/parts/sync-labels';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, touch } from '@/ui/theme';
import { destinationOf, DESTINATIONS, FAMILY_DESTINATION } from './destinations';
import { SkipButton } from './SkipButton';

export function Sidebar() {
  const styles = useStyles();
  const current = destinationOf(usePathname());
  const { displayName, family } = useAccount();
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  const name = displayName ?? '';
  const destinations = family ? [...DESTINATIONS, FAMILY_DESTINATION] : DESTINATIONS;
  return (
    <Column
      role="navigation"
      aria-label="Main"
      {...{ lang: 'en' }}
      gap="xl"
      style={[styles.sidebar, { paddingBottom }]}
    >
      <SkipButton />
      <Column style={styles.inset}>
        <Brand />
      </Column>
      <ScrollView contentContainerStyle={styles.links}>
        {destinations.map(({ label, icon, href }) => (
          <Tap
            key={href}
            href={href}
            move="dismissTo"
            aria-current={href === current ? 'page' : undefined}
            style={[styles.link, href === current && styles.current]}
          >
            <Icon name={icon} color={href === current ? 'accent' : 'muted'} />
            <Text
              variant={href === current ? 'strong' : 'body'}
              color={href === current ? 'accent' : 'muted'}
            >
              {label}
            </Text>
          </Tap>
        ))}
      </ScrollView>
      <Row gap="md" style={styles.inset}>
        <Avatar initials={initialsOf(name)} />
        <Column grow gap="none">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {useSyncSummary().label}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: {
    width: 216,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    backgroundColor: colors.surface,
    borderRightColor: colors.line,
    borderRightWidth: 1,
  },
  inset: { paddingHorizontal: space.sm },
  links: { gap: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  current: { backgroundColor: colors.accentSoft },
}));
