import type { Place } from '@iep/domain';
import { View } from 'react-native';
import { bringIntoView } from '@/platform/keyboard';
import { describedBy, Field, FieldError, type FieldLabels } from '@/ui/form/Field';
import { TextBox, type TextBoxProps } from '@/ui/form/TextBox';
import { TimeBoxes } from '@/ui/form/TimeBoxes';

import { useEditing, useProblem } from './editing';

type LessonFieldProps<Name extends string> = FieldLabels &
  Omit<TextBoxProps, 'ref' | 'value' | 'onChangeText'> & {
    place: Place;
    /** The lesson, attendee or tally at `place`, and its field. */
    part: Record<NoInfer<Name>, string>;
    name: Name;

    isTime?: boolean;
    /** Leaves the label to screen readers, in a group's row. */
    bare?: boolean;
    /** What else typing here changes. */
    resets?: object;
  };

export function LessonField<Name extends string>(props: LessonFieldProps<Name>) {
  const { place, part, name, label, hint, optional, isTime, bare, resets, ...box } = props;
  const { type } = useEditing<object>(place);
  const { error, messageId, focusRef } = useProblem(place, name);
  const Box = isTime ? TimeBoxes : TextBox;
  const control = (
    <Box
      aria-label={label}
      {...describedBy(messageId, error)}
      ref={focusRef}
      value={part[name]}
      onChangeText={(typed) => type({ ...resets, [name]: typed })}
      invalid={Boolean(error)}

      {...box}
    />
  );
  return bare ? (
    control
  ) : (
    <Field
      label={label}
      hint={hint}
      optional={optional}
      messageId={messageId}
      error={error}
      // The focus brings only the box into view, which can leave its error under the Save button.
      errorRef={bringIntoView}
    >
      {control}
    </Field>
  );
}

/** For faults that have no box of their own. */
export function LessonError({ place, fields }: { place: Place; fields: string[] }) {
  const { error, focusRef } = useProblem(place, ...fields);
  return error ? (
    <View ref={focusRef} tabIndex={-1} style={{ outlineWidth: 0, outlineStyle: 'solid' }}>
      <FieldError message={error} />
    </View>
  ) : null;
}
