import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { paths } from './paths';

interface RecordButtonProps {
  studentId: string;
  goalId?: string;
  kind?: 'primary' | 'secondary';
  /** Disables the button, and says why. */
  blockedBecause?: string | false;
}

export function RecordButton({ studentId, goalId, kind = 'primary', blockedBecause }: RecordButtonProps) {
  return (
    <>
      {blockedBecause && (
        <Text variant="small" color="muted" style={{ textAlign: 'center' }}>
          {blockedBecause}
        </Text>
      )}
      <Button
        kind={kind}
        label="Record progress"
        disabled={Boolean(blockedBecause)}
        href={paths.record(studentId, goalId)}
      />
    </>
  );
}
