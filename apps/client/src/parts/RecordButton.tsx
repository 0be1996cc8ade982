import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { paths } from './paths';

interface RecordButtonProps {
  studentId: string;
  goalId?: string;
  /** Disables the button, and says why. */
  blockedBecause?: string | false;
}

export function RecordButton({ studentId, goalId, blockedBecause }: RecordButtonProps) {
  return (
    <>
      {blockedBecause && (
        <Text variant="small" color="muted" style={{ textAlign: 'center' }}>
          {blockedBecause}
        </Text>
      )}
      <Button
        kind="primary"
        label="Record progress"
        disabled={Boolean(blockedBecause)}
        href={paths.record(studentId, goalId)}
      />
    </>
  );
}
