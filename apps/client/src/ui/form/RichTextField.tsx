import {
  characterCount,
  formatNumber,
  plainText,
  toggleStyle,
  type TextSelection,
  type TextStyle,
} from '@iep/domain';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Column, Row } from '../layout';
import { RichText, Text } from '../Text';
import { radius, space, useColors } from '../theme';
import { useShortcut } from '../useShortcut';
import { describedBy, Field } from './Field';
import { TextBox, type TextBoxHandle } from './TextBox';
import { useField, type FieldName } from './useField';

type RichTextFieldProps<Values extends FieldValues> = FieldName<Values> & {
  label: string;
  placeholder?: string;
  limit: number;
  lines: number;
};

/** Text with Bold and Italic buttons, and the styled result right below. */
export function RichTextField<Values extends FieldValues>(props: RichTextFieldProps<Values>) {
  const { control, name, label, placeholder, limit, lines } = props;
  const { value: markup, setValue, focusRef, error, messageId } = useField<string, Values>({ control, name });
  const backgroundColor = useColors().ground;
  const box = useRef<TextBoxHandle>(null);
  const selection = useRef<TextSelection>({ start: 0, end: 0 });
  // The selection is only controlled just after a button moves it: Android's caret jumps otherwise.
  const [movedSelection, setMovedSelection] = useState<TextSelection>();
  const [focused, setFocused] = useState(false);
  const [hint, setHint] = useState<string>();

  function apply(style: TextStyle) {
    const edited = toggleStyle({ markup, selection: selection.current }, style);
    setHint(edited ? undefined : `Select the words to make ${style} first.`);
    box.current?.focus();
    if (!edited) return;
    setValue(edited.markup);
    selection.current = edited.selection;
    setMovedSelection(edited.selection);
  }
  useShortcut('mod+b', () => apply('bold'), focused);
  useShortcut('mod+i', () => apply('italic'), focused);

  const visibleText = plainText(markup);
  const length = characterCount(visibleText);
  return (
    <Column gap="sm">
      <Field label={label} hint={hint} messageId={messageId} error={error}>
        <TextBox
          aria-label={label}
          {...describedBy(messageId, error)}
          ref={(element) => {
            box.current = element;
            focusRef(element);
          }}
          lines={lines}
          placeholder={placeholder}
          invalid={Boolean(error)}
          value={markup}
          onChangeText={(text) => {
            setMovedSelection(undefined);
            setValue(text);
          }}
          selection={movedSelection}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            setMovedSelection(undefined);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </Field>
      <Row>
        <Button label="Bold" icon="bold" iconOnly kind="soft" onPress={() => apply('bold')} />
        <Button label="Italic" icon="italic" iconOnly kind="soft" onPress={() => apply('italic')} />
        {length > limit * 0.8 && (
          <Text
            variant="small"
            color={length > limit ? 'danger' : 'muted'}
            style={{ flex: 1, textAlign: 'right' }}
          >
            {formatNumber(length)} of {formatNumber(limit)} characters
          </Text>
        )}
      </Row>
      {visibleText !== markup && (
        <Column gap="none" style={{ backgroundColor, borderRadius: radius.control, padding: space.md }}>
          <Text variant="small" color="muted">
            How it will look
          </Text>
          <RichText markup={markup} />
        </Column>
      )}
    </Column>
  );
}
