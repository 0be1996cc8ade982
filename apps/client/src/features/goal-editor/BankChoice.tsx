import { withName, type Student } from '@iep/domain';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { RichText, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { Suggestion } from './Suggestions';

interface BankChoiceProps {
  text: string;
  objectives: Suggestion[];
  student: Student;
  /** Whether the form already has a goal's text. */
  replaces: boolean;
  onUse: (text: string, objectives: Suggestion[]) => void;
  onBack: () => void;
}

/** One template, with the student's name in it, before it goes into the form. */
export function BankChoice({ student, replaces, onUse, onBack, ...template }: BankChoiceProps) {
  const [wantsObjectives, setWantsObjectives] = useState(false);
  const text = withName(template.text, student);
  const objectives = template.objectives.map((each) => ({ ...each, text: withName(each.text, student) }));
  return (
    <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      <RichText markup={text} />
      <Notice
        message={`This is a template. Change the condition, the numbers and the date to fit ${student.firstName}’s present levels.`}
      />
      {objectives.length > 0 && (
        <Checkbox
          label={`Add its ${objectives.length} objectives`}
          checked={wantsObjectives}
          onChange={setWantsObjectives}
        />
      )}
      {wantsObjectives &&
        objectives.map((objective, index) => (
          <Text key={objective.text} variant="small" color="muted">
            {index + 1}. {objective.text}
          </Text>
        ))}
      <Column gap="sm">
        <Button
          kind="primary"
          label={replaces ? 'Replace my text with this goal' : 'Start from this goal'}
          onPress={() => onUse(text, wantsObjectives ? objectives : [])}
        />
        <Button kind="plain" label="Back to the list" onPress={onBack} />
      </Column>
    </Column>
  );
}
