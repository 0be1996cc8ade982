import { ActivityIndicator } from 'react-native';
import { Button } from '@/ui/Button';
import { Card, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

interface ProgressProps {
  title: string;
  detail: string;
  done: number;
  total: number;
  stopping?: boolean;
  onCancel: () => void;
}

export function Progress({ title, detail, done, total, stopping, onCancel }: ProgressProps) {
  return (
    <Card gap="md">
      <Row>
        <ActivityIndicator aria-hidden color={useColors().accent} />
        <Text role="status" variant="strong" style={{ flex: 1 }}>
          {title}
        </Text>
      </Row>
      <ProgressBar label="Progress" done={done} total={total} />
      <Text variant="small" color="muted">
        {detail}
      </Text>
      <Button label="Cancel" guarded busy={stopping} onPress={onCancel} />
    </Card>
  );
}
