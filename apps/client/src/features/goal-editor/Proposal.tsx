import { readGoalWording, type Goal } from '@iep/domain';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, space, useColors } from '@/ui/theme';
import { changedFields, type GoalFormApi, type GoalValues } from './goal-values';
import { formatProposal, proposalOf, withProposal } from './proposed-values';
import { useFill } from './useFill';

/**
 * Offers what the goal's wording says. It takes or gives up room only when the wording changes or its button
 * is pressed, so it never moves a field that someone is filling in.
 */
export function Proposal({ form, recorded }: { form: GoalFormApi; recorded?: Goal }) {
  const values = useWatch({ control: form.control }) as GoalValues;
  const { text } = values;
  const fill = useFill(form);
  const backgroundColor = useColors().ground;
  const reading = useMemo(() => readGoalWording(text), [text]);
  const proposal = proposalOf(reading, values.measure, recorded);
  const differs = proposal !== null && changedFields(values, withProposal(values, proposal)).length > 0;

  const [room, setRoom] = useState({ text, isTaken: differs });
  const [height, setHeight] = useState(0);
  if (room.text !== text) setRoom({ text, isTaken: differs });

  if (!room.isTaken) return null;
  if (!differs) return <View style={{ height }} />;
  return (
    <Row
      gap="md"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ backgroundColor, borderRadius: radius.control, padding: space.md }}
    >
      <Column grow gap="none">
        <Text variant="small" color="muted">
          From the wording
        </Text>
        <Text>{formatProposal(proposal)}</Text>
      </Column>
      <Button
        kind="soft"
        label="Use"
        aria-label="Use what the wording says"
        onPress={() => {
          setRoom({ text, isTaken: false });
          fill(withProposal(form.getValues(), proposal), 'Filled in from the wording');
        }}
      />
    </Row>
  );
}
