import { MEASURES, type LinkView } from '@iep/domain';
import { Fragment } from 'react';
import { joinDetails } from '@/parts/student-labels';
import { Column, Divider } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Every word of the record that a link gives out. */
export function LinkPreview({ view: { initials, goals } }: { view: LinkView }) {
  return (
    <Column testID="link-preview" gap="md">
      <Text variant="subtitle">{initials}</Text>
      {goals.length === 0 && <Text color="muted">No goals to record on.</Text>}
      {goals.map(({ id, title, instructions, measure, unit, steps }) => (
        <Fragment key={id}>
          <Divider />
          <Column gap="xs">
            <Column gap="none">
              <Text variant="strong">{title}</Text>
              <Text variant="small" color="muted">
                {joinDetails(MEASURES[measure].label, unit)}
              </Text>
            </Column>
            {instructions && <Text>{instructions}</Text>}
            {steps.map((step, index) => (
              <Text key={index} variant="small">
                {index + 1}. {step}
              </Text>
            ))}
          </Column>
        </Fragment>
      ))}
    </Column>
  );
}
