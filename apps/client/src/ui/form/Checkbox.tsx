import { View } from 'react-native';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { themedStyles } from '../styles';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { space, touch } from '../theme';

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  small?: boolean;
}

export function Checkbox({ label, detail, checked, onChange, small }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, small && { gap: space.sm }]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" color="onAccent" size={16} />}
      </View>
      <Column gap="none" style={{ flexShrink: 1 }}>
        <Text variant={small ? 'small' : 'body'} color={small ? 'muted' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.target,
    paddingVertical: space.xs,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
