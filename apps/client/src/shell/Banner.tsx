import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { TONES, type Tone } from '@/ui/status';
import { Tap, type TapProps } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch, useColors } from '@/ui/theme';

interface BannerProps extends Pick<TapProps, 'href' | 'onPress'> {
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

/** A strip across the top of every screen. */
export function Banner({ icon, tone, children, ...tap }: BannerProps) {
  const { ink, fill } = TONES[tone];
  const backgroundColor = useColors()[fill];
  const leadsOn = Boolean(tap.href ?? tap.onPress);
  const strip = (
    <Row
      style={{
        backgroundColor,
        minHeight: leadsOn ? touch.target : 32,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
      }}
    >
      <Icon name={icon} color={ink} size={18} />
      <Text variant="label" color={ink} style={{ flex: 1 }}>
        {children}
      </Text>
      {leadsOn && <Icon name="forward" color={ink} size={18} />}
    </Row>
  );
  return leadsOn ? (
    <Tap {...tap} style={{ outlineOffset: -2 }}>
      {strip}
    </Tap>
  ) : (
    strip
  );
}
