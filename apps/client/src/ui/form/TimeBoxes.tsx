import { joinTypedTime, splitTypedTime } from '@iep/domain';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { TextBox, type TextBoxProps } from './TextBox';

type TimeBoxesProps = Omit<TextBoxProps, 'value' | 'onChangeText'> & {
  value: string;
  onChangeText: (typed: string) => void;
};

/** Minutes and seconds, since a phone's number pad has no colon. */
export function TimeBoxes({ value, onChangeText, ref, 'aria-label': label, ...box }: TimeBoxesProps) {
  const [minutes, seconds] = splitTypedTime(value);
  return (
    <Row>
      <Column grow>
        <TextBox
          {...box}
          ref={ref}
          aria-label={`${label}, minutes`}
          inputMode="decimal"
          value={minutes}
          onChangeText={(typed) => onChangeText(joinTypedTime(typed, seconds))}
          after={<Text color="muted">min</Text>}
        />
      </Column>
      <Column grow>
        <TextBox
          {...box}
          aria-label={`${label}, seconds`}
          inputMode="decimal"
          value={seconds}
          onChangeText={(typed) => onChangeText(joinTypedTime(minutes, typed))}
          after={<Text color="muted">sec</Text>}
        />
      </Column>
    </Row>
  );
}
