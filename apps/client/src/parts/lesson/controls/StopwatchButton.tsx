import { clockDoubt, formatElapsed, withWatchStopped, type Tally } from '@iep/domain';
import { Button, type ButtonProps } from '@/ui/Button';
import { useNow } from '../../timers';
import { useCardKeys } from '../card';
import { useEditing } from '../editing';
import type { ControlProps } from './control';

function StopButton({ since, ...look }: Partial<ButtonProps> & { since: number }) {
  const now = Math.max(useNow(), since);
  return (
    <Button
      {...look}
      kind="primary"
      icon="stop"
      label={`Stop ${formatElapsed(now - since)}`}
      aria-label="Stop stopwatch"
    />
  );
}

type StopwatchProps = Pick<ControlProps, 'place' | 'tally'> & Pick<ButtonProps, 'label' | 'style'>;

export function StopwatchButton({ place, tally, label, style }: StopwatchProps) {
  const { tap } = useEditing<Tally>(place);
  const toggle = () =>
    tap((watched) => {
      const [since, now] = [watched.watchStartedAt, Date.now()];
      if (since === null) return { watchStartedAt: now };
      // Left running overnight: the time is dropped, and the boxes wait for the real one.
      return clockDoubt(since, now) ? { watchStartedAt: null } : withWatchStopped(watched, now);
    });
  useCardKeys({ s: toggle });

  const look = { tally: true, onPress: toggle, style };
  return tally.watchStartedAt === null ? (
    <Button {...look} kind="soft" icon="timer" label={label} aria-label={`${label} stopwatch`} />
  ) : (
    <StopButton {...look} since={tally.watchStartedAt} />
  );
}
