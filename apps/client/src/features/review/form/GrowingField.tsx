import { useId, useState } from 'react';
import { describedBy, Field, type FieldLabels } from '@/ui/form/Field';
import { TextBox } from '@/ui/form/TextBox';

interface GrowingFieldProps extends FieldLabels {
  /** Tells screen readers one goal's box from another's. */
  spokenLabel?: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** A box as tall as its text, so that nothing is confirmed unread. */
export function GrowingField({ spokenLabel, value, onChange, error, ...labels }: GrowingFieldProps) {
  const messageId = useId();
  const [minHeight, setMinHeight] = useState<number>();
  return (
    <Field {...labels} messageId={messageId} error={error}>
      <TextBox
        aria-label={spokenLabel ?? labels.label}
        {...describedBy(messageId, error)}
        lines={2}
        value={value}
        onChangeText={onChange}
        onContentSizeChange={({ nativeEvent }) => setMinHeight(nativeEvent.contentSize.height)}
        invalid={Boolean(error)}
        style={value !== '' && minHeight ? { minHeight } : undefined}
      />
    </Field>
  );
}
