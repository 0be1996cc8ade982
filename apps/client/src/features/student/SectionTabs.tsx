import { usePathname } from 'expo-router';
import { View } from 'react-native';
import { paths } from '@/parts/paths';
import { Row } from '@/ui/layout';
import { useGutter } from '@/ui/Screen';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch, useLayout } from '@/ui/theme';

const SECTIONS = {
  Goals: paths.student,
  Activity: paths.activity,
  Minutes: paths.minutes,
  Reports: paths.issuedReports,
  Team: paths.team,
};

export function SectionTabs({ studentId }: { studentId: string }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const pathname = usePathname();
  const sections = Object.entries(SECTIONS).map(([label, pathOf]) => ({ label, href: pathOf(studentId) }));
  return (
    <View style={[useGutter(), { marginBottom: space.md }]}>
      <Row wrap role="navigation" aria-label="Student" gap={wide ? 'xs' : 'none'} style={styles.bar}>
        {sections.map(({ label, href }) => {
          const current = href === pathname;
          return (
            <Tap
              key={label}
              href={href}
              move="replace"
              aria-current={current ? 'page' : undefined}
              style={[styles.tab, !wide && styles.narrow, current && styles.current]}
            >
              <Text
                variant={current ? 'strong' : 'body'}
                color={current ? 'accent' : 'text'}
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomColor: colors.line, borderBottomWidth: 1 },
  tab: {
    minHeight: touch.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    marginBottom: -1,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  narrow: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 0 },
  current: { borderBottomColor: colors.accent },
}));
