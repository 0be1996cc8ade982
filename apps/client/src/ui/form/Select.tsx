import { useId, useState, type ReactNode, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Divider } from '../layout';
import { ListRow } from '../ListRow';
import { Tap, type TapHandle } from '../Tap';
import { Text } from '../Text';
import { space } from '../theme';
import type { Option } from './Choices';
import { Field, useControlStyles, type FieldLabels } from './Field';
import { useField, type FieldName } from './useField';

interface SelectLook {
  label: string;
  options: Option[];
}

interface SelectProps extends SelectLook {
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
  /** Of the hint or the error. */
  messageId?: string;
  focusRef?: Ref<TapHandle>;
}

interface OptionListProps extends SelectLook {
  value?: string;
  onChange: (value: string) => void;
  onClose: () => void;
  /** Rows before the options. */
  children?: ReactNode;
}

/** The list that a `Select` opens. It is open while mounted. */
export function OptionList({ label, options, value, onChange, onClose, children }: OptionListProps) {
  return (
    <Dialog flush title={label} onClose={onClose}>
      {children}
      {children && <Divider />}
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            leading={option.nested && <View style={{ width: 8 }} />}
            trailing={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** One of many options, chosen from a list that opens. */
export function Select({ label, options, value, onChange, invalid, messageId, focusRef }: SelectProps) {
  const styles = useControlStyles();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Tap
        ref={focusRef}
        aria-label={`${label}: ${shown ?? 'not chosen'}`}
        {...{ 'aria-haspopup': 'dialog', 'aria-describedby': messageId }}
        onPress={() => setOpen(true)}
        style={[styles.box, invalid && styles.invalid]}
      >
        <Text color={shown ? 'text' : 'muted'} style={{ flex: 1, paddingVertical: space.xs }}>
          {shown ?? 'Choose'}
        </Text>
        <Icon name="expand" color="muted" />
      </Tap>
      {open && (
        <OptionList
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function SelectField<Values extends FieldValues>(props: FieldName<Values> & FieldLabels & SelectLook) {
  const { control, name, options, ...labels } = props;
  const { value, setValue, focusRef, error, messageId } = useField<string, Values>({ control, name });
  return (
    <Field {...labels} messageId={messageId} error={error}>
      <Select
        label={labels.label}
        options={options}
        value={value}
        onChange={setValue}
        invalid={Boolean(error)}
        messageId={messageId}
        focusRef={focusRef}
      />
    </Field>
  );
}

/** For a value that no form holds. */
export const LabeledSelect = (props: SelectProps) => (
  <Field label={props.label} messageId={useId()}>
    <Select {...props} />
  </Field>
);
