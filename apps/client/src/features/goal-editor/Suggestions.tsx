import {
  characterCount,
  plainText,
  SHORTEST_GOAL_FOR_SUGGESTIONS,
  SuggestionRequest,
  withName,
  withoutName,
  type Student,
  parseLevel,
} from '@iep/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useActions, useEntitlement } from '@/data';
import { orNull } from '@/forms/typed-values';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Divider, Column, Row } from '@/ui/layout';
import { Badge, Loading, Notice } from '@/ui/status';
import { RichText, Text } from '@/ui/Text';
import type { GoalFormApi, GoalValues } from './goal-values';

export interface Suggestion {
  text: string;
  target: number;
}

interface SuggestionsProps {
  form: GoalFormApi;
  student: Student;
  /** Left out when the goal can take no more objectives. */
  onAdd?: (suggestion: Suggestion) => void;
}

/** Only the goal's wording and numbers leave the device, and the student's name is taken out first. */
function requestOf({ text, measure, unit, baseline, target, direction }: GoalValues, student: Student) {
  return v.safeParse(SuggestionRequest, {
    goal_text: withoutName(text, student),
    measure,
    unit: withoutName(unit, student),
    baseline: parseLevel(baseline),
    target: parseLevel(target),
    direction: orNull(direction),
  });
}

export function Suggestions({ form, student, onAdd }: SuggestionsProps) {
  const { suggestObjectives } = useActions();
  const [text, objectives] = useWatch({ control: form.control, name: ['text', 'objectives'] });
  const [open, setOpen] = useState(false);
  const [found, setFound] = useState<{ request: string; suggestions: Suggestion[] } | null>(null);

  const task = useTask(async () => {
    const { success, output, issues } = requestOf(form.getValues(), student);
    if (!success) {
      const field = v.getDotPath(issues[0]);
      const name =
        (['measure', 'unit', 'baseline', 'target'] as const).find((each) => each === field) ?? 'text';
      return form.setError(name, { message: issues[0].message }, { shouldFocus: true });
    }
    setOpen(true);
    // Opening the sheet again for the same goal should not use up the day's requests.
    const request = JSON.stringify(output);
    if (found?.request === request) return;
    setFound(null);
    const suggestions = await suggestObjectives(output);
    setFound({
      request,
      suggestions: suggestions.map((each) => ({ ...each, text: withName(each.text, student) })),
    });
  });

  if (useEntitlement() === 'lapsed' || characterCount(plainText(text).trim()) < SHORTEST_GOAL_FOR_SUGGESTIONS)
    return null;
  return (
    <>
      <Button icon="suggest" label="Suggest objectives (beta)" onPress={task.submit} />
      {open && (
        <Dialog title="Suggested objectives" onClose={() => setOpen(false)}>
          <Text variant="small" color="muted">
            These come from built-in templates. Add the ones that fit, and edit them before you save.
          </Text>
          {task.busy && <Loading label="Finding objectives" />}
          {task.failure && (
            <Notice
              tone="danger"
              message={
                task.failure.code === 'rate_limited'
                  ? task.failure.message
                  : 'Suggestions unavailable, try later.'
              }
            />
          )}
          {found?.suggestions.map((suggestion, index) => (
            <Column key={suggestion.text} gap="md">
              <Divider />
              <Row gap="md">
                <RichText markup={suggestion.text} style={{ flex: 1 }} />
                {objectives.some((objective) => objective.text === suggestion.text) ? (
                  <Badge icon="check" tone="good" label="Added" />
                ) : (
                  onAdd && (
                    <Button
                      kind="soft"
                      label="Add"
                      aria-label={`Add suggestion ${index + 1}`}
                      onPress={() => onAdd(suggestion)}
                    />
                  )
                )}
              </Row>
            </Column>
          ))}
          {found && <Button kind="primary" label="Done" onPress={() => setOpen(false)} />}
        </Dialog>
      )}
    </>
  );
}
