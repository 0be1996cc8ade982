import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { useFills } from './styles';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

export const TONES = {
  neutral: { ink: 'muted', fill: 'sunken' },
  accent: { ink: 'accent', fill: 'accentSoft' },
  good: { ink: 'good', fill: 'goodSoft' },
  caution: { ink: 'caution', fill: 'cautionSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} as const;

export type Tone = keyof typeof TONES;

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status is always a word with an icon, never color alone. */
export function Badge({ label, icon, tone }: BadgeProps) {
  const { ink, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, useFills()[fill]]}>
      <Icon name={icon} color={ink} size={14} />
      <Text variant="label" color={ink} style={styles.badgeLabel}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 2, maxWidth: '100%' },
  badgeLabel: { flexShrink: 1 },
});

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that answer the notice. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'neutral', icon, children }: NoticeProps) {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColors()[fill];
  const isWarning = tone === 'danger' || tone === 'caution';
  useAnnouncement(tone === 'danger' && message);
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : undefined}
      style={{
        backgroundColor,
        borderRadius: radius.control,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
      }}
    >
      <Row
        align="flex-start"
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: space.sm }}
      >
        <Icon name={icon ?? (isWarning ? 'alert' : 'info')} color={ink} />
        <Text variant="small" color={isWarning ? ink : 'text'} style={{ flex: 1 }}>
          {message}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Whether a screen's heading stands above. Where none does, an empty state's title is the page's heading. */
export const HasHeadingContext = createContext(false);

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const backgroundColor = useColors().accentSoft;
  return (
    <Column align="center" style={{ paddingVertical: space.xxl * 1.5, paddingHorizontal: space.lg }}>
      <View style={{ backgroundColor, borderRadius: radius.pill, padding: space.lg }}>
        <Icon name={icon} color="accent" size={32} />
      </View>
      <Column gap="xs" style={{ maxWidth: 380 }}>
        <Text variant="heading" level={use(HasHeadingContext) ? 2 : 1} style={{ textAlign: 'center' }}>
          {title}
        </Text>
        <Text color="muted" style={{ textAlign: 'center' }}>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <Column grow align="center" gap="md" style={{ justifyContent: 'center', padding: space.xxl }}>
      <ActivityIndicator aria-label={label} color={useColors().accent} size="large" />
      <Text aria-hidden color="muted">
        {label}
      </Text>
    </Column>
  );
}

/** An `EmptyState` that is all there is on a screen. It scrolls, since large text can make it tall. */
export function WholeScreenState(props: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
