import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Screen, ScreenBody } from '@/ui/Screen';
import { useLayout } from '@/ui/theme';
import { useGoBack } from '@/ui/useLeaving';

interface DoneScreenProps {
  title: string;
  subtitle?: string;
  parent: string;
  children: ReactNode;
}

/** Takes a form's place to show what it made. */
export function DoneScreen({ children, ...screen }: DoneScreenProps) {
  const { wide } = useLayout();
  const goBack = useGoBack(screen.parent);
  const done = (
    <Button
      kind="primary"
      label="Done"
      onPress={goBack}
      style={wide && { alignSelf: 'flex-end', minWidth: 200 }}
    />
  );
  return (
    <Screen {...screen} width="form" footer={done}>
      <ScreenBody width="form">{children}</ScreenBody>
    </Screen>
  );
}
