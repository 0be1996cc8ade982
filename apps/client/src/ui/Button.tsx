import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './styles';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { radius, space, touch, useColors } from './theme';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  soft: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Shows the icon alone. Screen readers still hear the label. */
  iconOnly?: boolean;
  kind?: keyof typeof INK;
  /** Tall enough to hit without looking. */
  tally?: boolean;
  busy?: boolean;
}

export const Button = memo(function Button({
  label,
  icon,
  iconOnly,
  kind = 'secondary',
  tally,
  busy,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      aria-label={iconOnly ? label : undefined}
      aria-busy={busy}
      guarded={tally}
      instant={tally}
      {...props}
      onPress={busy ? undefined : props.onPress}
      style={[styles.button, styles[kind], iconOnly && styles.square, tally && styles.tally, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[kind]]} size="small" />
      ) : (
        icon && <Icon name={icon} color={INK[kind]} size={tally ? 24 : 20} />
      )}
      {!iconOnly && (
        <Text variant={tally ? 'heading' : 'strong'} color={INK[kind]} style={styles.label}>
          {label}
        </Text>
      )}
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: touch.target,
    minWidth: touch.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  square: { paddingHorizontal: 0 },
  // Where it is narrow the icon goes above, so that the word is not broken.
  tally: {
    minHeight: touch.tally,
    paddingHorizontal: space.sm,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
  soft: { backgroundColor: colors.accentSoft },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerSoft },
}));
