import { hasLessonData } from '@iep/domain';
import { memo, useState } from 'react';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import type { LessonState } from './useLesson';
import { Button } from '@/ui/Button';

export const DiscardButton = memo(function DiscardButton({
  state: { lesson, editor },
}: {
  state: LessonState;
}) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {hasLessonData(lesson) && (
        <Button kind="plain" icon="delete" label="Discard this session" onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <ConfirmDialog
          danger
          title="Discard this session?"
          message="Nothing that you have tapped or typed here will be saved."
          confirmLabel="Discard"
          onConfirm={async () => editor.replace(undefined)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
