import { stepped, withTimerStopped, type Lesson } from '@iep/domain';
import { useEditing, useProblem } from '@/parts/lesson/editing';
import { Elapsed, useNow } from '@/parts/timers';
import { Button } from '@/ui/Button';
import { describedBy, FieldError } from '@/ui/form/Field';
import { TextBox, type TextBoxProps } from '@/ui/form/TextBox';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, touch, useColors } from '@/ui/theme';
import { useShortcuts } from '@/ui/useShortcut';

/** For three digits and the unit. */
const BOX_ROOM = { minWidth: 92 };
const DIGITS_ROOM = { minWidth: 30 };
const SNUG = { paddingHorizontal: 10 };

/** Counts a running timer in, as Save will, so that nobody adds its minutes a second time. */
function MinutesBox({ lesson, ...box }: TextBoxProps & { lesson: Lesson }) {
  const now = Math.max(useNow(lesson.timerStartedAt !== null), lesson.timerStartedAt ?? 0);
  return <TextBox {...box} value={withTimerStopped(lesson, now).minutes ?? lesson.minutes} />;
}

interface MinutesBarProps {
  lesson: Lesson;
  /** A length to offer beside 5 and 15. */
  usualMinutes?: number | null;
  withTimer: boolean;
}

export function MinutesBar({ lesson, usualMinutes, withTimer }: MinutesBarProps) {
  const { tap, type } = useEditing<Lesson>({});
  const { error: refusal, messageId, focusRef } = useProblem({}, 'minutes');
  const { accentSoft } = useColors();
  const error = lesson.minutesQuestion ?? refusal;
  const add = (more: number) => () =>
    tap(({ minutes }) => ({ minutes: stepped(minutes, more), minutesQuestion: null }));
  const toggleTimer = () =>
    tap((now) =>
      now.timerStartedAt === null ? { timerStartedAt: Date.now() } : withTimerStopped(now, Date.now()),
    );
  useShortcuts({ m: add(5), t: withTimer ? toggleTimer : undefined });
  const startedAt = lesson.timerStartedAt;
  const steps = [...new Set([5, 15, (startedAt === null && usualMinutes) || 15])];

  return (
    <Column gap="xs">
      <FieldError id={messageId} message={error} />
      <Row wrap>
        <Column grow style={BOX_ROOM}>
          <MinutesBox
            lesson={lesson}
            aria-label="SDI minutes"
            {...describedBy(messageId, error)}
            ref={focusRef}
            inputMode="numeric"
            placeholder="0"
            style={DIGITS_ROOM}
            invalid={Boolean(error)}
            onChangeText={(minutes) => type({ minutes, minutesQuestion: null, timerStartedAt: null })}
            after={
              <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
                {steps.length > 2 ? 'min' : 'SDI min'}
              </Text>
            }
          />
        </Column>
        {withTimer &&
          (startedAt === null ? (
            <Button
              icon="timer"
              iconOnly={steps.length > 2}
              label="Timer"
              aria-label="Start timer"
              onPress={toggleTimer}
              style={SNUG}
            />
          ) : (
            <Tap
              aria-label="Stop timer"

              onPress={toggleTimer}
              style={[
                SNUG,
                {
                  flexDirection: 'row',
                  alignItems: 'center',
                  gap: space.xs,
                  minHeight: touch.target,
                  borderRadius: radius.control,
                  backgroundColor: accentSoft,
                },
              ]}
            >
              <Icon name="stop" color="accent" />
              <Text variant="strong" color="accent">
                <Elapsed since={startedAt} />
              </Text>
            </Tap>
          ))}
        {steps.map((minutes) => (
          <Button
            key={minutes}
            guarded
            label={`+${minutes}`}
            aria-label={`Add ${minutes} minutes`}
            onPress={add(minutes)}
            style={SNUG}
          />
        ))}
      </Row>
    </Column>
  );
}
