import { missingGoalParts } from '@iep/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch } from '@/ui/theme';
import type { GoalControl } from './goal-values';

const PAUSE_MS = { afterASentence: 600, midSentence: 4000 };

/** The text as it was when typing last stopped. */
function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const pause = /[.!?][\s*]*$|^$/.test(text) ? PAUSE_MS.afterASentence : PAUSE_MS.midSentence;
    const timeout = setTimeout(() => setSettled(text), pause);
    return () => clearTimeout(timeout);
  }, [text]);
  return settled;
}

/** A quiet note of what the goal lacks. It takes the one row that `children` had, so that nothing moves. */
export function MissingParts({ control, children }: { control: GoalControl; children: ReactNode }) {
  const text = useWatch({ control, name: 'text' });
  const settled = useSettled(text);
  const [open, setOpen] = useState(false);
  const parts = missingGoalParts(open || text === '' ? text : settled);
  if (parts.length === 0) return <Row style={{ minHeight: touch.target }}>{children}</Row>;

  return (
    <Column gap="sm">
      <Tap
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{ minHeight: touch.target, flexDirection: 'row', alignItems: 'center', gap: space.sm }}
      >
        <Icon name="info" color="muted" />
        <Text variant="small" color="muted" numberOfLines={open ? undefined : 2} style={{ flex: 1 }}>
          Consider adding{' '}
          {parts
            .map(({ label }) => label)
            .join(', ')
            .replace(/, (?!.*,)/, ' and ')}
        </Text>
        <Icon name={open ? 'collapse' : 'expand'} color="muted" />
      </Tap>
      {open && (
        <>
          {parts.map(({ name, hint }) => (
            <Text key={name} variant="small">
              {hint}
            </Text>
          ))}
          <Row>{children}</Row>
        </>
      )}
    </Column>
  );
}
