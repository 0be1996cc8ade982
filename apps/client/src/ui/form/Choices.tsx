import type { Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { themedStyles } from '../styles';
import { Tap, type TapHandle } from '../Tap';
import { Text } from '../Text';
import { radius, space, touch } from '../theme';
import { describedBy, Field, type FieldLabels } from './Field';
import { useField, type FieldName } from './useField';

export interface Option {
  value: string;
  label: string;
  detail?: string;
  /** Indents it under the option before. */
  nested?: boolean;
}

export const optionsOf = (labels: Record<string, string>): Option[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const SIZES = {
  chip: {},
  key: { flexGrow: 1, paddingHorizontal: space.sm },
  tile: { flexGrow: 1, flexBasis: '31%', minWidth: 136, alignItems: 'flex-start' },
  even: { flex: 1 },
  tally: { flex: 1, flexBasis: touch.target, minHeight: touch.tally, paddingHorizontal: 0 },
} as const;

interface ChoicesLook {
  options: Option[];
  size?: keyof typeof SIZES;
  /** Whether pressing the chosen option again clears it. */
  clearable?: boolean;
}

interface ChoicesProps extends ChoicesLook {
  label: string;
  value: string;
  onChange: (value: string) => void;
  focusRef?: Ref<TapHandle>;
}

/** One of a few options, all in view. */
export function Choices(props: ChoicesProps) {
  const { label, options, value, onChange, size = 'chip', clearable, focusRef, ...aria } = props;
  const styles = useStyles();
  const tabStop = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  return (
    <Row
      wrap
      gap={size === 'key' ? 'xs' : 'sm'}
      align="stretch"
      role="radiogroup"
      aria-label={label}
      {...aria}
    >
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            ref={index === tabStop ? focusRef : undefined}
            role="radio"
            aria-checked={chosen}
            guarded={size === 'tally'}
            tabIndex={index === tabStop ? 0 : -1}
            onPress={() => onChange(chosen && clearable ? '' : option.value)}
            style={[styles.option, SIZES[size], chosen && styles.chosen]}
          >
            <Row gap="xs">
              <Text
                variant={size === 'tally' ? 'subtitle' : chosen ? 'strong' : 'body'}
                color={chosen ? 'accent' : 'text'}
              >
                {option.label}
              </Text>
              {chosen && size !== 'chip' && size !== 'key' && <Icon name="check" color="accent" size={18} />}
            </Row>
            {option.detail && (
              <Text variant="small" color="muted">
                {option.detail}
              </Text>
            )}
          </Tap>
        );
      })}
    </Row>
  );
}

export function ChoiceField<Values extends FieldValues>(
  props: FieldName<Values> & FieldLabels & ChoicesLook & { onChange?: (value: string) => void },
) {
  const { control, name, label, hint, optional, onChange, ...look } = props;
  const { value, setValue, focusRef, error, messageId } = useField<string, Values>({ control, name });
  return (
    <Field label={label} hint={hint} optional={optional} messageId={messageId} error={error}>
      <Choices
        {...look}
        {...describedBy(messageId, error)}
        label={label}
        value={value}
        onChange={(next) => {
          onChange?.(next);
          setValue(next);
        }}
        focusRef={focusRef}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    minHeight: touch.target,
    minWidth: touch.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  chosen: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
}));
