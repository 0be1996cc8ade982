import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { noteActivity } from '../activity';
import { Text } from '../Text';
import { LARGEST_TEXT_SCALE, space, typeScale, useColors } from '../theme';
import { useIsVeiled } from '../veil/Veil';
import { useControlStyles } from './Field';

/** A longer unit is set smaller, to stay on one line on a phone. */
const SHORT_UNIT = 4;

export type TextBoxHandle = ComponentRef<typeof TextInput>;

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextBoxHandle>;
  invalid?: boolean;
  /** The height in lines. More than one lets Return start a new line. */
  lines?: number;
  before?: ReactNode;
  after?: ReactNode;
  /** A unit shown inside the box, after the text. */
  suffix?: string | null;
}

export function TextBox({
  invalid,
  lines = 1,
  before,
  after,
  suffix,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...props
}: TextBoxProps) {
  const styles = useControlStyles();
  const colors = useColors();
  const isVeiled = useIsVeiled();
  const [focused, setFocused] = useState(false);
  const minHeight = lines * typeScale.body.lineHeight + 2 * space.md;
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        // Browsers would otherwise remember children's names for the next person at this computer.
        autoComplete="off"
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        multiline={lines > 1}
        {...props}
        onChangeText={(text) => {
          if (isVeiled) return;
          noteActivity();
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, lines > 1 && [styles.multiline, { minHeight }], style]}
      />
      {after}
      {suffix ? (
        <Text
          variant={suffix.length > SHORT_UNIT ? 'small' : 'body'}
          color="muted"
          style={{ maxWidth: '60%', textAlign: 'right' }}
        >
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}
