import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { ProgressBar } from '@/ui/ProgressBar';

interface BatchProgressProps {
  /** Such as "Issuing". */
  doing: string;
  done: number;
  total: number;
  stopping: boolean;
  onCancel: () => void;
}

export function BatchProgress({ doing, done, total, stopping, onCancel }: BatchProgressProps) {
  return (
    <>
      <Column gap="sm">
        <Text>{`${doing} report ${Math.min(done + 1, total)} of ${total}`}</Text>
        <ProgressBar label={doing} done={done} total={total} />
      </Column>
      <Button label="Cancel" busy={stopping} guarded onPress={onCancel} />
    </>
  );
}
