import { Link, type Href } from 'expo-router';
import { useId, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { tapFeedback } from '@/platform/haptics';
import { keysOfChoice } from '@/platform/keyboard';
import { SHADE_AT_ONCE, takeLift } from '@/platform/lift';
import { noteActivity } from './activity';
import { isStrayTap } from './stray-taps';
import { useIsVeiled } from './veil/Veil';

export type TapHandle = ComponentRef<typeof View>;

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  ref?: Ref<TapHandle>;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Makes it a real link on the website. */
  href?: Href;
  /** How the link moves, when it should not add a screen to the stack. */
  move?: 'replace' | 'dismissTo';
  /** Ignores the end of a double tap that began on another control. For whatever records data in one tap. */
  guarded?: boolean;
  /** On the website too, a finger presses it as it lifts, and leaves the focus where it is. */
  instant?: boolean;
}

// The style travels as `look` because Link overwrites its child's `style`.
function Surface({
  look,
  guarded,
  instant,
  ...props
}: PressableProps & { look: StyleProp<ViewStyle> } & Pick<TapProps, 'guarded' | 'instant'>) {
  const id = useId();
  const isVeiled = useIsVeiled();
  function press(event: GestureResponderEvent) {
    // A phone's keyboard can still reach what is veiled.
    if (isVeiled) return;
    noteActivity();
    if (!isStrayTap(id, event?.nativeEvent) || !guarded) props.onPress?.(event);
  }
  return (
    <Pressable
      {...props}
      {...(instant && SHADE_AT_ONCE)}
      onPressIn={tapFeedback}
      onPressOut={(event) => instant && !props.disabled && takeLift(event) && press(event)}
      onPress={press}
      style={(state) => [
        look,
        'hovered' in state && state.hovered === true && shades.hovered,
        state.pressed && shades.pressed,
        props.disabled && shades.disabled,
      ]}
    />
  );
}

/** Whatever can be pressed: it answers with a change of shade, and a haptic on phones. */
export function Tap({ href, move, style, onPress, role = 'button', ...props }: TapProps) {
  if (href && !props.disabled) {
    return (
      <Link href={href} replace={move === 'replace'} dismissTo={move === 'dismissTo'} asChild>
        <Surface {...props} look={style} />
      </Link>
    );
  }
  const keys = onPress && role !== 'button' && !props.disabled ? keysOfChoice(onPress) : null;
  return <Surface {...props} {...keys} role={role} onPress={() => onPress?.()} look={style} />;
}

const shades = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
