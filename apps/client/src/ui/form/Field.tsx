import type { ComponentRef, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { themedStyles } from '../styles';
import { Text } from '../Text';
import { fontFamily, radius, space, touch, typeScale } from '../theme';

export interface FieldLabels {
  label: string;
  hint?: string;
  optional?: boolean;
}

type ErrorRef = Ref<ComponentRef<typeof View>>;

interface FieldProps extends FieldLabels {
  /** The control names this id as its description, so that screen readers say the error or the hint. */
  messageId: string;
  error?: string;
  errorRef?: ErrorRef;
  children: ReactNode;
}

export const describedBy = (messageId: string, error?: string) => ({
  'aria-describedby': messageId,
  'aria-invalid': Boolean(error),
});

export function FieldError({ id, message, ref }: { id?: string; message?: string; ref?: ErrorRef }) {
  if (!message) return null;
  return (
    <Row ref={ref} id={id} role="alert" gap="xs" align="flex-start">
      <Icon name="alert" color="danger" size={18} />
      <Text variant="small" color="danger" style={{ flex: 1 }}>
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error or hint right below. */
export function Field({ label, hint, optional, messageId, error, errorRef, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Text aria-hidden={!optional} variant="label">
        {label}
        {optional && (
          <Text variant="small" color="muted">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
      <FieldError ref={errorRef} id={messageId} message={error} />
      {hint && !error ? (
        <Text id={messageId} variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useControlStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // An outline, since forced colors drop shadows. Around an error's red it stands off, so that both show.
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent, outlineOffset: -1 },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`, outlineOffset: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    paddingVertical: space.md - 1,
    paddingHorizontal: 0,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
}));
