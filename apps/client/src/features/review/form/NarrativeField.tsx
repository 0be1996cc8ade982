import { goalTitle } from '@iep/domain';
import type { GoalDraft } from '@iep/report';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { narrativeProblem, type GoalChoice } from '../work/choices';
import { GrowingField } from './GrowingField';

const LEFT_AS_TYPED = {
  language: 'The language changed, and your narrative was left as you typed it. The new draft is below.',
  data: 'The data changed, and your narrative was left as you typed it. Check it against the new draft below.',
};

interface NarrativeFieldProps {
  drafted: GoalDraft;
  choice: GoalChoice;
  changeSinceTyping: keyof typeof LEFT_AS_TYPED | null;
  onChange: (narrative: string | null) => void;
}

export function NarrativeField({ drafted, choice, changeSinceTyping, onChange }: NarrativeFieldProps) {
  const title = goalTitle(drafted.goal);
  return (
    <Column gap="sm">
      <GrowingField
        label="Narrative"
        spokenLabel={`Narrative for ${title}`}
        value={choice.narrative ?? drafted.narrative}
        onChange={(typed) => onChange(typed === drafted.narrative ? null : typed)}
        error={narrativeProblem(choice)}
      />
      {choice.narrative !== null && (
        <>
          {changeSinceTyping && <Notice tone="caution" message={LEFT_AS_TYPED[changeSinceTyping]} />}
          <Column gap="none" align="flex-start">
            <Text variant="label" color="muted">
              Drafted from the data
            </Text>
            <Text variant="small" color="muted" selectable>
              {drafted.narrative}
            </Text>
            <Button
              kind="plain"
              icon="undo"
              label="Restore the draft"
              aria-label={`Restore the draft for ${title}`}
              onPress={() => onChange(null)}
            />
          </Column>
        </>
      )}
    </Column>
  );
}
